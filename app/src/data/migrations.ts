import {restoreCache, type ReadName, type SavedAnswer} from '@steka/client';
import {appApi, toIso, windows, type Match, type Page} from '@steka/core';
import type {MigrationManifest, PersistedState} from 'redux-persist';

interface FirstSavedAnswer {
  name: ReadName;
  /** The name, and then the input as JSON. */
  key: string;
  answer: unknown;
}

function withListFacts(page: Page<Match>): Page<Match> {
  const items = page.items.map(match => ({
    ...match,
    liveUntil: match.live
      ? toIso(Date.parse(match.createdAt) + windows.live)
      : null,
    section: 'upcoming',
  }));
  return {items, next: null};
}

function fromFirst({name, key, answer}: FirstSavedAnswer): SavedAnswer {
  const games = name === 'feed' || name === 'myMatches';
  return {
    name,
    input: JSON.parse(key.slice(name.length)),
    answer: games ? withListFacts(answer as Page<Match>) : answer,
  };
}

/**
 * What a released app stored must open whole in every later release. A new field takes its initial value by itself,
 * or in a saved answer is blank. For any other change, add a step here under the next number, and keep a copy of the
 * new state in e2e/storedStates.
 */
export const migrations: MigrationManifest = {
  2(state) {
    const {saved = [], ...rest} = state as {saved?: FirstSavedAnswer[]};
    const cache = restoreCache(saved.map(fromFirst).reverse(), appApi);
    return {...rest, cache} as unknown as PersistedState;
  },
};

export const storedVersion = Math.max(...Object.keys(migrations).map(Number));
