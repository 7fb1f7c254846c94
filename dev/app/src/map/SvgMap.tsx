import { useRef, useState, type PointerEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMapBounds, type MapProps } from '@/shared/device';
import { useTheme } from '@/shared/theme';
import { IconButton } from '@/shared/ui';
import { BaseLayer } from './BaseLayer';
import {
  fitCamera,
  panCamera,
  toCoordinates,
  zoomCamera,
  type Camera,
  type Point,
  type Size,
} from './camera';
import { OverlayLayer } from './OverlayLayer';

const MAX_TAP_DISTANCE_PX = 5;
const WHEEL_PX_PER_DOUBLING = 300;

function MapCanvas({ size, ...props }: MapProps & { size: Size }) {
  const { colors, radii } = useTheme();
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const camera = movedCamera ? { ...movedCamera, ...size } : fitCamera(getMapBounds(props), size);
  const drag = useRef<{ start: Point; camera: Camera; hasMoved: boolean } | null>(null);

  function handlePointerDown({ clientX, clientY }: PointerEvent): void {
    drag.current = { start: { x: clientX, y: clientY }, camera, hasMoved: false };
  }

  function handlePointerMove({ clientX, clientY, buttons }: PointerEvent): void {
    if (drag.current === null || buttons === 0) return;
    const offset = { x: clientX - drag.current.start.x, y: clientY - drag.current.start.y };
    drag.current.hasMoved ||= Math.hypot(offset.x, offset.y) > MAX_TAP_DISTANCE_PX;
    if (props.interactive && drag.current.hasMoved) {
      setMovedCamera(panCamera(drag.current.camera, offset));
    }
  }

  function handlePointerUp({ clientX, clientY, currentTarget }: PointerEvent): void {
    const isTap = drag.current?.hasMoved === false;
    drag.current = null;
    if (!isTap) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    props.onPressPosition?.(toCoordinates({ x: clientX - left, y: clientY - top }, camera));
  }

  function zoomBy(factor: number): void {
    if (props.interactive) setMovedCamera(zoomCamera(camera, factor));
  }

  return (
    <>
      <svg
        {...size}
        data-testid="map"
        fontFamily="Helvetica, Arial, sans-serif"
        style={{ userSelect: 'none', touchAction: props.interactive ? 'none' : 'auto' }}
        onPointerDown={handlePointerDown}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
        onWheel={({ deltaY }) => zoomBy(2 ** (-deltaY / WHEEL_PX_PER_DOUBLING))}
      >
        <BaseLayer {...props} camera={camera} />
        <OverlayLayer {...props} camera={camera} />
      </svg>
      {props.interactive && (
        <View
          style={[
            styles.zoomButtons,
            { backgroundColor: colors.card, borderRadius: radii.control },
          ]}
        >
          <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(2)} />
          <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(0.5)} />
        </View>
      )}
    </>
  );
}

export function SvgMap(props: MapProps) {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen measures zero.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {/* A new viewport discards the user's pan and zoom. */}
      {size && <MapCanvas key={JSON.stringify(props.viewport)} {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ zoomButtons: { position: 'absolute', right: 8, bottom: 8 } });
