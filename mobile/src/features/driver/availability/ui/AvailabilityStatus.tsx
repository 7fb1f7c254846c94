import { RegionSearchModal } from '@/features/common/place-search';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { ListGroup, ListRow, Notice } from '@/shared/ui';
import type { AvailabilityControl } from '../model/useAvailabilityControl';

interface AvailabilityStatusProps {
  control: AvailabilityControl;
  now: number;
}

function AvailabilityBanner({ control, now }: AvailabilityStatusProps) {
  const { t } = useTranslation('availability');
  const { formatDateTime, formatPlace } = useFormat();
  const { availability } = control;

  if (!control.canPublish || availability === undefined) return null;
  if (control.isPublishing) return <Notice banner tone="progress" message={t('publishing')} />;
  if (availability === null)
    return <Notice banner tone="neutral" icon="truck" message={t('off')} />;

  const changeAction = { label: t('change'), onPress: control.openCitySearch };
  return (
    <Notice
      banner
      tone="success"
      icon="location"
      message={t('on', {
        place: formatPlace(availability.position),
        time: formatDateTime(availability.expires_at, now),
      })}
      action={control.isDisabled ? undefined : changeAction}
      testID="availability-status"
    />
  );
}

/** For a screen's banner slot: where and until when the driver is available, and the city search. */
export function AvailabilityStatus({ control, now }: AvailabilityStatusProps) {
  const { t } = useTranslation('availability');
  return (
    <>
      <AvailabilityBanner control={control} now={now} />
      {control.citySearchCause !== null && (
        <RegionSearchModal
          title={t('search.title')}
          onSelect={(city) => control.publishCity(city.code)}
          onClose={control.closeCitySearch}
        >
          {control.citySearchCause === 'no_position' ? (
            <Notice tone="warning" message={t('search.noPosition')} />
          ) : (
            <ListGroup>
              <ListRow
                icon="locate"
                title={t('search.useGps')}
                subtitle={t('search.gpsPrivacy')}
                onPress={control.publishGpsPosition}
              />
            </ListGroup>
          )}
        </RegionSearchModal>
      )}
    </>
  );
}
