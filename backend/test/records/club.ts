import {
  hours,
  minutes,
  type Api,
  type InputOf,
  type ScoreInput,
} from '@steka/core';
import type {Player, TestServer} from '../support/index.ts';

type Terms = Partial<InputOf<Api['postMatch']>>;
type Decision = Omit<InputOf<Api['decideCase']>, 'id' | 'version' | 'reason'>;

export const caromTo30 = {
  game: '3cushion',
  targetKind: 'points',
  targetValue: 30,
} as const;

/** Takes matches through the API as far as a test of records or cases needs them. */
export function club(server: TestServer) {
  let home: Promise<{id: string}> | undefined;
  const hallId = async () => (await (home ??= server.hall())).id;

  /** A race to 5 that is agreed and starts in 20 minutes, unless the terms say otherwise. */
  async function arrange(host: Player, opponent: Player, terms: Terms = {}) {
    const {id} = await host.call('postMatch', {
      game: '9ball',
      targetKind: 'race',
      targetValue: 5,
      hallId: await hallId(),
      startAt: server.in(minutes(20)),
      mode: 'direct',
      challengedId: opponent.id,
      ...terms,
    });
    await opponent.call('claimMatch', {id});
    return id;
  }

  /** Moves the clock until such a match has been played. */
  async function start(host: Player, opponent: Player, terms?: Terms) {
    const id = await arrange(host, opponent, terms);
    await server.advance(hours(3));
    return id;
  }

  /** The host wins 5-3 and the opponent confirms it. */
  async function play(
    host: Player,
    opponent: Player,
    score?: Partial<ScoreInput>,
    terms?: Terms,
  ) {
    const id = await start(host, opponent, terms);
    const {version} = await host.call('reportResult', {
      id,
      ...hostWins(host),
      ...score,
    });
    await opponent.call('confirmResult', {id, version});
    return id;
  }

  /** The host reports 5-3; the opponent says that it was 4-5. */
  async function dispute(host: Player, opponent: Player) {
    const id = await start(host, opponent);
    const {version} = await host.call('reportResult', {id, ...hostWins(host)});
    await opponent.call('disputeResult', {
      id,
      version,
      reason: 'I won the last frame',
      counter: {winnerId: opponent.id, scoreHost: 4, scoreOpp: 5},
    });
    return id;
  }

  /** The host reports that the opponent did not come. */
  async function accuse(host: Player, opponent: Player) {
    const id = await start(host, opponent);
    await host.call('reportNoShow', {id});
    return id;
  }

  async function decide(
    moderator: Player,
    id: string,
    decision: Decision,
    reason = 'As the evidence shows',
  ) {
    const {version} = await moderator.call('staffCase', {id});
    await moderator.call('decideCase', {id, version, reason, ...decision});
  }

  return {
    hallId,
    arrange,
    start,
    play,
    dispute,
    accuse,
    decide,
    card: ({id}: Player) => server.guest.call('player', {id}),
    pair: async () => [await server.player(), await server.player()] as const,
  };
}

const hostWins = (host: Player) => ({
  winnerId: host.id,
  scoreHost: 5,
  scoreOpp: 3,
});

/** Follows `next` to the end of a list. */
export async function allPages<Item>(
  load: (cursor?: string) => Promise<{items: Item[]; next: string | null}>,
) {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await load(cursor);
    items.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  return items;
}

/** The badges, titles and marks that a player has been told of. */
export const honoursOf = async (player: Player) =>
  (await allPages(cursor => player.call('myNotices', {cursor})))
    .filter(notice => notice.kind.endsWith('Earned'))
    .map(notice => notice.detail ?? notice.kind)
    .sort();
