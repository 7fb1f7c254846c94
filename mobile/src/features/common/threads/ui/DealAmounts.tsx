import type { Load } from '@camelbell/domain';
import { createStyles } from '@/shared/theme';
import { Skeleton, Stack, ValueRow } from '@/shared/ui';
import { useDealRows } from '../model/useDealRows';

/** What the user would pay or receive if the load were booked at `priceCny`. */
export function DealAmounts({ load, priceCny }: { load: Load; priceCny: number }) {
  const styles = useStyles();
  const getDealRows = useDealRows(load);
  return (
    <Stack gap="xs" padding="md" style={styles.panel}>
      {getDealRows ? (
        getDealRows(priceCny).map((row) => <ValueRow key={row.label} {...row} />)
      ) : (
        <Skeleton />
      )}
    </Stack>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  panel: { borderRadius: radii.control, backgroundColor: colors.muted },
}));
