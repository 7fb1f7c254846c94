import { createStyles } from '../../theme';
import { Stack } from './Stack';
import { ValueRow, type ValueRowProps } from './ValueRow';

/** Amounts on a tinted panel. Renders nothing for an empty `rows`. */
export function ValuePanel({ rows }: { rows: ValueRowProps[] }) {
  const styles = useStyles();
  if (rows.length === 0) return null;
  return (
    <Stack gap="sm" padding="lg" style={styles.panel}>
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.muted },
}));
