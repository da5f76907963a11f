import type {BrowserContext, Page} from '@playwright/test';

export type Permission = 'granted' | 'denied' | 'default';

interface Shown {
  title: string;
  body?: string;
  tag?: string;
  data?: unknown;
  close: () => void;
}

declare global {
  interface Window {
    notificationTray: Set<Shown>;
  }
}

/** Stands in for the service worker and the browser's tray, so that a test can read and tap notifications. */
export function addTray(context: BrowserContext, permission: Permission) {
  return context.addInitScript(first => {
    const tray = (window.notificationTray = new Set<Shown>());
    const withTag = (tag?: string) =>
      [...tray].filter(shown => !tag || shown.tag === tag);
    const worker = {
      getNotifications: async ({tag}: {tag?: string}) => withTag(tag),
      async showNotification(title: string, options: NotificationOptions) {
        withTag(options.tag).forEach(replaced => replaced.close());
        const shown: Shown = {
          ...options,
          title,
          close: () => tray.delete(shown),
        };
        tray.add(shown);
      },
    };
    Object.defineProperty(navigator, 'serviceWorker', {
      // A new tab runs this twice.
      configurable: true,
      value: Object.assign(new EventTarget(), {
        ready: Promise.resolve(worker),
        register: async () => worker,
        getRegistration: async () => worker,
      }),
    });
    const Notification = {
      permission: first,
      async requestPermission() {
        Notification.permission = first === 'denied' ? 'denied' : 'granted';
        return Notification.permission;
      },
    };
    Object.assign(window, {Notification});
  }, permission);
}

/** The titles in the tray, oldest first. Use it with `expect.poll`. */
export function notifications(page: Page) {
  return page.evaluate(() =>
    [...window.notificationTray].map(({title}) => title),
  );
}

/** Waits for a notification and taps the newest. */
export async function tapNotification(page: Page) {
  await page.waitForFunction(() => window.notificationTray.size > 0);
  await page.evaluate(() => {
    const {data, close} = [...window.notificationTray].at(-1)!;
    close();
    navigator.serviceWorker.dispatchEvent(new MessageEvent('message', {data}));
  });
}
