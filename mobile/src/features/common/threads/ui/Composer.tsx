import type { Load, Thread } from '@camelbell/domain';
import { useIsOffline } from '@/shared/api';
import { BottomBar } from '@/shared/ui';
import { useIsKeyboardVisible } from '../model/useIsKeyboardVisible';
import type { ThreadActions } from '../model/useThreadActions';
import { useThreadComposer } from '../model/useThreadComposer';
import { MessageInput } from './MessageInput';
import { QuickReplies } from './QuickReplies';
import { ThreadActionBar } from './ThreadActionBar';

interface ComposerProps {
  load: Load;
  thread: Thread;
  threadActions: ThreadActions;
}

export function Composer({ load, thread, threadActions }: ComposerProps) {
  const composer = useThreadComposer(thread);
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
