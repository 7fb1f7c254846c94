import type { ReactNode } from 'react';
import { createStyles } from '../../theme';
import { Row, Stack } from '../base';

interface BottomBarProps {
  /** The main button, which is stretched to the remaining width. */
  children: ReactNode;
  /** Square icon buttons or a secondary button, left of the main one. */
  leading?: ReactNode;
  /** A line above the buttons, such as a total or an error. */
  summary?: ReactNode;
}

export function BottomBar({ children, leading, summary }: BottomBarProps) {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.bar}>
      {summary}
      <Row>
        {leading}
        <Stack flex gap="sm">
          {children}
        </Stack>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
