import { collections, type SupportMessage } from '@camelbell/domain';
import type { ListSpec } from './querySpec';

const SUPPORT_MESSAGE_PAGE_SIZE = 30;

export function selectSupportMessages(userId: string): ListSpec<SupportMessage> {
  return {
    collection: collections.supportMessages(userId),
    filters: [],
    orderBy: { field: 'created_at', direction: 'desc' },
    limit: SUPPORT_MESSAGE_PAGE_SIZE,
  };
}
