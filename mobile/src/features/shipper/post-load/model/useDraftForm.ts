import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useRef, useState } from 'react';
import { tryFlushStorage } from '@/shared/storage';
import { createDraft, restoreDraft, setDraftValues, type Draft } from '../lib/draft';
import { areValuesEqual, type LoadFormValues } from '../lib/formValues';
import { deleteDraft, findDraft, saveDraft } from './draftStore';
import { useLoadForm } from './useLoadForm';

/** A load form whose every change is saved on the phone under `draftKey`. */
export function useDraftForm(draftKey: string, createInitialValues: () => LoadFormValues) {
  const [draft, setDraft] = useState(() =>
    restoreDraft(findDraft(draftKey), createInitialValues()),
  );
  const [isRestored] = useState(() => draft === findDraft(draftKey));
  // Read after awaiting the server, when the `draft` of that render may be outdated.
  const latestDraft = useRef(draft);
  const loadForm = useLoadForm(draft.values);

  const commitDraft = useCallback(
    (nextDraft: Draft) => {
      if (nextDraft === latestDraft.current) return;
      latestDraft.current = nextDraft;
      setDraft(nextDraft);
      saveDraft(draftKey, nextDraft);
    },
    [draftKey],
  );

  const { form } = loadForm;
  useEffect(() => {
    const subscription = form.store.subscribe(() =>
      commitDraft(setDraftValues(latestDraft.current, form.state.values)),
    );
    return () => subscription.unsubscribe();
  }, [commitDraft, form]);

  function updateDraft(getNextDraft: (current: Draft) => Draft): void {
    const nextDraft = getNextDraft(latestDraft.current);
    const hasNewValues = nextDraft.values !== latestDraft.current.values;
    if (hasNewValues) loadForm.replaceValues(nextDraft.values);
    commitDraft(nextDraft);
  }

  function startNewDraft(): void {
    updateDraft(() => createDraft(createInitialValues()));
  }

  /** The id is on the device before it is sent, so that it survives the app being killed. */
  async function reserveRequestId(): Promise<string> {
    const attempt = latestDraft.current.attempt ?? { requestId: randomUUID(), isEdited: false };
    commitDraft({ ...latestDraft.current, attempt });
    await tryFlushStorage();
    return attempt.requestId;
  }

  /** Keeps a draft that changed while the call was pending. */
  function discardPostedDraft(postedValues: LoadFormValues): void {
    const savedDraft = findDraft(draftKey);
    if (savedDraft && areValuesEqual(savedDraft.values, postedValues)) deleteDraft(draftKey);
  }

  return {
    loadForm,
    draft,
    isRestored,
    updateDraft,
    startNewDraft,
    reserveRequestId,
    discardPostedDraft,
  };
}

export type DraftForm = ReturnType<typeof useDraftForm>;
