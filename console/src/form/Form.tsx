import type { ReactNode } from 'react';
import type { ButtonVariant } from '../ui';
import { Button, Notice } from '../ui';

interface FormProps {
  /** The result of `useActionForm`. */
  form: { submit: () => Promise<void>; isPending: boolean; errorText: string | null };
  submitLabel: string;
  variant?: ButtonVariant;
  secondaryActions?: ReactNode;
  children: ReactNode;
}

export function Form({ form, submitLabel, variant, secondaryActions, children }: FormProps) {
  return (
    <form
      className="stack stack-tight"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        void form.submit();
      }}
    >
      {children}
      {form.errorText && <Notice tone="danger">{form.errorText}</Notice>}
      <div className="row">
        <Button
          type="submit"
          variant={variant ?? 'primary'}
          disabled={form.isPending}
          aria-busy={form.isPending}
        >
          {submitLabel}
        </Button>
        {secondaryActions}
      </div>
    </form>
  );
}
