import { messageSchema, parseField } from '@camelbell/domain';
import { useEffect } from 'react';
import { useAction } from '@/shared/api';
import { useIssueText } from '@/shared/i18n';
import { removeSentMessage, reserveMessageId, saveDraft, useDraft } from './draftStore';

/** The text stays in the input until the server has stored it. */
export function useComposer(
  draftKey: string,
  storedMessages: { id: string }[] | undefined,
  storeMessage: (message: { request_id: string; text: string }) => Promise<unknown>,
) {
  const getIssueText = useIssueText();
  const { text, attempt } = useDraft(draftKey);
  const { send, reset, isPending, isOffline, errorMessage } = useAction(
    async (sentText: string) => {
      const messageId = await reserveMessageId(draftKey, sentText);
      await storeMessage({ request_id: messageId, text: sentText });
      removeSentMessage(draftKey, messageId);
    },
  );

  // The conversation shows that a message was stored whose reply was lost, also after a restart.
  const storedMessageId = storedMessages?.find(({ id }) => id === attempt?.requestId)?.id;
  useEffect(() => {
    if (storedMessageId === undefined || isPending) return;
    reset();
    removeSentMessage(draftKey, storedMessageId);
  }, [draftKey, isPending, reset, storedMessageId]);

  const parsedText = parseField(messageSchema, text);
  const isBlank = text.trim() === '';
  const canSend = parsedText.ok && !isBlank && !isOffline && !isPending;

  function sendDraft(): void {
    if (canSend) void send(text);
  }

  function sendPhrase(phrase: string): void {
    saveDraft(draftKey, phrase);
    void send(phrase);
  }

  return {
    text,
    setText: (nextText: string) => saveDraft(draftKey, nextText),
    isBlank,
    canSend,
    sendDraft,
    sendPhrase,
    isPending,
    errorMessage: parsedText.ok ? errorMessage : getIssueText(parsedText.issue),
  };
}
