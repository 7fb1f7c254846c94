import { randomUUID } from 'node:crypto';
import type { LoadInput } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import { expect } from 'vitest';
import type { TestWorld } from '../../support';
import { CITY_CODES, SAMPLE_PHOTO, test } from '../../support';
import { dumpDatabase, findPathsContaining } from '../../support/databaseDump';
import {
  addTruckByPlate,
  sendMessage,
  sendSupportMessage,
  submitVehicleChange,
} from '../../support/marketActions';
import { withdrawToNewCard } from '../../support/withdrawals';

/** Each value occurs nowhere else, so that a scan of the whole database finds its every copy. */
const SHIPPER_DATA = {
  surname: '上官',
  givenName: '婉清',
  phone: '+8618611110001',
  originAddress: '陶博大道七号仓',
  destAddress: '湘府东路建材库',
  pinLatitude: '23.0217',
  notes: '找门卫老赵登记',
  offerMessage: '老客户便宜点',
  chatMessage: '从北门进厂',
  disputeText: '少了两托瓷砖',
  supportMessage: '怎么开发票',
};
const DRIVER_DATA = {
  surname: '司徒',
  givenName: '铁柱',
  phone: '+8618622220002',
  plate: '赣C7K219',
  pendingPlate: '赣C8M330',
  pingLatitude: '24.8765',
  stepLatitude: '23.1357',
  offerMessage: '我车就在附近',
  chatMessage: '我住城南停车场',
  disputeText: '装车时就是这些',
  supportMessage: '提现多久到账',
};

const LOAD_INPUT: Partial<LoadInput> = {
  origin: {
    code: CITY_CODES.foshan,
    address: SHIPPER_DATA.originAddress,
    pin: { lat: Number(SHIPPER_DATA.pinLatitude), lng: 113.1219 },
  },
  dest: { code: CITY_CODES.changsha, address: SHIPPER_DATA.destAddress, pin: null },
  notes: SHIPPER_DATA.notes,
  cargo_value_cny: 100_000,
};

function toUserOptions({ surname, givenName, phone }) {
  return { legal_name: surname + givenName, phone };
}

/** Takes two users through every feature that stores personal data. */
async function buildHistory(world: TestWorld) {
  const shipper = await world.createShipper(toUserOptions(SHIPPER_DATA));
  const truck = { plate: DRIVER_DATA.plate };
  const driver = await world.createDriver({ ...toUserOptions(DRIVER_DATA), truck });

  const load = await world.postLoad(shipper, LOAD_INPUT);
  const quote = await world.quoteLoad(driver, load, 2200, DRIVER_DATA.offerMessage);
  const counterOffer = await world.counterOffer(shipper, quote, 2000, SHIPPER_DATA.offerMessage);
  const order = await world.acceptOffer(driver, counterOffer);
  await sendMessage(driver, order, DRIVER_DATA.chatMessage);
  await sendMessage(shipper, order, SHIPPER_DATA.chatMessage);

  const { id: order_id } = await world.advanceOrder({ shipper, driver, order }, 'paid_escrow');
  const position = { lat: Number(DRIVER_DATA.stepLatitude), lng: 113.1 };
  await driver.call('markTripStep', { order_id, step: 'load', position });
  const ping = { lat: Number(DRIVER_DATA.pingLatitude), lng: 113.5, speed_kmh: 70 };
  const pings = [{ ...ping, recorded_at: world.clock.now() }];
  await driver.call('uploadPings', { order_id, pings });

  await shipper.call('openDispute', { order_id, reason: SHIPPER_DATA.disputeText });
  await driver.call('respondToDispute', { order_id, text: DRIVER_DATA.disputeText });
  const photo = { order_id, kind: 'dispute', photo: SAMPLE_PHOTO } as const;
  await shipper.call('addOrderPhoto', { request_id: randomUUID(), ...photo });
  await driver.call('addOrderPhoto', { request_id: randomUUID(), ...photo });
  await world.advanceOrder({ shipper, driver, order }, 'refunded');
  await withdrawToNewCard(shipper, order.freight_cny);
  await withdrawToNewCard(driver, order.info_fee_cny);

  const openLoad = await world.postLoad(shipper, LOAD_INPUT);
  await world.quoteLoad(driver, openLoad, 2100, DRIVER_DATA.offerMessage);
  await addTruckByPlate(shipper, DRIVER_DATA.plate);
  await driver.call('publishAvailability', { code: CITY_CODES.foshan });
  await submitVehicleChange(driver, { ...driver.truck, plate: DRIVER_DATA.pendingPlate });
  await world.firestore.doc(`users/${shipper.id}/savedPlaces/0`).set({ place: load.origin });
  await sendSupportMessage(shipper, SHIPPER_DATA.supportMessage);
  await sendSupportMessage(driver, DRIVER_DATA.supportMessage);
  return { shipper, driver };
}

/** Returns the paths of the documents that hold each value. A value found nowhere is omitted. */
function locateValues(dump, values: Record<string, string>) {
  const entries = Object.entries(values).map(
    ([name, value]) => [name, findPathsContaining(dump, value)] as const,
  );
  return Object.fromEntries(entries.filter(([, paths]) => paths.length > 0));
}

test.for([
  { role: 'shipper', erasedData: SHIPPER_DATA, keptData: DRIVER_DATA },
  { role: 'driver', erasedData: DRIVER_DATA, keptData: SHIPPER_DATA },
] as const)(
  "deletion erases all personal data of the $role and none of the other party's",
  async ({ role, erasedData, keptData }, { world }) => {
    const account = (await buildHistory(world))[role];
    const { id_number_hash } = await world.getDocument(collections.users, account.id);

    await account.call('deleteAccount', { forfeit_cny: 0 });
    await world.service.runSweep();

    const dump = await dumpDatabase(world.firestore);
    const derivedData = { idHash: String(id_number_hash), photo: `"owner_id":"${account.id}"` };
    expect(locateValues(dump, { ...erasedData, ...derivedData })).toEqual({});
    expect(Object.keys(locateValues(dump, keptData))).toEqual(Object.keys(keptData));
  },
);

test('deletion during review erases the review and the ID photo', async ({ world }) => {
  const driver = await world.createDriver({ verify_status: 'pending' });

  await driver.call('deleteAccount', { forfeit_cny: 0 });
  await world.service.runSweep();

  const { legal_name, phone, truck } = driver;
  const personalData = { legal_name, phone, plate: truck.plate, photo: 'photos/' };
  expect(locateValues(await dumpDatabase(world.firestore), personalData)).toEqual({});
});

test('a user who never chose a role can be deleted', async ({ world }) => {
  const account = await world.signIn();

  await account.call('deleteAccount', { forfeit_cny: 0 });
  await world.service.runSweep();

  expect(findPathsContaining(await dumpDatabase(world.firestore), account.phone)).toEqual([]);
  expect(world.deletedAuthUserIds).toEqual([account.id]);
});

test('an erasure that runs again changes nothing', async ({ world }) => {
  const { shipper } = await world.createDeal({ stage: 'cancelled', load: LOAD_INPUT });
  await shipper.call('deleteAccount', { forfeit_cny: 0 });
  await world.service.runSweep();
  const dump = await dumpDatabase(world.firestore);

  await world.firestore.doc(`accountCleanups/${shipper.id}`).set({ created_at: 0 });
  await world.service.runSweep();

  expect(await dumpDatabase(world.firestore)).toEqual(dump);
});
