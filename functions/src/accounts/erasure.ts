import type { Role, User } from '@camelbell/domain';
import { collections } from '@camelbell/domain';
import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { recordThreadEvent } from '../offers/threadEvents';
import type { AuthProvider, ServerContext } from '../platform/context';
import type { Database } from '../platform/database';
import { scanPages } from '../platform/paging';
import { photos } from '../platform/photos';
import { payouts } from '../wallet/payouts';
import { isPartyRedacted, redactLoad, redactOrder, redactThread } from './redaction';
import { reviews } from './reviews';

/** Removes a deleted user's personal data. Ids, amounts and the journal stay. */

/** Scans nest: without a bound, 200 orders would each delete 200 pings at once. */
const CONCURRENCY = 20;

async function visitMatches<Document>(
  query: Query<Document>,
  visit: (snapshot: QueryDocumentSnapshot<Document>) => Promise<unknown>,
): Promise<void> {
  for await (const page of scanPages(query)) {
    await pMap(page, visit, { concurrency: CONCURRENCY });
  }
}

function deleteMatches<Document>(query: Query<Document>): Promise<void> {
  return visitMatches(query, ({ ref }) => ref.delete());
}

async function eraseFromOrder(db: Database, orderId: string, role: Role): Promise<void> {
  await db.transact(async (tx) => {
    const ref = tx.doc(collections.orders, orderId);
    tx.set(ref, redactOrder(await tx.getRequired(ref), role));
    if (role === 'driver') tx.delete(tx.doc(collections.tracking, orderId));
  });
  if (role === 'driver') await deleteMatches(db.collection(collections.pings(orderId)));
}

async function eraseFromThread({ db, ports }: ServerContext, threadId: string, role: Role) {
  const ownMessages = db.collection(collections.messages(threadId)).where('from_role', '==', role);
  await visitMatches(ownMessages, async (snapshot) => {
    const { content } = snapshot.data();
    if (content.kind === 'text') await snapshot.ref.delete();
    if (content.kind === 'offer') await snapshot.ref.update({ 'content.text': null });
  });
  await db.transact(async (tx) => {
    const thread = await tx.getRequired(tx.doc(collections.threads, threadId));
    if (isPartyRedacted(thread, role)) return;
    await recordThreadEvent(tx, redactThread(thread, role), {
      event: 'account_deleted',
      by: role,
      status: 'closed',
      now: ports.clock.now(),
    });
  });
}

async function eraseFromSharedDocuments(context: ServerContext, userId: string, role: Role) {
  const { db } = context;
  const idField = `${role}_id`;
  await visitMatches(db.collection(collections.threads).where(idField, '==', userId), ({ id }) =>
    eraseFromThread(context, id, role),
  );
  await visitMatches(db.collection(collections.orders).where(idField, '==', userId), ({ id }) =>
    eraseFromOrder(db, id, role),
  );
  await visitMatches(
    db.collection(collections.offers).where(idField, '==', userId).where('from_role', '==', role),
    ({ ref }) => ref.update({ message: null }),
  );
}

async function deleteAuthUser(auth: AuthProvider, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    const isAlreadyDeleted =
      error instanceof Error && 'code' in error && error.code === 'auth/user-not-found';
    if (!isAlreadyDeleted) throw error;
  }
}

export async function erasePersonalData(context: ServerContext, user: User): Promise<void> {
  const { db, auth } = context;
  await deleteAuthUser(auth, user.id);
  if (user.role) await eraseFromSharedDocuments(context, user.id, user.role);

  // A deleted load's id could be posted again, which would open its threads to the new owner.
  await visitMatches(
    db.collection(collections.loads).where('shipper_id', '==', user.id),
    (snapshot) => snapshot.ref.set(redactLoad(snapshot.data())),
  );
  await deleteMatches(db.collection(collections.cargoValues).where('shipper_id', '==', user.id));
  await deleteMatches(db.collection(collections.redemptions).where('user_id', '==', user.id));
  await deleteMatches(db.collection(reviews).where('user_id', '==', user.id));
  await deleteMatches(db.collection(photos).where('owner_id', '==', user.id).select());
  await visitMatches(db.collection(payouts).where('user_id', '==', user.id), ({ ref }) =>
    ref.update({ payee_name: '', card_token: '', card_last_four: '' }),
  );
  for (const subcollection of await db.doc(collections.users, user.id).listCollections()) {
    await deleteMatches(subcollection);
  }
}
