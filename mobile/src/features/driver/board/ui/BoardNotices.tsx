import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { Notice, Text } from '@/shared/ui';
import type { Board } from '../model/useBoard';

export function hasBoardNotices({
  isPositionMissing,
  isTruncated,
  filters,
  driver,
}: Board): boolean {
  return (
    isPositionMissing || isTruncated || filters.sort === 'best_rate' || driver.chosenCity !== null
  );
}

/** Explains how the list was ranked and what it omits. */
export function BoardNotices({ board }: { board: Board }) {
  const { t } = useTranslation('board');
  const { formatCity, formatKm } = useFormat();
  const { position, chosenCity } = board.driver;
  const truncationMessage = board.completeRadiusKm
    ? t('truncated.beyondRadius', { distance: formatKm(board.completeRadiusKm) })
    : t('truncated.partial');

  return (
    <>
      {board.isPositionMissing && (
        <Notice
          tone="warning"
          icon="locate"
          message={t('position.missing')}
          action={{ label: t('position.locate'), onPress: board.locateDriver }}
          testID="position-notice"
        />
      )}
      {board.isTruncated && <Notice message={truncationMessage} testID="truncation-notice" />}
      {chosenCity !== null && (
        <Text variant="meta" tone="secondary">
          {t('position.fromCity', { city: formatCity(chosenCity) })}
        </Text>
      )}
      {board.filters.sort === 'best_rate' && (
        <Text variant="meta" tone="secondary">
          {t(position === null ? 'rate.loadedOnly' : 'rate.withEmptyLeg')}
        </Text>
      )}
    </>
  );
}
