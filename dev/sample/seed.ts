import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@camelbell/domain';
import { generateCardNumber } from '../scenario';
import { openSampleAccountTable } from './accountTable';
import type { SampleContext } from './context';
import { addSampleOrder, PAST_ORDERS, RECENT_ORDERS } from './orders';
import { listSamplePeople, SAMPLE_PEOPLE, SAMPLE_STAFF } from './people';
import { restockSampleData } from './restock';

const GIFTS = [
  { name: '¥20 话费', name_en: '¥20 phone credit', points_cost: 200, stock_change: 500 },
  { name: '保温杯', name_en: 'Vacuum flask', points_cost: 600, stock_change: 80 },
  { name: '¥100 加油卡', name_en: '¥100 fuel card', points_cost: 1000, stock_change: 120 },
  { name: '安化黑茶礼盒', name_en: 'Anhua dark tea box', points_cost: 2400, stock_change: 3 },
  { name: '运单打印机', name_en: 'Waybill printer', points_cost: 5000, stock_change: 12 },
];

const FAMILIAR_TRUCK_NOTES = [
  ['wang', '长沙线，准时，爱惜货'],
  ['li', '13 米高栏，能拉岩板'],
  ['yang', ''],
] as const;

async function addAccounts(context: SampleContext): Promise<void> {
  const listedAccounts = openSampleAccountTable(context.store);
  listedAccounts.set(SAMPLE_STAFF.phone, { ...SAMPLE_STAFF, role: 'staff' });
  for (const [, person] of listSamplePeople()) {
    const { phone, legal_name, description, truck, verify_status } = person;
    context.rewindClock(verify_status ? 2 * HOUR_MS : 60 * DAY_MS);
    const account = await (truck ? context.createDriver(person) : context.createShipper(person));
    if (!description) continue;

    const role = truck ? 'driver' : 'shipper';
    const id_number = verify_status === 'pending' ? account.id_number : undefined;
    listedAccounts.set(phone, { phone, name: legal_name, role, description, id_number });
  }
}

async function addFamiliarTrucks(context: SampleContext): Promise<void> {
  const shipper = await context.getAccount('chen');
  for (const [driverKey, note] of FAMILIAR_TRUCK_NOTES) {
    const source = { kind: 'plate', plate: SAMPLE_PEOPLE[driverKey].truck.plate } as const;
    await shipper.call('addFamiliarTruck', { request_id: randomUUID(), source, note });
  }
}

/** Stocks the catalogue and redeems its first gift. */
async function addGifts(context: SampleContext): Promise<void> {
  const staff = await context.getStaff();
  const shipper = await context.getAccount('chen');
  for (const [index, gift] of GIFTS.entries()) {
    const gift_id = randomUUID();
    await staff.call('saveGift', {
      request_id: randomUUID(),
      gift_id,
      ...gift,
      reason: '上架新礼品',
    });
    if (index > 0) continue;
    await shipper.call('redeemGift', {
      request_id: randomUUID(),
      gift_id,
      points_cost: gift.points_cost,
      shipping_address: '广东省佛山市禅城区南庄镇陶博大道 3 号',
    });
  }
}

async function addWithdrawal(context: SampleContext): Promise<void> {
  const driver = await context.getAccount('wang');
  const card_number = generateCardNumber();
  const { card } = await driver.call('addCard', { request_id: randomUUID(), card_number });
  const withdrawal = { request_id: randomUUID(), card_id: card.id, amount_cny: 8000 };
  await driver.call('withdrawBalance', withdrawal);
}

async function addSupportQuestion(context: SampleContext): Promise<void> {
  const shipper = await context.getAccount('chen');
  const text = '你好，发南昌的台盆有破损，已经提了申诉。保险理赔还需要什么材料？';
  await shipper.call('sendSupportMessage', { request_id: randomUUID(), text });
}

/** Fills an empty stack with two months of history and a working day. */
export async function seedSampleData(context: SampleContext): Promise<void> {
  await addAccounts(context);
  for (const order of PAST_ORDERS) await addSampleOrder(context, order);

  context.rewindClock(10 * DAY_MS);
  await addFamiliarTrucks(context);
  await addGifts(context);
  await addWithdrawal(context);
  for (const order of RECENT_ORDERS) await addSampleOrder(context, order);

  context.rewindClock(HOUR_MS);
  await addSupportQuestion(context);
  await restockSampleData(context);
}
