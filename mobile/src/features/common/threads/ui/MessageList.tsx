import type { Load, Thread } from '@camelbell/domain';
import { useEffect, useMemo, useRef } from 'react';
import { FlatList, View } from 'react-native';
import { QueryFailure, StaleNotice, useLiveList } from '@/shared/api';
import { selectMessages } from '@/shared/api/queries/threads';
import { useTranslation } from '@/shared/i18n';
import { useRole } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { Notice, RouteCard, Spinner, Stack } from '@/shared/ui';
import { buildHistoryRows, type HistoryRow } from '../lib/history';
import { useCargoValue } from '../model/useCargoValue';
import { MessageRow } from './MessageRow';

/** The list is inverted, so its top is the newest message. The threshold is in points. */
const FOLLOW_NEW_MESSAGES = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface MessageListProps {
  load: Load;
  thread: Thread;
  now: number;
}

export function MessageList({ load, thread, now }: MessageListProps) {
  const { t } = useTranslation('threads');
  const role = useRole();
  const styles = useStyles();
  const cargoValue = useCargoValue(load);
  const state = useLiveList(selectMessages(thread.id));
  const rows = useMemo(() => buildHistoryRows(state.data ?? []), [state.data]);
  const listRef = useRef<FlatList<HistoryRow>>(null);

  const ownLastMessageId = thread.last_message.from_role === role ? thread.last_message.id : null;
  useEffect(() => {
    if (ownLastMessageId !== null) listRef.current?.scrollToOffset({ offset: 0 });
  }, [ownLastMessageId]);

  if (state.status === 'failed') return <QueryFailure state={state} />;
  if (state.status === 'loading') {
    return (
      <Stack flex justify="center">
        <Spinner />
      </Stack>
    );
  }

  const historyStart = (
    <Stack padding="lg">
      {state.hasMore && state.status === 'ready' && <Spinner />}
      {!state.hasMore && (
        <Notice tone="neutral" icon="shield-checkmark" message={t(`history.safety.${role}`)} />
      )}
    </Stack>
  );
  const invitationCard = (
    <View style={styles.invitation}>
      <RouteCard load={load} now={now} priceCny={load.target_price_cny} />
    </View>
  );

  return (
    <>
      <StaleNotice banner state={state} />
      <FlatList
        ref={listRef}
        inverted
        data={rows}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => (
          <MessageRow row={item} thread={thread} cargoValue={cargoValue} now={now} />
        )}
        ListHeaderComponent={thread.status === 'invited' ? invitationCard : null}
        ListFooterComponent={historyStart}
        onEndReached={state.loadMore}
        onEndReachedThreshold={0.5}
        maintainVisibleContentPosition={FOLLOW_NEW_MESSAGES}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        testID="message-list"
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  invitation: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
