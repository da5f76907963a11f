import {attempt} from 'services/attempt';

// A release removes the scripts that an open tab would load later, and a reload brings the new ones.
// Each missing script earns one reload in a tab, so that one which stays missing cannot start a loop.
window.addEventListener('vite:preloadError', event =>
  attempt(() => {
    const key = `steka.reloadedFor:${(event as Event & {payload: Error}).payload.message}`;
    if (navigator.onLine && !sessionStorage.getItem(key)) {
      sessionStorage.setItem(key, 'yes');
      location.reload();
    }
  }),
);
