import type { Preferences, ReadMark, SavedPlace } from '@camelbell/domain';
import { resolvePlace } from '../../functions/src/places';

/** A valid document of each kind that its owner writes. */

export const THREAD_ID = 'booked_driver';

export const PREFERENCES: Preferences = { language: 'en', sms_enabled: false, push_enabled: true };

export const READ_MARK: ReadMark = {
  thread_id: THREAD_ID,
  sequence: 3,
  message_at: 1_800_000_000_000,
};

export const SAVED_PLACE: SavedPlace = {
  id: '0',
  label: '一号仓',
  place: resolvePlace({ code: '440604', address: '季华路1号', pin: null }),
  saved_at: 1_800_000_000_000,
};
