import { Timestamp } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import indexFile from '../../../firestore.indexes.json';
import { test } from '../../support';
import { dumpDatabase } from '../../support/databaseDump';

const EXPIRING_COLLECTIONS = ['hourlyCodeCounts', 'pings', 'receipts', 'signInCodes', 'tracking'];

test('firestore.indexes.json declares a TTL policy for each expiring collection', () => {
  const policies = indexFile.fieldOverrides.filter(
    ({ ttl, fieldPath }) => ttl && fieldPath === 'ttl_at',
  );

  expect(policies.map(({ collectionGroup }) => collectionGroup).sort()).toEqual(
    EXPIRING_COLLECTIONS,
  );
});

test('exactly the documents of the expiring collections have a ttl_at', async ({ world }) => {
  await world.createDeal({ stage: 'completed' });

  for (const [path, document] of Object.entries(await dumpDatabase(world.firestore))) {
    const isExpiring = EXPIRING_COLLECTIONS.includes(world.firestore.doc(path).parent.id);
    expect(document.ttl_at instanceof Timestamp, path).toBe(isExpiring);
  }
});
