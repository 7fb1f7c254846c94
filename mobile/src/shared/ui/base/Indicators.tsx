import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';
import { createStyles } from '../../theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface IndicatorProps {
  style?: StyleProp<ViewStyle>;
}

export function UnreadDot({ style }: IndicatorProps) {
  const styles = useStyles();
  return <View style={[styles.dot, style]} />;
}

export function UnreadCount({ count, style }: IndicatorProps & { count: number }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.count, style]}>
      <Text variant="badge" tone="onBrand" align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.alert },
  count: {
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.alert,
  },
}));
