import type { Load } from '@camelbell/domain';
import { Skeleton, ValuePanel } from '@/shared/ui';
import { useDealRows } from '../model/useDealRows';

interface DealAmountsProps {
  load: Load;
  /** Null while the input is invalid. The rows stay, so that the sheet keeps its height. */
  priceCny: number | null;
}

/** What the user would pay or receive if the load were booked at `priceCny`. */
export function DealAmounts({ load, priceCny }: DealAmountsProps) {
  const getDealRows = useDealRows(load);
  if (getDealRows === null) return <Skeleton />;
  if (priceCny === null) {
    return <ValuePanel rows={getDealRows(0).map((row) => ({ ...row, value: '–' }))} />;
  }
  return <ValuePanel rows={getDealRows(priceCny)} />;
}
