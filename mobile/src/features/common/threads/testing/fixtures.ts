import type { Message, MessageContent, Offer, Role, Thread } from '@camelbell/domain';
import { LOAD, NOW, VEHICLE } from '@camelbell/domain/src/testing/fixtures';

const PARTY_IDS = { shipper_id: 'shipper', driver_id: 'driver' };

export function buildOffer(overrides: Partial<Offer> = {}): Offer {
  return {
    ...PARTY_IDS,
    id: 'offer',
    load_id: LOAD.id,
    from_role: 'driver',
    price_cny: 2400,
    message: null,
    status: 'active',
    load_revision: 1,
    vehicle_id: VEHICLE.id,
    end_event: null,
    created_at: NOW,
    ...overrides,
  };
}

export function buildMessage(
  fromRole: Role | null,
  content: MessageContent = { kind: 'text', text: '明早到' },
): Message {
  return {
    ...PARTY_IDS,
    id: 'message',
    sequence: 1,
    from_role: fromRole,
    content,
    created_at: NOW,
  };
}

/** By default, the driver's quote of ¥2,400 waits for the shipper. */
export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    ...PARTY_IDS,
    id: 'thread',
    load_id: LOAD.id,
    load: LOAD,
    shipper: LOAD.shipper,
    driver: { ...LOAD.shipper, id: 'driver', role: 'driver' },
    truck: VEHICLE,
    status: 'negotiating',
    offer: buildOffer(),
    last_prices_cny: { shipper: null, driver: 2400 },
    order_id: null,
    last_message: buildMessage('driver'),
    rate_windows: { shipper: null, driver: null },
    created_at: NOW,
    updated_at: NOW,
    ...overrides,
  };
}
