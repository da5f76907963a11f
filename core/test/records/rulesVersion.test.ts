import {createHash} from 'node:crypto';
import {expect, test} from 'vitest';
import {badges, matchesForTitle, recordRulesVersion} from '../../src/index.ts';
import {carom, draw, loss, rated, recordAfter, times} from './histories.ts';

/** What each version counted. The line of a released version never changes: raise the version and add one. */
const fingerprints: Record<number, string> = {
  2: 'c788076b8c7e',
  3: 'c788076b8c7e',
};

test('the rules of the record do not change without a new version', () => {
  const counted = JSON.stringify([
    badges,
    matchesForTitle,
    recordAfter(...times(7), loss, draw, {...carom, innings: 25, highRun: 6}),
    rated({tags: ['friendly'], comment: 'Good game'}, {stars: 4}, {stars: 2}),
  ]);
  expect(createHash('sha256').update(counted).digest('hex').slice(0, 12)).toBe(
    fingerprints[recordRulesVersion],
  );
});
