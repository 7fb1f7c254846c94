import { useComposer } from '@/features/common/threads';
import { callIdempotently, useLiveList } from '@/shared/api';
import { selectSupportMessages } from '@/shared/api/queries/support';
import { useUserId } from '@/shared/session';

export function useSupportChat() {
  const messages = useLiveList(selectSupportMessages(useUserId()));
  const lastOwnMessageId = messages.data?.find(({ from }) => from === 'user')?.id ?? null;
  const composer = useComposer('support', lastOwnMessageId, (text) =>
    callIdempotently('sendSupportMessage', { text }, { previousDocumentId: lastOwnMessageId }),
  );
  return { messages, composer };
}
