import type { SampleAccount } from '../control/contract';
import type { Store } from '../fakes/store';

/** The accounts that the desk lists. It is empty on a stack without sample data. */
export function openSampleAccountTable(store: Store) {
  return store.openTable<SampleAccount>('sample-accounts');
}
