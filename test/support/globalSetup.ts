export { ensureFirestoreEmulator as setup } from './firestoreEmulator';
