import type { RedemptionCase } from '@camelbell/domain';
import { collections, RefusalError } from '@camelbell/domain';
import type { Database } from '../platform/database';
import { defineHandler, defineTransaction } from '../platform/handler';
import { listPage } from '../platform/paging';
import { requireFound } from '../platform/reader';
import { assertNotOwnCase } from '../platform/staff';
import { toUserSummary } from './users';

const POINT_SOURCE_ENTRY_COUNT = 30;

/** Points that all come from one driver suggest freight cycled between friends. */
async function listPointSources(
  db: Database,
  userId: string,
): Promise<RedemptionCase['point_sources']> {
  const entries = await db.list(
    db
      .collection(collections.pointsEntries(userId))
      .where('reason', '==', 'order_completed')
      .orderBy('created_at', 'desc')
      .limit(POINT_SOURCE_ENTRY_COUNT),
  );
  const driverIds = [...new Set(entries.flatMap(({ driver_id }) => driver_id ?? []))];
  const drivers = await db.getAll(driverIds.map((id) => db.doc(collections.users, id)));
  return driverIds
    .map((driver_id, index) => {
      const driverEntries = entries.filter((entry) => entry.driver_id === driver_id);
      return {
        driver_id,
        driver_name: drivers[index]?.legal_name ?? null,
        order_count: driverEntries.length,
        points: driverEntries.reduce((sum, { delta }) => sum + delta, 0),
      };
    })
    .sort((a, b) => b.points - a.points);
}

async function getRedeemer(db: Database, userId: string) {
  const [user, point_sources] = await Promise.all([
    db.getRequired(db.doc(collections.users, userId)),
    listPointSources(db, userId),
  ]);
  return { user: toUserSummary(user), point_sources };
}

const listRedemptions = defineHandler('listRedemptions', async ({ cursor }, { db }) => {
  const requested = db.collection(collections.redemptions).where('status', '==', 'requested');
  const page = await listPage(requested, { orderBy: 'created_at', direction: 'asc', cursor });
  const userIds = [...new Set(page.items.map(({ user_id }) => user_id))];
  const redeemers = await Promise.all(userIds.map((id) => getRedeemer(db, id)));
  const items = page.items.map((redemption) => ({
    redemption,
    ...requireFound(redeemers.find(({ user }) => user.id === redemption.user_id)),
  }));
  return { ...page, items };
});

const shipRedemption = defineTransaction('shipRedemption', {
  listRefs: (tx, { redemption_id }) => [tx.doc(collections.redemptions, redemption_id)],
  async run({ redemption_id, reason }, { tx, staff, logAction }) {
    const ref = tx.doc(collections.redemptions, redemption_id);
    const redemption = await tx.getRequired(ref);
    assertNotOwnCase(staff, [redemption.user_id]);
    if (redemption.status === 'shipped') return null;
    tx.set(ref, { ...redemption, status: 'shipped' });
    logAction(tx, redemption_id, reason);
    return null;
  },
});

const listGifts = defineHandler('listGifts', ({ cursor }, { db }) =>
  listPage(db.collection(collections.gifts), { orderBy: 'points_cost', direction: 'asc', cursor }),
);

const saveGift = defineTransaction('saveGift', {
  listRefs: (tx, { gift_id }) => [tx.doc(collections.gifts, gift_id)],
  async run(input, { tx, logAction }) {
    const { gift_id: id, name, name_en, points_cost } = input;
    const ref = tx.doc(collections.gifts, id);
    const stock = ((await tx.get(ref))?.stock ?? 0) + input.stock_change;
    if (stock < 0) throw new RefusalError({ code: 'out_of_stock' });
    tx.set(ref, { id, name, name_en, points_cost, stock });
    logAction(tx, id, input.reason);
    return null;
  },
});

export const giftHandlers = [listGifts, saveGift, listRedemptions, shipRedemption];
