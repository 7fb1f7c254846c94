import { messageSchema, parseField } from '@camelbell/domain';
import { useState } from 'react';
import { isCreatedByUnansweredCall, useAction, useLostReplyRecovery } from '@/shared/api';
import { useIssueText } from '@/shared/i18n';
import { removeSentText } from '../lib/drafts';
import { readDraft, saveDraft, useDraft } from './draftStore';

/** The text stays in the input until the server has stored it. */
export function useComposer(
  draftKey: string,
  lastOwnMessageId: string | null,
  storeMessage: (text: string) => Promise<unknown>,
) {
  const getIssueText = useIssueText();
  const sendMessage = useAction(storeMessage);
  const text = useDraft(draftKey);
  const [sentText, setSentText] = useState('');

  const parsedText = parseField(messageSchema, text);
  const isBlank = text.trim() === '';
  const canSend = parsedText.ok && !isBlank && !sendMessage.isOffline && !sendMessage.isPending;

  function removeFromDraft(messageText: string): void {
    saveDraft(draftKey, removeSentText(readDraft(draftKey), messageText));
  }

  const isStored = isCreatedByUnansweredCall(sendMessage.error, lastOwnMessageId);
  useLostReplyRecovery(sendMessage, isStored, () => removeFromDraft(sentText));

  async function sendText(messageText: string): Promise<void> {
    setSentText(messageText);
    const outcome = await sendMessage.send(messageText);
    if (outcome.ok) removeFromDraft(messageText);
  }

  function sendDraft(): void {
    if (canSend) void sendText(text);
  }

  function sendPhrase(phrase: string): void {
    saveDraft(draftKey, phrase);
    void sendText(phrase);
  }

  return {
    text,
    setText: (nextText: string) => saveDraft(draftKey, nextText),
    isBlank,
    canSend,
    sendDraft,
    sendPhrase,
    isPending: sendMessage.isPending,
    errorMessage: parsedText.ok ? sendMessage.errorMessage : getIssueText(parsedText.issue),
  };
}
