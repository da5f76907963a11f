import {
  mkdirSync,
  renameSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {describe, expect, onTestFinished, test} from 'vitest';
import {temporaryFolder} from '../../backend/test/support/index.ts';
import backend from '../../backend/package.json' with {type: 'json'};
import lock from '../../package-lock.json' with {type: 'json'};
import manifest from '../../package.json' with {type: 'json'};

import {fingerprint} from '../setup/builds.ts';
import {matchesLock} from '../setup/dependencies.ts';
import {totalsOf} from '../totals.ts';

test('dependencies are stale when one is missing or at another version', () => {
  const wanted = {
    '': {version: '0.1.0'},
    'node_modules/a': {version: '2.0.0'},
    'node_modules/mac-only': {version: '1.0.0', optional: true},
  };
  expect(matchesLock(wanted, {'node_modules/a': {version: '2.0.0'}})).toBe(
    true,
  );
  expect(matchesLock(wanted, {'node_modules/a': {version: '1.0.0'}})).toBe(
    false,
  );
  expect(matchesLock(wanted, {})).toBe(false);
});

test('a build is stale after an edit or a rename, whatever the file times say', () => {
  const folder = temporaryFolder();
  onTestFinished(() => rmSync(folder, {recursive: true}));
  const file = join(folder, 'src/a.ts');
  const print = () => fingerprint(folder, ['src/**']);
  mkdirSync(join(folder, 'src'));
  writeFileSync(file, 'one');
  const first = print();
  utimesSync(file, 0, 0);
  expect(print()).toBe(first);
  writeFileSync(file, 'two');
  const second = print();
  renameSync(file, join(folder, 'src/b.ts'));
  expect(new Set([first, second, print()]).size).toBe(3);
});

describe('the total', () => {
  const report = (numPassedTests: number, numTotalTests: number) => ({
    numPassedTests,
    numTotalTests,
  });
  test.each([
    ['a clean run', report(5, 5), true, 5, 0],
    ['failed or skipped tests', report(3, 5), true, 3, 2],
    ['a crash after passing tests', report(5, 5), false, 5, 1],
    ['a crash with no report', null, false, 0, 1],
    ['a run of nothing', report(0, 0), true, 0, 1],
    [
      'a browser run',
      {stats: {expected: 4, unexpected: 1, flaky: 1, skipped: 1}},
      false,
      4,
      3,
    ],
  ])('of %s', (_, given, exitedWell, passed, failed) => {
    expect(totalsOf(given, exitedWell)).toEqual({passed, failed});
  });
});

test('the package asks for the versions that the server is tested with', () => {
  expect(backend.dependencies).toMatchObject(manifest.dependencies);
});

test('the lock file works with any registry', () => {
  expect(JSON.stringify(lock)).not.toMatch(/"resolved":"\w+:/);
});
