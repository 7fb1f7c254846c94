import { randomUUID } from 'node:crypto';
import { generatePhone, generatePlate, toNationalNumber } from '../e2e/support';
import { test } from './support';

/** Fixed, so that repeated runs on one stack restock the same gift. */
const GIFT_ID = '5b0c1f6e-3d52-4c7a-9e14-8a2f6d7b9c30';

test('sign-in', async ({ launchApp, scenario }) => {
  const phone = await launchApp(null);
  const phoneNumber = generatePhone();
  await phone.capture('phone', { dark: true });
  await phone.fillField('signIn:phone.label', toNationalNumber(phoneNumber));
  await phone.tapButton('signIn:phone.submit');
  await phone.fillField('signIn:code.label', '12');
  await phone.tapButton('signIn:code.submit');
  await phone.capture('code-invalid');
  await phone.fillField('signIn:code.label', await scenario.readLatestCode(phoneNumber));
  await phone.tapButton('signIn:code.submit');
  await phone.getControl('radio', 'signIn:role.driver.name').click();
  await phone.capture('role');
  await phone.tapButton('signIn:role.driver.submit');
  await phone.waitForTestId('verification-screen');
  await phone.capture('verification', { tall: true });
  await phone.tapButton('verification:submit');
  await phone.capture('verification-invalid');
  await phone.tapButton('verification:later');
  await phone.waitForTestId('verification-notice');
  await phone.capture('home-unverified');
  await scenario.postLoad(await scenario.createShipper());
  await phone.tapTestId('card-quote');
  await phone.capture('verification-dialog');
});

test('verification', async ({ launchApp, scenario }) => {
  const shipper = await scenario.createShipper({ verify_status: 'pending' });
  const staff = await scenario.getStaff();
  const phone = await launchApp(shipper);
  await phone.waitForText('shipperHome:empty');
  await phone.capture('home-pending');
  await phone.tapTestId('tab-Me');
  await phone.tapTestId('profile-card');
  await phone.capture('pending');
  await staff.call('rejectReview', { review_id: shipper.review_id, reason: '证件照片模糊' });
  await phone.waitForText('verification:resubmit');
  await phone.capture('rejected');
});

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
  await phone.goBack();
  await phone.goBack();
  await phone.tapButton('deleteAccount:title');
  await phone.waitForText('deleteAccount:effectsTitle');
  await phone.tapButton('deleteAccount:title');
  await phone.capture('deletion-dialog');
});

test('shipper-account', async ({ launchApp, scenario }) => {
  const { shipper, driver } = await scenario.createDeal({ stage: 'completed', price_cny: 8000 });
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
  const phone = await launchApp(shipper, { push: true });
  await phone.tapTestId('tab-Me');
  await phone.capture('me', { dark: true });
  await phone.tapButton('rewards:title');
  await phone.waitForTestId('gift-card');
  await phone.capture('gifts');
  await phone.getByTestId('gift-card').getByRole('button').first().click();
  await phone.fillField('rewards:sheet.address', '广东省佛山市禅城区南庄镇陶博大道 12 号');
  await phone.capture('redeem-sheet');
  await phone.tapButton('rewards:sheet.submit', {
    points: phone.translate('rewards:points', { count: 10, points: 10 }),
  });
  await phone.waitForTestId('redemption-card');
  await phone.capture('redemptions');
  await phone.getControl('tab', 'rewards:tabs.history').click();
  await phone.waitForText('rewards:history.gift_redeemed');
  await phone.capture('points-history');
  await phone.goBack();

  await phone.tapButton('supportChat:title');
  await phone.fillField('threads:composer.label', '司机还没到，仓库六点关门，该怎么处理？');
  await phone.waitForText('supportChat:emptyTitle');
  await phone.capture('support-empty');
  await phone.tapButton('actions.send');
  await phone.page
    .getByText(phone.translate('supportChat:emptyTitle'))
    .waitFor({ state: 'hidden' });
  const reply = { request_id: randomUUID(), user_id: shipper.id, text: '您好，我们正在联系司机。' };
  await staff.call('replyToUser', reply);
  await phone.capture('support-chat');
  await phone.goBack();

  await phone.tapButton('settings:signOut.action');
  await phone.capture('sign-out-dialog');
  await phone.tapTestId('dialog-cancel');
  await phone.tapButton('deleteAccount:title');
  const offer = await scenario.quoteLoad(driver, await scenario.postLoad(shipper));
  await phone.waitForTestId('push-banner');
  await phone.capture('push-banner');
  await scenario.acceptOffer(shipper, offer);
  await phone.waitForText('deleteAccount:blockersTitle');
  await phone.capture('deletion-blocked');
});
