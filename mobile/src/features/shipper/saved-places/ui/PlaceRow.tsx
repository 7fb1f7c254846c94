import type { Place } from '@camelbell/domain';
import type { ReactNode } from 'react';
import { joinFacts, useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { ListRow, type IconName } from '@/shared/ui';

interface PlaceRowProps {
  place: Place;
  icon: IconName;
  /** A saved place's label, which replaces the place's name as the title. */
  label?: string;
  accessory?: ReactNode;
  onPress: () => void;
}

/** Shows the province, which tells apart places of the same name. */
export function PlaceRow({ place, label, ...rowProps }: PlaceRowProps) {
  const { t } = useTranslation('savedPlaces');
  const { formatPlace, formatProvince } = useFormat();
  const region = label ? formatPlace(place) : formatProvince(place);
  return (
    <ListRow
      {...rowProps}
      title={label || formatPlace(place)}
      subtitle={joinFacts(region, place.address, place.pinned && t('pinned'))}
    />
  );
}
