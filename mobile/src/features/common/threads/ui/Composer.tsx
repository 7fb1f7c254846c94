import type { Load, Thread } from '@camelbell/domain';
import { callIdempotently, useIsOffline } from '@/shared/api';
import { BottomBar } from '@/shared/ui';
import { useComposer } from '../model/useComposer';
import { useIsKeyboardVisible } from '../model/useIsKeyboardVisible';
import type { ThreadActions } from '../model/useThreadActions';
import { MessageInput } from './MessageInput';
import { QuickReplies } from './QuickReplies';
import { ThreadActionBar } from './ThreadActionBar';

interface ComposerProps {
  load: Load;
  thread: Thread;
  threadActions: ThreadActions;
}

export function Composer({ load, thread, threadActions }: ComposerProps) {
  const { load_id, driver_id } = thread;
  const composer = useComposer(`text/${thread.id}`, (text) =>
    callIdempotently('sendMessage', { load_id, driver_id, text }),
  );
  const isOffline = useIsOffline();
  // With the keyboard open, a small phone has room for only one row above the input.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <BottomBar>
      {!isKeyboardVisible && <ThreadActionBar thread={thread} threadActions={threadActions} />}
      {composer.isBlank && !isOffline && (
        <QuickReplies
          load={load}
          thread={thread}
          threadActions={threadActions}
          onSendPhrase={composer.sendPhrase}
        />
      )}
      <MessageInput composer={composer} />
    </BottomBar>
  );
}
