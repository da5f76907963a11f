import {expect, test} from 'vitest';
import {emptyCache, withRead} from '../src/cache.ts';
import {saveCache} from '../src/saving.ts';

test('the offline copy keeps the latest feeds, and the pinned one however old', () => {
  const cities = [...'abcdefghijkl'];
  const cache = cities.reduce(
    (before, cityId, askedAt) =>
      withRead(before, {
        call: {name: 'feed', input: {cityId}},
        answer: {items: [], next: null},
        askedAt,
      }),
    emptyCache,
  );
  const saved = saveCache(cache, ({input}) => input.cityId === 'a');
  expect(saved.map(({input}) => input.cityId)).toEqual([...'aefghijkl']);
});
