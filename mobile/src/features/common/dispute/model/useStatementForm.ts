import { messageSchema, requireText } from '@camelbell/domain';
import { useState } from 'react';
import * as v from 'valibot';
import { readDraft, saveDraft } from '@/features/common/threads';
import { useAppForm } from '@/shared/ui';

const formSchema = v.object({ text: requireText(messageSchema) });

/**
 * A form of one text, which is kept as a draft under `draftKey`.
 * @param sendText Resolves to true once the server has stored the text.
 */
export function useStatementForm(draftKey: string, sendText: (text: string) => Promise<boolean>) {
  const [defaultValues] = useState(() => ({ text: readDraft(draftKey) }));
  return useAppForm({
    defaultValues,
    validators: { onMount: formSchema, onChange: formSchema },
    listeners: { onChange: ({ formApi }) => saveDraft(draftKey, formApi.state.values.text) },
    async onSubmit({ value }) {
      if (await sendText(v.parse(formSchema, value).text)) saveDraft(draftKey, '');
    },
  });
}
