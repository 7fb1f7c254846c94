import { createAccountBuilders } from './accounts';
import { createDocumentAccess } from './documents';
import { createLoadBuilders } from './loads';
import { createOrderBuilders } from './orders';
import type { Transport } from './transport';
import { readLatestCode } from './transport';

export type { Account, DriverAccount, StaffAccount, UserAccount } from './accounts';
export * from './identifiers';
export { CITY_CODES, createLoadInput, createPlaceRef } from './loads';
export type { Deal, OrderStage } from './orders';
export * from './samplePhoto';

/** Builds accounts, loads and orders through the real handlers. */
export function createScenario(transport: Transport, staffPhone?: string) {
  const accounts = createAccountBuilders(transport, staffPhone);
  return {
    ...createDocumentAccess(transport.firestore),
    ...accounts,
    ...createLoadBuilders(transport),
    ...createOrderBuilders(transport, accounts),
    firestore: transport.firestore,
    getServerTime: transport.getServerTime,
    readLatestCode: (phone: string) => readLatestCode(transport, phone),
  };
}

export type Scenario = ReturnType<typeof createScenario>;
