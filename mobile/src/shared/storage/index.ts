export { flushStorage, tryFlushStorage, type KeyValueStorage } from './keyValueStorage';
export * from './persistedStores';
