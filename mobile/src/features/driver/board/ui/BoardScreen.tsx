import { LiveList } from '@/shared/api';
import { useTranslation } from '@/shared/i18n';
import { EmptyState, IconButton, Screen, TopBar } from '@/shared/ui';
import { useBoard } from '../model/useBoard';
import { BoardCard } from './BoardCard';
import { BoardNotices, hasBoardNotices } from './BoardNotices';
import { FilterBar } from './FilterBar';
import { FilterSheet } from './FilterSheet';
import { DestFilterModal, OriginFilterModal } from './RegionFilterModals';

export function BoardScreen() {
  const { t } = useTranslation('board');
  const board = useBoard();
  const { truck, position, now } = board.driver;

  const filterButton = (
    <IconButton
      icon="options-outline"
      label={t('filters.title')}
      count={board.filterCount}
      onPress={() => board.openEditor('sheet')}
    />
  );
  const emptyState =
    board.filterCount === 0 ? (
      <EmptyState icon="cube-outline" title={t('empty.title')} body={t('empty.body')} />
    ) : (
      <EmptyState
        icon="search-outline"
        title={t('noMatch.title')}
        body={t('noMatch.body')}
        action={{ label: t('filters.clear'), onPress: board.clearFilters }}
      />
    );

  return (
    <Screen
      scroll={false}
      testID="board-screen"
      topBar={<TopBar title={t('title')} actions={filterButton} />}
      banner={<FilterBar board={board} />}
    >
      <LiveList
        // Another view starts at its first row.
        key={JSON.stringify(board.filters)}
        state={board.state}
        getKey={(load) => load.id}
        renderItem={(load) => <BoardCard load={load} truck={truck} position={position} now={now} />}
        header={hasBoardNotices(board) ? <BoardNotices board={board} /> : undefined}
        empty={emptyState}
        testID="board-list"
      />
      {board.editor === 'origin' && <OriginFilterModal board={board} />}
      {board.editor === 'dest' && <DestFilterModal board={board} />}
      {board.editor === 'sheet' && <FilterSheet board={board} />}
    </Screen>
  );
}
