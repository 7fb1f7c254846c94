import type { JournalEntry, Order } from '@camelbell/domain';
import { collections, createEmptyWallet } from '@camelbell/domain';
import { journal } from '../../../functions/src/wallet/ledger';
import type { TestWorld } from '../../support';
import { writeDocuments } from '../../support/databaseDump';

const BATCH_SIZE = 500;

/** The ids sort in the order of their indexes. */
export function getBulkId(kind: 'order' | 'shipper' | 'driver', index: number): string {
  return `${kind}-${String(index).padStart(4, '0')}`;
}

/** Writes copies of a delivered order with matching wallets and journal entries, skipping the handlers. */
export async function seedDeliveredOrders(
  world: TestWorld,
  template: Order,
  { orderCount, pairCount }: { orderCount: number; pairCount: number },
): Promise<void> {
  const documents: [string, object][] = [];
  for (let index = 0; index < orderCount; index += 1) {
    const id = getBulkId('order', index);
    const order: Order = {
      ...template,
      id,
      shipper_id: getBulkId('shipper', index % pairCount),
      driver_id: getBulkId('driver', index % pairCount),
    };
    const entry: JournalEntry = {
      id,
      from: 'gateway',
      to: `escrow:${id}`,
      amount_cny: order.escrow_cny,
      purpose: 'payment',
      order_id: id,
      created_at: order.created_at,
    };
    documents.push([`${collections.orders.path}/${id}`, order], [`${journal.path}/${id}`, entry]);
  }

  const heldCny = (orderCount / pairCount) * template.escrow_cny;
  for (let index = 0; index < pairCount; index += 1) {
    const wallets = [
      { ...createEmptyWallet(getBulkId('shipper', index)), escrow_cny: heldCny },
      { ...createEmptyWallet(getBulkId('driver', index)), incoming_cny: heldCny },
    ];
    for (const wallet of wallets)
      documents.push([`${collections.wallets.path}/${wallet.user_id}`, wallet]);
  }

  while (documents.length > 0) {
    await writeDocuments(world.firestore, Object.fromEntries(documents.splice(0, BATCH_SIZE)));
  }
}
