import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Icon, IconButton, Row, Stack, Text } from '@/shared/ui';
import { usePushMessage } from '../model/usePushMessage';

/** Positioned under the top bar, so that the buttons of both bars stay reachable. */
export function PushBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { message, openTarget, dismissMessage } = usePushMessage();
  if (message === null) return null;

  return (
    <Row gap="none" role="status" testID="push-banner" style={[styles.banner, { top }]}>
      <Pressable
        role="button"
        onPress={() => openTarget(message)}
        style={({ pressed }) => [styles.content, pressed && styles.pressed]}
      >
        <Icon name="notifications" tone="onInverse" />
        <Stack flex gap="xxs">
          <Text variant="bodyStrong" tone="onInverse" numberOfLines={2}>
            {message.title}
          </Text>
          <Text variant="meta" tone="onInverse" numberOfLines={2}>
            {message.body}
          </Text>
        </Stack>
      </Pressable>
      <IconButton
        icon="close"
        tone="onInverse"
        label={t('actions.dismiss')}
        onPress={dismissMessage}
      />
    </Row>
  );
}

const useStyles = createStyles(({ colors, opacity, radii, shadows, sizes, spacing }) => ({
  banner: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    marginTop: sizes.topBar + spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverse,
    boxShadow: shadows.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: opacity.pressed },
}));
