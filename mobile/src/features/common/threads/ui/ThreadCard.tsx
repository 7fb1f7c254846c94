import { getOtherRole, type Thread } from '@camelbell/domain';
import { memo } from 'react';
import { View } from 'react-native';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/navigation';
import { useRole } from '@/shared/session';
import { Avatar, Card, Row, Stack, Text, UnreadDot } from '@/shared/ui';
import { getCurrentPrice, isTurnOf } from '../lib/threadActions';
import { useMessageText } from '../model/useMessageText';
import { ThreadStatusBadge } from './ThreadStatusBadge';

interface ThreadCardProps {
  thread: Thread;
  now: number;
  isUnread: boolean;
  /** Omits the route and cargo where the screen already shows them. */
  hideLoad?: boolean;
}

export const ThreadCard = memo(function ThreadCard({
  thread,
  now,
  isUnread,
  hideLoad,
}: ThreadCardProps) {
  const { t } = useTranslation('threads');
  const { formatAge, formatLane, formatPartyName, formatYuan } = useFormat();
  const navigation = useAppNavigation();
  const role = useRole();
  const getMessageText = useMessageText(thread);
  const otherParty = thread[getOtherRole(role)];
  const priceCny = getCurrentPrice(thread, now);

  function openThread(): void {
    navigation.navigate('Thread', { loadId: thread.load_id, driverId: thread.driver_id });
  }

  return (
    <Card onPress={openThread} highlighted={isTurnOf(thread, role, now)} testID="thread-card">
      <Row gap="md" align="flex-start">
        <Avatar name={otherParty.surname} />
        <Stack flex gap="xs">
          <Row>
            <Text flex variant="title" numberOfLines={1}>
              {formatPartyName(otherParty)}
            </Text>
            <Text variant="meta" tone="secondary">
              {formatAge(thread.updated_at, now)}
            </Text>
          </Row>
          {!hideLoad && (
            <Text variant="meta" tone="secondary" numberOfLines={1}>
              {joinFacts(formatLane(thread.load), thread.load.cargo_name)}
            </Text>
          )}
          <Row>
            <Text
              flex
              variant={isUnread ? 'bodyStrong' : 'body'}
              tone={isUnread ? 'default' : 'onTint'}
              numberOfLines={2}
            >
              {getMessageText(thread.last_message)}
            </Text>
            {isUnread && (
              <View role="img" aria-label={t('list.unread')}>
                <UnreadDot />
              </View>
            )}
          </Row>
          <Row justify="space-between">
            <ThreadStatusBadge thread={thread} now={now} />
            {priceCny !== null && (
              <Text variant="title" tone="brand">
                {formatYuan(priceCny)}
              </Text>
            )}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
});
