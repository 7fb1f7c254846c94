import * as v from 'valibot';
import { expect, test, vi } from 'vitest';
import { dateRangeSchema, fetchJournalFile } from './journalExport';

const MARCH = { firstDay: '2026-03-01', lastDay: '2026-03-31' };

test('requests both days in full, in China time', async () => {
  const call = vi.fn().mockResolvedValue({ csv: '', next_cursor: null });
  await fetchJournalFile({ call }, MARCH);
  expect(call).toHaveBeenCalledWith('exportJournal', {
    from: Date.parse('2026-03-01T00:00+08:00'),
    to: Date.parse('2026-04-01T00:00+08:00'),
    cursor: null,
  });
});

test('concatenates the pages that the cursor leads to', async () => {
  const cursor = { value: 1, id: 'first' };
  const call = vi
    .fn()
    .mockResolvedValueOnce({ csv: 'first\n', next_cursor: cursor })
    .mockResolvedValueOnce({ csv: 'second\n', next_cursor: null });
  const file = await fetchJournalFile({ call }, MARCH);
  expect(call).toHaveBeenLastCalledWith('exportJournal', expect.objectContaining({ cursor }));
  expect(await file.text()).toBe('first\nsecond\n');
});

test('refuses a last day before the first', () => {
  expect(() => v.parse(dateRangeSchema, { ...MARCH, lastDay: '2026-02-28' })).toThrow(
    'range_reversed',
  );
});
