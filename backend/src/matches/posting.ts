import {randomUUID} from 'node:crypto';
import {
  days,
  draftLog,
  draftPost,
  editPost,
  enforce,
  found,
  limits,
  play,
  publishLog,
  publishPost,
  windows,
  type LoggedGame,
  type MatchSource,
  type Post,
  type Turn,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, setTimer, type Work} from '../platform/index.ts';
import {
  activePlayer,
  lockPlayers,
  type LockedPlayer,
  type LockedPlayers,
} from '../players/locks.ts';
import {visibleTo} from '../players/visibility.ts';
import {screen} from '../screening/index.ts';
import {commit, openAs} from './moves.ts';
import {storeTurn} from './store.ts';

const host = sql.placeholder('hostId');
const opponent = sql`${sql.placeholder('opponentId')}::uuid`;

interface Surroundings {
  /** Null where no listed hall has that id. */
  cityId: string | null;
  opponentVisible: boolean;
  openPosts: number;
}

const loadSurroundings = prepared<
  {hostId: string; hallId: string; opponentId: string | null},
  Surroundings
>(
  'post_surroundings',
  sql`select (select city_id from halls where id = ${sql.placeholder('hallId')} and not retired) as "cityId",
    ${visibleTo(host, opponent)} as "opponentVisible",
    (select count(*) from match_sides where player_id = ${host} and section = 'upcoming' and opponent_id is null) as "openPosts"`,
);

const countLogged = prepared<
  {hostId: string; opponentId: string; since: number; playedSince: number},
  {count: number}
>(
  'count_logged',
  sql`select count(*) from match_sides s join matches m on m.id = s.match_id
    where s.player_id = ${host} and s.opponent_id = ${opponent} and s.start_at >= ${sql.placeholder('playedSince')}
      and m.source = 'logged' and m.created_at > ${sql.placeholder('since')}`,
);

async function surroundingsOf(
  work: Work,
  hostId: string,
  hallId: string,
  opponentId: string | null,
): Promise<Surroundings> {
  return found(
    (await loadSurroundings(work.db, {hostId, hallId, opponentId}))[0],
    'serverError',
  );
}

function listedCity({cityId}: Surroundings): string {
  enforce(cityId ? null : {code: 'unknownHall', field: 'hallId'});
  return found(cityId, 'unknownHall');
}

/** A blocked player is as absent as one who never was. */
function reachableOpponent(
  locked: LockedPlayers,
  opponentId: string,
  {opponentVisible}: Surroundings,
): LockedPlayer {
  const player = locked.get(opponentId);
  return found(
    opponentVisible && !player?.deleted && !player?.suspended ? player : null,
    'notFound',
  );
}

export async function createPost(
  work: Work,
  hostId: string,
  post: Post,
  source: MatchSource,
): Promise<Turn> {
  const {now} = work;
  const challengedId = post.challengedId ?? null;
  screen({note: post.note, targetText: post.targetText});
  const locked = await lockPlayers(
    work,
    challengedId ? [hostId, challengedId] : [hostId],
  );
  activePlayer(locked, hostId);
  const surroundings = await surroundingsOf(
    work,
    hostId,
    post.hallId,
    challengedId,
  );
  if (challengedId) {
    reachableOpponent(locked, challengedId, surroundings);
  }
  enforce(
    surroundings.openPosts >= limits.openPosts
      ? {code: 'tooManyPosts', params: {max: limits.openPosts}}
      : null,
  );

  const draft = draftPost(
    {id: randomUUID(), hostId, source},
    {...post, cityId: listedCity(surroundings)},
    now,
  );
  const turn = play(draft, now, publishPost);
  await storeTurn(work, null, turn);
  if (!challengedId) {
    // Telling those who starred the hall is left to a timer, so that posting is as quick in a popular hall.
    await setTimer(work, 'announce', turn.match.id, now);
  }
  return turn;
}

export async function changePost(
  work: Work,
  hostId: string,
  matchId: string,
  post: Post,
): Promise<Turn> {
  screen({note: post.note, targetText: post.targetText});
  const [locked, file] = await openAs(work, hostId, matchId);
  const sameHall = post.hallId === file.match.hallId;
  const cityId = sameHall
    ? file.match.cityId
    : listedCity(await surroundingsOf(work, hostId, post.hallId, null));
  return commit(
    work,
    locked,
    file,
    play(file, work.now, turn => editPost(turn, hostId, {...post, cityId})),
  );
}

export async function logGame(
  work: Work,
  hostId: string,
  game: LoggedGame,
): Promise<Turn> {
  const {db, now} = work;
  const {opponentId} = game;
  screen({targetText: game.targetText});
  const locked = await lockPlayers(work, [hostId, opponentId]);
  const hostCategory = activePlayer(locked, hostId).category;
  const surroundings = await surroundingsOf(
    work,
    hostId,
    game.hallId,
    opponentId,
  );
  const opponentCategory = reachableOpponent(
    locked,
    opponentId,
    surroundings,
  ).category;

  const since = now - days(1);
  const max = limits.loggedPerPairPerDay;
  const [logged] = await countLogged(db, {
    hostId,
    opponentId,
    since,
    playedSince: since - windows.logBack,
  });
  enforce(
    (logged?.count ?? 0) >= max ? {code: 'tooManyLogged', params: {max}} : null,
  );

  const origin = {
    id: randomUUID(),
    hostId,
    cityId: listedCity(surroundings),
    hostCategory,
    opponentCategory,
  };
  const turn = play(draftLog(origin, game, now), now, draft =>
    publishLog(draft, game),
  );
  await storeTurn(work, null, turn);
  return turn;
}
