import { formatChinaTimestamp } from '@camelbell/domain';
import { useState } from 'react';
import { DateTimeDialog, type DateTimePickerProps } from '@/shared/device';
import { useTheme } from '@/shared/theme';

const toInputValue = (epochMs: number) => formatChinaTimestamp(epochMs).replace(' ', 'T');

export function BrowserDateTimePicker({
  title,
  value,
  minimum,
  maximum,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, isDark, radii, spacing, typography } = useTheme();
  const [inputValue, setInputValue] = useState(() => toInputValue(value));

  function handleConfirm(): void {
    if (inputValue !== '') onConfirm(Date.parse(`${inputValue}+08:00`));
  }

  return (
    <DateTimeDialog title={title} onConfirm={handleConfirm} onCancel={onCancel}>
      <input
        type="datetime-local"
        aria-label={title}
        data-testid="date-time-input"
        value={inputValue}
        min={minimum === undefined ? undefined : toInputValue(minimum)}
        max={maximum === undefined ? undefined : toInputValue(maximum)}
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.borderStrong}`,
          borderRadius: radii.control,
          font: `${typography.input.fontSize}px system-ui, sans-serif`,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </DateTimeDialog>
  );
}
