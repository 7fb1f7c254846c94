import { FlashList, type FlashListProps, type ViewToken } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useIsAfterFirstFrame } from '../../hooks';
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

/** How far beyond the screen rows are built, in points. The first frame builds none there. */
const DRAW_DISTANCE = 250;

interface LiveListProps<Item> extends Pick<
  FlashListProps<Item>,
  'maintainVisibleContentPosition' | 'testID'
> {
  /** The result of `useLiveList` or `useLiveQuery`. */
  state: QueryState<Item[]> & Partial<Pagination>;
  /** Returns the id of the item's document. */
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
  const drawDistance = useIsAfterFirstFrame() ? DRAW_DISTANCE : 0;
  const placeholders = {
    loading: <LoadingState />,
    failed: <QueryFailure state={state} />,
    ready: empty,
    stale: empty,
  };
  const isLoadingMore = state.hasMore === true && state.status === 'ready';

  const items = state.data ?? [];
  const visibleIndexes = useRef<number[]>([]);

  function reportVisibleRows(): void {
    const rowIds = items.filter((_, index) => visibleIndexes.current.includes(index)).map(getKey);
    // A fast scroll reports no rows, which would start a listener for every page.
    if (rowIds.length > 0) state.setVisibleRowIds?.(rowIds);
  }

  function handleVisibleRows({ viewableItems }: { viewableItems: ViewToken<Item>[] }): void {
    visibleIndexes.current = viewableItems.flatMap(({ index }) => index ?? []);
    reportVisibleRows();
  }

  // FlashList reports a change of the visible indexes, but not of the rows at those indexes. Its
  // `recomputeViewableItems` throws if the list has become shorter.
  const handleRowChange = useEffectEvent(reportVisibleRows);
  const firstKey = items[0] && getKey(items[0]);
  useEffect(() => handleRowChange(), [firstKey, items.length]);

  return (
    <>
      <StaleNotice banner state={state} />
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => <View style={rowStyle}>{renderItem(item)}</View>}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListEmptyComponent={placeholders[state.status]}
        ListFooterComponent={isLoadingMore ? <Spinner /> : null}
        drawDistance={drawDistance}
        onEndReached={state.loadMore}
        onViewableItemsChanged={handleVisibleRows}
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
