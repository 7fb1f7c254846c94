import { DAY_MS } from '@camelbell/domain';
import { NOW } from '@camelbell/domain/src/testing/fixtures';
import { describe, expect, test } from 'vitest';
import {
  applyReplacement,
  createDraft,
  listAutoFilledFields,
  restoreDraft,
  setDraftValues,
  undoReplacement,
  type Replacement,
} from './draft';
import { createBlankValues } from './formValues';

const BLANK_VALUES = createBlankValues(NOW);
const TYPED_DRAFT = createDraft({ ...BLANK_VALUES, cargo_name: '玻璃' });
const SENT_DRAFT = { ...TYPED_DRAFT, attempt: { requestId: 'request', isEdited: false } };
const PASTE: Replacement = {
  source: 'paste',
  values: { ...BLANK_VALUES, cargo_name: '化肥', weight_t: '20' },
  parsedFields: ['cargo_name', 'weight_t'],
  pricePerTonneCny: null,
};
const RECENT_ROUTE: Replacement = {
  source: 'recent_route',
  values: { ...BLANK_VALUES, weight_t: '5' },
};
const RESET: Replacement = { source: 'reset', values: BLANK_VALUES };
const PASTED_DRAFT = applyReplacement(TYPED_DRAFT, PASTE);

describe('restoreDraft', () => {
  const laterValues = createBlankValues(NOW + 5 * DAY_MS);

  test('keeps the outdated window of a draft with content', () => {
    expect(restoreDraft(TYPED_DRAFT, laterValues)).toEqual(TYPED_DRAFT);
  });

  test('renews the window of a blank draft', () => {
    expect(restoreDraft(createDraft(BLANK_VALUES), laterValues).values).toEqual(laterValues);
  });
});

describe('undoReplacement', () => {
  test('restores the typed values after consecutive replacements', () => {
    expect(undoReplacement(applyReplacement(PASTED_DRAFT, RECENT_ROUTE))).toEqual(TYPED_DRAFT);
  });

  test('restores edits made between two replacements', () => {
    const editedDraft = setDraftValues(PASTED_DRAFT, { ...PASTE.values, notes: '北门进' });
    expect(undoReplacement(applyReplacement(editedDraft, RECENT_ROUTE)).values).toEqual(
      editedDraft.values,
    );
  });

  test('restores what a reset removed', () => {
    expect(undoReplacement(applyReplacement(PASTED_DRAFT, RESET)).values).toEqual(PASTE.values);
  });
});

test('an edited field loses its auto-filled mark', () => {
  const editedDraft = setDraftValues(PASTED_DRAFT, { ...PASTE.values, weight_t: '21' });
  expect(listAutoFilledFields(editedDraft)).toEqual(['cargo_name']);
});

describe('the request id of an unanswered attempt', () => {
  const expectedAttempt = { requestId: 'request', isEdited: true };

  test('survives an edit', () => {
    expect(setDraftValues(SENT_DRAFT, PASTE.values).attempt).toEqual(expectedAttempt);
  });

  test('survives a paste', () => {
    expect(applyReplacement(SENT_DRAFT, PASTE).attempt).toEqual(expectedAttempt);
  });

  test('survives a reset and a restart', () => {
    expect(restoreDraft(applyReplacement(SENT_DRAFT, RESET), BLANK_VALUES).attempt).toEqual(
      expectedAttempt,
    );
  });
});
