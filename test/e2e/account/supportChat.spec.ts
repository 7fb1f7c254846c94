import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import { getButton, sendMessageAndRestart } from '../bargaining/steps';
import { expect, expectAccessible, test } from '../support';
import { openMeRow } from './steps';

test("support's reply appears in the open chat", async ({ scenario, openPhone }) => {
  const shipper = await scenario.createShipper({ verify_status: 'unverified' });
  const staff = await scenario.getStaff();
  const page = await openPhone(shipper);
  await openMeRow(page, 'Support chat');
  const chat = page.getByTestId('support-chat-screen');

  await chat.getByRole('textbox').fill('Which side of the ID card?');
  await getButton(chat, 'Send').click();
  await expect(chat.getByText('Which side of the ID card?')).toBeVisible();
  const reply = { request_id: randomUUID(), user_id: shipper.id, text: 'The portrait side.' };
  await staff.call('replyToUser', reply);

  await expect(chat.getByText(reply.text)).toBeVisible();
  await expectAccessible(page);
});

test('a reply is unread until the chat is opened, and again after the next one', async ({
  scenario,
  openPhone,
}) => {
  const [driver, staff] = await Promise.all([scenario.createDriver(), scenario.getStaff()]);
  const sendReply = (text: string) =>
    staff.call('replyToUser', { request_id: randomUUID(), user_id: driver.id, text });
  const page = await openPhone(driver);
  const notice = page.getByTestId('support-reply-notice');

  await sendReply('We are asking the bank.');
  await getButton(notice, 'Read').click();
  await expect.poll(() => scenario.listDocuments(collections.readMarks(driver.id))).toHaveLength(1);
  await getButton(page.getByTestId('support-chat-screen'), 'Back').click();
  await expect(notice).toHaveCount(0);

  await sendReply('The bank has paid.');
  await expect(notice).toBeVisible();
  await page.getByTestId('tab-Me').click();
  await expect(page.getByTestId('me-screen').getByText('New reply')).toBeVisible();
  await expectAccessible(page);
});

test('a question that was stored before a restart is not offered for sending again', async ({
  scenario,
  openPhone,
}) => {
  const page = await openPhone(await scenario.createShipper());
  const chat = page.getByTestId('support-chat-screen');
  await openMeRow(page, 'Support chat');

  await sendMessageAndRestart(chat, 'How do I get an invoice?');

  await openMeRow(page, 'Support chat');
  await expect(chat.getByRole('textbox')).toHaveValue('');
});
