import {
  getThreadId,
  messageSchema,
  typedPriceSchema,
  type Load,
  type Thread,
} from '@camelbell/domain';
import { useStore } from '@tanstack/react-form';
import { useState } from 'react';
import * as v from 'valibot';
import { isCreatedByUnansweredCall, useCall, useLostReplyRecovery } from '@/shared/api';
import { parseFieldOrNull } from '@/shared/parseFieldOrNull';
import { useRole, useUserId } from '@/shared/session';
import { useAppForm } from '@/shared/ui';
import { getInitialPrice, getMidpointPrice, getNamedPrices } from '../lib/prices';
import { readDraft, saveDraft } from './draftStore';
import { useScheduleConflictPrompt } from './useScheduleConflictPrompt';

const formSchema = v.object({ price: typedPriceSchema, message: messageSchema });

export interface OfferFormOptions {
  load: Load;
  /** Null for a driver's first quote. */
  thread: Thread | null;
  /** Defaults to the user's last price, or else the other party's. */
  initialPriceCny?: number | null;
  /** Called with the price of each attempt, before its outcome is known. */
  onSubmitPrice?: (priceCny: number) => void;
  onClose: () => void;
  /** Called after `onClose` once the server has stored the offer. */
  onSent?: () => void;
}

export function useOfferForm({
  load,
  thread,
  initialPriceCny,
  onSubmitPrice,
  onClose,
  onSent,
}: OfferFormOptions) {
  const role = useRole();
  const userId = useUserId();
  const latestOfferId = thread?.offer?.id ?? null;
  const makeOffer = useCall('makeOffer', { previousDocumentId: latestOfferId });

  const sendWithConflictPrompt = useScheduleConflictPrompt(makeOffer);
  const driverId = thread?.driver_id ?? userId;
  const draftKey = `offer/${getThreadId(load.id, driverId)}`;
  const namedPrices = getNamedPrices(thread, load.target_price_cny);

  // `load` and `thread` are live. Neither may change the input or the terms without the user.
  const [reviewedRevision, setReviewedRevision] = useState(load.revision);
  const [defaultValues] = useState(() => ({
    price: String(initialPriceCny ?? getInitialPrice(namedPrices, role) ?? ''),
    message: readDraft(draftKey),
  }));

  async function sendOffer({ price, message }: v.InferOutput<typeof formSchema>): Promise<void> {
    onSubmitPrice?.(price);
    const outcome = await sendWithConflictPrompt({
      load_id: load.id,
      driver_id: driverId,
      load_revision: reviewedRevision,
      price_cny: price,
      message,
    });
    if (outcome?.ok) finishSending();
  }

  function finishSending(): void {
    saveDraft(draftKey, '');
    onClose();
    onSent?.();
  }

  const isStored = isCreatedByUnansweredCall(makeOffer.error, latestOfferId);
  useLostReplyRecovery(makeOffer, isStored, finishSending);

  const form = useAppForm({
    defaultValues,
    validators: { onMount: formSchema, onChange: formSchema },
    listeners: { onChange: ({ formApi }) => saveDraft(draftKey, formApi.state.values.message) },
    onSubmit: ({ value }) => sendOffer(v.parse(formSchema, value)),
  });
  const priceText = useStore(form.store, (state) => state.values.price);

  function acknowledgeLoadChange(): void {
    setReviewedRevision(load.revision);
    makeOffer.reset();
  }

  const hasLoadChanged = load.revision !== reviewedRevision;
  return {
    form,
    priceCny: parseFieldOrNull(typedPriceSchema, priceText),
    setPrice: (priceCny: number) => form.setFieldValue('price', String(priceCny)),
    midpointCny: getMidpointPrice(namedPrices),
    hasLoadChanged,
    acknowledgeLoadChange,
    errorMessage: hasLoadChanged ? null : makeOffer.errorMessage,
    isPending: makeOffer.isPending,
    isOffline: makeOffer.isOffline,
  };
}
