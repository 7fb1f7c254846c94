import { formatInteger, formatYuan, type Refusal } from '@camelbell/domain';
import type { TFunction } from 'i18next';
import type { Formatters } from '../format';

interface RefusalFormatters {
  t: TFunction<'errors'>;
  getIssueText: (issueCode: string) => string;
  formatCity: Formatters['formatCity'];
}

/** Refusals that only the support console can receive. */
type SupportErrorCode =
  | 'already_decided'
  | 'own_case'
  | 'id_number_mismatch'
  | 'id_number_in_use'
  | 'plate_in_use'
  | 'payout_too_recent'
  | 'payout_still_retrying'
  | 'policy_not_claimable';

const OFFER_END_CAUSES = [
  'offer_withdrawn',
  'offer_declined',
  'load_edited',
  'driver_booked_elsewhere',
] as const;

export function describeRefusal(
  refusal: Refusal,
  { t, getIssueText, formatCity }: RefusalFormatters,
): string {
  switch (refusal.code) {
    case 'invalid_input':
      return getIssueText(refusal.issue);
    case 'not_verified':
      return t(
        `notVerified.${refusal.verify_status === 'verified' ? 'unverified' : refusal.verify_status}`,
      );
    case 'limit_reached':
      return t(`limit.${refusal.name}`, { limit: formatInteger(refusal.limit) });
    case 'deletion_blocked':
      return t(`deletionBlocked.${refusal.blocker}`);
    case 'load_not_open':
      return t(`loadNotOpen.${refusal.status}`);
    case 'order_state_changed':
      return t(`orderChanged.${refusal.status}`);
    case 'truck_mismatch':
      return t(`truckMismatch.${refusal.mismatches[0] ?? 'other_type'}`);
    case 'code_resend_too_soon':
      return t('refusal.code_resend_too_soon', { seconds: String(refusal.retry_after_s) });
    case 'code_wrong':
      if (refusal.attempts_left === 0) return t('refusal.code_locked');
      return t('refusal.code_wrong', { count: refusal.attempts_left });
    case 'no_road_access':
      return t('refusal.no_road_access', { city: formatCity(refusal) });
    case 'over_capacity':
      return t('refusal.over_capacity', {
        weight: String(refusal.weight_t),
        capacity: String(refusal.capacity_t),
      });
    case 'offer_not_active':
      return t(
        `offerEnded.${OFFER_END_CAUSES.find((cause) => cause === refusal.cause) ?? 'unknown'}`,
      );
    case 'offer_superseded':
    case 'target_price_changed':
      return t(`refusal.${refusal.code}`, { amount: formatYuan(refusal.price_cny) });
    case 'forfeit_not_confirmed':
      return t('refusal.forfeit_not_confirmed', { amount: formatYuan(refusal.amount_cny) });
    case 'total_changed':
      return t('refusal.total_changed', { amount: formatYuan(refusal.total_cny) });
    case 'refund_changed':
      return t('refusal.refund_changed', { amount: formatYuan(refusal.refund_cny) });
    case 'insufficient_balance':
      return t('refusal.insufficient_balance', { amount: formatYuan(refusal.available_cny) });
    case 'insufficient_points':
      return t('refusal.insufficient_points', { points: formatInteger(refusal.points) });
    case 'gift_cost_changed':
      return t('refusal.gift_cost_changed', { points: formatInteger(refusal.points_cost) });
    case 'unauthenticated':
    case 'account_deleted':
    case 'account_suspended':
    case 'forbidden':
    case 'not_found':
    case 'request_id_reused':
    case 'gateway_unavailable':
    case 'sign_in_busy':
    case 'code_expired':
    case 'role_already_chosen':
    case 'verification_already_submitted':
    case 'place_unknown':
    case 'load_changed':
    case 'own_offer':
    case 'vehicle_changed':
    case 'schedule_conflict':
    case 'driver_booked_elsewhere':
    case 'counterparty_unavailable':
    case 'same_identity':
    case 'instant_booking_unavailable':
    case 'thread_closed':
    case 'rating_closed':
    case 'card_declined':
    case 'plate_not_found':
    case 'already_familiar':
    case 'out_of_stock':
      return t(`refusal.${refusal.code}`);
    default:
      // Fails to compile for a new code without a case. At run time a newer server can send one.
      refusal.code satisfies SupportErrorCode;
      return t('unrecognized');
  }
}
