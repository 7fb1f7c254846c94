import type { FlexStyle, ViewProps } from 'react-native';
import { StyleSheet, View } from 'react-native';
import type { Spacing } from '../../theme';
import { useTheme } from '../../theme';

interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  flex,
  style,
  ...viewProps
}: StackProps) {
  const { spacing } = useTheme();
  const layout = {
    gap: spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[layout, flex && styles.flex, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      {...stackProps}
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  flex: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
