// Tells sockets of changes to matches, each as its reader may see it.
import {
  inFeed,
  maySee,
  orRefuse,
  plays,
  requestOf,
  topics,
  type Instant,
  type MatchEntry,
  type ServerEvent,
} from '@steka/core';
import {and, eq} from 'drizzle-orm';
import {
  idsOf,
  type Db,
  type Hub,
  type Signal,
  type Tell,
} from '../platform/index.ts';
import {playersHiddenFrom} from '../players/visibility.ts';
import {matchSides} from '../tables/index.ts';
import {loadMatches, type LoadedMatch} from './load.ts';
import {toMatchDetail} from './views.ts';

export function topicsOf(match: MatchEntry): string[] {
  const feeds = inFeed(match)
    ? [topics.everyPost, topics.city(match.cityId), topics.hall(match.hallId)]
    : [];
  return [topics.match(match.id), ...feeds];
}

function hasPart(loaded: LoadedMatch, playerId: string | null): boolean {
  return (
    plays(loaded.match, playerId) ||
    requestOf(loaded, playerId) !== undefined ||
    (playerId !== null && playerId === loaded.match.challengedId)
  );
}

/** Reads the match once, and only if there is someone to tell. */
function newsOf(
  db: Db,
  now: Instant,
  matchId: string,
  concernedIds: string[],
): Tell {
  let reading: ReturnType<typeof read> | undefined;
  async function read() {
    const loaded = orRefuse((await loadMatches(db, [matchId]))[0], 'notFound');
    const {match, people} = loaded;
    const hidden = await playersHiddenFrom(db, idsOf(people));
    function eventFor(viewerId: string | null): string | null {
      const hiddenIds = hidden.get(viewerId) ?? [];
      const seen = maySee(match, viewerId, hiddenIds);
      const concernsReader = concernedIds.some(id => id === viewerId);
      const event: ServerEvent = {
        type: 'match',
        matchId,
        revision: match.revision,
        match: seen
          ? toMatchDetail({...loaded, hiddenIds}, viewerId, now)
          : null,
        concernsReader,
      };
      return seen || concernsReader ? JSON.stringify(event) : null;
    }
    // Onlookers all see the same, so it is encoded once.
    const forOnlookers = eventFor(null);
    return (viewerId: string | null) =>
      hasPart(loaded, viewerId) ||
      hidden.has(viewerId) ||
      concernedIds.some(id => id === viewerId)
        ? eventFor(viewerId)
        : forOnlookers;
  }
  return async watchers => {
    const eventOf = watchers.length > 0 ? await (reading ??= read()) : null;
    for (const watcher of watchers) {
      const event = eventOf?.(watcher.playerId);
      if (event) {
        watcher.send(event);
      }
    }
  };
}

/** A name or a category stands on every match of its player, though no match has changed. */
async function tellOfProfile(
  db: Db,
  now: Instant,
  hub: Hub,
  playerId: string,
): Promise<void> {
  const theirs = eq(matchSides.playerId, playerId);
  const rivals = await db
    .selectDistinct({id: matchSides.opponentId})
    .from(matchSides)
    .where(theirs);
  for (const id of [playerId, ...rivals.flatMap(rival => rival.id ?? [])]) {
    hub.toPlayer(id, {type: 'refresh'});
  }
  const upcoming = await db
    .select({id: matchSides.matchId})
    .from(matchSides)
    .where(and(theirs, eq(matchSides.section, 'upcoming')));
  for (const {match, requests} of await loadMatches(db, idsOf(upcoming))) {
    const askerIds = requests.map(request => request.playerId);
    await hub.announce(
      topicsOf(match),
      [...askerIds, match.challengedId ?? playerId],
      newsOf(db, now, match.id, []),
    );
  }
}

export async function onMatchSignal(
  signal: Signal,
  hub: Hub,
  db: Db,
  now: Instant,
): Promise<void> {
  if (signal.kind === 'profile') {
    await tellOfProfile(db, now, hub, signal.playerId);
  } else if (signal.kind === 'match') {
    await hub.announce(
      signal.topics,
      signal.playerIds,
      newsOf(db, now, signal.matchId, signal.minor ? [] : signal.playerIds),
    );
  }
}
