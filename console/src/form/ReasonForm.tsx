import { messageSchema, requireText } from '@camelbell/domain';
import * as v from 'valibot';
import { useTranslation } from '../i18n';
import type { ButtonVariant, Confirmation } from '../ui';
import { Form } from './Form';
import { useActionForm } from './useActionForm';

export const reasonSchema = requireText(messageSchema);

const formSchema = v.object({ reason: reasonSchema });

interface ReasonFormProps {
  draftKey: string;
  label?: string;
  hint?: string;
  submitLabel: string;
  variant?: ButtonVariant;
  confirmation?: Omit<Confirmation, 'confirmLabel'>;
  successText?: string;
  onSubmit: (reason: string, requestId: string) => Promise<unknown>;
}

/** The form of an action whose only input is one text. */
export function ReasonForm(props: ReasonFormProps) {
  const { t } = useTranslation();
  const { confirmation, submitLabel } = props;
  const form = useActionForm({
    draftKey: props.draftKey,
    defaultValues: { reason: '' },
    schema: formSchema,
    getConfirmation: confirmation && (() => ({ ...confirmation, confirmLabel: submitLabel })),
    onSubmit: ({ reason }, requestId) => props.onSubmit(reason, requestId),
    successText: props.successText,
  });
  return (
    <Form form={form} submitLabel={submitLabel} variant={props.variant}>
      <form.Field name="reason">
        {(field) => (
          <field.TextField
            multiline
            label={props.label ?? t('common.reason')}
            hint={props.hint ?? t('common.reasonHint')}
          />
        )}
      </form.Field>
    </Form>
  );
}
