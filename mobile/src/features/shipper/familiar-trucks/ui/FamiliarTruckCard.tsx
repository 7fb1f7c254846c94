import type { FamiliarTruck, Load } from '@camelbell/domain';
import { useTranslation } from '@/shared/i18n';
import { Button, Card, Icon, PartyRow, Row, Text } from '@/shared/ui';
import { LoadInvitationRow } from './LoadInvitationRow';

interface FamiliarTruckCardProps {
  truck: FamiliarTruck;
  /** The load that the screen was opened for, if any. */
  inviteLoad: Load | null;
  onEdit: () => void;
  onChooseLoad: () => void;
}

export function FamiliarTruckCard({
  truck,
  inviteLoad,
  onEdit,
  onChooseLoad,
}: FamiliarTruckCardProps) {
  const { t } = useTranslation(['familiarTrucks', 'common']);
  return (
    <Card testID="familiar-truck">
      <PartyRow profile={truck.driver} truck={truck.truck} />
      {truck.note !== null && (
        <Row align="flex-start">
          <Icon name="bookmark-outline" size="sm" tone="secondary" />
          <Text flex variant="meta" tone="onTint">
            {truck.note}
          </Text>
        </Row>
      )}
      {inviteLoad ? (
        // The key resets the pending request's state when the list recycles this card.
        <LoadInvitationRow key={truck.driver_id} load={inviteLoad} truck={truck} />
      ) : (
        <Row align="stretch">
          <Button flex variant="outline" size="small" label={t('edit.action')} onPress={onEdit} />
          <Button
            flex
            variant="secondary"
            size="small"
            label={t('invite.toLoad')}
            onPress={onChooseLoad}
          />
        </Row>
      )}
    </Card>
  );
}
