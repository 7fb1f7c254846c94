import type { CallResult } from '@camelbell/domain';
import { RefusalError } from '@camelbell/domain';
import { getOwnOpenLoad } from '../loads/currentLoad';
import type { UserWithRole } from '../platform/handler';
import { defineTransaction } from '../platform/handler';
import type { Transaction } from '../platform/transaction';
import { assertBelowThreadLimit } from './limits';
import type { ThreadKey } from './negotiation';
import { getNegotiation, getOwnThread, listNegotiationRefs, listThreadRefs } from './negotiation';
import { recordThreadEvent } from './threadEvents';

async function inviteDriver(tx: Transaction, shipper: UserWithRole, key: ThreadKey, now: number) {
  const negotiation = await getNegotiation(tx, shipper, key, now);
  const { thread } = negotiation;
  if (thread.status === 'invited' || thread.status === 'negotiating') return;
  assertBelowThreadLimit(negotiation);
  await recordThreadEvent(tx, thread, { event: 'invited', by: 'shipper', status: 'invited', now });
}

export const inviteDrivers = defineTransaction('inviteDrivers', {
  listRefs: (tx, { load_id, driver_ids }) =>
    driver_ids.flatMap((driver_id) => listNegotiationRefs(tx, { load_id, driver_id })),
  async run({ load_id, driver_ids }, { tx, user, now }) {
    const keys = [...new Set(driver_ids)].map((driver_id) => ({ load_id, driver_id }));
    await getOwnOpenLoad(tx, user.id, load_id, now);

    const result: CallResult<'inviteDrivers'> = { invited_driver_ids: [], skipped: [] };
    for (const key of keys) {
      try {
        await inviteDriver(tx, user, key, now);
        result.invited_driver_ids.push(key.driver_id);
      } catch (error) {
        // `inviteDriver` refuses before its first write, so the other invitations can go on.
        if (!(error instanceof RefusalError)) throw error;
        result.skipped.push({ driver_id: key.driver_id, refusal: error.refusal });
      }
    }
    return result;
  },
});

export const declineInvitation = defineTransaction('declineInvitation', {
  listRefs: (tx, { load_id }, userId) => listThreadRefs(tx, { load_id, driver_id: userId }),
  async run({ load_id }, { tx, user, now }) {
    const thread = await getOwnThread(tx, user, { load_id, driver_id: user.id });
    if (thread.status !== 'invited') return null;
    const options = { event: 'invitation_declined', by: 'driver', status: 'idle', now } as const;
    await recordThreadEvent(tx, thread, options);
    return null;
  },
});
