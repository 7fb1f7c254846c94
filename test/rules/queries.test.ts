import { expect, test } from 'vitest';
import { TABLE_DOCUMENTS } from './accessTable';
import type { Actor } from './environment';
import { setUpRulesProject } from './environment';

const { listAllowedActors } = setUpRulesProject({
  ...TABLE_DOCUMENTS,
  'orders/uninsured': { shipper_id: 'shipper', driver_id: 'driver' },
});

test.for<[string, string, string, Actor[]]>([
  ['loads', 'status', 'open', ['driver', 'rival', 'otherDriver']],
  ['loads', 'status', 'booked', []],
  ['loads', 'shipper_id', 'shipper', ['shipper']],
  ['cargoValues', 'shipper_id', 'shipper', []],
  ['threads', 'shipper_id', 'shipper', ['shipper']],
  ['threads', 'driver_id', 'driver', ['driver']],
  ['threads', 'load_id', 'booked', []],
  ['offers', 'shipper_id', 'shipper', ['shipper']],
  ['offers', 'driver_id', 'driver', ['driver']],
  ['offers', 'load_id', 'booked', []],
  ['orders', 'shipper_id', 'shipper', ['shipper']],
  ['orders', 'driver_id', 'driver', ['driver']],
  ['orders', 'load_id', 'booked', []],
  ['redemptions', 'user_id', 'shipper', ['shipper']],
  ['users', 'role', 'driver', []],
])('%s where %s == %s is open to %j', async ([collection, field, value, expectedActors]) => {
  const allowedActors = await listAllowedActors((client) =>
    client.collection(collection).where(field, '==', value).get(),
  );

  expect(allowedActors).toEqual(expectedActors);
});

test.for(['messages', 'pings', 'familiarTrucks', 'savedPlaces', 'walletTxns'])(
  'nobody queries the collection group %s',
  async (group) => {
    expect(await listAllowedActors((client) => client.collectionGroup(group).get())).toEqual([]);
  },
);

test.for<[string, Actor[]]>([
  ['threads/open_driver', ['shipper', 'driver']],
  ['cargoValues/booked', ['shipper']],
  ['policies/uninsured', ['shipper', 'driver']],
  ['tracking/uninsured', ['shipper', 'driver']],
  ['preferences/driver', ['driver']],
])('only its parties learn that %s does not exist', async ([path, expectedActors]) => {
  expect(await listAllowedActors((client) => client.doc(path).get())).toEqual(expectedActors);
});
