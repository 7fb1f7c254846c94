import { randomUUID } from 'node:crypto';
import { collections, getThreadId, PHONE_MASK } from '@camelbell/domain';
import { dropNextReply, dropNextRequest, expect, expectAccessible, test } from '../support';
import { createQuotedLoad, getButton, openThread, sendMessageAndRestart } from './steps';

test("a counter-offer appears on the driver's open thread", async ({ scenario, openPhone }) => {
  const { shipper, driver } = await createQuotedLoad(scenario);
  const [shipperPage, driverPage] = await Promise.all([openPhone(shipper), openPhone(driver)]);
  const driverThread = await openThread(driverPage);
  await expect(driverThread.getByTestId('load-strip')).toContainText('Shipper’s turn');

  await getButton(await openThread(shipperPage), 'Meet in the middle: ¥2,200').click();
  await expect(shipperPage.getByTestId('deal-total')).toContainText('¥2,310');
  await expectAccessible(shipperPage);
  await getButton(shipperPage, 'Send counter-offer').click();

  const counterOffer = driverThread.getByTestId('offer-bubble').filter({ hasText: '¥2,200' });
  await expect(counterOffer).toContainText('You receive ¥2,310');
  await expect(driverThread.getByTestId('load-strip')).toContainText('Your turn');
  await expectAccessible(driverPage);
});

test('a typed phone number is masked and the price is kept', async ({ scenario, openPhone }) => {
  const { driver } = await createQuotedLoad(scenario);
  const thread = await openThread(await openPhone(driver));

  await thread.getByRole('textbox').fill('2300 works, call 139 2468 1357');
  await getButton(thread, 'Send').click();

  await expect(thread.getByText(`2300 works, call ${PHONE_MASK}`)).toBeVisible();
});

test('a message stays in the input until it is stored, also when the reply is lost', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver, load } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);
  const thread = await openThread(page);
  const input = thread.getByRole('textbox');
  await dropNextRequest(page, 'sendMessage');

  await input.fill('Use the north gate');
  await getButton(thread, 'Send').click();
  await expect(thread.getByText('It is safe to try again.')).toBeVisible();
  await expect(input).toHaveValue('Use the north gate');
  await dropNextReply(page, 'sendMessage');
  await getButton(thread, 'Send').click();

  await expect(input).toHaveValue('');
  const messages = collections.messages(getThreadId(load.id, driver.id));
  expect(await scenario.listDocuments(messages, { from_role: 'shipper' })).toHaveLength(1);
});

test('a message that was stored before a restart is not offered for sending again', async ({
  scenario,
  openPhone,
}) => {
  const { shipper } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);

  await sendMessageAndRestart(await openThread(page), 'Use the north gate');

  await expect((await openThread(page)).getByRole('textbox')).toHaveValue('');
});

test('a counter-offer whose reply was lost can be repeated at the same price', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver, load } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);
  const thread = await openThread(page);
  await dropNextReply(page, 'makeOffer');
  await getButton(thread, 'Counter').click();
  await getButton(page, 'Send counter-offer').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await scenario.quoteLoad(driver, load, 2300);

  await getButton(thread, 'Counter').click();
  await getButton(page, 'Send counter-offer').click();

  await expect(thread.getByTestId('offer-bubble').filter({ hasText: '¥2,000' })).toHaveCount(2);
});

test('a thread is unread until it is opened, and again after a new message', async ({
  scenario,
  openPhone,
}) => {
  const { shipper, driver, load } = await createQuotedLoad(scenario);
  const page = await openPhone(shipper);
  const unreadDot = page.getByTestId('threads-screen').getByLabel('Unread');

  await getButton(page, 'Messages, 1').click();
  await expect(unreadDot).toBeVisible();
  await expectAccessible(page);

  await page.getByTestId('thread-card').click();
  await expect
    .poll(() => scenario.listDocuments(collections.readMarks(shipper.id)))
    .toHaveLength(1);
  await getButton(page.getByTestId('thread-screen'), 'Back').click();
  await expect(unreadDot).toHaveCount(0);

  await driver.call('sendMessage', {
    request_id: randomUUID(),
    load_id: load.id,
    driver_id: driver.id,
    text: 'Any news?',
  });
  await expect(unreadDot).toBeVisible();
});
