import type { Actor } from './environment';
import { USER_DOCUMENTS, USERS } from './environment';
import { PREFERENCES, READ_MARK, SAVED_PLACE, THREAD_ID } from './ownerDocuments';

export type Operation = 'get' | 'list' | 'create' | 'update' | 'delete';

export interface AccessRow {
  path: string;
  data: object;
  /** An omitted operation is allowed to nobody. `list` is the collection's unfiltered query. */
  allowed: Partial<Record<Operation, readonly Actor[]>>;
}

const OWNER: Actor[] = ['shipper'];
const PARTIES: Actor[] = ['shipper', 'driver'];
const OWNER_READS = { get: OWNER, list: OWNER };
const OWNER_WRITES = { create: OWNER, update: OWNER };

/** Every id that could make a rule treat the shipper or the driver as a document's owner. */
const OWNER_IDS = {
  shipper_id: 'shipper',
  driver_id: 'driver',
  user_id: 'shipper',
  owner_id: 'shipper',
};

function defineRow(path: string, allowed: AccessRow['allowed'], data: object = OWNER_IDS) {
  return { path, allowed, data };
}

const SERVER_ONLY_PATHS = [
  'accountCleanups/shipper',
  'cardTokens/shipper',
  'driverActivities/driver',
  'hourlyCodeCounts/1',
  'identities/hash',
  'journal/entry',
  'outbox/item',
  'paymentCollections/collection',
  'payouts/payout',
  'phoneOwners/phone',
  'photos/photo',
  'plateOwners/plate',
  'receipts/request',
  'reconciliations/report',
  'reviews/review',
  'shipperActivities/shipper',
  'signInCodes/hash',
  'staff/staff',
  'staffLog/entry',
  'supportChats/shipper',
  'users/shipper/haulCounts/driver',
  'users/shipper/rateWindows/card_checks_per_day',
];

/** Who may do what with one document of each collection. */
export const ACCESS_TABLE: AccessRow[] = [
  defineRow('preferences/shipper', { get: OWNER, ...OWNER_WRITES }, PREFERENCES),
  defineRow(
    'users/shipper/savedPlaces/0',
    { ...OWNER_READS, ...OWNER_WRITES, delete: OWNER },
    SAVED_PLACE,
  ),
  defineRow(`users/shipper/readMarks/${THREAD_ID}`, { ...OWNER_READS, ...OWNER_WRITES }, READ_MARK),

  defineRow('users/shipper', { get: OWNER }, USER_DOCUMENTS['users/shipper']),
  defineRow('vehicles/driver', { get: ['driver'] }),
  defineRow('wallets/shipper', { get: OWNER }),
  defineRow('redemptions/redemption', { get: OWNER }),
  defineRow('users/shipper/familiarTrucks/driver', OWNER_READS),
  defineRow('users/shipper/walletTxns/txn', OWNER_READS),
  defineRow('users/shipper/pointsEntries/entry', OWNER_READS),
  defineRow('users/shipper/supportMessages/message', OWNER_READS),

  defineRow('profiles/driver', { get: USERS }),
  defineRow('availableTrucks/driver', { get: USERS, list: USERS }),
  defineRow('gifts/gift', { get: USERS, list: USERS }),

  defineRow(
    'loads/open',
    { get: [...PARTIES, 'rival', 'otherDriver'] },
    { shipper_id: 'shipper', status: 'open' },
  ),
  defineRow(
    'loads/booked',
    { get: [...PARTIES, 'rival'] },
    { shipper_id: 'shipper', status: 'booked' },
  ),
  defineRow('cargoValues/open', { get: OWNER }),

  defineRow(`threads/${THREAD_ID}`, { get: PARTIES }, { ...OWNER_IDS, load_id: 'booked' }),
  defineRow(
    'threads/booked_rival',
    { get: ['shipper', 'rival'] },
    { ...OWNER_IDS, load_id: 'booked', driver_id: 'rival' },
  ),
  defineRow(`threads/${THREAD_ID}/messages/message`, { get: PARTIES, list: PARTIES }),
  defineRow('offers/offer', { get: PARTIES }, { ...OWNER_IDS, load_id: 'booked' }),
  defineRow('orders/order', { get: PARTIES }),
  defineRow('orders/order/pings/1', { get: PARTIES, list: PARTIES }),
  defineRow('policies/order', { get: PARTIES }),
  defineRow('tracking/order', { get: PARTIES }),

  ...SERVER_ONLY_PATHS.map((path) => defineRow(path, {})),
];

export const TABLE_DOCUMENTS = Object.fromEntries(
  ACCESS_TABLE.map(({ path, data }) => [path, data]),
);
