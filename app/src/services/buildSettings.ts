// Babel writes these values into the phone bundles: see settings.js.
declare const process: {env: Record<string, string | undefined>};

export const buildSettings = {
  serverUrl: process.env.STEKA_SERVER_URL ?? '',
  sentryDsn: process.env.STEKA_SENTRY_DSN ?? '',
  hasAndroidMapKey: Boolean(process.env.STEKA_ANDROID_MAP_KEY),
};
