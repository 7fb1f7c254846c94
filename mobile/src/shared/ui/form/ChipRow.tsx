import type { ViewProps } from 'react-native';
import { ScrollView } from 'react-native';
import { createStyles } from '../../theme';
import { Row } from '../base';

interface ChipRowProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label'> {
  /** Keeps the chips on one line, which scrolls through the parent's gutter to the screen edge. */
  scroll?: boolean;
}

export function ChipRow({ scroll, ...rowProps }: ChipRowProps) {
  const styles = useStyles();
  if (!scroll) return <Row wrap {...rowProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <Row {...rowProps} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
}));
