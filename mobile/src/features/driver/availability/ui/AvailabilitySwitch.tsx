import { Pressable } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Row, Switch, Text } from '@/shared/ui';
import type { AvailabilityControl } from '../model/useAvailabilityControl';

export function AvailabilitySwitch({ control }: { control: AvailabilityControl }) {
  const { t } = useTranslation('availability');
  const styles = useStyles();
  const { isSwitchOn, isDisabled, setAvailable } = control;
  return (
    <Row gap="none" style={styles.container}>
      {/* Extends the touch target. Screen readers and keyboards use the switch itself. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => setAvailable(!isSwitchOn)}
        style={({ pressed }) => [styles.label, pressed && styles.pressed]}
      >
        <Text variant="label" tone={isSwitchOn ? 'brand' : 'secondary'} maxFontSizeMultiplier={1.2}>
          {t('switch')}
        </Text>
      </Pressable>
      <Switch
        label={t('switch')}
        value={isSwitchOn}
        disabled={isDisabled}
        onChange={setAvailable}
      />
    </Row>
  );
}

const useStyles = createStyles(({ opacity, sizes, spacing }) => ({
  container: { paddingRight: spacing.xs },
  label: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  pressed: { opacity: opacity.pressed },
}));
