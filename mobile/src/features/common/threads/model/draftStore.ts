import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';
import { createUserStore, tryFlushStorage } from '@/shared/storage';
import { finishAttempt, getDraft, startAttempt, upsertDraft, type Draft } from '../lib/drafts';

/** Unsent text, so that leaving a thread or closing the offer sheet loses nothing. */
const useDraftStore = createUserStore<{ drafts: Draft[] }>({
  name: 'messageDrafts',
  version: 1,
  initialState: { drafts: [] },
});

function getStoredDraft(key: string): Draft {
  return getDraft(useDraftStore.getState().drafts, key);
}

function storeDraft(draft: Draft): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: upsertDraft(drafts, draft) }));
}

export function readDraft(key: string): string {
  return getStoredDraft(key).text;
}

export function useDraft(key: string): Draft {
  return useDraftStore(useShallow(({ drafts }) => getDraft(drafts, key)));
}

export function saveDraft(key: string, text: string): void {
  storeDraft({ ...getStoredDraft(key), text });
}

/** The id is on the device before it is sent, so that it survives the app being killed. */
export async function reserveMessageId(key: string, text: string): Promise<string> {
  const draft = startAttempt(getStoredDraft(key), { requestId: randomUUID(), text });
  storeDraft(draft);
  await tryFlushStorage();
  return draft.attempt.requestId;
}

export function removeSentMessage(key: string, messageId: string): void {
  storeDraft(finishAttempt(getStoredDraft(key), messageId));
}
