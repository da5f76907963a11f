import {defineConfig} from 'vitest/config';

/** The API tests run once on each engine. Those named `.cluster` need several processes, and so PostgreSQL. */
const apiTests = {
  include: ['backend/test/**/*.test.ts'],
  testTimeout: 120_000,
  hookTimeout: 120_000,
  // Each file has a server and a database of its own, and loading the server anew for each took half of the run.
  isolate: false,
  restoreMocks: true,
};

export default defineConfig({
  test: {
    projects: [
      {
        resolve: {alias: {parts: `${import.meta.dirname}/app/src/parts`}},
        test: {
          name: 'rules',
          // Only against a hang: the default 5 seconds would time a property test on cores that other suites share.
          testTimeout: apiTests.testTimeout,
          isolate: false,
          include: ['core/test/**/*.test.ts', 'app/test/rules/*.test.ts'],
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
          exclude: [
            '**/*.cluster.test.ts',
            'backend/test/operations/{moving,nginx}.test.ts',
          ],
          globalSetup: 'backend/test/support/setUpEmbedded.ts',
        },
      },
      {
        test: {
          ...apiTests,
          name: 'postgres',
          exclude: ['**/*.embedded.test.ts'],
          globalSetup: 'backend/test/support/setUpPostgres.ts',
        },
      },
      {
        test: {
          ...apiTests,
          name: 'client',
          include: ['client/test/*.test.ts'],
          // These put a network of their own under axios.
          isolate: true,
          globalSetup: 'backend/test/support/setUpPostgres.ts',
        },
      },
    ],
  },
});
