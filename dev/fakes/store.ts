/** Synchronous key-value storage for the fakes. Values are JSON. */
export interface Table<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
  /** Atomic. Returns the stored value, which is the earlier one if `key` exists. */
  setIfAbsent(key: string, value: Value): Value;
  list(keyPrefix?: string): Value[];
}

export interface Store {
  openTable<Value>(name: string): Table<Value>;
}

function createMemoryTable<Value>(rows: Map<string, Value>): Table<Value> {
  return {
    get: (key) => rows.get(key),
    set: (key, value) => void rows.set(key, value),
    setIfAbsent(key, value) {
      const storedValue = rows.get(key) ?? value;
      rows.set(key, storedValue);
      return storedValue;
    },
    list: (keyPrefix = '') =>
      [...rows].filter(([key]) => key.startsWith(keyPrefix)).map(([, value]) => value),
  };
}

export function createMemoryStore(): Store {
  const tables = new Map<string, Map<string, unknown>>();
  return {
    openTable<Value>(name: string) {
      if (!tables.has(name)) tables.set(name, new Map());
      return createMemoryTable(tables.get(name) as Map<string, Value>);
    },
  };
}
