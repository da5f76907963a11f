import {Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {attempt, orElse} from './attempt';
import {storage} from './storage';
import type {BackgroundTask, BackgroundWork} from './types';

const wantedKey = 'steka.backgroundTask';

let work: BackgroundWork = async () => 'again';

const isWanted = async (): Promise<boolean> =>
  (await storage.getItem(wantedKey)) !== null;

async function run(taskId: string): Promise<void> {
  const next = await orElse('again', async () =>
    (await isWanted()) ? work() : 'stop',
  );
  // In this order: once stopped, iOS's side no longer hears that the task has finished.
  BackgroundFetch.finish(taskId);
  if (next === 'stop') {
    await backgroundTask.stop();
  }
}

const configure = (): Promise<unknown> =>
  BackgroundFetch.configure(
    {
      // In minutes, and the least that either phone allows.
      minimumFetchInterval: 15,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
    },
    run,
    BackgroundFetch.finish,
  );

export const backgroundTask: BackgroundTask = {
  define(given) {
    work = given;
    if (Platform.OS === 'android') {
      // Not `configure`, which would end the very task that has started the bundle.
      BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
        timeout ? BackgroundFetch.finish(taskId) : run(taskId),
      );
    } else {
      // iOS holds a task that has launched the app until this gives it a listener.
      attempt(async () => (await isWanted()) && configure());
    }
  },
  start: () =>
    attempt(async () => {
      await storage.setItem(wantedKey, 'yes');
      await configure();
    }),
  stop: () =>
    attempt(async () => {
      await storage.removeItem(wantedKey);
      await BackgroundFetch.stop();
    }),
};
