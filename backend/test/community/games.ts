import {days, hours, type Api, type InputOf} from '@steka/core';
import type {Player, TestServer} from '../support/index.ts';

type Post = InputOf<Api['postMatch']>;

export const raceToFive = {
  game: '9ball',
  targetKind: 'race',
  targetValue: 5,
} as const;

export async function post(
  server: TestServer,
  host: Player,
  terms: Partial<Post> & {hallId: string},
) {
  const match = await host.call('postMatch', {
    ...raceToFive,
    mode: 'open',
    startAt: server.in(days(1)),
    ...terms,
  });
  await server.settle();
  return match;
}

/** A completed match, an hour old, that the first player won. */
export async function win(
  server: TestServer,
  winner: Player,
  loser: Player,
  hallId: string,
) {
  const {id, result} = await winner.call('logGame', {
    ...raceToFive,
    hallId,
    opponentId: loser.id,
    startAt: server.in(-hours(1)),
    winnerId: winner.id,
    scoreHost: 5,
    scoreOpp: 3,
  });
  return loser.call('confirmResult', {id, version: result!.version});
}

export async function noticesOf(player: Player) {
  return (await player.call('myNotices')).items.map(({kind, matchId}) => [
    kind,
    matchId,
  ]);
}

export async function isFollowing(player: Player, other: Player) {
  return (await player.call('player', {id: other.id})).following;
}

export const idsOf = ({items}: {items: {id: string}[]}) =>
  items.map(item => item.id);

export const twoPlayers = (server: TestServer) =>
  Promise.all([server.player(), server.player()]);
