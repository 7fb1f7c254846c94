import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  collections,
  getOrderDistribution,
  PAYOUT_MANUAL_RESOLUTION_DELAY_MS,
  HOUR_MS,
} from '@camelbell/domain';
import { expect, expectAccessible, generateCardNumber, setBankBehaviour, test } from '../support';
import { loadUntilVisible, openSection } from './steps';

test('a decision moves the amounts that it previewed', async ({ scenario, openConsole }) => {
  const load = { cargo_name: randomUUID(), cargo_value_cny: 100_000 };
  const deal = await scenario.createDeal({ stage: 'delivered', price_cny: 2000, load });
  await scenario.advanceOrder(deal, 'disputed');
  const page = await openConsole(await scenario.getStaff());
  await openSection(page, 'Disputes');
  const row = await loadUntilVisible(page, page.getByRole('row', { name: load.cargo_name }));
  await row.getByRole('link').click();

  await page.getByLabel('For the driver').check();
  await page.getByLabel('Deduction').fill('￥３００元');
  await page.getByLabel('Reason for the decision').fill('两箱破损');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Decide' }).click();
  await expect(page.getByRole('dialog').getByRole('definition')).toHaveText([
    '¥300',
    '¥1,800',
    '¥30',
    '¥0',
  ]);
  await page.getByRole('button', { name: 'Confirm decision' }).click();

  await expect(page.getByText('Decided for the driver')).toBeVisible();
  const order = await scenario.getDocument(collections.orders, deal.order.id);
  expect(getOrderDistribution(order)).toEqual({
    shipper: 300,
    driver: 1800,
    insurer: 30,
    escrow: 0,
  });
});

test('the journal downloads as UTF-8 with a byte order mark', async ({ scenario, openConsole }) => {
  const { order } = await scenario.createDeal({
    stage: 'paid_escrow',
    load: { cargo_name: '陶瓷' },
  });
  const page = await openConsole(await scenario.getStaff(), { timezoneId: 'Pacific/Honolulu' });
  await openSection(page, 'Books');

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download CSV' }).click();
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');

  expect(csv).toMatch(/^\uFEFFid,/);
  expect(csv).toContain(`${order.id},陶瓷`);
  await expectAccessible(page);
});

test(
  'a payout recorded as not paid returns to the wallet',
  { tag: '@clock' },
  async ({ scenario, openConsole, advanceClock }) => {
    const { driver } = await scenario.createDeal({ stage: 'completed', price_cny: 2000 });
    const { card } = await driver.call('addCard', {
      request_id: randomUUID(),
      card_number: generateCardNumber(),
    });
    await setBankBehaviour(driver, 'silent');
    await driver.call('withdrawBalance', {
      request_id: randomUUID(),
      amount_cny: 500,
      card_id: card.id,
    });
    await advanceClock(PAYOUT_MANUAL_RESOLUTION_DELAY_MS);
    const page = await openConsole(await scenario.getStaff());
    await openSection(page, 'Pending payouts');
    const payout = await loadUntilVisible(
      page,
      page.getByRole('region', { name: driver.legal_name }),
    );

    await payout.getByLabel('Reason').fill('银行一天未答复');
    await payout.getByRole('button', { name: 'Stop retries' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Stop retries' }).click();
    await payout.getByLabel('The bank did not pay it').check();
    // The last attempt must have timed out before an outcome is accepted.
    await advanceClock(HOUR_MS);
    await payout.getByLabel('Who confirmed it').fill('银行电话确认');
    await payout.getByRole('button', { name: 'Record outcome' }).click();
    await expectAccessible(page);
    await page.getByRole('dialog').getByRole('button', { name: 'Record outcome' }).click();

    await expect(page.getByText('Outcome recorded')).toBeVisible();
    expect(await scenario.getDocument(collections.wallets, driver.id)).toMatchObject({
      available_cny: 2100,
      pending_payout_cny: 0,
    });
  },
);
