import { DEFAULT_PREFERENCES, encodePolyline, getThreadId, HOUR_MS } from '@camelbell/domain';
import {
  applyCommands,
  buildOrder,
  CHANGSHA,
  FOSHAN,
  LOAD,
  MARK_LOADED,
  PAY,
  PING,
  VEHICLE,
} from '@camelbell/domain/src/testing/fixtures';
import { documents } from './firestore';

const now = Date.now();
const PARTY_IDS = { shipper_id: 'shipper', driver_id: 'driver' };
const TIMES = { created_at: now, updated_at: now };

export const TRUCK_POSITION = { lat: 24.8, lng: 113.6 };

function seedAccount(role, profile) {
  documents.set(`users/${role}`, {
    id: role,
    role,
    phone: '+8613900130001',
    legal_name: '林海',
    verify_status: 'verified',
    reject_reason: null,
    suspended: false,
    created_at: now,
    deleted_at: null,
  });
  documents.set(`profiles/${role}`, profile);
  documents.set(`preferences/${role}`, DEFAULT_PREFERENCES);
  documents.set(`wallets/${role}`, {
    user_id: role,
    available_cny: 500,
    escrow_cny: 0,
    pending_payout_cny: 0,
    incoming_cny: 0,
    points: 200,
    cards: [],
  });
}

function seedThread(load, { shipper, driver, truck }) {
  const id = getThreadId(load.id, driver.id);
  const sender = { ...PARTY_IDS, from_role: 'driver', created_at: now };
  const offer = {
    ...sender,
    id: 'offer',
    load_id: load.id,
    price_cny: 2200,
    message: null,
    status: 'active',
    load_revision: 1,
    end_event: null,
  };
  const content = {
    kind: 'offer',
    offer_id: 'offer',
    price_cny: 2200,
    previous_price_cny: null,
    text: null,
  };
  const message = { ...sender, id: 'message', sequence: 1, content };
  documents.set('offers/offer', offer);
  documents.set(`threads/${id}/messages/message`, message);
  documents.set(`threads/${id}`, {
    ...PARTY_IDS,
    ...TIMES,
    id,
    load_id: load.id,
    load,
    shipper,
    driver,
    truck,
    status: 'negotiating',
    offer,
    last_prices_cny: { shipper: null, driver: 2200 },
    order_id: null,
    last_message: message,
  });
}

/** Stores both accounts, an open load with a quote, an unpaid order and one in transit. */
export function seedDocuments() {
  const loadingWindow = { load_from: now + HOUR_MS, load_to: now + 5 * HOUR_MS };
  const load = {
    ...LOAD,
    ...TIMES,
    ...loadingWindow,
    route_polyline: encodePolyline([FOSHAN, CHANGSHA]),
  };
  const unpaidOrder = { ...buildOrder(), ...TIMES, load, payment_due_at: now + HOUR_MS / 2 };
  const commands = [PAY, MARK_LOADED, PING].map((command) => ({ ...command, now }));
  const order = applyCommands(commands, unpaidOrder);
  const latest_ping = { ...TRUCK_POSITION, order_id: 'order', speed_kmh: 72, recorded_at: now };

  seedAccount('shipper', order.shipper);
  seedAccount('driver', order.driver);
  seedThread(load, order);
  documents.set('vehicles/driver', VEHICLE);
  documents.set('loads/load', load);
  documents.set('orders/order', order);
  documents.set('orders/unpaid', { ...unpaidOrder, id: 'unpaid' });
  documents.set('tracking/order', {
    ...PARTY_IDS,
    order_id: 'order',
    mode: 'background',
    latest_ping,
  });
}
