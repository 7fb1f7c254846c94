import type { Load } from '@camelbell/domain';
import { InviteButton } from '@/features/shipper/familiar-trucks';
import { mapQueryState, QueryView } from '@/shared/api';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import {
  Button,
  Card,
  FitLine,
  LoadingState,
  PartyRow,
  Row,
  Section,
  Stack,
  Text,
} from '@/shared/ui';
import { useMatchingTrucks } from '../model/useMatchingTrucks';
import { CollapsedList } from './CollapsedList';

const COLLAPSED_TRUCK_COUNT = 3;

export function MatchingTruckSection({ load, now }: { load: Load; now: number }) {
  const { t } = useTranslation('loadDetail');
  const { formatAge, formatCity, formatPlace } = useFormat();
  const navigation = useAppNavigation();
  const { matchesState, invitations, uninvitedDriverIds } = useMatchingTrucks(load);
  const city = formatCity(load.origin);

  return (
    <Section
      title={t('trucks.title')}
      subtitle={t(matchesState.data?.has_more ? 'trucks.truncated' : 'trucks.subtitle', { city })}
    >
      <QueryView
        state={mapQueryState(matchesState, ({ matches }) => matches)}
        loading={<LoadingState cardCount={1} />}
        empty={<Text tone="secondary">{t('trucks.empty')}</Text>}
      >
        {(matches) => (
          <CollapsedList collapsedCount={COLLAPSED_TRUCK_COUNT}>
            {matches.map(({ available_truck: candidate, fit }) => (
              <Card key={candidate.driver_id} testID="matching-truck">
                <PartyRow profile={candidate.driver} truck={candidate.truck} />
                <Row>
                  <Stack flex gap="xxs">
                    <FitLine fit={fit} hideBody />
                    <Text variant="meta" tone="secondary">
                      {joinFacts(
                        formatPlace(candidate.position),
                        formatAge(candidate.updated_at, now),
                      )}
                    </Text>
                  </Stack>
                  <InviteButton driverId={candidate.driver_id} invitations={invitations} />
                </Row>
              </Card>
            ))}
          </CollapsedList>
        )}
      </QueryView>
      {uninvitedDriverIds.length > 1 && (
        <Button
          variant="secondary"
          icon="paper-plane-outline"
          label={t('trucks.inviteAll', { total: String(uninvitedDriverIds.length) })}
          disabled={invitations.isDisabled}
          onPress={() => invitations.inviteDrivers(uninvitedDriverIds)}
        />
      )}
      <Button
        variant="outline"
        icon="people-outline"
        label={t('trucks.inviteFamiliar')}
        onPress={() => navigation.navigate('FamiliarTrucks', { inviteLoadId: load.id })}
      />
    </Section>
  );
}
