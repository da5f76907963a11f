import {defineConfig} from 'vitest/config';

/** The API tests run once on each engine. Those named `.cluster` need several processes, and so PostgreSQL. */
const apiTests = {
  include: ['backend/test/**/*.test.ts'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

export default defineConfig({
  test: {
    projects: [
      {
        resolve: {alias: {parts: `${import.meta.dirname}/app/src/parts`}},
        test: {
          name: 'rules',
          include: [
            '{core,client}/test/**/*.test.ts',
            'app/test/rules/*.test.ts',
          ],
          exclude: ['**/*.server.test.ts'],
        },
      },
      {
        test: {
          ...apiTests,
          name: 'scripts',
          include: ['scripts/test/**/*.test.ts'],
        },
      },
      {
        test: {
          ...apiTests,
          name: 'embedded',
          exclude: ['**/*.cluster.test.ts', 'backend/test/operations/**'],
          globalSetup: 'backend/test/support/setUpEmbedded.ts',
        },
      },
      {
        test: {
          ...apiTests,
          name: 'postgres',
          include: [...apiTests.include, 'client/test/*.server.test.ts'],
          exclude: ['**/*.embedded.test.ts'],
          globalSetup: 'backend/test/support/setUpPostgres.ts',
        },
      },
    ],
  },
});
