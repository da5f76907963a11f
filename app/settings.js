// The settings of a phone build. Babel and Metro import them; Gradle and CocoaPods run this file.
const {existsSync} = require('node:fs');
const path = require('node:path');
const z = require('zod');
const {version} = require('./package.json');

const address = z.url({protocol: /^https?$/});

const variables = z.object({
  STEKA_SERVER_URL: address
    .pipe(z.string().regex(/^\w+:\/\/[^/?#@]+\/?$/, 'Must have no path'))
    .default('http://localhost:3000'),
  STEKA_SENTRY_DSN: address.default(''),
  STEKA_ANDROID_MAP_KEY: z
    .string()
    .regex(/^[\w-]+$/)
    .default(''),
  STEKA_APPLE_TEAM: z
    .string()
    .regex(/^[A-Z\d]{10}$/)
    .default(''),
  STEKA_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
});

function readSettings() {
  const file = path.join(__dirname, '.env');
  if (existsSync(file)) {
    process.loadEnvFile(file);
  }
  const given = Object.entries(process.env).filter(([, value]) => value);
  const {data, error} = variables.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(`Bad phone build settings:\n${z.prettifyError(error)}`);
  }
  const server = new URL(data.STEKA_SERVER_URL);
  return {
    serverUrl: server.origin,
    linkHost: server.hostname,
    sentryDsn: data.STEKA_SENTRY_DSN,
    androidMapKey: data.STEKA_ANDROID_MAP_KEY,
    appleTeam: data.STEKA_APPLE_TEAM,
    buildNumber: data.STEKA_BUILD_NUMBER,
    version,
  };
}

module.exports = {readSettings};

if (require.main === module) {
  const settings = readSettings();
  if (!process.argv.includes('--check-release')) {
    console.log(JSON.stringify(settings));
  } else if (!settings.serverUrl.startsWith('https://')) {
    console.error(
      'error: A release needs an https address in STEKA_SERVER_URL.',
    );
    process.exitCode = 1;
  }
}
