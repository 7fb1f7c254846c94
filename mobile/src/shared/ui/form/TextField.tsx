import type { ReactNode } from 'react';
import { useContext, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import type { IconName } from '../base';
import { Icon, joinLabels, Text } from '../base';
import type { FieldProps } from './Field';
import { Field } from './Field';
import { TextInputContext } from './TextInputContext';
import { useControlStyles } from './useControlStyles';

/** `maxLength` is omitted because it truncates pasted text silently. Schemas report the limit. */
export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength' | 'style'> {
  icon?: IconName;
  prefix?: string;
  unit?: string;
  /** Uses the price type, for the amount that a form is about. */
  emphasized?: boolean;
  /** A control at the right edge, such as a clear button. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  optional,
  hint,
  error,
  autoFilled,
  icon,
  prefix,
  unit,
  emphasized,
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const controlStyles = useControlStyles();
  const styles = useStyles();
  const { Input } = useContext(TextInputContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      hideLabel={hideLabel}
      optional={optional}
      hint={hint}
      error={error}
      autoFilled={autoFilled}
    >
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          error ? controlStyles.invalid : null,
          accessory ? styles.withAccessory : null,
        ]}
      >
        {icon && <Icon name={icon} size="sm" tone="secondary" />}
        {prefix ? <Text variant="title">{prefix}</Text> : null}
        <Input
          aria-label={label}
          accessibilityHint={joinLabels(unit, error ?? hint)}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brandText}
          // iOS scrolls a multiline input clear of the keyboard only if it does not scroll itself.
          scrollEnabled={inputProps.multiline ? false : undefined}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            emphasized && styles.emphasized,
            inputProps.multiline && styles.multiline,
          ]}
        />
        {unit ? <Text tone="secondary">{unit}</Text> : null}
        {accessory}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing, typography }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontSize: typography.input.fontSize,
    color: colors.text,
    // The enclosing box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emphasized: { fontSize: typography.price.fontSize, fontWeight: typography.price.fontWeight },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  withAccessory: { paddingRight: spacing.xs },
}));
