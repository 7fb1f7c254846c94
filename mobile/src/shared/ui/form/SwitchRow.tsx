import { Switch as NativeSwitch, Platform, Pressable } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import type { IconName } from '../base';
import { Icon, Row, Text } from '../base';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The bare control. `label` is for screen readers only. */
export function Switch({ label, onChange, ...switchProps }: SwitchProps) {
  const { colors } = useTheme();
  const webProps = Platform.OS === 'web' ? { activeThumbColor: colors.onBrand } : null;
  return (
    <NativeSwitch
      {...switchProps}
      {...webProps}
      aria-label={label}
      onValueChange={onChange}
      thumbColor={colors.onBrand}
      trackColor={{ false: colors.borderStrong, true: colors.brand }}
    />
  );
}

export interface SwitchRowProps extends SwitchProps {
  hint?: string;
  icon?: IconName;
  /** Adds the padding of a `ListRow`, for use in a `ListGroup`. */
  inset?: boolean;
}

export function SwitchRow({ hint, icon, inset, ...switchProps }: SwitchRowProps) {
  const styles = useStyles();
  const { label, value, onChange, disabled } = switchProps;
  return (
    <Row gap="md" style={inset && styles.inset}>
      {icon && <Icon name={icon} tone="brand" />}
      {/* Extends the touch target. Screen readers and keyboards use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={({ pressed }) => [styles.text, pressed && styles.pressed]}
      >
        <Text variant="bodyStrong">{label}</Text>
        {hint ? (
          <Text variant="meta" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      <Switch {...switchProps} />
    </Row>
  );
}

const useStyles = createStyles(({ opacity, sizes, spacing }) => ({
  inset: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xxs, minHeight: sizes.touchTarget },
  pressed: { opacity: opacity.pressed },
}));
