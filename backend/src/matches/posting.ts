import {randomUUID} from 'node:crypto';
import {
  draftPost,
  editPost,
  enforce,
  orRefuse,
  limits,
  applyCommand,
  publishPost,
  type MatchSource,
  type Post,
  type MatchUpdate,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {prepared, type Transaction} from '../platform/index.ts';
import {
  activePlayer,
  lockPlayers,
  type LockedPlayer,
  type LockedPlayers,
} from '../players/locks.ts';
import {visibleTo} from '../players/visibility.ts';
import {screen} from '../screening/index.ts';
import {commit, openAs} from './commands.ts';
import {limitPost, type OpenPost} from './limits.ts';
import {storeUpdate} from './store.ts';

const host = sql.placeholder('hostId');
const opponent = sql`${sql.placeholder('opponentId')}::uuid`;

interface PostChecks {
  /** Null where no listed hall has that id. */
  cityId: string | null;
  opponentVisible: boolean;
  openPosts: OpenPost[];
}

// One prepared statement, since every post runs it under its host's lock.
const loadPostChecks = prepared<
  {hostId: string; hallId: string; opponentId: string | null},
  PostChecks
>(
  'post_checks',
  sql`select (select city_id from halls where id = ${sql.placeholder('hallId')} and not retired for key share) as "cityId",
    ${visibleTo(host, opponent)} as "opponentVisible",
    (select coalesce(json_agg(post), '[]') from (
      select m.id, m.mode, m.start_at as "startAt", m.live_until as "liveUntil" from match_sides s join matches m on m.id = s.match_id
      where s.player_id = ${host} and s.section = 'upcoming' and s.opponent_id is null) post) as "openPosts"`,
);

export async function postChecksOf(
  tx: Transaction,
  hostId: string,
  hallId: string,
  opponentId: string | null,
): Promise<PostChecks> {
  return orRefuse(
    (await loadPostChecks(tx.db, {hostId, hallId, opponentId}))[0],
    'serverError',
  );
}

export function listedCity({cityId}: PostChecks): string {
  enforce(cityId ? null : {code: 'unknownHall', field: 'hallId'});
  return orRefuse(cityId, 'unknownHall');
}

/** A blocked player is as absent as one who never was. */
export function reachableOpponent(
  locked: LockedPlayers,
  opponentId: string,
  {opponentVisible}: PostChecks,
): LockedPlayer {
  const player = locked.get(opponentId);
  return orRefuse(
    opponentVisible && !player?.deleted && !player?.suspended ? player : null,
    'notFound',
  );
}

export async function createPost(
  tx: Transaction,
  hostId: string,
  post: Post,
  source: MatchSource,
): Promise<MatchUpdate> {
  const {now} = tx;
  const challengedId = post.challengedId ?? null;
  screen({note: post.note, targetText: post.targetText});
  const [locked, checks] = await Promise.all([
    lockPlayers(tx, challengedId ? [hostId, challengedId] : [hostId]),
    postChecksOf(tx, hostId, post.hallId, challengedId),
  ]);
  activePlayer(locked, hostId);
  if (challengedId) {
    reachableOpponent(locked, challengedId, checks);
  }
  enforce(
    checks.openPosts.length >= limits.openPosts
      ? {code: 'tooManyPosts', params: {max: limits.openPosts}}
      : null,
  );

  const draft = draftPost(
    {id: randomUUID(), hostId, source},
    {...post, cityId: listedCity(checks)},
    now,
  );
  const update = applyCommand(draft, now, publishPost);
  await limitPost(tx, update.match, null, checks.openPosts);
  await storeUpdate(tx, null, update);
  return update;
}

export async function changePost(
  tx: Transaction,
  hostId: string,
  matchId: string,
  post: Post,
): Promise<MatchUpdate> {
  screen({note: post.note, targetText: post.targetText});
  const [locked, whole] = await openAs(tx, hostId, matchId);
  const checks = await postChecksOf(tx, hostId, post.hallId, null);
  const sameHall = post.hallId === whole.match.hallId;
  const cityId = sameHall ? whole.match.cityId : listedCity(checks);
  const edited = applyCommand(whole, tx.now, update =>
    editPost(update, hostId, {...post, cityId}),
  );
  await limitPost(tx, edited.match, whole.match, checks.openPosts);
  return commit(tx, locked, whole, edited);
}
