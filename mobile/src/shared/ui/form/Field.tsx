import type { ReactNode } from 'react';
import { useTranslation } from '../../i18n';
import { Icon, Row, Stack, Text } from '../base';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  /** Translated text. It replaces `hint`. */
  error?: string | null;
  /** Marks a value that the app filled in, for the user to check. */
  autoFilled?: boolean;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  optional,
  hint,
  error,
  autoFilled,
  children,
}: FieldProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label" tone="onTint">
            {label}
            {optional && <Text variant="meta" tone="secondary">{` · ${t('form.optional')}`}</Text>}
          </Text>
          {autoFilled && (
            <Row gap="xs">
              <Icon name="sparkles" size="xs" tone="brand" />
              <Text variant="badge" tone="brand">
                {t('form.autoFilled')}
              </Text>
            </Row>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="meta" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="meta" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
