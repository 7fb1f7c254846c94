export { flushStorage, type KeyValueStorage } from './keyValueStorage';
export * from './persistedStores';
