import { collections, type ReadMark, type SupportMessage } from '@camelbell/domain';
import type { ListSpec, QuerySpec } from './querySpec';

const SUPPORT_MESSAGE_PAGE_SIZE = 30;

export function selectSupportMessages(userId: string): ListSpec<SupportMessage> {
  return {
    collection: collections.supportMessages(userId),
    filters: [],
    orderBy: { field: 'created_at', direction: 'desc' },
    limit: SUPPORT_MESSAGE_PAGE_SIZE,
  };
}

/** `firestore.rules` names this id too. */
export const SUPPORT_READ_MARK_ID = 'support';

/** A query, for the reason that `selectOwnAvailability` gives. */
export function selectSupportReadMark(userId: string): QuerySpec<ReadMark> {
  return {
    collection: collections.readMarks(userId),
    filters: [{ field: 'thread_id', operator: '==', value: SUPPORT_READ_MARK_ID }],
    limit: 1,
  };
}
