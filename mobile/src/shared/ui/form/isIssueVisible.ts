import type { InputIssue } from '@camelbell/domain';

/** The issues that a blank or null value produces. */
const EMPTY_VALUE_ISSUES: InputIssue[] = ['required', 'invalid'];

interface FieldInteraction {
  isDirty: boolean;
  isBlurred: boolean;
  wasSubmitted: boolean;
  deferUntilBlur: boolean;
}

/**
 * An unedited field hides only the fact that it is empty. Any other issue, such as one from a
 * restored draft or from another field, is visible because it disables the submit button.
 */
export function isIssueVisible(issue: InputIssue, interaction: FieldInteraction): boolean {
  if (interaction.wasSubmitted) return true;
  if (!interaction.isDirty) return !EMPTY_VALUE_ISSUES.includes(issue);
  return interaction.isBlurred || !interaction.deferUntilBlur;
}
