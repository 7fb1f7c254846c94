import type { Load, Thread } from '@camelbell/domain';
import { Pressable } from 'react-native';
import { joinFacts, useFormat } from '@/shared/format';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { Icon, Row, Stack, Text } from '@/shared/ui';
import { getCurrentPrice } from '../lib/threadActions';
import { ThreadStatusBadge } from './ThreadStatusBadge';

interface LoadStripProps {
  load: Load;
  thread: Thread;
  now: number;
}

/** The route, the current price and whose turn it is, pinned above the messages. */
export function LoadStrip({ load, thread, now }: LoadStripProps) {
  const { formatLane, formatTonnes, formatWindow, formatYuan } = useFormat();
  const navigation = useAppNavigation();
  const loadRouteName = useRole() === 'shipper' ? 'LoadDetail' : 'DriverLoad';
  const styles = useStyles();
  const priceCny = getCurrentPrice(thread, now);

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(loadRouteName, { loadId: load.id }, { pop: true })}
      style={({ pressed }) => [styles.strip, pressed && styles.pressed]}
      testID="load-strip"
    >
      <Stack flex gap="xxs">
        <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {formatLane(load)}
        </Text>
        <Text variant="meta" tone="onTint" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {joinFacts(formatWindow(load, now), formatTonnes(load.weight_t))}
        </Text>
      </Stack>
      <Row gap="xs">
        <Stack gap="xxs" align="flex-end">
          {priceCny !== null && (
            <Text variant="section" tone="brand" maxFontSizeMultiplier={1.3}>
              {formatYuan(priceCny)}
            </Text>
          )}
          <ThreadStatusBadge thread={thread} now={now} />
        </Stack>
        <Icon name="chevron-forward" size="sm" tone="secondary" />
      </Row>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, spacing }) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.brandSoft,
  },
  pressed: { opacity: opacity.pressed },
}));
