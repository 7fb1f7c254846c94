import type { LoadInput } from '@camelbell/domain';
import { useState } from 'react';
import { call, useAction } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useToast } from '@/shared/ui';
import { applyReplacement, type Replacement } from '../lib/draft';
import type { DraftForm } from './useDraftForm';
import { useRecentLoads } from './useRecentLoads';

interface Submission {
  callName: 'postLoad' | 'editLoad';
  load: LoadInput;
}

/**
 * Posts the draft under its one request id. If an unanswered attempt created the load and the draft
 * has changed since, the server refuses with `request_id_reused` and `hasConflict` is set.
 */
export function usePostLoad(draftForm: DraftForm) {
  const { loadForm, draft, updateDraft, reserveRequestId, discardPostedDraft } = draftForm;
  const { t } = useTranslation('postLoad');
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isComplete, setIsComplete] = useState(false);

  const action = useAction(async ({ callName, load }: Submission) => {
    // The request id becomes the load's id.
    const loadId = await reserveRequestId();
    if (callName === 'postLoad') await call('postLoad', { request_id: loadId, load });
    else await call('editLoad', { load_id: loadId, load });
    return loadId;
  });
  const isPending = action.isPending || isComplete;
  const attemptedLoad = useRecentLoads().find((load) => load.id === draft.attempt?.requestId);
  const postedLoad = isPending ? undefined : attemptedLoad;
  const hasConflict = action.error?.refusal?.code === 'request_id_reused';

  function openPostedLoad(loadId: string): void {
    setIsComplete(true);
    discardPostedDraft(loadForm.values);
    if (navigation.isFocused()) navigation.replace('LoadDetail', { loadId });
  }

  async function submitDraft(callName: Submission['callName']): Promise<void> {
    const load = loadForm.validateInput();
    if (load === null) return action.reset();
    const outcome = await action.send({ callName, load });
    if (!outcome.ok) return;
    showToast(t(callName === 'postLoad' ? 'submit.posted' : 'edit.saved'));
    openPostedLoad(outcome.result);
  }

  function postSeparateLoad(): Promise<void> {
    updateDraft((current) => ({ ...current, attempt: null }));
    return submitDraft('postLoad');
  }

  /** Once `postedLoad` is known and shown, replacing the values starts a new load. */
  function replaceDraft(replacement: Replacement): void {
    if (postedLoad) draftForm.startNewDraft();
    if (!isPending) action.reset();
    updateDraft((current) => applyReplacement(current, replacement));
  }

  return {
    isPending,
    /** The load that an unanswered attempt created. */
    postedLoad,
    hasConflict,
    error: hasConflict ? null : action.error,
    postDraft: () => submitDraft('postLoad'),
    updatePostedLoad: () => submitDraft('editLoad'),
    postSeparateLoad,
    dismissConflict: action.reset,
    openPostedLoad,
    replaceDraft,
  };
}

export type Posting = ReturnType<typeof usePostLoad>;
