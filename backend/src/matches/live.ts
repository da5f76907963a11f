import {inFeed, type ServerEvent} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, type Db, type Hub, type Signal} from '../platform/index.ts';
import {hiddenFrom} from '../players/visibility.ts';
import {loadMatches} from './load.ts';
import {toMatch} from './views.ts';

type MatchSignal = Extract<Signal, {kind: 'match'}>;

const loadHidden = prepared<{hostId: string}, {id: string}>(
  'hidden_from_host',
  sql`select id from ${hiddenFrom(sql.placeholder('hostId'))} as hidden (id)`,
);

async function updateFeeds(
  {matchId, feedCityIds}: MatchSignal,
  hub: Hub,
  db: Db,
): Promise<void> {
  const watchers = new Set(feedCityIds.flatMap(cityId => hub.watchers(cityId)));
  const [loaded] = watchers.size > 0 ? await loadMatches(db, [matchId]) : [];
  if (!loaded) {
    return;
  }
  const {match} = loaded;
  const hiddenIds = new Set<string | null>(
    (await loadHidden(db, {hostId: match.hostId})).map(({id}) => id),
  );
  const shownTo = new Set(inFeed(match) ? hub.watchers(match.cityId) : []);
  const event = (card: ReturnType<typeof toMatch> | null) =>
    JSON.stringify({type: 'feed', matchId, match: card} satisfies ServerEvent);
  const [listed, gone] = [event(toMatch(loaded, null)), event(null)];
  for (const watcher of watchers) {
    if (!hiddenIds.has(watcher.playerId)) {
      watcher.send(shownTo.has(watcher) ? listed : gone);
    }
  }
}

/** The latest feed update of each match. They run in turn, or a slow read could put a taken seat back in the feed. */
const updating = new Map<string, Promise<void>>();

export async function onMatchSignal(
  signal: Signal,
  hub: Hub,
  db: Db,
): Promise<void> {
  if (signal.kind !== 'match') {
    return;
  }
  const {matchId} = signal;
  for (const playerId of signal.playerIds) {
    hub.toPlayer(playerId, {type: 'match', matchId});
  }
  const update = Promise.allSettled([updating.get(matchId)]).then(() =>
    updateFeeds(signal, hub, db),
  );
  updating.set(matchId, update);
  await update.finally(
    () => updating.get(matchId) === update && updating.delete(matchId),
  );
}
