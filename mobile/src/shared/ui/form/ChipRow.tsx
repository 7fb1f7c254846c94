import type { ViewProps } from 'react-native';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '../base';

interface ChipRowProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label' | 'style'> {
  /** Keeps the chips on one horizontally scrolling line instead of wrapping them. */
  scroll?: boolean;
}

export function ChipRow({ scroll, ...rowProps }: ChipRowProps) {
  if (!scroll) return <Row wrap {...rowProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
    >
      <Row {...rowProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroll: { flexGrow: 0, flexShrink: 0 } });
