import type { Ports, Settings } from '../../functions/src/ports/types';
import { createFakeBank } from './bank';
import { createFakeClock } from './clock';
import { createCallLog, createMailInbox, createSmsInbox } from './inboxes';
import type { Store } from './store';

export const DEV_SETTINGS: Settings = {
  hashKey: 'camelbell-dev-hash-key',
  maxSignInCodesPerHour: 100_000,
};

interface FakeOptions {
  /** The clock's time before its offset. Defaults to the system's. */
  getBaseTime?: () => number;
  /** The origin that serves the bank's checkout page. */
  checkoutOrigin?: string;
}

export function createFakePorts(store: Store, options: FakeOptions = {}) {
  const { getBaseTime = Date.now, checkoutOrigin = 'https://bank.invalid' } = options;
  const clock = createFakeClock(store, getBaseTime);
  return {
    clock,
    smsGateway: createSmsInbox(store, clock),
    paymentGateway: createFakeBank(store, clock, checkoutOrigin),
    callBridge: createCallLog(store, clock),
    mailer: createMailInbox(store, clock),
  } satisfies Ports;
}

export type FakePorts = ReturnType<typeof createFakePorts>;
