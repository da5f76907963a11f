// The offline copy is the cache, cut down to what is worth opening without a signal.
import type {Page} from '@steka/core';
import {emptyCache, withRead} from './cache.ts';
import type {Call, ReadName} from './calls.ts';
import type {Cache, Host, Writes} from './state.ts';
import {earlierRun} from './moments.ts';
import {shownFor} from './shown.ts';
import {understand} from './understand.ts';

export interface SavedAnswer extends Call {
  answer: unknown;
}

/** How many answers of each read are saved: the latest ones. */
const savedLimits: Partial<Record<ReadName, number>> = {
  cities: 1,
  halls: 1,
  hall: 10,
  feed: 8,
  match: 10,
  matchRequests: 5,
  myMatches: 3,
  myRequests: 1,
  mySummary: 1,
  myNotices: 1,
  player: 0,
};
const longLists = ['feed', 'myMatches', 'myNotices'];
const mostSavedItems = 60;

export const isSaved = ({name}: Call): boolean => name in savedLimits;

/** No limit drops what is `pinned`, which is what the app opens on. */
export function saveCache(
  cache: Cache,
  pinned: (call: Call) => boolean,
): SavedAnswer[] {
  const room: Partial<Record<string, number>> = {...savedLimits};
  const calls = Object.values(cache.answers)
    .map(({call}) => call)
    .reverse()
    .filter(call => {
      const left = room[call.name] ?? 0;
      room[call.name] = pinned(call) ? left : left - 1;
      return pinned(call) || left > 0;
    });
  return calls.reverse().flatMap(call => {
    const answer = shownFor(call, cache, {hearingSince: null, now: 0});
    if (!longLists.includes(call.name)) {
      return answer ? {...call, answer} : [];
    }
    const items = (answer as Page<unknown>).items.slice(0, mostSavedItems);
    return {...call, answer: {items, next: null}};
  });
}

export function restoreCache(
  saved: SavedAnswer[],
  endpoints: Host['endpoints'],
): Cache {
  return saved.reduce((cache, {answer: stored, ...call}) => {
    const schema = endpoints[call.name]?.answer;
    const answer = schema && understand(schema, stored);
    return answer
      ? withRead(cache, {call, answer, askedAt: earlierRun})
      : cache;
  }, emptyCache);
}

/** The next run has no forms. It closes these keys before it sends a write, so that none of them arrives after it. */
export function saveWrites({lost, unseen}: Writes): Omit<Writes, 'justSent'> {
  const tries = Object.entries(unseen);
  const keys = [
    ...Object.keys(lost).filter(key => lost[key] === null),
    ...tries.map(([, {call}]) => call.idempotencyKey),
  ];
  return {
    lost: Object.fromEntries(keys.map(key => [key, lost[key] ?? null])),
    unseen: Object.fromEntries(
      tries.map(([name, {call}]) => [name, {call, left: true}]),
    ),
  };
}
