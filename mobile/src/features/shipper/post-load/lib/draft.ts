import {
  areValuesEqual,
  isBlankForm,
  listChangedFields,
  type FieldName,
  type LoadFormValues,
} from './formValues';

export interface PasteReplacement {
  source: 'paste';
  values: LoadFormValues;
  parsedFields: FieldName[];
  pricePerTonneCny: number | null;
}

/** One action that sets every field. */
export type Replacement =
  PasteReplacement | { source: 'recent_route' | 'reset'; values: LoadFormValues };

/** Every send of a draft carries the same `requestId`, so the server creates at most one load. */
interface Attempt {
  requestId: string;
  /** True if the values changed after the first send. */
  isEdited: boolean;
}

export interface Draft {
  values: LoadFormValues;
  replacement: (Replacement & { previousValues: LoadFormValues }) | null;
  attempt: Attempt | null;
}

export function createDraft(values: LoadFormValues): Draft {
  return { values, replacement: null, attempt: null };
}

/** A blank saved draft is not restored, so that its outdated window shows no error. */
export function restoreDraft(savedDraft: Draft | undefined, initialValues: LoadFormValues): Draft {
  if (savedDraft && !isBlankForm(savedDraft.values)) return savedDraft;
  return { ...createDraft(initialValues), attempt: savedDraft?.attempt ?? null };
}

export function setDraftValues(draft: Draft, values: LoadFormValues): Draft {
  if (areValuesEqual(draft.values, values)) return draft;
  return {
    values,
    // Undoing a reset after an edit would discard that edit.
    replacement: draft.replacement?.source === 'reset' ? null : draft.replacement,
    attempt: draft.attempt && { ...draft.attempt, isEdited: true },
  };
}

/** After consecutive replacements with no edit between them, undo restores the typed values. */
export function applyReplacement(draft: Draft, replacement: Replacement): Draft {
  const last = draft.replacement;
  const keepsEarlierValues =
    last !== null &&
    last.source !== 'reset' &&
    replacement.source !== 'reset' &&
    areValuesEqual(last.values, draft.values);
  const previousValues = keepsEarlierValues ? last.previousValues : draft.values;
  return {
    ...setDraftValues(draft, replacement.values),
    replacement: { ...replacement, previousValues },
  };
}

export function undoReplacement(draft: Draft): Draft {
  if (draft.replacement === null) return draft;
  return { ...setDraftValues(draft, draft.replacement.previousValues), replacement: null };
}

/** Returns the fields whose value the app chose and the user has not changed. */
export function listAutoFilledFields({ replacement, values }: Draft): FieldName[] {
  if (replacement === null || replacement.source === 'reset') return [];
  const filledFields: FieldName[] =
    replacement.source === 'paste' ? replacement.parsedFields : ['window'];
  const editedFields = listChangedFields(replacement.values, values);
  return filledFields.filter((name) => !editedFields.includes(name));
}
