import { useComposer } from '@/features/common/threads';
import { callIdempotently, useLiveList } from '@/shared/api';
import { selectSupportMessages } from '@/shared/api/queries/support';
import { useUserId } from '@/shared/session';

export function useSupportChat() {
  const messages = useLiveList(selectSupportMessages(useUserId()));
  const composer = useComposer('support', (text) =>
    callIdempotently('sendSupportMessage', { text }),
  );
  return { messages, composer };
}
