import type { ReactNode } from 'react';
import { createStyles, type Spacing } from '../../theme';
import { Stack } from './Stack';

interface PanelProps {
  children: ReactNode;
  padding?: Spacing;
  testID?: string;
}

/** A tinted box for computed values inside a card, a sheet or a dialog. */
export function Panel({ padding = 'md', ...stackProps }: PanelProps) {
  const styles = useStyles();
  return <Stack {...stackProps} gap="sm" padding={padding} style={styles.panel} />;
}

const useStyles = createStyles(({ colors, radii }) => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.muted },
}));
