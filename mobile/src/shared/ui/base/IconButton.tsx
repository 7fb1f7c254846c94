import { ActivityIndicator, Pressable } from 'react-native';
import type { TextTone } from '../../theme';
import { createStyles, useTheme } from '../../theme';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { UnreadCount } from './Indicators';
import { joinLabels } from './joinLabels';

interface IconButtonProps extends Action {
  icon: IconName;
  /** `outline` and `primary` are squares as tall as a `Button`. */
  variant?: 'plain' | 'outline' | 'primary';
  tone?: TextTone;
  count?: number;
  loading?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'default',
  count = 0,
  loading,
  disabled,
  testID,
}: IconButtonProps) {
  const { textColors } = useTheme();
  const styles = useStyles();
  const iconTone = variant === 'primary' ? 'onBrand' : tone;
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(label, count > 0 && String(count))}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={textColors[iconTone]} />
      ) : (
        <Icon name={icon} tone={iconTone} />
      )}
      <UnreadCount count={count} style={styles.count} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  button: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  primary: { backgroundColor: colors.brand },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
  count: { position: 'absolute', top: spacing.xs, right: spacing.xxs },
}));
