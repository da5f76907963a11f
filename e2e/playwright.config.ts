import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {defineConfig} from '@playwright/test';

const browserNames = ['chromium', 'chromium-browser', 'google-chrome'];
const executablePath =
  process.env.CHROME_PATH ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => browserNames.map(name => join(folder, name)))
    .find(existsSync);

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results/browser',
  globalSetup: '../backend/test/support/setUpEmbedded.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {actionTimeout: 15_000, launchOptions: {executablePath}},
});
