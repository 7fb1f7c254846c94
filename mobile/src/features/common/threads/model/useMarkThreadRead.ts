import { collections, type Thread } from '@camelbell/domain';
import { useLiveDocument } from '@/shared/api';
import { useRole, useUserId } from '@/shared/session';
import { isThreadUnread } from '../lib/unread';
import { useSaveReadMark } from './useSaveReadMark';

/** Writes the user's read mark for each message that arrives while the screen is active. */
export function useMarkThreadRead(thread: Thread): void {
  const role = useRole();
  const markState = useLiveDocument(collections.readMarks(useUserId()), thread.id);
  const isUnread = markState.isConfirmed && isThreadUnread(thread, role, markState.data ?? null);
  const { sequence, created_at } = thread.last_message;
  useSaveReadMark(isUnread ? { thread_id: thread.id, sequence, message_at: created_at } : null);
}
