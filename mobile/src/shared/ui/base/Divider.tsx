import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../../theme';

export function Divider({ dashed }: { dashed?: boolean }) {
  const { colors } = useTheme();
  if (!dashed) return <View style={{ height: 1, backgroundColor: colors.border }} />;
  // iOS does not draw a dashed border on a single edge.
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.borderStrong} strokeDasharray="4 4" />
    </Svg>
  );
}
