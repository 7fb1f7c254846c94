import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { createStyles, useTheme, type Spacing } from '../../theme';
import { LoadingState, Spinner } from '../../ui';
import type { Pagination } from '../live/useLiveList';
import type { QueryState } from '../queryState';
import { QueryFailure, StaleNotice } from './QueryView';

/**
 * FlashList holds its scroll position, so without this a new first row arrives out of sight. Only
 * the native scroll views implement the threshold.
 */
const FOLLOW_NEW_ROWS =
  Platform.OS === 'web' ? { disabled: true } : { autoscrollToTopThreshold: 80 };

interface LiveListProps<Item> extends Pick<
  FlashListProps<Item>,
  'maintainVisibleContentPosition' | 'testID'
> {
  /** The result of `useLiveList` or `useLiveQuery`. */
  state: QueryState<Item[]> & Partial<Pagination>;
  getKey: (item: Item) => string;
  /** Rows are recycled, so they must hold no state. */
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the rows, and shows in every state. */
  header?: ReactElement;
  gap?: Spacing;
}

/** A paging list with every query state. Put it in a `<Screen scroll={false}>`. */
export function LiveList<Item>({
  state,
  getKey,
  renderItem,
  empty,
  header,
  gap = 'md',
  maintainVisibleContentPosition = FOLLOW_NEW_ROWS,
  ...listProps
}: LiveListProps<Item>) {
  const styles = useStyles();
  const rowStyle = { paddingBottom: useTheme().spacing[gap] };
  const placeholders = {
    loading: <LoadingState />,
    failed: <QueryFailure state={state} />,
    ready: empty,
    stale: empty,
  };
  const isLoadingMore = state.hasMore === true && state.status === 'ready';

  return (
    <>
      <StaleNotice banner state={state} />
      <FlashList
        {...listProps}
        data={state.data ?? []}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={rowStyle}>{renderItem(item)}</View>}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={placeholders[state.status]}
        ListFooterComponent={isLoadingMore ? <Spinner /> : null}
        onEndReached={state.loadMore}
        maintainVisibleContentPosition={maintainVisibleContentPosition}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { padding: spacing.lg },
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
}));
