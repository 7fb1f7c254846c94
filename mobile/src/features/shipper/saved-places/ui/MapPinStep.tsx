import type { Place } from '@camelbell/domain';
import { useErrorMessage } from '@/shared/api';
import { MapView, type MarkerKind } from '@/shared/device';
import { useFormat } from '@/shared/format';
import { useTranslation } from '@/shared/i18n';
import { BottomBar, Button, IconButton, Notice, Screen, Text, TopBar } from '@/shared/ui';
import { useMapPin } from '../model/useMapPin';

interface MapPinStepProps {
  initialPlace: Place | null;
  markerKind: MarkerKind;
  onSelect: (place: Place) => void;
  onBack: () => void;
}

export function MapPinStep({ initialPlace, markerKind, onSelect, onBack }: MapPinStepProps) {
  const { t } = useTranslation('savedPlaces');
  const { formatAddress } = useFormat();
  const getErrorMessage = useErrorMessage();
  const mapPin = useMapPin(initialPlace);
  const { pin, place, error, locationStatus } = mapPin;

  function renderSummary() {
    if (locationStatus === 'failed') return <Notice tone="warning" message={t('map.noPosition')} />;
    if (error?.refusal?.code === 'place_unknown')
      return <Notice tone="warning" message={t('map.outsideCoverage')} />;
    if (error && !place) return <Notice tone="danger" message={getErrorMessage(error)} />;
    return (
      <Text
        aria-live="polite"
        variant={place ? 'bodyStrong' : 'body'}
        tone={place ? 'default' : 'secondary'}
      >
        {place ? formatAddress(place) : t('map.prompt')}
      </Text>
    );
  }

  const locateButton = (
    <IconButton
      icon="locate"
      variant="outline"
      label={t('map.locate')}
      loading={locationStatus === 'pending'}
      onPress={() => void mapPin.pinCurrentPosition()}
    />
  );
  const bottomBar = (
    <BottomBar summary={renderSummary()} leading={locateButton}>
      <Button
        label={t('map.confirm')}
        disabled={place === null}
        loading={mapPin.isResolving}
        onPress={() => place && onSelect(place)}
      />
    </BottomBar>
  );

  return (
    <Screen
      scroll={false}
      topBar={<TopBar title={t('map.title')} onBack={onBack} />}
      bottomBar={bottomBar}
    >
      <MapView
        interactive
        viewport={mapPin.viewport}
        markers={pin ? [{ id: 'pin', kind: markerKind, label: t('pinned'), position: pin }] : []}
        onPressPosition={mapPin.movePin}
      />
    </Screen>
  );
}
