import { toInputIssue } from '@camelbell/domain';
import { useStore } from '@tanstack/react-form';
import { useIssueText } from '../../i18n';
import { useFieldContext } from './formContexts';
import { isIssueVisible } from './isIssueVisible';

/** A schema's issue, or the `InputIssue` that a validator function returned. */
type FieldError = { message: string } | string | undefined;

/** Returns the enclosing field's first issue as translated text, or null while it is hidden. */
export function useFieldError(deferUntilBlur = false): string | null {
  const field = useFieldContext<unknown>();
  const getIssueText = useIssueText();
  const { errors, isDirty, isBlurred } = useStore(field.store, (state) => state.meta);
  const wasSubmitted = useStore(field.form.store, (state) => state.submissionAttempts > 0);
  const [error] = errors as FieldError[];
  if (!error) return null;
  const issue = toInputIssue(typeof error === 'string' ? error : error.message);
  const isVisible = isIssueVisible(issue, { isDirty, isBlurred, wasSubmitted, deferUntilBlur });
  return isVisible ? getIssueText(issue) : null;
}
