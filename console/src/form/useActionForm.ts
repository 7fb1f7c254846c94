import type { ErrorCode } from '@camelbell/domain';
import { createFormHook } from '@tanstack/react-form';
import { useMutation } from '@tanstack/react-query';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';
import { findRefusal } from '../api/client';
import { queryClient } from '../api/queries';
import { useErrorText } from '../i18n/useErrorText';
import type { Confirmation } from '../ui';
import { requestConfirmation, showToast } from '../ui';
import type { FormValues } from './drafts';
import { drafts, pendingRequestIds } from './drafts';
import { fieldContext, formContext, RadioGroup, TextField } from './fields';

const { useAppForm } = createFormHook({
  fieldContext,
  formContext,
  fieldComponents: { RadioGroup, TextField },
  formComponents: {},
});

/** After these the refreshed page no longer has the form, so a toast carries the message. */
const CONFLICT_CODES: readonly ErrorCode[] = ['already_decided', 'order_state_changed'];

export interface ActionFormOptions<Values extends FormValues, Output> {
  /** Unique to the action and its subject. The component must remount when it changes. */
  draftKey: string;
  defaultValues: Values;
  schema: v.GenericSchema<NoInfer<Values>, Output>;
  getConfirmation?: (output: Output) => Confirmation;
  /** `requestId` stays the same across retries until the server has answered. */
  onSubmit: (output: Output, requestId: string) => Promise<unknown>;
  successText?: string;
  /** For a search or a download: no draft is kept, and nothing is reset or refreshed. */
  isReadOnly?: boolean;
}

/** A form that validates, asks for confirmation, makes a call and refreshes the page's data. */
export function useActionForm<Values extends FormValues, Output>({
  draftKey,
  defaultValues,
  schema,
  getConfirmation,
  onSubmit,
  successText,
  isReadOnly = false,
}: ActionFormOptions<Values, Output>) {
  const getErrorText = useErrorText('outcomeUnknown');

  const mutation = useMutation({
    mutationFn({ output }: { values: Values; output: Output }) {
      const requestId = pendingRequestIds.get(draftKey) ?? crypto.randomUUID();
      pendingRequestIds.set(draftKey, requestId);
      return onSubmit(output, requestId);
    },
    onSuccess(_result, { values }): void {
      pendingRequestIds.delete(draftKey);
      if (successText) showToast(successText);
      const wasEditedDuringCall = !shallow(values, form.state.values);
      if (isReadOnly || wasEditedDuringCall) return;
      drafts.delete(draftKey);
      form.reset(defaultValues);
    },
    onError(error) {
      const refusal = findRefusal(error);
      if (!refusal) return;
      pendingRequestIds.delete(draftKey);
      if (CONFLICT_CODES.includes(refusal.code)) {
        drafts.delete(draftKey);
        showToast(getErrorText(error), 'warning');
      }
    },
    async onSettled() {
      if (!isReadOnly) await queryClient.invalidateQueries();
    },
  });

  const form = useAppForm({
    defaultValues: { ...defaultValues, ...drafts.get(draftKey) } as Values,
    canSubmitWhenInvalid: true,
    validators: { onChange: schema },
    listeners: {
      onChange({ formApi }) {
        const { values } = formApi.state;
        if (isReadOnly || shallow(values, defaultValues)) drafts.delete(draftKey);
        else drafts.set(draftKey, values);
      },
    },
    async onSubmit({ value }) {
      const output = v.parse(schema, value);
      if (getConfirmation && !(await requestConfirmation(getConfirmation(output)))) return;
      mutation.mutate({ values: value, output });
    },
  });

  return {
    Field: form.AppField,
    store: form.store,
    submit: () => form.handleSubmit(),
    isPending: mutation.isPending,
    errorText: mutation.error && getErrorText(mutation.error),
  };
}
