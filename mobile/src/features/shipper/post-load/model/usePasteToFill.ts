import { parseField, pastedTextSchema } from '@camelbell/domain';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { getNow, useCall, useErrorMessage } from '@/shared/api';
import { useIssueText, useTranslation } from '@/shared/i18n';
import type { Replacement } from '../lib/draft';
import { toPastedValues } from '../lib/formValues';
import type { LoadForm } from './useLoadForm';

/** Why `text` filled nothing: an error, or several loads to choose from. */
interface PasteFailure {
  text: string;
  message: string | null;
  loadTexts: string[];
}

export function usePasteToFill(
  { form, values }: LoadForm,
  onFill: (replacement: Replacement) => void,
) {
  const { t } = useTranslation('postLoad');
  const getIssueText = useIssueText();
  const getErrorMessage = useErrorMessage();
  const { send, isPending } = useCall('readPosting');
  const [failure, setFailure] = useState<PasteFailure | null>(null);

  /** Leaves the other fields unchanged, and keeps the text for a correction or a retry. */
  function reportFailure(text: string, message: string | null, loadTexts: string[] = []): void {
    form.setFieldValue('pasted_text', text);
    setFailure({ text, message, loadTexts });
  }

  async function fillFromText(text: string): Promise<void> {
    setFailure(null);
    const parsedText = parseField(pastedTextSchema, text);
    if (!parsedText.ok) return reportFailure(values.pasted_text, getIssueText(parsedText.issue));
    if (parsedText.value === '')
      return reportFailure(values.pasted_text, t('paste.emptyClipboard'));

    const outcome = await send({ text });
    if (!outcome.ok) {
      const { error } = outcome;
      return reportFailure(
        text,
        error.kind === 'offline' ? t('paste.offline') : getErrorMessage(error),
      );
    }
    const { load_texts: loadTexts } = outcome.result;
    if (loadTexts.length > 0) return reportFailure(text, null, loadTexts);
    const { values: pastedValues, parsedFields } = toPastedValues(outcome.result, getNow());
    if (parsedFields.length === 0) return reportFailure(text, t('paste.unrecognized'));
    Keyboard.dismiss();
    onFill({
      source: 'paste',
      values: { ...pastedValues, pasted_text: text },
      parsedFields,
      pricePerTonneCny: outcome.result.price_per_tonne_cny,
    });
  }

  async function fillFromClipboard(): Promise<void> {
    // A denied clipboard permission is handled like an empty clipboard, as iOS reports it.
    await fillFromText(await getStringAsync().catch(() => ''));
  }

  const currentFailure = failure?.text === values.pasted_text ? failure : null;
  return {
    isPending,
    errorMessage: currentFailure?.message ?? null,
    loadTexts: currentFailure?.loadTexts ?? [],
    fillFromText,
    fillFromClipboard,
    fillFromField: () => fillFromText(values.pasted_text),
  };
}
