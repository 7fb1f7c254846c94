import { collections, type ReadMark, type Thread } from '@camelbell/domain';
import { useEffect, useRef } from 'react';
import { setOwnDocument, useAction, useLiveDocument } from '@/shared/api';
import { useIsScreenActive } from '@/shared/hooks';
import { useRole, useUserId } from '@/shared/session';
import { isThreadUnread } from '../lib/unread';

/** Writes the user's read mark for each message that arrives while the screen is active. */
export function useMarkThreadRead(thread: Thread): void {
  const role = useRole();
  const userId = useUserId();
  const isScreenActive = useIsScreenActive();
  const markState = useLiveDocument(collections.readMarks(userId), thread.id);
  const { send: saveReadMark } = useAction((mark: ReadMark) =>
    setOwnDocument(collections.readMarks(userId), mark.thread_id, mark),
  );
  // Firestore rolls a refused write back, which would otherwise trigger the same write again.
  const writtenSequence = useRef(0);

  const { sequence, created_at: messageAt } = thread.last_message;
  const shouldWrite =
    isScreenActive && markState.isConfirmed && isThreadUnread(thread, role, markState.data ?? null);

  useEffect(() => {
    if (!shouldWrite || writtenSequence.current === sequence) return;
    writtenSequence.current = sequence;
    void saveReadMark({ thread_id: thread.id, sequence, message_at: messageAt });
  }, [messageAt, saveReadMark, sequence, shouldWrite, thread.id]);
}
