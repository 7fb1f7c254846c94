import type { CallResult, PageCursor } from '@camelbell/domain';
import { CHINA_UTC_OFFSET_MS, DAY_MS, ISSUE } from '@camelbell/domain';
import * as v from 'valibot';
import type { ApiClient } from '../../api/client';

const dateSchema = v.pipe(v.string(), v.nonEmpty(ISSUE.required), v.isoDate());

/** Two days in China time as `YYYY-MM-DD`, both inclusive. */
export const dateRangeSchema = v.pipe(
  v.object({ firstDay: dateSchema, lastDay: dateSchema }),
  v.forward(
    v.check(({ firstDay, lastDay }) => firstDay <= lastDay, 'range_reversed'),
    ['lastDay'],
  ),
);

function getDayStart(isoDate: string): number {
  return Date.parse(isoDate) - CHINA_UTC_OFFSET_MS;
}

/** Rejects if any page fails, so that a partial journal is never saved. */
export async function fetchJournalFile(
  api: Pick<ApiClient, 'call'>,
  { firstDay, lastDay }: v.InferOutput<typeof dateRangeSchema>,
): Promise<File> {
  const range = { from: getDayStart(firstDay), to: getDayStart(lastDay) + DAY_MS };
  const chunks: string[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: CallResult<'exportJournal'> = await api.call('exportJournal', { ...range, cursor });
    chunks.push(page.csv);
    cursor = page.next_cursor;
  } while (cursor !== null);
  return new File(chunks, `camelbell-journal_${firstDay}_${lastDay}.csv`, { type: 'text/csv' });
}
