import { useStore } from '@tanstack/react-form';
import type { ButtonProps } from '../base';
import { Button } from '../base';
import { useFormContext } from './formContexts';

/** Disabled while the form has an issue, and loading while `onSubmit` is pending. */
export function SubmitButton({ disabled, loading, ...buttonProps }: Omit<ButtonProps, 'onPress'>) {
  const form = useFormContext();
  const isValid = useStore(form.store, (state) => state.isValid);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  return (
    <Button
      {...buttonProps}
      disabled={disabled || !isValid}
      loading={loading || isSubmitting}
      onPress={() => void form.handleSubmit()}
    />
  );
}
