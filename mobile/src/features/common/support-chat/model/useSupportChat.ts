import { useComposer } from '@/features/common/threads';
import { call, useLiveList } from '@/shared/api';
import { selectSupportMessages } from '@/shared/api/queries/support';
import { useUserId } from '@/shared/session';
import { useMarkRepliesRead } from './unreadReplies';

export function useSupportChat() {
  const messages = useLiveList(selectSupportMessages(useUserId()));
  const composer = useComposer('support', messages.data, (message) =>
    call('sendSupportMessage', message),
  );
  useMarkRepliesRead(messages);
  return { messages, composer };
}
