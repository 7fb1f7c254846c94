import type { Load } from '@camelbell/domain';
import {
  collections,
  isMaterialEdit,
  MAX_OPEN_LOADS,
  toLoadInput,
  toLoadSummary,
} from '@camelbell/domain';
import { shipperActivities } from '../accounts/activity';
import { listThreadsOfLoad, prefetchActivities, recordThreadEvent } from '../offers/threadEvents';
import { defineHandler, defineTransaction } from '../platform/handler';
import { assertBelowLimit } from '../platform/rateLimit';
import type { Transaction } from '../platform/transaction';
import { getOwnOpenLoad } from './currentLoad';
import { selectExpiredLoads } from './expiry';
import { endLoad } from './lifecycle';
import { assertValidWindow, buildLoadFields } from './loadFields';
import { getPriceGuidance } from './priceGuidance';
import { readPosting } from './readPosting';
import { getOwnLoad, updateLoad } from './store';

function listLoadRefs(tx: Transaction, { load_id }: { load_id: string }) {
  return [tx.doc(collections.loads, load_id)];
}

function saveCargoValue(tx: Transaction, load: Load, cargoValueCny: number): void {
  tx.set(tx.doc(collections.cargoValues, load.id), {
    shipper_id: load.shipper_id,
    cargo_value_cny: cargoValueCny,
  });
}

/** Ends the active offers of an edited load and shows its new terms in every open thread. */
async function propagateEditToThreads(tx: Transaction, load: Load, now: number): Promise<void> {
  const threads = await listThreadsOfLoad(tx, load.id);
  await prefetchActivities(tx, threads);
  for (const thread of threads.filter(({ status }) => status !== 'closed')) {
    await recordThreadEvent(
      tx,
      { ...thread, load: toLoadSummary(load) },
      {
        event: 'load_edited',
        by: 'shipper',
        status: thread.status === 'invited' ? 'invited' : 'idle',
        offerStatus: thread.offer?.from_role === 'shipper' ? 'withdrawn' : 'rejected',
        now,
      },
    );
  }
}

async function assertBelowOpenLoadLimit(tx: Transaction, shipperId: string, now: number) {
  const { open_load_count } = await tx.getRequired(tx.doc(shipperActivities, shipperId));
  if (open_load_count < MAX_OPEN_LOADS) return;
  // The counter includes expired loads until the sweep reaches them.
  const expiredLoads = await tx.list(
    selectExpiredLoads(tx, now).where('shipper_id', '==', shipperId),
  );
  assertBelowLimit('open_loads', open_load_count - expiredLoads.length, MAX_OPEN_LOADS);
}

const postLoad = defineTransaction('postLoad', {
  listRefs: (tx, _input, userId) => [
    tx.doc(collections.profiles, userId),
    tx.doc(shipperActivities, userId),
  ],
  async run(input, { tx, user, now }) {
    assertValidWindow(input.load, now);
    const fields = buildLoadFields(input.load);
    await assertBelowOpenLoadLimit(tx, user.id, now);

    const load: Load = {
      ...fields,
      id: input.request_id,
      shipper_id: user.id,
      shipper: await tx.getRequired(tx.doc(collections.profiles, user.id)),
      status: 'open',
      revision: 1,
      quote_count: 0,
      invitation_count: 0,
      order_id: null,
      created_at: now,
      updated_at: now,
    };
    tx.create(tx.doc(collections.loads, load.id), load);
    tx.increment(tx.doc(shipperActivities, user.id), 'open_load_count', 1);
    if (input.load.cargo_value_cny !== null) saveCargoValue(tx, load, input.load.cargo_value_cny);
    return { load_id: load.id };
  },
});

const editLoad = defineTransaction('editLoad', {
  listRefs: listLoadRefs,
  async run({ load_id, load: input }, { tx, user, now }) {
    const fields = buildLoadFields(input);
    const before = await getOwnOpenLoad(tx, user.id, load_id, now);
    if (input.load_from !== before.load_from || input.load_to !== before.load_to) {
      assertValidWindow(input, now);
    }

    // The stored text is masked, so the comparison uses the masked input.
    const isMaterial = isMaterialEdit(before, toLoadInput({ ...before, ...fields }, null));
    const revision = isMaterial ? before.revision + 1 : before.revision;
    const after = await updateLoad(tx, load_id, { ...fields, revision }, now);
    if (isMaterial) await propagateEditToThreads(tx, after, now);

    if (input.cargo_value_cny !== null) saveCargoValue(tx, after, input.cargo_value_cny);
    else if (before.insured) tx.delete(tx.doc(collections.cargoValues, load_id));
    return null;
  },
});

const setTargetPrice = defineTransaction('setTargetPrice', {
  listRefs: listLoadRefs,
  async run({ load_id, target_price_cny }, { tx, user, now }) {
    const load = await getOwnOpenLoad(tx, user.id, load_id, now);
    await updateLoad(tx, load.id, { target_price_cny }, now);
    return null;
  },
});

const cancelLoad = defineTransaction('cancelLoad', {
  listRefs: listLoadRefs,
  async run({ load_id }, { tx, user, now }) {
    const { status } = await getOwnLoad(tx, user.id, load_id);
    if (status === 'cancelled') return null;
    const load = await getOwnOpenLoad(tx, user.id, load_id, now);
    await endLoad(tx, load.id, 'cancelled', now);
    return null;
  },
});

export const loadHandlers = [
  postLoad,
  editLoad,
  setTargetPrice,
  cancelLoad,
  getPriceGuidance,
  defineHandler('readPosting', ({ text }, { now }) => readPosting(text, now)),
];
