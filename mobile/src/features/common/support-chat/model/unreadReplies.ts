import type { SupportMessage } from '@camelbell/domain';
import { useSaveReadMark } from '@/features/common/threads';
import { useLiveQuery, type QueryState } from '@/shared/api';
import { selectSupportReadMark, SUPPORT_READ_MARK_ID } from '@/shared/api/queries/support';
import { useCurrentUser } from '@/shared/session';

/** Reads no document for a user to whom support has never written. */
export function useHasUnreadReply(): boolean {
  const { id, support_reply_count: replyCount = 0 } = useCurrentUser();
  const { data: marks } = useLiveQuery(replyCount > 0 ? selectSupportReadMark(id) : null);
  return marks !== undefined && replyCount > (marks[0]?.sequence ?? 0);
}

/** Marks the replies as read once the server has confirmed the `messages` on screen. */
export function useMarkRepliesRead(messages: QueryState<SupportMessage[]>): void {
  const { support_reply_count: sequence = 0 } = useCurrentUser();
  const hasUnreadReply = useHasUnreadReply();
  const lastMessage = messages.isConfirmed ? messages.data?.[0] : undefined;
  useSaveReadMark(
    hasUnreadReply && lastMessage
      ? { thread_id: SUPPORT_READ_MARK_ID, sequence, message_at: lastMessage.created_at }
      : null,
  );
}
