import type { Thread } from '@camelbell/domain';
import { callIdempotently, useLiveList } from '@/shared/api';
import { selectMessages } from '@/shared/api/queries/threads';
import { useRole } from '@/shared/session';
import { useComposer } from './useComposer';

export function useThreadComposer({ id, load_id, driver_id }: Thread) {
  const role = useRole();
  const { data: messages } = useLiveList(selectMessages(id));
  const lastOwnMessageId = messages?.find((message) => message.from_role === role)?.id ?? null;

  return useComposer(`text/${id}`, lastOwnMessageId, (text) =>
    callIdempotently(
      'sendMessage',
      { load_id, driver_id, text },
      { previousDocumentId: lastOwnMessageId },
    ),
  );
}
