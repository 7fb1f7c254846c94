import { DAY_MS } from '@camelbell/domain';
import { generateCardNumber, setBankBehaviour } from '../e2e/support';
import { EXTREME_LOAD, MAX_PRICE_CNY, test, TYPICAL_LOAD } from './support';

const EXTREME_DEAL = { price_cny: MAX_PRICE_CNY, load: EXTREME_LOAD };

test('trip', async ({ launchApp, scenario }) => {
  const deal = await scenario.createDeal(EXTREME_DEAL);
  const phone = await launchApp(deal.driver);
  await phone.tapTestId('tab-Trips');
  await phone.waitForTestId('order-card');
  await phone.capture('list');
  await phone.tapTestId('order-card');
  await phone.waitForText('orderStage:countdown.payment.driver');
  await phone.capture('awaiting-payment');
  await scenario.advanceOrder(deal, 'paid_escrow');
  await phone.waitForTestId('trip-step');
  await phone.capture('paid', { tall: true, dark: true });
  await phone.tapTestId('trip-step');
  await phone.capture('step-dialog');
  await phone.tapTestId('dialog-cancel');
  for (const stage of ['arrived', 'in_transit', 'delivered', 'disputed'] as const) {
    await scenario.advanceOrder(deal, stage);
    await phone.waitForText(`orderStage:driver.${stage}.title`);
    await phone.scrollToTestId('order-hero');
    await phone.capture(stage);
  }
  await phone.tapButton('order:dispute.respond');
  await phone.capture('dispute-response');
});

test('return-loads', async ({ launchApp, scenario }) => {
  const { shipper, driver, load } = await scenario.createDeal({ stage: 'paid_escrow' });
  const phone = await launchApp(driver);
  await phone.waitForTestId('order-card');
  await phone.capture('home');
  await phone.tapButton('driverHome:findReturnLoads');
  await phone.waitForTestId('return-loads-screen');
  await phone.capture('empty');
  await scenario.postLoad(shipper, {
    ...TYPICAL_LOAD,
    origin: TYPICAL_LOAD.dest,
    dest: TYPICAL_LOAD.origin,
    load_from: load.load_from + DAY_MS,
    load_to: load.load_to + DAY_MS,
  });
  await phone.waitForTestId('board-card');
  await phone.capture('list');
});

test('earnings', async ({ launchApp, scenario }) => {
  const { driver } = await scenario.createDeal({ ...EXTREME_DEAL, stage: 'completed' });
  const phone = await launchApp(driver);
  await phone.tapTestId('tab-Trips');
  await phone.tapControl('tab', 'trip:tabs.done');
  await phone.tapTestId('order-card');
  await phone.capture('trip-completed');
  await phone.goBack();
  await phone.tapTestId('tab-Wallet');
  await phone.tapButton('wallet:withdraw.title');
  await phone.fillField('wallet:withdraw.amount', '200000');
  await phone.fillField('wallet:card.number', generateCardNumber());
  await phone.capture('withdrawal-form');
  await phone.tapTestId('withdraw-submit');
  await phone.waitForTestId('withdrawal-result');
  await phone.capture('withdrawal-done');
  await phone.goBack();
  for (const [behaviour, stateName] of [
    ['decline', 'withdrawal-failed'],
    ['checkout', 'withdrawal-pending'],
  ] as const) {
    await setBankBehaviour(driver, behaviour);
    await phone.tapExactButton('wallet:withdraw.title');
    await phone.fillField('wallet:withdraw.amount', '100');
    await phone.tapTestId('withdraw-submit');
    await phone.waitForTestId('withdrawal-result');
    await phone.capture(stateName);
    await phone.goBack();
  }
  await phone.capture('wallet');
});
