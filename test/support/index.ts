import type { Refusal } from '@camelbell/domain';
import { RefusalError } from '@camelbell/domain';
import { test as baseTest } from 'vitest';
import type { TestWorld } from './testWorld';
import { createTestWorld } from './testWorld';

export * from '../../dev/scenario';
export * from './testProject';
export * from './testWorld';

/** Gives each test a world of its own. */
export const test = baseTest.extend<{ world: TestWorld }>({
  world: async ({}, provide) => {
    const world = await createTestWorld();
    await provide(world);
    await world.close();
  },
});

/** Returns the refusal that `call` rejects with. Throws if it succeeds or fails otherwise. */
export async function getRefusal(call: Promise<unknown>): Promise<Refusal> {
  try {
    await call;
  } catch (error) {
    if (error instanceof RefusalError) return error.refusal;
    throw error;
  }
  throw new Error('Expected a refusal, but the call succeeded');
}
