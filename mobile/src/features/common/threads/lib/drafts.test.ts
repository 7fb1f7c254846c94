import { expect, test } from 'vitest';
import { finishAttempt, getDraft, MAX_DRAFT_COUNT, startAttempt, upsertDraft } from './drafts';

const attempt = { requestId: 'first', text: 'On my way' };

test('a draft replaces the one with the same key', () => {
  const drafts = upsertDraft([{ key: 'a', text: '明' }], { key: 'a', text: '明早' });
  expect(drafts).toEqual([{ key: 'a', text: '明早' }]);
});

test('empty text deletes the draft', () => {
  expect(upsertDraft([{ key: 'a', text: '明' }], { key: 'a', text: '' })).toEqual([]);
});

test('the least recently edited draft is evicted at the limit', () => {
  const stored = Array.from({ length: MAX_DRAFT_COUNT }, (_, index) => ({
    key: String(index),
    text: 'stored',
  }));
  const drafts = upsertDraft(stored, { key: 'new', text: 'typed' });
  expect(getDraft(drafts, 'new').text).toBe('typed');
  expect(getDraft(drafts, String(MAX_DRAFT_COUNT - 1)).text).toBe('');
});

test.each([
  ['unchanged text is cleared', 'On my way', ''],
  ['appended text is kept', 'On my way Gate 3?', 'Gate 3?'],
  ['replaced text is kept', 'Gate 3?', 'Gate 3?'],
])('after a send, %s', (_case, text, expected) => {
  expect(finishAttempt({ key: 'a', text, attempt }, 'first')).toEqual({ key: 'a', text: expected });
});

test("a late reply leaves a later attempt's text", () => {
  const draft = { key: 'a', text: 'On my way', attempt };
  expect(finishAttempt(draft, 'earlier')).toEqual(draft);
});

test('a draft stored without an attempt starts one', () => {
  const draft = { key: 'a', text: 'On my way' };
  expect(startAttempt(draft, attempt)).toEqual({ ...draft, attempt });
});

test.each([
  ['the same text keeps its request id', 'On my way', 'first'],
  ['other text gets a new request id', 'Gate 3?', 'second'],
])('after an unanswered send, %s', (_case, text, expected) => {
  const draft = startAttempt({ key: 'a', text, attempt }, { requestId: 'second', text });
  expect(draft.attempt.requestId).toBe(expected);
});

test('clearing the input keeps an unanswered attempt', () => {
  const draft = { key: 'a', text: '', attempt };
  expect(upsertDraft([], draft)).toEqual([draft]);
});
