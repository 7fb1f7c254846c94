import { useRegionName } from '@/features/common/place-search';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { createStyles } from '@/shared/theme';
import { Chip, ChipRow, Stack, UnderlinedTabs } from '@/shared/ui';
import { BOARD_SORTS } from '../lib/filters';
import type { Board } from '../model/useBoard';

interface FilterChipProps {
  name: string;
  /** Null while the filter is not set. */
  value: string | null;
  onPress: () => void;
}

function FilterChip({ name, value, onPress }: FilterChipProps) {
  return (
    <Chip
      label={value ?? name}
      aria-label={joinFacts(name, value)}
      selected={value !== null}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}

export function FilterBar({ board }: { board: Board }) {
  const { t } = useTranslation(['board', 'common']);
  const { formatDay, formatKm } = useFormat();
  const getRegionName = useRegionName();
  const styles = useStyles();
  const { originCity, radiusKm, dest, truckType, fitsTruck, loadingDay } = board.filters;

  const radiusLabel =
    radiusKm === null ? null : t('filters.within', { distance: formatKm(radiusKm) });
  const truckTypeLabel = truckType && t(`common:truckType.${truckType}`);

  return (
    <Stack gap="none" style={styles.bar}>
      <Stack style={styles.chips}>
        <ChipRow scroll>
          <FilterChip
            name={t('common:load.origin')}
            value={originCity ? getRegionName(originCity) : radiusLabel}
            onPress={() => board.openEditor('origin')}
          />
          <FilterChip
            name={t('common:load.dest')}
            value={dest && getRegionName(dest)}
            onPress={() => board.openEditor('dest')}
          />
          <FilterChip
            name={t('filters.truck')}
            value={fitsTruck ? t('filters.fitsTruck') : truckTypeLabel}
            onPress={() => board.openEditor('sheet')}
          />
          {loadingDay !== null && (
            <FilterChip
              name={t('filters.loadingDay')}
              value={formatDay(loadingDay, board.driver.now)}
              onPress={() => board.openEditor('sheet')}
            />
          )}
        </ChipRow>
      </Stack>
      <UnderlinedTabs
        options={BOARD_SORTS.map((sort) => ({ value: sort, label: t(`sort.${sort}`) }))}
        value={board.savedSort}
        onChange={(sort) => board.updateFilters({ sort })}
      />
    </Stack>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { backgroundColor: colors.card },
  chips: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
