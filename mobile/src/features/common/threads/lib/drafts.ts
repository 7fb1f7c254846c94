export interface Draft {
  key: string;
  text: string;
}

export const MAX_DRAFT_COUNT = 50;

/** Returns `drafts` with `draft` first. Empty text deletes it, and the oldest are evicted. */
export function upsertDraft(drafts: Draft[], draft: Draft): Draft[] {
  const otherDrafts = drafts.filter(({ key }) => key !== draft.key);
  return draft.text === '' ? otherDrafts : [draft, ...otherDrafts].slice(0, MAX_DRAFT_COUNT);
}

export function getDraftText(drafts: Draft[], key: string): string {
  return drafts.find((draft) => draft.key === key)?.text ?? '';
}

/** Removes `sentText` from the input and keeps what was typed while the request was pending. */
export function removeSentText(currentText: string, sentText: string): string {
  return currentText.startsWith(sentText)
    ? currentText.slice(sentText.length).trimStart()
    : currentText;
}
