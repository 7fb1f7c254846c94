import { useTranslation } from '@/shared/i18n';
import { Badge, Button } from '@/shared/ui';
import type { LoadInvitations } from '../model/useLoadInvitations';

interface InviteButtonProps {
  driverId: string;
  invitations: LoadInvitations;
}

/** Becomes a badge once the driver is invited or negotiating. */
export function InviteButton({ driverId, invitations }: InviteButtonProps) {
  const { t } = useTranslation(['familiarTrucks', 'common']);
  const threadStatus = invitations.getThreadStatus(driverId);
  if (threadStatus !== null) {
    return <Badge tone="info" label={t(`common:threadStatus.${threadStatus}`)} />;
  }
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('invite.action')}
      loading={invitations.pendingDriverIds.includes(driverId)}
      disabled={invitations.isDisabled}
      onPress={() => invitations.inviteDrivers([driverId])}
    />
  );
}
