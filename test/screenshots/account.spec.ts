import { randomUUID } from 'node:crypto';
import { generatePlate } from '../e2e/support';
import { test } from './support';

/** Fixed, so that repeated runs on one stack restock the same gift. */
const GIFT_ID = '5b0c1f6e-3d52-4c7a-9e14-8a2f6d7b9c30';

test('driver-account', async ({ launchApp, scenario }) => {
  const phone = await launchApp(
    await scenario.createDriver({ legal_name: '阿卜杜热合曼·买买提明' }),
  );
  await phone.tapTestId('tab-Me');
  await phone.capture('me');
  await phone.tapButton('vehicle:title');
  await phone.tapButton('vehicle:change');
  await phone.fillField('verification:fields.plate', generatePlate());
  await phone.capture('truck-change');
  await phone.tapButton('form.takePhoto');
  await phone.getControl('button', 'form.removePhoto').waitFor();
  await phone.tapButton('verification:submit');
  await phone.waitForTestId('pending-truck');
  await phone.capture('truck');
  await phone.goBack();
  await phone.tapButton('settings:title');
  await phone.capture('settings');
  await phone.tapButton('settings:credits.title');
  await phone.capture('credits');
});

test('shipper-account', async ({ launchApp, scenario }) => {
  const { shipper, driver } = await scenario.createDeal({ stage: 'completed' });
  const phone = await launchApp(shipper, { push: true });
  await phone.tapTestId('tab-Me');
  await phone.capture('me', { dark: true });
  await phone.tapButton('settings:signOut.action');
  await phone.capture('sign-out-dialog');
  await phone.tapTestId('dialog-cancel');
  await scenario.quoteLoad(driver, await scenario.postLoad(shipper));
  await phone.waitForTestId('push-banner');
  await phone.capture('push-banner');
});

test('rewards', async ({ launchApp, scenario }) => {
  const { shipper } = await scenario.createDeal({ stage: 'completed', price_cny: 8000 });
  const staff = await scenario.getStaff();
  await staff.call('saveGift', {
    request_id: randomUUID(),
    gift_id: GIFT_ID,
    name: '劳保手套',
    name_en: 'Work gloves',
    points_cost: 10,
    stock_change: 1,
    reason: '补货',
  });
  const phone = await launchApp(shipper);
  await phone.tapTestId('tab-Me');
  await phone.tapButton('rewards:title');
  await phone.waitForTestId('gift-card');
  await phone.capture('gifts');
  await phone.getByTestId('gift-card').getByRole('button').first().click();
  await phone.fillField('rewards:sheet.address', '广东省佛山市禅城区南庄镇陶博大道 12 号');
  await phone.capture('redeem-sheet');
  await phone.tapButton('rewards:sheet.submit', {
    points: phone.translateKey('rewards:points', { count: 10, points: 10 }),
  });
  await phone.waitForTestId('redemption-card');
  await phone.capture('redemptions');
  await phone.tapControl('tab', 'rewards:tabs.history');
  await phone.waitForText('rewards:history.gift_redeemed');
  await phone.capture('points-history');
});

test('support-chat', async ({ launchApp, scenario }) => {
  const shipper = await scenario.createShipper();
  const staff = await scenario.getStaff();
  const phone = await launchApp(shipper);
  await phone.tapTestId('tab-Me');
  await phone.tapButton('supportChat:title');
  await phone.fillField('threads:composer.label', '司机还没到，仓库六点关门，该怎么处理？');
  await phone.waitForText('supportChat:emptyTitle');
  await phone.capture('empty');
  await phone.tapButton('actions.send');
  await phone.getByText('supportChat:emptyTitle').waitFor({ state: 'hidden' });
  await phone.goBack();
  const text = '您好，我们正在联系司机。';
  await staff.call('replyToUser', { request_id: randomUUID(), user_id: shipper.id, text });
  await phone.waitForText('supportChat:unread.badge');
  await phone.capture('me-unread');
  await phone.tapTestId('tab-ShipperHome');
  await phone.waitForTestId('support-reply-notice');
  await phone.capture('home-unread');
  await phone.tapExactButton('supportChat:unread.open');
  await phone.page.getByText(text).waitFor();
  await phone.capture('answered');
});
