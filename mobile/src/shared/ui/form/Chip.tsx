import { Pressable } from 'react-native';
import { createStyles } from '../../theme';
import type { Action, IconName } from '../base';
import { Icon, Text } from '../base';

interface ChipProps extends Action {
  selected?: boolean;
  /** Use `checkbox` for a toggle, so that screen readers announce `selected`. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  disabled,
  'aria-label': ariaLabel = label,
}: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'brand' : 'onTint';
  return (
    <Pressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.chip,
        selected && styles.selected,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} size="xs" tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size="xs" tone={tone} />}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.control,
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brandText, backgroundColor: colors.brandSoft },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
