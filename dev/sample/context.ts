import { collections, MINUTE_MS, RefusalError } from '@camelbell/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { createFakePorts } from '../fakes';
import { createSmsInbox } from '../fakes/inboxes';
import type { Store } from '../fakes/store';
import { createMemoryStore } from '../fakes/store';
import type { Account } from '../scenario';
import { createScenario } from '../scenario';
import { createServiceTransport } from '../scenario/serviceTransport';
import type { PersonKey } from './people';
import { SAMPLE_PEOPLE, SAMPLE_STAFF } from './people';

/** The real service on a stack's data, with a clock that can be set back to write history. */
export function createSampleContext(firestore: Firestore, store: Store) {
  let rewindMs = 0;
  const fakes = createFakePorts(store, { getBaseTime: () => Date.now() - rewindMs });
  // The sample accounts' first sign-in codes stay out of the desk's inbox.
  const smsGateway = createSmsInbox(createMemoryStore(), fakes.clock);
  const { transport } = createServiceTransport(firestore, { ...fakes, smsGateway });
  const scenario = createScenario(transport, SAMPLE_STAFF.phone);

  return {
    ...scenario,
    store,
    getTime: fakes.clock.now,
    /** Sets the clock to `durationMs` before the stack's time. */
    rewindClock(durationMs: number) {
      rewindMs = durationMs;
    },
    /** Stops at the stack's time. */
    advanceMinutes(minuteCount: number) {
      rewindMs = Math.max(0, rewindMs - minuteCount * MINUTE_MS);
    },
    /** Sends no code, so that a restock does not use up an account's daily limit. */
    async getAccount(key: PersonKey): Promise<Account> {
      const { phone } = SAMPLE_PEOPLE[key];
      const [user] = await scenario.listDocuments(collections.users, { phone });
      if (!user) throw new RefusalError({ code: 'account_deleted' });
      const session = await transport.openSession(user.id);
      return { id: user.id, phone, token: user.id, call: session.callApp };
    },
  };
}

export type SampleContext = ReturnType<typeof createSampleContext>;
