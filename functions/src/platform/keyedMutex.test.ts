import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { KeyedMutex } from './keyedMutex';

async function listTaskEvents(keyLists: string[][]): Promise<string[]> {
  const mutex = new KeyedMutex();
  const events: string[] = [];
  async function runTask() {
    events.push('start');
    await setImmediate();
    events.push('end');
  }
  await Promise.all(keyLists.map((keys) => mutex.runExclusive(keys, runTask)));
  return events;
}

test('tasks with one key run in sequence', async () => {
  expect(await listTaskEvents([['a'], ['a']])).toEqual(['start', 'end', 'start', 'end']);
});

test('tasks that share one of several keys run in sequence', async () => {
  expect(await listTaskEvents([['a', 'b'], ['b']])).toEqual(['start', 'end', 'start', 'end']);
});

test('tasks with different keys overlap', async () => {
  expect(await listTaskEvents([['a'], ['b']])).toEqual(['start', 'start', 'end', 'end']);
});

test('a failed task does not fail the next', async () => {
  const mutex = new KeyedMutex();

  const outcomes = await Promise.allSettled([
    mutex.runExclusive(['a'], () => Promise.reject(new Error('refused'))),
    mutex.runExclusive(['a'], () => Promise.resolve()),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
