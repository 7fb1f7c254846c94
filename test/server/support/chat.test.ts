import { randomUUID } from 'node:crypto';
import { collections } from '@camelbell/domain';
import { expect } from 'vitest';
import type { Account, StaffAccount } from '../../support';
import { getRefusal } from '../../support';
import { test } from '../../support/market';
import { sendSupportMessage } from '../../support/marketActions';

function replyToUser(staff: StaffAccount, user: Account, text: string) {
  return staff.call('replyToUser', { request_id: randomUUID(), user_id: user.id, text });
}

async function sendSupportMessages(user: Account, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) await sendSupportMessage(user, `消息${index}`);
}

test("the inbox lists each user's latest message, newest first", async ({
  world,
  staff,
  shipper,
  driver,
}) => {
  await sendSupportMessage(shipper, '怎么开发票');
  world.clock.advance(1);
  await sendSupportMessage(driver, '提现多久到账');

  expect((await staff.call('listSupportChats', {})).items).toMatchObject([
    { user_id: driver.id, phone: driver.phone, last_message: { text: '提现多久到账' } },
    { user_id: shipper.id, phone: shipper.phone, last_message: { text: '怎么开发票' } },
  ]);
});

test("a reply reaches the user's chat", async ({ world, staff, shipper }) => {
  await replyToUser(staff, shipper, '已为您处理');

  const messages = await world.listDocuments(collections.supportMessages(shipper.id));
  expect(messages).toMatchObject([{ from: 'support', text: '已为您处理' }]);
});

test("the user's document counts the replies, starting without the field", async ({
  world,
  staff,
  shipper,
}) => {
  const getUser = () => world.getDocument(collections.users, shipper.id);
  await sendSupportMessage(shipper, '怎么开发票');
  expect(await getUser()).not.toHaveProperty('support_reply_count');

  await replyToUser(staff, shipper, '您好');
  await replyToUser(staff, shipper, '已为您处理');

  expect((await getUser()).support_reply_count).toBe(2);
});

test('a reply to a deleted user is refused', async ({ staff, shipper }) => {
  await shipper.call('deleteAccount', { forfeit_cny: 0 });

  expect(await getRefusal(replyToUser(staff, shipper, '您好'))).toEqual({ code: 'not_found' });
});

test('a user sends 30 messages a minute', async ({ shipper }) => {
  await sendSupportMessages(shipper, 30);

  const refusal = await getRefusal(sendSupportMessage(shipper, '在吗'));

  expect(refusal).toEqual({ code: 'limit_reached', name: 'messages_per_minute', limit: 30 });
});

test('pages neither skip nor repeat messages with equal times', async ({ staff, shipper }) => {
  const user_id = shipper.id;
  await sendSupportMessages(shipper, 22);

  const firstPage = await staff.call('listSupportMessages', { user_id });
  const lastPage = await staff.call('listSupportMessages', {
    user_id,
    cursor: firstPage.next_cursor,
  });

  const texts = [...firstPage.items, ...lastPage.items].map(({ text }) => text);
  expect(texts).toHaveLength(22);
  expect(new Set(texts).size).toBe(22);
  expect(lastPage.next_cursor).toBeNull();
});
