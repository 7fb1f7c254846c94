import { toInputIssue } from '@camelbell/domain';
import { createFormHookContexts, useStore } from '@tanstack/react-form';
import type { ChangeEvent, ComponentProps } from 'react';
import { useId } from 'react';
import { useTranslation } from '../i18n';

export const { fieldContext, formContext, useFieldContext } = createFormHookContexts();

interface TextFieldProps extends Pick<
  ComponentProps<'input'>,
  'type' | 'inputMode' | 'autoComplete' | 'autoFocus'
> {
  label: string;
  hint?: string;
  multiline?: boolean;
  /** Texts for this field's own issue codes. They take precedence over the shared wording. */
  issueTexts?: Record<string, string>;
}

/** Returns the field's first issue code, once it was edited and left, or its form was submitted. */
function useVisibleIssue(): string | undefined {
  const field = useFieldContext<string>();
  const { errors, isBlurred, isDirty } = useStore(field.store, (state) => state.meta);
  const attemptCount = useStore(field.form.store, (state) => state.submissionAttempts);
  const issues = errors as { message: string }[];
  return attemptCount > 0 || (isBlurred && isDirty) ? issues[0]?.message : undefined;
}

export function TextField({ label, hint, multiline, issueTexts, ...inputProps }: TextFieldProps) {
  const { t } = useTranslation();
  const id = useId();
  const field = useFieldContext<string>();
  const issue = useVisibleIssue();
  const issueText = issue && (issueTexts?.[issue] ?? t(`issues.${toInputIssue(issue)}`));
  const controlProps = {
    id,
    autoComplete: 'off',
    value: field.state.value,
    'aria-invalid': issue !== undefined,
    'aria-describedby': `${id}-description`,
    onBlur: field.handleBlur,
    onChange: (event: ChangeEvent<HTMLInputElement | HTMLTextAreaElement>) =>
      field.handleChange(event.target.value),
  };
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {multiline ? (
        <textarea rows={3} {...controlProps} />
      ) : (
        <input {...controlProps} {...inputProps} />
      )}
      <p id={`${id}-description`} className={issue ? 'field-issue' : 'meta'} aria-live="polite">
        {issueText ?? hint}
      </p>
    </div>
  );
}

interface RadioGroupProps {
  label: string;
  options: { value: string; label: string }[];
}

export function RadioGroup({ label, options }: RadioGroupProps) {
  const { t } = useTranslation();
  const groupName = useId();
  const field = useFieldContext<string>();
  const issue = useVisibleIssue();
  return (
    <fieldset className="field">
      <legend>{label}</legend>
      {options.map((option) => (
        <label key={option.value} className="radio">
          <input
            type="radio"
            name={groupName}
            checked={field.state.value === option.value}
            onChange={() => field.handleChange(option.value)}
          />
          {option.label}
        </label>
      ))}
      {issue && (
        <p className="field-issue" role="alert">
          {t('issues.required')}
        </p>
      )}
    </fieldset>
  );
}
