import type { Profile } from '@camelbell/domain';
import { getAverageRating } from '@camelbell/domain';
import type { TFunction } from 'i18next';
import { joinFacts } from './text';

export function createPartyFormatters(t: TFunction) {
  /** For the other party, who is always verified: an empty `surname` means a deleted account. */
  function formatPartyName({ role, surname }: Pick<Profile, 'role' | 'surname'>): string {
    return surname === '' ? t('party.deleted') : t(`party.name.${role}`, { surname });
  }

  function formatRating(profile: Profile): string {
    return getAverageRating(profile)?.toFixed(1) ?? t(`party.unrated.${profile.role}`);
  }

  function formatTripCounts({ trip_count, cancellation_count }: Profile): string {
    return joinFacts(
      trip_count > 0 && t('party.trips', { count: trip_count }),
      cancellation_count > 0 && t('party.cancellations', { count: cancellation_count }),
    );
  }

  return { formatPartyName, formatRating, formatTripCounts };
}
