import { collections, DAY_MS } from '@camelbell/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFakePorts } from '../../dev/fakes';
import { createMemoryStore } from '../../dev/fakes/store';
import type { SampleContext } from '../../dev/sample/context';
import { createSampleContext } from '../../dev/sample/context';
import { restockSampleData } from '../../dev/sample/restock';
import { seedSampleData } from '../../dev/sample/seed';
import { createServiceTransport } from '../../dev/scenario/serviceTransport';
import type { Service } from '../../functions/src/service';
import { createEmptyProject } from '../support';

const store = createMemoryStore();
const fakes = createFakePorts(store);
let context: SampleContext;
let service: Service;

const listOpenLoads = () => context.listDocuments(collections.loads, { status: 'open' });

beforeAll(async () => {
  const { firestore } = await createEmptyProject();
  context = createSampleContext(firestore, store);
  service = createServiceTransport(firestore, fakes).service;
  await seedSampleData(context);
  await service.runSweep();
}, 180_000);

afterAll(() => context.firestore.terminate());

test('the sample data has 40 open loads', async () => {
  expect(await listOpenLoads()).toHaveLength(40);
});

test('the sample orders cover the stages of a working day', async () => {
  const orders = await context.listDocuments(collections.orders);

  expect([...new Set(orders.map((order) => order.status))].sort()).toEqual([
    'awaiting_payment',
    'cancelled',
    'completed',
    'delivered',
    'disputed',
    'in_transit',
    'paid_escrow',
  ]);
});

test("the sample journal reconciles and equals the bank's record", async () => {
  const report = await service.runReconciliation();

  expect(report.differences).toEqual([]);
  expect(report.totals_cny.gateway).toBe(-fakes.paymentGateway.getNetBalance());
});

test('a restock after a clock jump replaces only the expired loads', async () => {
  fakes.clock.advance(3 * DAY_MS);
  await service.runSweep();
  expect((await listOpenLoads()).length).toBeLessThan(40);

  await restockSampleData(context);

  expect(await listOpenLoads()).toHaveLength(40);
});
