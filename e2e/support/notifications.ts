import type {BrowserContext, Page} from '@playwright/test';

export type Permission = 'granted' | 'denied' | 'default';

interface Shown {
  title: string;
  body?: string;
  tag?: string;
  onclick?: () => void;
}

declare global {
  interface Window {
    notificationTray: Set<Shown>;
  }
}

/** A headless browser has no notification tray, so the page gets one that a test can read and tap. */
export function addTray(context: BrowserContext, permission: Permission) {
  return context.addInitScript(first => {
    window.notificationTray = new Set();
    function Shown(this: Shown, title: string, options: object) {
      const close = () => window.notificationTray.delete(this);
      window.notificationTray.add(Object.assign(this, options, {title, close}));
    }
    const tray = Object.assign(Shown, {
      permission: first,
      async requestPermission() {
        tray.permission = first === 'denied' ? 'denied' : 'granted';
        return tray.permission;
      },
    });
    Object.assign(window, {Notification: tray});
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
  await page.evaluate(() => [...window.notificationTray].at(-1)?.onclick?.());
}
