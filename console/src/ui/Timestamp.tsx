import { formatChinaTimestamp } from '@camelbell/domain';

export function Timestamp({ epochMs }: { epochMs: number }) {
  return <time dateTime={new Date(epochMs).toISOString()}>{formatChinaTimestamp(epochMs)}</time>;
}
