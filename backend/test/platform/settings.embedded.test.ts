import {resolve} from 'node:path';
import {expect, test} from 'vitest';
import {publicUrlOf, readSettings} from '../../src/platform/settings.ts';

test('with nothing set, the server is local and embedded', () => {
  const settings = readSettings({PORT: '', DATABASE_URL: ''});
  expect(settings).toEqual({
    PORT: 3000,
    HOST: '127.0.0.1',
    DATA_DIR: resolve('data'),
    TRUST_PROXY: 0,
    LOG_LEVEL: 'info',
  });
  expect(publicUrlOf(settings)).toBe('http://127.0.0.1:3000');
});

test.each([
  [{HOST: '0.0.0.0'}, 'http://localhost:3000'],
  [{HOST: '::1', PORT: '80'}, 'http://[::1]:80'],
  [{PUBLIC_URL: 'https://Steka.example/'}, 'https://steka.example'],
])('with %j, links start with %s', (environment, url) => {
  expect(publicUrlOf(readSettings(environment))).toBe(url);
});

test.each([
  ['PORT', 'abc'],
  ['PORT', '65536'],
  ['PORT', '-1'],
  ['HOST', 'http://localhost'],
  ['DATABASE_URL', 'mysql://me:hunter2@localhost/steka'],
  ['PUBLIC_URL', 'steka.test'],
  ['PUBLIC_URL', 'https://steka.example/app'],
  ['TRUST_PROXY', 'true'],
  ['SMTP_URL', 'mail.test:25'],
  ['SENTRY_DSN', 'https://sentry.test'],
  ['IOS_APP_ID', 'gr.other.app'],
  ['ANDROID_CERT_SHA256', 'AB:CD'],
  ['ANDROID_PACKAGE', 'gr.without.fingerprint'],
])('%s=%s is refused by name, without repeating the value', (name, value) => {
  const read = () => readSettings({[name]: value});
  expect(read).toThrow(name);
  expect(read).not.toThrow(value);
});
