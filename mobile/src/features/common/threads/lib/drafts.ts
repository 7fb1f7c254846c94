/** A sent message that is not yet known to be stored. `requestId` becomes the message's id. */
export interface SendAttempt {
  requestId: string;
  text: string;
}

export interface Draft {
  key: string;
  text: string;
  attempt?: SendAttempt;
}

export const MAX_DRAFT_COUNT = 50;

/** Returns `drafts` with `draft` first. An empty one is deleted, and the oldest are evicted. */
export function upsertDraft(drafts: Draft[], draft: Draft): Draft[] {
  const otherDrafts = drafts.filter(({ key }) => key !== draft.key);
  const isEmpty = draft.text === '' && !draft.attempt;
  return isEmpty ? otherDrafts : [draft, ...otherDrafts].slice(0, MAX_DRAFT_COUNT);
}

export function getDraft(drafts: Draft[], key: string): Draft {
  return drafts.find((draft) => draft.key === key) ?? { key, text: '' };
}

/** A retry of the same text keeps its request id, so the server stores the message once. */
export function startAttempt(draft: Draft, attempt: SendAttempt): Required<Draft> {
  return { ...draft, attempt: draft.attempt?.text === attempt.text ? draft.attempt : attempt };
}

/** Removes a stored message from the input and keeps what was typed after it was sent. */
export function finishAttempt(draft: Draft, requestId: string): Draft {
  const { key, text, attempt } = draft;
  if (attempt?.requestId !== requestId) return draft;
  const hasSentText = text.startsWith(attempt.text);
  return { key, text: hasSentText ? text.slice(attempt.text.length).trimStart() : text };
}
