import type { PageCursor } from '@camelbell/domain';
import { DAY_MS } from '@camelbell/domain';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import type { StaffAccount } from '../../support';
import { TEST_START_TIME } from '../../support';
import { writeDocuments } from '../../support/databaseDump';
import { test } from './fixtures';

const FIRST_DAY = { from: TEST_START_TIME, to: TEST_START_TIME + DAY_MS };

async function exportCsv(staff: StaffAccount): Promise<string> {
  let csv = '';
  let cursor: PageCursor | null = null;
  do {
    const page = await staff.call('exportJournal', { ...FIRST_DAY, cursor });
    csv += page.csv;
    cursor = page.next_cursor;
  } while (cursor !== null);
  return csv;
}

async function exportRows(staff: StaffAccount) {
  return parse<Record<string, string>>(await exportCsv(staff), { bom: true, columns: true });
}

test('a row holds the entry, its China time and the cargo', async ({ deal, staff }) => {
  await deal.payOrder();

  expect((await exportRows(staff))[1]).toMatchObject({
    time_utc8: expect.stringMatching(/^2027-03-01 09:00/),
    purpose: 'payment',
    from: `available:${deal.shipper.id}`,
    to: `escrow:${deal.order_id}`,
    amount_cny: '2130',
    cargo_name: '瓷砖',
  });
});

test('an empty export is a byte order mark and the header', async ({ staff }) => {
  expect(await exportCsv(staff)).toMatch(/^\uFEFFid,time_utc8,.*\n$/);
});

test('the period includes its start and excludes its end', async ({ world, deal, staff }) => {
  await deal.payOrder();
  world.clock.advance(DAY_MS);
  await deal.markStep('load');

  expect((await exportRows(staff)).map(({ purpose }) => purpose)).toEqual(['top_up', 'payment']);
});

test('pages join with no row lost or repeated, also within one millisecond', async ({
  world,
  staff,
}) => {
  const ids = Array.from({ length: 501 }, (_, index) => `entry_${1000 + index}`);
  const entry = {
    from: 'gateway',
    to: 'unclaimed',
    amount_cny: 1,
    purpose: 'unclaimed',
    order_id: null,
    created_at: TEST_START_TIME,
  };
  await writeDocuments(
    world.firestore,
    Object.fromEntries(ids.map((id) => [`journal/${id}`, { ...entry, id }])),
  );

  expect((await exportRows(staff)).map(({ id }) => id)).toEqual(ids);
});

test.for([
  ['=SUM(A1:A9)', "'=SUM(A1:A9)"],
  ['+1+1', "'+1+1"],
  ['-18℃冻肉', "'-18℃冻肉"],
  ['@A1', "'@A1"],
  ['＝1+1', "'＝1+1"],
  [' \t=1+1', "'=1+1"],
  ['瓷砖",=1+1', '瓷砖",=1+1'],
  ['瓷砖\r=1+1\n=2', '瓷砖\r=1+1\n=2'],
] as const)(
  'the cargo name %j stays text in one cell',
  async ([cargo_name, expected], { world, shipper, driver, staff }) => {
    await world.createDeal({ shipper, driver, stage: 'paid_escrow', load: { cargo_name } });

    expect((await exportRows(staff)).map((row) => row.cargo_name)).toEqual([expected, expected]);
  },
);

test("a decision's reason stays text", async ({ deal, staff }) => {
  await deal.advanceTo('disputed');
  const decision = { event: 'decide_for_shipper', finding: 'none' } as const;
  await staff.call('decideDispute', { order_id: deal.order_id, decision, reason: '=1+1' });

  expect((await exportRows(staff))[0]?.decision_reason).toBe("'=1+1");
});
