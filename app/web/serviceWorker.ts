/// <reference lib="webworker" />
import {aboutRoot} from '@steka/core';
import {
  addRoute,
  cleanupOutdatedCaches,
  precache,
  PrecacheFallbackPlugin,
} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {NetworkOnly} from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

const notTheApp = [
  new RegExp(`^/(api|staff|${aboutRoot})([/?]|$)`),
  /^[^?]*\./,
];

// Only the build's own files are kept. What the app shows offline is its own store, which knows whose it is.
precache(self.__WB_MANIFEST);
cleanupOutdatedCaches();

// A page comes from the server whenever it can, so a release shows at once and a link has its subject written in.
const fromServer = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [
    {
      async fetchDidSucceed({response}) {
        if (response.status >= 500) {
          throw new Error('The proxy answers, but the server is down');
        }
        return response;
      },
    },
    new PrecacheFallbackPlugin({fallbackURL: '/index.html'}),
  ],
});
registerRoute(new NavigationRoute(fromServer, {denylist: notTheApp}));
addRoute();

// A new release takes over at once. A tab that then misses an old script reloads itself.
self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', event =>
  event.waitUntil(self.clients.claim()),
);

async function openTarget(target: {path: string}): Promise<void> {
  const tab = (await self.clients.matchAll({type: 'window'})).find(
    ({url}) => !notTheApp.some(path => path.test(new URL(url).pathname)),
  );
  if (tab) {
    tab.postMessage(target);
    await tab.focus();
  } else {
    await self.clients.openWindow(target.path);
  }
}

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(openTarget(event.notification.data));
});
