import {
  hasCardCheckDigit,
  typedWithdrawalAmountSchema,
  type SavedCard,
  type Wallet,
} from '@camelbell/domain';
import { useStore } from '@tanstack/react-form';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import * as v from 'valibot';
import { useCall, useErrorToast } from '@/shared/api';
import { useIssueText, useTranslation } from '@/shared/i18n';
import { parseFieldOrNull } from '@/shared/parseFieldOrNull';
import { useAppForm, useConfirm } from '@/shared/ui';
import { formatCardNumber, NEW_CARD, withdrawalSchema, type Withdrawal } from '../lib/withdrawal';
import type { WithdrawalRequest } from './useWithdrawalRequest';

export function useWithdrawForm(wallet: Wallet, request: WithdrawalRequest) {
  const { t } = useTranslation(['wallet', 'common']);
  const confirm = useConfirm();
  const getIssueText = useIssueText();
  const showErrorToast = useErrorToast();
  const addCard = useCall('addCard');
  const removeCard = useCall('removeCard');

  function confirmCardNumber(cardNumber: string): Promise<boolean> {
    return confirm({
      title: formatCardNumber(cardNumber),
      body: getIssueText('card_check_digit'),
      confirmLabel: t('card.isCorrect'),
      cancelLabel: t('card.edit'),
    });
  }

  /** Returns the saved card's id, or null if the user or the bank declined. */
  async function saveCard(cardNumber: string): Promise<string | null> {
    const needsConfirmation = !hasCardCheckDigit(cardNumber);
    if (needsConfirmation && !(await confirmCardNumber(cardNumber))) return null;
    // The server saves a card once. An explicit id keeps the number's hash off the device.
    const outcome = await addCard.send({
      request_id: randomUUID(),
      card_number: cardNumber,
      confirmed: needsConfirmation,
    });
    return outcome.ok ? outcome.result.card.id : null;
  }

  async function submitWithdrawal({ amount, cardId, cardNumber }: Withdrawal): Promise<void> {
    addCard.reset();
    const savedCardId = cardId === NEW_CARD ? await saveCard(cardNumber) : cardId;
    if (savedCardId !== null) await request.sendWithdrawal(amount, savedCardId);
  }

  const [defaultValues] = useState({
    amount: '',
    cardId: wallet.cards[0]?.id ?? NEW_CARD,
    cardNumber: '',
  });
  const form = useAppForm({
    defaultValues,
    validators: { onMount: withdrawalSchema, onChange: withdrawalSchema },
    onSubmit: ({ value }) => submitWithdrawal(v.parse(withdrawalSchema, value)),
  });
  const values = useStore(form.store, (state) => state.values);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);

  async function removeSavedCard(card: SavedCard): Promise<void> {
    const isConfirmed = await confirm({
      title: t('card.removeTitle', { lastFour: card.last_four }),
      confirmLabel: t('common:actions.remove'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const outcome = await removeCard.send({ card_id: card.id });
    if (!outcome.ok) return showErrorToast(outcome.error);
    form.setFieldValue('cardId', wallet.cards.find(({ id }) => id !== card.id)?.id ?? NEW_CARD);
  }

  const amountCny = parseFieldOrNull(typedWithdrawalAmountSchema, values.amount);
  return {
    form,
    amountCny,
    // The live balance drops while the withdrawal is being sent.
    exceedsBalance: !isSubmitting && amountCny !== null && amountCny > wallet.available_cny,
    selectedCard: wallet.cards.find((card) => card.id === values.cardId),
    isNewCard: values.cardId === NEW_CARD,
    fillWholeBalance: () => form.setFieldValue('amount', String(wallet.available_cny)),
    removeSavedCard,
    errorMessage: addCard.errorMessage ?? request.errorMessage,
  };
}
