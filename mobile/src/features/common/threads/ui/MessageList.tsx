import type { Load, Thread } from '@camelbell/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryFailure, StaleNotice, useLiveList } from '@/shared/api';
import { selectMessages } from '@/shared/api/queries/threads';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { Button, Notice, Spinner, Stack } from '@/shared/ui';
import { buildHistoryRows, type HistoryRow } from '../lib/history';
import { useCargoValue } from '../model/useCargoValue';
import { MessageRow } from './MessageRow';

/** The threshold is a fraction of the list's height. */
const FOLLOW_NEW_MESSAGES = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.5 };

interface MessageListProps {
  load: Load;
  thread: Thread;
  now: number;
}

export function MessageList({ load, thread, now }: MessageListProps) {
  const { t } = useTranslation('threads');
  const role = useRole();
  const cargoValue = useCargoValue(load);
  const state = useLiveList(selectMessages(thread.id));
  const rows = useMemo(() => buildHistoryRows(state.data ?? []), [state.data]);
  const listRef = useRef<FlashListRef<HistoryRow>>(null);

  if (state.status === 'failed') return <QueryFailure state={state} />;
  if (state.status === 'loading') {
    return (
      <Stack flex justify="center">
        <Spinner />
      </Stack>
    );
  }

  const header = (
    <Stack padding="lg">
      {state.hasMore ? (
        <Button
          variant="ghost"
          size="small"
          label={t('history.loadEarlier')}
          disabled={state.status === 'stale'}
          onPress={state.loadMore}
        />
      ) : (
        <Notice tone="neutral" icon="shield-checkmark" message={t(`history.safety.${role}`)} />
      )}
    </Stack>
  );

  // The keyboard and the composer resize the list, which would hide the newest message.
  return (
    <View style={styles.fill} onLayout={() => listRef.current?.scrollToEnd({ animated: false })}>
      <StaleNotice banner state={state} />
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.message.id}
        getItemType={(row) => row.message.content.kind}
        renderItem={({ item }) => (
          <MessageRow row={item} thread={thread} cargoValue={cargoValue} now={now} />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={FOLLOW_NEW_MESSAGES}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        testID="message-list"
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
