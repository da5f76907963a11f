import {readSettings} from '../platform/settings.ts';
import {openStore, type Store} from '../platform/store.ts';
import {features} from '../features.ts';

/** Opens the database that the settings name, as the server would, for one command. */
export async function withStore<Value>(
  run: (store: Store) => Promise<Value>,
): Promise<Value> {
  const store = await openStore(readSettings(), features, {shared: true});
  try {
    return await run(store);
  } finally {
    await store.close();
  }
}
