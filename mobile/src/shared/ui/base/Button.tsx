import { ActivityIndicator, Pressable } from 'react-native';
import type { TextTone, Theme } from '../../theme';
import { createStyles, useTheme } from '../../theme';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger' | 'dangerGhost';

/** A labelled callback, for components that render their own button. */
export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Takes the remaining width of a `Row`. */
  flex?: boolean;
  'aria-label'?: string;
  testID?: string;
}

function getVariants({
  colors,
  tones,
}: Theme): Record<ButtonVariant, { fill: string; pressedFill: string; tone: TextTone }> {
  return {
    primary: { fill: colors.brand, pressedFill: colors.brandPressed, tone: 'onBrand' },
    secondary: { fill: colors.brandSoft, pressedFill: colors.border, tone: 'brand' },
    outline: { fill: colors.card, pressedFill: colors.muted, tone: 'default' },
    ghost: { fill: 'transparent', pressedFill: colors.brandSoft, tone: 'brand' },
    danger: { fill: colors.alert, pressedFill: colors.alertPressed, tone: 'onBrand' },
    dangerGhost: { fill: 'transparent', pressedFill: tones.danger.fill, tone: 'danger' },
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  flex,
  'aria-label': ariaLabel = label,
  testID,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { fill, pressedFill, tone } = getVariants(theme)[variant];
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        { backgroundColor: pressed ? pressedFill : fill },
        variant === 'outline' && styles.outline,
        flex && styles.flex,
        disabled && styles.disabled,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={theme.textColors[tone]} />}
      {!loading && icon && <Icon name={icon} size="sm" tone={tone} />}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'title'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  regular: { minHeight: sizes.control, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  outline: { borderWidth: 1, borderColor: colors.border },
  flex: { flex: 1 },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
