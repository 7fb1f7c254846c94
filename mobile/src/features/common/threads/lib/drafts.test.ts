import { expect, test } from 'vitest';
import { getDraftText, MAX_DRAFT_COUNT, removeSentText, upsertDraft } from './drafts';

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
  expect(getDraftText(drafts, 'new')).toBe('typed');
  expect(getDraftText(drafts, String(MAX_DRAFT_COUNT - 1))).toBe('');
});

test.each([
  ['unchanged text is cleared', 'On my way', ''],
  ['appended text is kept', 'On my way Gate 3?', 'Gate 3?'],
  ['replaced text is kept', 'Gate 3?', 'Gate 3?'],
])('after a send, %s', (_case, currentText, expected) => {
  expect(removeSentText(currentText, 'On my way')).toBe(expected);
});
