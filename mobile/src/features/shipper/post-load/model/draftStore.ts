import { createUserStore } from '@/shared/storage';
import type { Draft } from '../lib/draft';

/** The key of the blank form's draft. A "Post again" draft has its source load's id as key. */
export const NEW_LOAD_DRAFT_KEY = 'new';
const MAX_REPOST_DRAFTS = 20;

interface DraftEntry {
  key: string;
  draft: Draft;
}

/** Sorted by last change, newest first. */
const draftStore = createUserStore<{ entries: DraftEntry[] }>({
  name: 'loadDrafts',
  version: 1,
  initialState: { entries: [] },
});

function listOtherEntries(key: string): DraftEntry[] {
  return draftStore.getState().entries.filter((entry) => entry.key !== key);
}

export function findDraft(key: string): Draft | undefined {
  return draftStore.getState().entries.find((entry) => entry.key === key)?.draft;
}

export function saveDraft(key: string, draft: Draft): void {
  const entries = [{ key, draft }, ...listOtherEntries(key)].filter(
    (entry, index) => entry.key === NEW_LOAD_DRAFT_KEY || index < MAX_REPOST_DRAFTS,
  );
  draftStore.setState({ entries });
}

export function deleteDraft(key: string): void {
  draftStore.setState({ entries: listOtherEntries(key) });
}
