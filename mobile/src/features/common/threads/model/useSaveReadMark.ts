import { collections, type ReadMark } from '@camelbell/domain';
import { useEffect, useRef } from 'react';
import { setOwnDocument, useAction } from '@/shared/api';
import { useIsScreenActive } from '@/shared/hooks';
import { useUserId } from '@/shared/session';

/** Writes `nextMark` once per sequence while the screen is active. Null means nothing is unread. */
export function useSaveReadMark(nextMark: ReadMark | null): void {
  const userId = useUserId();
  const isScreenActive = useIsScreenActive();
  const { send: saveReadMark } = useAction((mark: ReadMark) =>
    setOwnDocument(collections.readMarks(userId), mark.thread_id, mark),
  );
  // Firestore rolls a refused write back, which would otherwise trigger the same write again.
  const writtenSequence = useRef(0);

  useEffect(() => {
    if (!isScreenActive || !nextMark || writtenSequence.current === nextMark.sequence) return;
    writtenSequence.current = nextMark.sequence;
    void saveReadMark(nextMark);
  }, [isScreenActive, nextMark, saveReadMark]);
}
