import {days, limits, minutes} from '@steka/core';
import {sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import type {Client} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';

const server = useServer();
const {logWin, pair, players: newPlayers, postOpen} = gamesOn(server);

async function rankingsOf(viewer: Client) {
  const {halls, players} = await viewer.call('rankings');
  return {
    halls: halls.map(({hall, matches}) => [hall.id, matches]),
    players: players.map(({player, matches}) => [player.id, matches]),
  };
}

test('count the completed matches of 30 days, without blocked or deleted players', async () => {
  const [busy, quiet] = [await server.hall(), await server.hall()];
  const [anna, boris] = await pair();
  const clio = await server.player();
  await logWin(clio, boris, quiet.id);
  await server.advance(days(30));
  await logWin(anna, boris, busy.id);
  await logWin(boris, anna, busy.id);
  await logWin(anna, clio, quiet.id);
  await clio.call('claimMatch', {
    id: (await postOpen(boris, {hallId: quiet.id})).id,
  });

  const halls = [
    [busy.id, 2],
    [quiet.id, 1],
  ];
  expect(await rankingsOf(server.guest)).toEqual({
    halls,
    players: [
      [anna.id, 3],
      [boris.id, 2],
      [clio.id, 1],
    ],
  });
  await anna.call('block', {id: clio.id});
  await boris.call('deleteAccount', {password: boris.password});
  expect(await rankingsOf(clio)).toEqual({halls, players: [[clio.id, 1]]});
});

test('large counts are kept for five minutes, but a block applies at once', async () => {
  await server.advance(days(31));
  const hall = await server.hall();
  const [anna, boris] = await pair();
  const {id} = await logWin(anna, boris, hall.id);
  await server.db.execute(sql`with copies as (
      insert into matches (id, host_id, discipline, game, target_kind, hall_id, city_id, start_at, mode, cat_min, cat_max, state, source, created_at, opponent_id)
      select gen_random_uuid(), host_id, discipline, game, target_kind, hall_id, city_id, start_at, mode, cat_min, cat_max, state, source, 0, opponent_id
      from matches, generate_series(1, 499) where id = ${id} returning id)
    insert into match_sides (match_id, player_id, opponent_id, discipline, hall_id, start_at, booked, awaiting, outcome)
    select copies.id, player_id, opponent_id, discipline, hall_id, start_at, false, false, outcome
    from copies, match_sides where match_id = ${id}`);
  expect((await rankingsOf(anna)).halls).toEqual([[hall.id, 500]]);

  await logWin(anna, boris, hall.id);
  await anna.call('block', {id: boris.id});
  expect((await rankingsOf(anna)).players).toEqual([[anna.id, 500]]);
  await server.advance(minutes(5));
  expect((await rankingsOf(anna)).players).toEqual([[anna.id, 501]]);
});

test('a player has their own place, also beyond the list', async () => {
  await server.advance(days(31));
  const [leader, late] = await pair();
  const regulars = await newPlayers(limits.rankingRows);
  for (const [index, regular] of regulars.entries()) {
    await logWin(regular, regulars.at(index - 1)!);
  }
  const mine = async (viewer: Client) => (await viewer.call('rankings')).mine;
  expect([await mine(late), await mine(server.guest)]).toEqual([null, null]);

  await logWin(leader, late);
  await logWin(leader, regulars[0]!);
  await logWin(leader, regulars[1]!);
  expect(await mine(leader)).toEqual({place: 1, matches: 3});
  expect(await mine(regulars[2]!)).toEqual({place: 4, matches: 2});
  expect(await mine(late)).toEqual({place: limits.rankingRows + 2, matches: 1});
});
