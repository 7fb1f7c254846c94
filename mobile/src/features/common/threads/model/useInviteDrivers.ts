import { useState } from 'react';
import { ApiError, useCall, useErrorMessage, useErrorToast } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useToast } from '@/shared/ui';

/** Invites drivers to quote, and reports in a toast who was invited and why anyone was not. */
export function useInviteDrivers() {
  const { t } = useTranslation('offers');
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const getErrorMessage = useErrorMessage();
  const { send, isOffline, isPending } = useCall('inviteDrivers');
  const [pendingDriverIds, setPendingDriverIds] = useState<string[]>([]);

  /** Resolves to true if every driver was invited. */
  async function inviteDrivers(loadId: string, driverIds: string[]): Promise<boolean> {
    setPendingDriverIds(driverIds);
    const outcome = await send({ load_id: loadId, driver_ids: driverIds });
    setPendingDriverIds([]);
    if (!outcome.ok) {
      showErrorToast(outcome.error);
      return false;
    }

    const invitedCount = outcome.result.invited_driver_ids.length;
    const [firstSkipped] = outcome.result.skipped;
    if (firstSkipped === undefined) {
      showToast(t('invite.sent', { count: invitedCount }));
      return true;
    }

    const reason = getErrorMessage(new ApiError('refusal', { refusal: firstSkipped.refusal }));
    const counts = { invited: String(invitedCount), total: String(driverIds.length) };
    showToast(invitedCount === 0 ? reason : t('invite.partial', { ...counts, reason }), 'danger');
    return false;
  }

  return { inviteDrivers, pendingDriverIds, isDisabled: isOffline || isPending };
}
