import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { Store, Table } from './store';

const ROW_EXTENSION = '.json';

function readRow<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(filePath, 'utf8')) as Value;
}

function createFileTable<Value>(directory: string): Table<Value> {
  const getRowPath = (key: string) => path.join(directory, encodeURIComponent(key) + ROW_EXTENSION);

  /** A row is published by a rename or link, so a reader never sees a partial file. */
  function writeTemporaryFile(value: Value): string {
    const temporaryPath = path.join(directory, `${randomUUID()}.tmp`);
    fs.writeFileSync(temporaryPath, JSON.stringify(value));
    return temporaryPath;
  }

  fs.mkdirSync(directory, { recursive: true });
  return {
    get: (key) => (fs.existsSync(getRowPath(key)) ? readRow<Value>(getRowPath(key)) : undefined),
    set: (key, value) => fs.renameSync(writeTemporaryFile(value), getRowPath(key)),
    setIfAbsent(key, value) {
      const temporaryPath = writeTemporaryFile(value);
      try {
        fs.linkSync(temporaryPath, getRowPath(key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
      } finally {
        fs.rmSync(temporaryPath);
      }
      return readRow<Value>(getRowPath(key));
    },
    list: (keyPrefix = '') =>
      fs
        .readdirSync(directory)
        .filter((name) => name.startsWith(encodeURIComponent(keyPrefix)))
        .filter((name) => name.endsWith(ROW_EXTENSION))
        .map((name) => readRow<Value>(path.join(directory, name))),
  };
}

export interface FileStore extends Store {
  /** Calls `handleRow` for each row that any process writes to the table. */
  watchTable<Value>(name: string, handleRow: (value: Value) => void): fs.FSWatcher;
  clearTables(): void;
}

/** One file per row. The runner and the function workers share it, as they share no memory. */
export function createFileStore(directory: string): FileStore {
  return {
    openTable: (name) => createFileTable(path.join(directory, name)),
    watchTable: (name, handleRow) =>
      fs.watch(path.join(directory, name), (_event, fileName) => {
        if (!fileName?.endsWith(ROW_EXTENSION)) return;
        const rowPath = path.join(directory, name, fileName);
        if (fs.existsSync(rowPath)) handleRow(readRow(rowPath));
      }),
    clearTables() {
      for (const name of fs.readdirSync(directory, { recursive: true, encoding: 'utf8' })) {
        if (name.endsWith(ROW_EXTENSION)) fs.rmSync(path.join(directory, name));
      }
    },
  };
}
