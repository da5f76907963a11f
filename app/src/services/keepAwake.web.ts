import {orElse} from './attempt';
import type {KeepAwake} from './types';

// A page served over plain http has no wake lock, and a browser may refuse one to save the battery.
const lock = (): Promise<WakeLockSentinel | null> =>
  orElse(null, () => navigator.wakeLock.request('screen'));

export const keepAwake: KeepAwake = () => {
  let held = lock();
  // The browser lets the lock go whenever the page is hidden.
  const lockAgain = (): void => {
    if (document.visibilityState === 'visible') {
      held = lock();
    }
  };
  document.addEventListener('visibilitychange', lockAgain);
  return () => {
    document.removeEventListener('visibilitychange', lockAgain);
    held.then(sentinel => sentinel?.release());
  };
};
