import type { SupportMessage } from '@camelbell/domain';
import { FlatList } from 'react-native';
import { TextBubble } from '@/features/common/threads';
import { useNow } from '@/shared/api';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Notice, Stack, Text } from '@/shared/ui';

interface SupportMessageListProps {
  /** Newest first. */
  messages: SupportMessage[];
  onLoadEarlier: () => void;
}

export function SupportMessageList({ messages, onLoadEarlier }: SupportMessageListProps) {
  const { t } = useTranslation(['supportChat', 'common']);
  const { formatDateTime } = useFormat();
  const styles = useStyles();
  const now = useNow();

  function renderMessage({ from, text, created_at }: SupportMessage) {
    const isOwn = from === 'user';
    return (
      <Stack gap="xs" style={isOwn ? styles.own : styles.other}>
        <TextBubble text={text} isOwn={isOwn} />
        <Text variant="meta" tone="secondary">
          {joinFacts(!isOwn && t('common:role.support'), formatDateTime(created_at, now))}
        </Text>
      </Stack>
    );
  }

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => renderMessage(item)}
      ListFooterComponent={<Notice tone="neutral" icon="headset" message={t('intro')} />}
      onEndReached={onLoadEarlier}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  // The list is inverted, so `flex-end` starts a short conversation at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.lg, padding: spacing.lg },
  own: { alignItems: 'flex-end', paddingLeft: spacing.xxl },
  other: { alignItems: 'flex-start', paddingRight: spacing.xxl },
}));
