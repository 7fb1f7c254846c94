import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@camelbell/domain';
import { fillIdDocument, fillTruck, openMeRow, signIn } from './account/steps';
import { getButton } from './bargaining/steps';
import { getLoadCard, openBoard } from './board/steps';
import { approveIdentity } from './console/steps';
import { openWallet } from './escrow/steps';
import { fillCargo, getField, getSubmitButton, openLoadForm, pickStop } from './posting/steps';
import {
  expect,
  generateIdNumber,
  generateLegalName,
  generatePhone,
  generatePlate,
  test,
} from './support';

async function signUp(page, roleName, truck) {
  const identity = { legalName: generateLegalName('周'), idNumber: generateIdNumber() };
  await signIn(page, generatePhone());
  await page.getByRole('radio', { name: roleName }).click();
  await getButton(page, /^Continue as/).click();
  await getField(page, 'Legal name').fill(identity.legalName);
  await fillIdDocument(page, identity.idNumber);
  if (truck) await fillTruck(page, truck);
  await getButton(page, 'Submit for review').click();
  await expect(page.getByText('Your details are being reviewed')).toBeVisible();
  return identity;
}

async function sendOffer(page, typedPrice) {
  await getField(page, 'Your price').fill(typedPrice);
  await getButton(page.getByRole('dialog'), /^Send /).click();
}

async function closeScreens(page, screenTestIds) {
  for (const testId of screenTestIds) await getButton(page.getByTestId(testId), 'Back').click();
}

test('two new users take a load from sign-up to paid delivery', async ({
  scenario,
  openPhone,
  openConsole,
}) => {
  test.setTimeout(8 * MINUTE_MS);
  const [shipperPage, driverPage] = await Promise.all([openPhone(), openPhone()]);
  // An action on one phone can first wait for a call of the other.
  for (const page of [shipperPage, driverPage]) page.setDefaultTimeout(MINUTE_MS);
  const load = { cargo_name: `Tiles ${randomUUID().slice(0, 4)}` };
  const truck = { plate: generatePlate(), truck_type: 'box', length_m: 9.6, capacity_t: 18 };

  const identities = await test.step('both sign up', () =>
    Promise.all([signUp(shipperPage, 'Shipper', null), signUp(driverPage, 'Driver', truck)]));

  await test.step('support approves both', async () => {
    const consolePage = await openConsole(await scenario.getStaff());
    for (const { legalName, idNumber } of identities) {
      await approveIdentity(consolePage, legalName, idNumber);
    }
    for (const page of [shipperPage, driverPage]) {
      await expect(page.getByText('You are verified')).toBeVisible();
      await getButton(page, 'Go to Home').click();
    }
  });

  const board = await openBoard(driverPage);
  await test.step('the shipper posts 10 t from Foshan to Changsha', async () => {
    await openLoadForm(shipperPage);
    await pickStop(shipperPage, 'Origin', 'Foshan');
    await pickStop(shipperPage, 'Destination', 'Changsha');
    await fillCargo(shipperPage);
    await getField(shipperPage, 'Cargo').fill(load.cargo_name);
    await getSubmitButton(shipperPage).click();
    await expect(shipperPage.getByTestId('load-detail-screen')).toBeVisible();
  });

  await test.step('they bargain from ¥2,400 to ¥2,000', async () => {
    await getLoadCard(board, load).getByTestId('card-quote').click();
    await sendOffer(driverPage, '2400');
    await getButton(shipperPage.getByTestId('quote-card'), 'Counter').click();
    await sendOffer(shipperPage, '2000');
    await getButton(driverPage.getByTestId('thread-screen'), /^Accept/).click();
    await getButton(driverPage, 'Book at ¥2,000').click();
  });

  await test.step('the shipper pays into escrow', async () => {
    await getButton(shipperPage, 'Go to payment').click();
    await getButton(shipperPage, 'Pay ¥2,100').click();
    await expect(shipperPage.getByTestId('order-distribution')).toHaveText('In escrow¥2,100');
  });

  await test.step('the driver delivers and the shipper confirms', async () => {
    for (const stepLabel of ['Arrived at pickup', 'Loaded', 'Delivered']) {
      await getButton(driverPage.getByTestId('trip-screen'), stepLabel).click();
      await getButton(driverPage.getByRole('dialog'), stepLabel).click();
    }
    await getButton(shipperPage, 'Confirm delivery').click();
    await getButton(shipperPage, 'Confirm and release').click();
    await expect(shipperPage.getByTestId('order-hero')).toContainText('Order completed');
  });

  await test.step('the driver has the freight and the information fee', async () => {
    await closeScreens(driverPage, ['trip-screen', 'thread-screen', 'driver-load-screen']);
    const wallet = await openWallet(driverPage);
    await expect(wallet.getByTestId('wallet-available')).toHaveText('¥2,100');
    await expect(wallet.getByTestId('wallet-incoming')).toHaveText('¥0');
  });

  await test.step('the shipper has nothing frozen and 200 points', async () => {
    await closeScreens(shipperPage, ['order-screen', 'load-detail-screen']);
    const wallet = await openWallet(shipperPage);
    await expect(wallet.getByTestId('wallet-entry-escrow_in')).toContainText('-¥2,100');
    await expect(wallet.getByTestId('wallet-available')).toHaveText('¥0');
    await expect(wallet.getByTestId('wallet-frozen')).toHaveText('¥0');
    await openMeRow(shipperPage, 'Rewards');
    await expect(shipperPage.getByTestId('points-balance')).toHaveText('200');
  });
});
