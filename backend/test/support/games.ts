import {
  days,
  hours,
  minutes,
  type Api,
  type InputOf,
  type ScoreInput,
} from '@steka/core';
import type {Player} from './client.ts';
import type {TestServer} from './server.ts';

export type Terms = Partial<InputOf<Api['postMatch']>>;
type Decision = Omit<InputOf<Api['decideCase']>, 'id' | 'version' | 'reason'>;

export const raceToFive = {
  game: '9ball',
  targetKind: 'race',
  targetValue: 5,
} as const;

export const caromTo30 = {
  game: '3cushion',
  targetKind: 'points',
  targetValue: 30,
} as const;

/** The input of an open post, three days ahead. */
export const plainPost = (server: TestServer, hallId: string) =>
  ({...raceToFive, mode: 'open', hallId, startAt: server.in(days(3))}) as const;

export const handicap = {
  game: '3cushion',
  targetKind: 'custom',
  distanceHost: 7,
  distanceOpp: 5,
  inningsLimit: 3,
} as const;
/** Stopped at the limit, where 5 of 7 loses to 4 of 5. */
export const sheet = {host: [2, 0, 3], opp: [1, 2, 1]};

export const win = (winner: {id: string}, scoreHost = 5, scoreOpp = 3) => ({
  winnerId: winner.id,
  scoreHost,
  scoreOpp,
});

/** Takes matches through the API as far as a test needs them, in a hall of their own unless the terms name one. */
export function gamesOn(server: TestServer) {
  let home: Promise<{id: string}> | undefined;
  const hallId = async () => (await (home ??= server.hall())).id;

  /** A race to 5 tomorrow, whose host picks the opponent. */
  const terms = async (changes: Terms = {}) => ({
    ...raceToFive,
    hallId: changes.hallId ?? (await hallId()),
    mode: 'pick' as const,
    startAt: server.in(days(1)),
    ...changes,
  });

  const post = async (host: Player, changes?: Terms) =>
    host.call('postMatch', await terms(changes));

  /** Posts a game that anyone may take, and waits until it has been announced. */
  async function postOpen(host: Player, changes?: Terms) {
    const match = await post(host, {mode: 'open', ...changes});
    await server.settle();
    return match;
  }

  async function seat(host: Player, joiner: Player, changes?: Terms) {
    const {id} = await post(host, {mode: 'open', ...changes});
    return joiner.call('claimMatch', {id});
  }

  /** An accepted challenge that starts in 20 minutes. Gives its id, as the steps below do. */
  async function arrange(host: Player, opponent: Player, changes?: Terms) {
    const {id} = await seat(host, opponent, {
      startAt: server.in(minutes(20)),
      mode: 'direct',
      challengedId: opponent.id,
      ...changes,
    });
    return id;
  }

  /** Moves the clock until such a match has been played. */
  async function start(host: Player, opponent: Player, changes?: Terms) {
    const id = await arrange(host, opponent, changes);
    await server.advance(hours(3));
    return id;
  }

  /** The host wins 5-3 and the opponent confirms it. */
  async function play(
    host: Player,
    opponent: Player,
    score?: Partial<ScoreInput>,
    changes?: Terms,
  ) {
    const id = await start(host, opponent, changes);
    const {version} = await host.call('reportResult', {
      id,
      ...win(host),
      ...score,
    });
    await opponent.call('confirmResult', {id, version});
    return id;
  }

  /** The host reports 5-3; the opponent says that it was 4-5. */
  async function dispute(host: Player, opponent: Player) {
    const id = await start(host, opponent);
    const {version} = await host.call('reportResult', {id, ...win(host)});
    await opponent.call('disputeResult', {
      id,
      version,
      reason: 'I won the last frame',
      counter: win(opponent, 4, 5),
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
    terms,
    post,
    postOpen,
    seat,
    arrange,
    start,
    play,
    dispute,
    accuse,
    decide,

    /** An open game that was taken and started 20 minutes ago. */
    async started(host: Player, joiner: Player, changes?: Terms) {
      const match = await seat(host, joiner, {
        startAt: server.in(minutes(20)),
        ...changes,
      });
      await server.advance(minutes(40));
      return match;
    },

    /** A logged and confirmed win, an hour old. It leaves the clock alone. */
    async logWin(winner: Player, loser: Player, atHall?: string) {
      const {id, result} = await winner.call('logGame', {
        ...raceToFive,
        ...win(winner),
        hallId: atHall ?? (await hallId()),
        opponentId: loser.id,
        another: true,
        startAt: server.in(-hours(1)),
      });
      return loser.call('confirmResult', {id, version: result!.version});
    },

    card: ({id}: Player) => server.guest.call('player', {id}),
    pair: () => Promise.all([server.player(), server.player()]),
    players: (count: number) =>
      Promise.all(Array.from({length: count}, () => server.player())),
  };
}
