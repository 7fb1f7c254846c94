import type { Thread } from '@camelbell/domain';
import { Pressable } from 'react-native';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { createStyles } from '@/shared/theme';
import { Icon, joinLabels, Text, UnreadDot } from '@/shared/ui';

/** Previews the latest text of a thread, and opens the thread. */
export function ThreadLink({ thread, isUnread }: { thread: Thread; isUnread: boolean }) {
  const { t } = useTranslation(['loadDetail', 'threads']);
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { content, from_role: fromRole } = thread.last_message;
  const text = content.kind === 'event' ? null : content.text;
  const preview =
    text !== null && fromRole === 'shipper' ? t('threads:list.ownText', { text }) : text;

  return (
    <Pressable
      role="button"
      aria-label={joinLabels(t('quotes.openThread'), preview, isUnread && t('threads:list.unread'))}
      onPress={() =>
        navigation.navigate('Thread', { loadId: thread.load_id, driverId: thread.driver_id })
      }
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Icon name="chatbubble-ellipses-outline" size="sm" tone="onTint" />
      <Text flex variant="meta" tone="onTint" numberOfLines={2}>
        {preview ?? t('quotes.openThread')}
      </Text>
      {isUnread && <UnreadDot />}
      <Icon name="chevron-forward" size="xs" tone="onTint" />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  pressed: { opacity: opacity.pressed },
}));
