import { RegionSearchModal, useRegionName, type Region } from '@/features/common/place-search';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { ChipGroup, ListGroup, ListRow } from '@/shared/ui';
import { RADIUS_OPTIONS_KM, type BoardFilters } from '../lib/filters';
import type { Board } from '../model/useBoard';

interface RegionShortcutsProps {
  recentRegions: Region[];
  /** Null is anywhere. */
  onSelect: (region: Region | null) => void;
}

function RegionShortcuts({ recentRegions, onSelect }: RegionShortcutsProps) {
  const { t } = useTranslation('board');
  const getRegionName = useRegionName();
  return (
    <ListGroup>
      <ListRow icon="globe-outline" title={t('filters.anywhere')} onPress={() => onSelect(null)} />
      {recentRegions.map((region) => (
        <ListRow
          key={region.code}
          icon="time-outline"
          title={getRegionName(region)}
          onPress={() => onSelect(region)}
        />
      ))}
    </ListGroup>
  );
}

function applyAndClose(board: Board, patch: Partial<BoardFilters>): void {
  board.closeEditor();
  board.updateFilters(patch);
}

export function OriginFilterModal({ board }: { board: Board }) {
  const { t } = useTranslation(['board', 'common']);
  const { formatKm } = useFormat();
  const selectCity = (originCity: Region | null) =>
    applyAndClose(board, { originCity, radiusKm: null });
  return (
    <RegionSearchModal
      title={t('common:load.origin')}
      onSelect={selectCity}
      onClose={board.closeEditor}
    >
      <ChipGroup
        label={t('filters.aroundMe')}
        options={RADIUS_OPTIONS_KM.map((radiusKm) => ({
          value: radiusKm,
          label: formatKm(radiusKm),
        }))}
        value={board.filters.radiusKm}
        onChange={(radiusKm) => applyAndClose(board, { radiusKm, originCity: null })}
      />
      <RegionShortcuts
        recentRegions={board.recentRegions.filter(({ level }) => level === 'city')}
        onSelect={selectCity}
      />
    </RegionSearchModal>
  );
}

export function DestFilterModal({ board }: { board: Board }) {
  const { t } = useTranslation();
  const selectRegion = (dest: Region | null) => applyAndClose(board, { dest });
  return (
    <RegionSearchModal
      includeProvinces
      title={t('load.dest')}
      onSelect={selectRegion}
      onClose={board.closeEditor}
    >
      <RegionShortcuts recentRegions={board.recentRegions} onSelect={selectRegion} />
    </RegionSearchModal>
  );
}
