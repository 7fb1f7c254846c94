import { randomUUID } from 'node:crypto';
import type { Load, LoadInput, Offer, Order, PlaceRef } from '@camelbell/domain';
import { collections, DAY_MS, getChinaDayStart, HOUR_MS } from '@camelbell/domain';
import type { Account } from './accounts';
import { createDocumentAccess } from './documents';
import type { Transport } from './transport';

export const CITY_CODES = {
  beijing: '110100',
  shanghai: '310100',
  wuhan: '420100',
  changsha: '430100',
  guangzhou: '440100',
  shenzhen: '440300',
  foshan: '440600',
  chengdu: '510100',
} as const;

export const DEFAULT_PRICE_CNY = 2000;

export function createPlaceRef(code: string, address = ''): PlaceRef {
  return { code, address, pin: null };
}

/** 10 t from Foshan to Changsha in a box truck, uninsured, loading tomorrow from 08:00 to 18:00. */
export function createLoadInput(now: number, overrides: Partial<LoadInput> = {}): LoadInput {
  const tomorrowStart = getChinaDayStart(now) + DAY_MS;
  return {
    origin: createPlaceRef(CITY_CODES.foshan),
    dest: createPlaceRef(CITY_CODES.changsha),
    cargo_name: '瓷砖',
    weight_t: 10,
    volume_m3: null,
    truck_type: 'box',
    min_length_m: null,
    load_from: tomorrowStart + 8 * HOUR_MS,
    load_to: tomorrowStart + 18 * HOUR_MS,
    target_price_cny: null,
    instant_booking: false,
    cargo_value_cny: null,
    handling_tags: [],
    notes: '',
    ...overrides,
  };
}

export function createLoadBuilders(transport: Transport) {
  const { getDocument } = createDocumentAccess(transport.firestore);

  async function postLoad(shipper: Account, overrides: Partial<LoadInput> = {}): Promise<Load> {
    const load = createLoadInput(await transport.getServerTime(), overrides);
    const { load_id } = await shipper.call('postLoad', { request_id: randomUUID(), load });
    return getDocument(collections.loads, load_id);
  }

  async function quoteLoad(
    driver: Account,
    load: Load,
    priceCny = DEFAULT_PRICE_CNY,
    message = '',
  ): Promise<Offer> {
    const thread = { load_id: load.id, driver_id: driver.id, load_revision: load.revision };
    return counterOffer(driver, thread, priceCny, message);
  }

  async function counterOffer(
    author: Account,
    { load_id, driver_id, load_revision }: Pick<Offer, 'load_id' | 'driver_id' | 'load_revision'>,
    priceCny: number,
    message = '',
  ): Promise<Offer> {
    const terms = { load_id, driver_id, load_revision, price_cny: priceCny, message };
    const { offer_id } = await author.call('makeOffer', {
      request_id: randomUUID(),
      ...terms,
      allow_schedule_conflict: true,
    });
    return getDocument(collections.offers, offer_id);
  }

  async function acceptOffer(acceptor: Account, offer: Offer): Promise<Order> {
    const key = { load_id: offer.load_id, driver_id: offer.driver_id, offer_id: offer.id };
    const { order_id } = await acceptor.call('acceptOffer', { request_id: randomUUID(), ...key });
    return getDocument(collections.orders, order_id);
  }

  return { postLoad, quoteLoad, counterOffer, acceptOffer };
}
