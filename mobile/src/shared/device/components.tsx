import { View } from 'react-native';
import { createStyles } from '../theme';
import { useDevice } from './context';
import type { DateTimePickerProps, MapProps } from './types';

/** With `height`, a rounded map card. Without it, the map fills its parent. */
export function MapView({ height, ...mapProps }: MapProps & { height?: number }) {
  const { Map } = useDevice();
  const styles = useStyles();
  return (
    <View style={[styles.frame, height === undefined ? styles.fill : [styles.card, { height }]]}>
      <Map {...mapProps} />
    </View>
  );
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { DateTimePicker: DevicePicker } = useDevice();
  return <DevicePicker {...props} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.muted },
  fill: { flex: 1 },
  card: { borderWidth: 1, borderColor: colors.border, borderRadius: radii.card },
}));
