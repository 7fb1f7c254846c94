import { randomUUID } from 'node:crypto';
import { callControl, generatePhone, toNationalNumber } from '../e2e/support';
import { test } from './support';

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
  await phone.tapControl('radio', 'signIn:role.driver.name');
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

test('camera', async ({ launchApp, scenario }) => {
  const device = `test-${randomUUID()}`;
  await callControl('updateDeviceState', { device, patch: { camera_permission: 'denied' } });
  const shipper = await scenario.createShipper({ verify_status: 'unverified' });
  const phone = await launchApp(shipper, { device });
  await phone.tapTestId('tab-Me');
  await phone.tapTestId('profile-card');
  await phone.tapButton('form.takePhoto');
  await phone.getByText('form.photoFailure.denied').scrollIntoViewIfNeeded();
  await phone.capture('denied');
});
