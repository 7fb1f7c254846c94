import { collections, type Gift, type PointsEntry, type Redemption } from '@camelbell/domain';
import type { ListSpec } from './querySpec';

const REWARD_PAGE_SIZE = 20;

export function selectGifts(): ListSpec<Gift> {
  return {
    collection: collections.gifts,
    filters: [],
    orderBy: { field: 'points_cost', direction: 'asc' },
    limit: REWARD_PAGE_SIZE,
  };
}

export function selectPointsEntries(userId: string): ListSpec<PointsEntry> {
  return {
    collection: collections.pointsEntries(userId),
    filters: [],
    orderBy: { field: 'created_at', direction: 'desc' },
    limit: REWARD_PAGE_SIZE,
  };
}

export function selectRedemptions(userId: string): ListSpec<Redemption> {
  return {
    collection: collections.redemptions,
    filters: [{ field: 'user_id', operator: '==', value: userId }],
    orderBy: { field: 'created_at', direction: 'desc' },
    limit: REWARD_PAGE_SIZE,
  };
}
