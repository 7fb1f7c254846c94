import { createGift } from '../../support/gifts';
import { getButton } from '../bargaining/steps';
import { getField } from '../posting/steps';
import { dropNextReply, expect, expectAccessible, test } from '../support';
import { openMeRow } from './steps';

test('a redemption deducts its points once, even if retried', async ({ scenario, openPhone }) => {
  const { shipper } = await scenario.createDeal({ stage: 'completed', price_cny: 2000 });
  await createGift(await scenario.getStaff(), { points_cost: 15, stock: 2 });
  const page = await openPhone(shipper);
  await openMeRow(page, 'Rewards');
  const giftCards = page.getByTestId('gift-card').filter({ hasText: '15 points' });
  await expect(giftCards.first()).toBeVisible();
  await expectAccessible(page);

  await giftCards.getByRole('button').first().click();
  await getField(page, 'Shipping address').fill('佛山市季华路1号');
  await dropNextReply(page, 'redeemGift');
  await getButton(page, 'Redeem for 15 points').click();
  await expect(page.getByText('It is safe to try again.')).toBeVisible();
  await getButton(page, 'Redeem for 15 points').click();

  await expect(page.getByTestId('redemption-card')).toContainText('佛山市季华路1号');
  await expect(page.getByTestId('points-balance')).toHaveText('185');
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByTestId('rewards-screen')).toContainText(/-15.*\+200/);
  await expectAccessible(page);
});
