import { SECOND_MS } from '@camelbell/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, { Marker, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { getMapBounds, type MapProps } from '@/shared/device';
import { useTheme } from '@/shared/theme';
import { fromGcj02, toGcj02 } from './gcj02';
import { PositionList } from './PositionList';

/** Without Google Play services or access to Google, the map never loads and reports no error. */
const LOAD_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_MARKERS = 50;

function useRegion(props: MapProps): Region {
  const { center, latSpan, lngSpan } = getMapBounds(props);
  const { lat, lng } = center;
  return useMemo(
    () => ({ ...toGcj02({ lat, lng }), latitudeDelta: latSpan, longitudeDelta: lngSpan }),
    [lat, latSpan, lng, lngSpan],
  );
}

export function GoogleMap(props: MapProps) {
  const { markers, routePath, interactive = false, onPressPosition, onPressMarker } = props;
  const { colors, tones } = useTheme();
  const mapRef = useRef<NativeMapView>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [wasMovedByUser, setWasMovedByUser] = useState(false);
  const region = useRegion(props);
  // A moving marker must not undo the user's pan or zoom; a new viewport does.
  const followsRegion = props.viewport !== undefined || !wasMovedByUser;
  const pinColors = { origin: tones.success.text, dest: colors.alert, truck: colors.brand };

  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (isLoaded && followsRegion) mapRef.current?.animateToRegion(region);
  }, [followsRegion, isLoaded, region]);

  return (
    <>
      <NativeMapView
        ref={mapRef}
        testID="map"
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        scrollEnabled={interactive}
        zoomEnabled={interactive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapLoaded={() => setIsLoaded(true)}
        onRegionChangeComplete={(_region, { isGesture }) => {
          if (isGesture) setWasMovedByUser(true);
        }}
        onPress={({ nativeEvent }) => onPressPosition?.(fromGcj02(nativeEvent.coordinate))}
        onPoiClick={({ nativeEvent }) => onPressPosition?.(fromGcj02(nativeEvent.coordinate))}
      >
        {routePath && (
          <Polyline
            coordinates={routePath.map(toGcj02)}
            strokeColor={colors.brand}
            strokeWidth={4}
          />
        )}
        {markers.slice(0, MAX_MARKERS).map(({ id, kind, label, position }) => (
          <Marker
            key={id}
            coordinate={toGcj02(position)}
            title={label}
            pinColor={pinColors[kind]}
            tracksViewChanges={false}
            onPress={() => onPressMarker?.(id)}
          />
        ))}
      </NativeMapView>
      {hasTimedOut && !isLoaded && (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.muted }]}>
          <PositionList markers={markers} />
        </View>
      )}
    </>
  );
}
