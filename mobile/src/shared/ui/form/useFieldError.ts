import { useStore } from '@tanstack/react-form';
import { useIssueText } from '../../i18n';
import { useFieldContext } from './formContexts';

/** A schema's issue, or the `InputIssue` that a validator function returned. */
type FieldIssue = { message: string } | string | undefined;

/**
 * Returns the enclosing field's first issue as translated text, once the field was edited or the
 * form submitted. With `deferUntilBlur`, the field must also have lost focus once.
 */
export function useFieldError(deferUntilBlur = false): string | null {
  const field = useFieldContext<unknown>();
  const getIssueText = useIssueText();
  const meta = useStore(field.store, (state) => state.meta);
  const wasSubmitted = useStore(field.form.store, (state) => state.submissionAttempts > 0);
  const wasEdited = meta.isDirty && (meta.isBlurred || !deferUntilBlur);
  const [issue] = meta.errors as FieldIssue[];
  if (!issue || !(wasEdited || wasSubmitted)) return null;
  return getIssueText(typeof issue === 'string' ? issue : issue.message);
}
