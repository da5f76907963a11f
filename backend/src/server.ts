import {startNightlyBackups} from './backup/nightly.ts';
import {startReporting} from './platform/log.ts';
import {serve, type RunningServer} from './platform/serve.ts';
import type {Settings} from './platform/settings.ts';
import {openStore, type Clock} from './platform/store.ts';
import {addOperatorWords} from './screening/index.ts';
import {features} from './features.ts';

export async function startServer({
  settings,
  clock,
}: {
  settings: Settings;
  clock?: Clock;
}): Promise<RunningServer> {
  await startReporting(settings);
  addOperatorWords(settings.DATA_DIR);
  const store = await openStore({...settings}, features, {clock});
  const server = await serve(store, features);
  const stopBackups =
    store.engine.name === 'embedded' ? startNightlyBackups(store) : undefined;
  return {
    ...server,
    async close() {
      await stopBackups?.();
      await server.close();
    },
  };
}
