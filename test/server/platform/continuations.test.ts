import { RefusalError } from '@camelbell/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { expect, vi } from 'vitest';
import { DEV_SETTINGS } from '../../../dev/fakes';
import { Database } from '../../../functions/src/platform/database';
import { defineTransaction } from '../../../functions/src/platform/handler';
import { createPipeline } from '../../../functions/src/platform/pipeline';
import { getRefusal } from '../../support';
import { test } from '../../support/market';

/** Makes one call through a pipeline whose only handler is `run`. */
function callHandler(world, account, run) {
  const server = { db: new Database(world.firestore), ports: world, settings: DEV_SETTINGS };
  const handler = defineTransaction('syncClock', { listRefs: () => [], run });
  return createPipeline(server, [handler]).callApp(account.id, 'syncClock', {});
}

test("a continuation's result replaces the transaction's", async ({ world, shipper }) => {
  const result = await callHandler(world, shipper, async (_input, { runAfterCommit }) => {
    runAfterCommit(async () => 'paid');
    return 'pending';
  });

  expect(result).toBe('paid');
});

test('the continuation of an aborted attempt does not run', async ({ world, shipper }) => {
  const continuation = vi.fn();
  const run = vi.fn().mockResolvedValue('second attempt');
  run.mockImplementationOnce((_input, { runAfterCommit }) => {
    runAfterCommit(continuation);
    throw Object.assign(new Error('Injected contention'), { code: GrpcStatus.ABORTED });
  });

  expect(await callHandler(world, shipper, run)).toBe('second attempt');
  expect(continuation).not.toHaveBeenCalled();
});

test('the continuation of a refused call does not run', async ({ world, shipper }) => {
  const continuation = vi.fn();

  const call = callHandler(world, shipper, async (_input, { runAfterCommit }) => {
    runAfterCommit(continuation);
    return new RefusalError({ code: 'not_found' });
  });

  expect(await getRefusal(call)).toEqual({ code: 'not_found' });
  expect(continuation).not.toHaveBeenCalled();
});
