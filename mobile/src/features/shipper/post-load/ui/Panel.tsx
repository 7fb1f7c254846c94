import type { ReactNode } from 'react';
import { createStyles } from '@/shared/theme';
import { Stack } from '@/shared/ui';

/** A tinted box for the figures that the app computes from a card's fields. */
export function Panel({ children, testID }: { children: ReactNode; testID?: string }) {
  const styles = useStyles();
  return (
    <Stack gap="sm" padding="md" style={styles.panel} testID={testID}>
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.muted },
}));
