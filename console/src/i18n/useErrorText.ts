import { formatChinaTimestamp, formatYuan } from '@camelbell/domain';
import { useTranslation } from '.';
import { findRefusal } from '../api/client';

/** Returns a function that localizes a call error. `fallback` is for a call that got no response. */
export function useErrorText(fallback: 'unreachable' | 'outcomeUnknown') {
  const { t } = useTranslation();
  return (error: unknown): string => {
    const refusal = findRefusal(error);
    if (!refusal) return t(`errors.${fallback}`);
    switch (refusal.code) {
      case 'invalid_input':
        return t(`issues.${refusal.issue}`);
      case 'code_resend_too_soon':
        return t('errors.code_resend_too_soon', { seconds: refusal.retry_after_s });
      case 'code_wrong':
        return refusal.attempts_left === 0
          ? t('errors.code_expired')
          : t('errors.code_wrong', { attempts: refusal.attempts_left });
      case 'limit_reached':
        return t('errors.sign_in_codes_per_day', { limit: refusal.limit });
      case 'order_state_changed':
        return t('errors.order_state_changed', {
          status: t(`enums.orderStatus.${refusal.status}`),
        });
      case 'refund_changed':
        return t('errors.refund_changed', { amount: formatYuan(refusal.refund_cny) });
      case 'payout_too_recent':
        return t('errors.payout_too_recent', { time: formatChinaTimestamp(refusal.resolvable_at) });
      case 'sign_in_busy':
      case 'gateway_unavailable':
        return t('errors.sms_unavailable');
      case 'account_deleted':
      case 'unauthenticated':
        return t('errors.unauthenticated');
      case 'already_decided':
      case 'own_case':
      case 'code_expired':
      case 'forbidden':
      case 'id_number_in_use':
      case 'id_number_mismatch':
      case 'not_found':
      case 'out_of_stock':
      case 'payout_still_retrying':
      case 'plate_in_use':
      case 'policy_not_claimable':
      case 'request_id_reused':
        return t(`errors.${refusal.code}`);
      default:
        return t('errors.refused');
    }
  };
}
