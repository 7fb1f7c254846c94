import { collections, type SupportMessage } from '@camelbell/domain';
import { useSaveReadMark } from '@/features/common/threads';
import { useLiveDocument, type QueryState } from '@/shared/api';
import { useCurrentUser } from '@/shared/session';

/** `firestore.rules` names this id too. */
const READ_MARK_ID = 'support';

/** Reads no document for a user to whom support has never written. */
export function useHasUnreadReply(): boolean {
  const { id, support_reply_count: replyCount = 0 } = useCurrentUser();
  const markId = replyCount > 0 ? READ_MARK_ID : null;
  const { data: mark } = useLiveDocument(collections.readMarks(id), markId);
  return mark !== undefined && replyCount > (mark?.sequence ?? 0);
}

/** Marks the replies as read once the server has confirmed the `messages` on screen. */
export function useMarkRepliesRead(messages: QueryState<SupportMessage[]>): void {
  const { support_reply_count: sequence = 0 } = useCurrentUser();
  const hasUnreadReply = useHasUnreadReply();
  const lastMessage = messages.isConfirmed ? messages.data?.[0] : undefined;
  useSaveReadMark(
    hasUnreadReply && lastMessage
      ? { thread_id: READ_MARK_ID, sequence, message_at: lastMessage.created_at }
      : null,
  );
}
