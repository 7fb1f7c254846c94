import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createFileStore } from './fileStore';
import { createMemoryStore } from './store';

function createTemporaryFileStore() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'camelbell-store-'));
  onTestFinished(() => fs.rmSync(directory, { recursive: true }));
  return createFileStore(directory);
}

describe.each([
  ['memory store', createMemoryStore],
  ['file store', createTemporaryFileStore],
])('%s', (_name, createStore) => {
  test('a reopened table has the rows written before', () => {
    const store = createStore();
    store.openTable('rows').set('a/b', 1);

    expect(store.openTable('rows').get('a/b')).toBe(1);
  });

  test('setIfAbsent keeps the first value', () => {
    const table = createStore().openTable('rows');
    table.setIfAbsent('key', 'first');

    expect(table.setIfAbsent('key', 'second')).toBe('first');
  });

  test('list filters by key prefix', () => {
    const table = createStore().openTable('rows');
    table.set('+861_a', 1);
    table.set('+862_a', 2);

    expect(table.list('+862')).toEqual([2]);
  });
});
