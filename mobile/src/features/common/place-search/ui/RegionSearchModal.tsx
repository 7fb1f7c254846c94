import type { ReactNode } from 'react';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { EmptyState, FullScreenModal, ListRow, Screen, TopBar } from '@/shared/ui';
import { listRegions, type Region } from '../lib/regions';
import { usePlaceSearch } from '../model/usePlaceSearch';
import { useRegionName } from '../model/useRegionName';
import { PlaceSearchField } from './PlaceSearchField';
import { PlaceSearchResults } from './PlaceSearchResults';

interface RegionSearchModalProps {
  title: string;
  includeProvinces?: boolean;
  onSelect: (region: Region) => void;
  onClose: () => void;
  /** Shown while the search text is blank, such as an "Anywhere" row. */
  children?: ReactNode;
}

/** A full-screen search for a city or a province. Open while it is mounted. */
export function RegionSearchModal({
  title,
  includeProvinces = false,
  onSelect,
  onClose,
  children,
}: RegionSearchModalProps) {
  const { t } = useTranslation('placeSearch');
  const { formatProvince } = useFormat();
  const getRegionName = useRegionName();
  const search = usePlaceSearch();
  const placeholder = t(includeProvinces ? 'regionPlaceholder' : 'cityPlaceholder');
  const prompt = <EmptyState icon="search-outline" title={t('prompt')} body={t('promptBody')} />;

  function renderRegion(region: Region) {
    const isCity = region.level === 'city';
    return (
      <ListRow
        key={region.code}
        icon={isCity ? 'location-outline' : 'map-outline'}
        title={getRegionName(region)}
        subtitle={isCity ? formatProvince(region.names) : t('wholeProvince')}
        onPress={() => onSelect(region)}
      />
    );
  }

  return (
    <FullScreenModal label={title} onRequestClose={onClose}>
      <Screen
        topBar={<TopBar title={title} onBack={onClose} />}
        banner={<PlaceSearchField search={search} placeholder={placeholder} />}
      >
        {search.query === '' ? (
          (children ?? prompt)
        ) : (
          <PlaceSearchResults
            search={search}
            renderRows={(places) =>
              listRegions(places, search.query, includeProvinces).map(renderRegion)
            }
          />
        )}
      </Screen>
    </FullScreenModal>
  );
}
