import { createUserStore } from '@/shared/storage';
import { getDraftText, upsertDraft, type Draft } from '../lib/drafts';

/** Unsent text, so that leaving a thread or closing the offer sheet loses nothing. */
const useDraftStore = createUserStore<{ drafts: Draft[] }>({
  name: 'messageDrafts',
  version: 1,
  initialState: { drafts: [] },
});

export function readDraft(key: string): string {
  return getDraftText(useDraftStore.getState().drafts, key);
}

export function useDraft(key: string): string {
  return useDraftStore(({ drafts }) => getDraftText(drafts, key));
}

export function saveDraft(key: string, text: string): void {
  useDraftStore.setState(({ drafts }) => ({ drafts: upsertDraft(drafts, { key, text }) }));
}
