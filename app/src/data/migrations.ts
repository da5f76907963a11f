import type {MigrationManifest} from 'redux-persist';

/**
 * What a released app stored must open whole in every later release. A new field of `settings` or `account` takes its
 * initial value by itself. For any other change to a stored slice, or to an answer that `saved` keeps, add a step here
 * under the next number (the first is 2), and keep a copy of the new state in e2e/storedStates.
 */
export const migrations: MigrationManifest = {};

export const storedVersion = Math.max(
  1,
  ...Object.keys(migrations).map(Number),
);
