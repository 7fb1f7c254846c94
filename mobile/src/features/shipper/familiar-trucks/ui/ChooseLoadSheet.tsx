import { assessFit, getLoadStatus, type FamiliarTruck, type Load } from '@camelbell/domain';
import { useInviteDrivers } from '@/features/common/threads';
import { mapQueryState, QueryView, useLiveList, useNow } from '@/shared/api';
import { selectOwnOpenLoads } from '@/shared/api/queries/shipperLoads';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import {
  Button,
  Card,
  EmptyState,
  FitLine,
  LoadingState,
  Row,
  Sheet,
  Stack,
  Text,
} from '@/shared/ui';

/** Lists the shipper's open loads, to invite `truck` to one of them. */
export function ChooseLoadSheet({ truck, onClose }: { truck: FamiliarTruck; onClose: () => void }) {
  const { t } = useTranslation(['familiarTrucks', 'shipperHome']);
  const { formatCargo, formatLane, formatPartyName, formatWindow } = useFormat();
  const navigation = useAppNavigation();
  const now = useNow();
  const loadsState = useLiveList(selectOwnOpenLoads(truck.shipper_id));
  const { inviteDrivers, isDisabled } = useInviteDrivers();

  async function inviteToLoad(load: Load): Promise<void> {
    if (await inviteDrivers(load.id, [truck.driver_id])) onClose();
  }

  function openPostLoad(): void {
    onClose();
    navigation.navigate('PostLoad');
  }

  function renderLoad(load: Load) {
    const fit = assessFit(load, truck.truck);
    return (
      <Card key={load.id} padding="md" gap="sm">
        <Row>
          <Stack flex gap="xxs">
            <Text variant="title">{formatLane(load)}</Text>
            <Text variant="meta">{formatWindow(load, now)}</Text>
            <Text variant="meta" tone="secondary">
              {formatCargo(load)}
            </Text>
          </Stack>
          <Button
            variant="secondary"
            size="small"
            label={t('invite.action')}
            disabled={isDisabled || fit.mismatches.includes('overweight')}
            onPress={() => void inviteToLoad(load)}
          />
        </Row>
        <FitLine fit={fit} hideBody />
      </Card>
    );
  }

  return (
    <Sheet title={t('invite.title', { name: formatPartyName(truck.driver) })} onClose={onClose}>
      <QueryView
        state={mapQueryState(loadsState, (loads) =>
          loads.filter((load) => getLoadStatus(load, now) === 'open'),
        )}
        loading={<LoadingState cardCount={1} />}
        empty={
          <EmptyState
            title={t('invite.noLoads')}
            action={{ label: t('shipperHome:postLoad'), onPress: openPostLoad }}
          />
        }
      >
        {(loads) => <Stack gap="sm">{loads.map(renderLoad)}</Stack>}
      </QueryView>
      {loadsState.hasMore && (
        <Button
          variant="ghost"
          size="small"
          label={t('invite.moreLoads')}
          onPress={loadsState.loadMore}
        />
      )}
    </Sheet>
  );
}
