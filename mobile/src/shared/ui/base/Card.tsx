import type { ViewProps } from 'react-native';
import { Pressable, View } from 'react-native';
import type { Spacing } from '../../theme';
import { createStyles, useTheme } from '../../theme';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'testID' | 'aria-label'> {
  /** Makes the whole card one button, so `children` must then contain no control. */
  onPress?: () => void;
  highlighted?: boolean;
  padding?: Spacing;
  gap?: Spacing;
}

export function Card({
  onPress,
  highlighted,
  padding = 'lg',
  gap = 'md',
  style,
  ...viewProps
}: CardProps) {
  const { spacing } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    { padding: spacing[padding], gap: spacing[gap] },
    highlighted && styles.highlighted,
    style,
  ];
  if (!onPress) return <View {...viewProps} style={cardStyle} />;
  return (
    <Pressable
      {...viewProps}
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && styles.pressed]}
    />
  );
}

const useStyles = createStyles(({ colors, opacity, radii, shadows }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: colors.brandText },
  pressed: { opacity: opacity.pressed },
}));
