import type { Thread } from '@camelbell/domain';
import { call, useLiveList } from '@/shared/api';
import { selectMessages } from '@/shared/api/queries/threads';
import { useComposer } from './useComposer';

export function useThreadComposer({ id, load_id, driver_id }: Thread) {
  const { data: messages } = useLiveList(selectMessages(id));
  return useComposer(`text/${id}`, messages, (message) =>
    call('sendMessage', { ...message, load_id, driver_id }),
  );
}
