export const ROLES = ['shipper', 'driver'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['zh', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type VerifyStatus = 'unverified' | 'pending' | 'verified' | 'rejected';

export interface User {
  id: string;
  /** E.164. Empty after account deletion. */
  phone: string;
  role: Role | null;
  legal_name: string | null;
  id_number_hash: string | null;
  verify_status: VerifyStatus;
  reject_reason: string | null;
  suspended: boolean;
  /** Number of messages from support in the user's chat. Absent means 0. */
  support_reply_count?: number;
  created_at: number;
  deleted_at: number | null;
}

/**
 * What the other party may see of a user. Created when the role is chosen. Loads, threads and
 * orders embed a copy, so that a card costs one read.
 */
export interface Profile {
  id: string;
  role: Role;
  /** Empty before verification and after account deletion. */
  surname: string;
  rating_sum: number;
  rating_count: number;
  trip_count: number;
  cancellation_count: number;
}

export interface Preferences {
  language: Language;
  sms_enabled: boolean;
  push_enabled: boolean;
}

export const DEFAULT_PREFERENCES: Preferences = {
  language: 'zh',
  sms_enabled: true,
  push_enabled: true,
};

/** The fields by which security rules and queries find the two parties of a document. */
export interface PartyIds {
  shipper_id: string;
  driver_id: string;
}

export function getOtherRole(role: Role): Role {
  return role === 'shipper' ? 'driver' : 'shipper';
}

export function getPartyId(parties: PartyIds, role: Role): string {
  return role === 'shipper' ? parties.shipper_id : parties.driver_id;
}

/** Returns null for a user who has no rating yet. */
export function getAverageRating(profile: Profile): number | null {
  return profile.rating_count === 0 ? null : profile.rating_sum / profile.rating_count;
}
