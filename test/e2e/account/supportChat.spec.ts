import { randomUUID } from 'node:crypto';
import { getButton } from '../bargaining/steps';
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
