import { useState } from 'react';
import { useErrorMessage, useIsOffline, type ApiError } from '@/shared/api';
import { useVerificationGate } from '@/shared/session';
import { BottomBar, Button, Notice } from '@/shared/ui';
import type { LoadForm } from '../model/useLoadForm';
import { FormSummary } from './FormSummary';

interface SubmitBarProps {
  loadForm: LoadForm;
  label: string;
  offlineMessage: string;
  isPending: boolean;
  error: ApiError | null;
  disabled?: boolean;
  onSubmit: () => void;
}

/** The button stays pressable offline and before verification, where a press explains why not. */
export function SubmitBar({
  loadForm,
  label,
  offlineMessage,
  isPending,
  error,
  disabled,
  onSubmit,
}: SubmitBarProps) {
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { isVerified, requireVerification } = useVerificationGate();
  const [wasPressedOffline, setWasPressedOffline] = useState(false);
  const hasInvalidValue = loadForm.invalidFields.length > 0 || loadForm.isRouteRefused;
  const isBlocked = hasInvalidValue || (isVerified && loadForm.missingFields.length > 0);

  function handlePress(): void {
    setWasPressedOffline(isOffline);
    if (!isOffline && requireVerification()) onSubmit();
  }

  function renderSummary() {
    if (isOffline && wasPressedOffline)
      return <Notice tone="warning" icon="cloud-offline" message={offlineMessage} />;
    if (error && !isBlocked)
      return (
        <Notice
          tone={error.kind === 'refusal' ? 'danger' : 'warning'}
          message={getErrorMessage(error)}
        />
      );
    return <FormSummary loadForm={loadForm} />;
  }

  return (
    <BottomBar summary={renderSummary()}>
      <Button
        testID="submit-load"
        label={label}
        loading={isPending}
        disabled={disabled || (isBlocked && !isOffline)}
        onPress={handlePress}
      />
    </BottomBar>
  );
}
