import {minutes} from '@steka/core';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {indexName} from '../../src/players/nameIndex.ts';
import {nameKeys, players} from '../../src/tables/index.ts';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';
import {ids} from '../support/reads.ts';

const server = useServer();
const {logWin, pair} = gamesOn(server);

test('finds the start of any word, across scripts, and never the caller', async () => {
  const me = await server.player({displayName: 'Χρήστος Άλλος'});
  const {id} = await server.player({displayName: 'Χρήστος Παπαδάκης'});
  for (const q of ['χρη', 'ΧΡΗΣ', 'xristos', 'christos', 'papad', 'παπ xri']) {
    expect(ids(await me.call('searchPlayers', {q})), q).toEqual([id]);
  }
  for (const q of ['στος', 'χρη νικ', '%', '.*', "');--"]) {
    expect(ids(await me.call('searchPlayers', {q})), q).toEqual([]);
  }
});

test('follows a change of name', async () => {
  const me = await server.player();
  const other = await server.player({displayName: 'Ορέστης'});
  await other.call('editProfile', {displayName: 'Πυλάδης'});
  expect(ids(await me.call('searchPlayers', {q: 'orest'}))).toEqual([]);
  expect(ids(await me.call('searchPlayers', {q: 'pylad'}))).toEqual([other.id]);
});

test('a name stored with an older release’s keys gets today’s', async () => {
  const me = await server.player();
  const {id} = await server.player({displayName: 'Ηλίας'});
  const found = async (q: string) => ids(await me.call('searchPlayers', {q}));
  await server.db.delete(nameKeys).where(eq(nameKeys.playerId, id));
  await server.db
    .insert(nameKeys)
    .values({key: 'ilias', playerId: id, allKeys: ' ilias'});
  expect([await found('ilias'), await found('elias')]).toEqual([[id], []]);
  await server.advance(minutes(10));
  await server.settle();
  expect([await found('ilias'), await found('elias')]).toEqual([[id], [id]]);
});

test('pages list each player once, followed players first', async () => {
  const me = await server.player();
  const names = ['Βασίλης Βήτα', 'Vasilis', 'Basilis Βασιλείου'];
  const rows = await server.db
    .insert(players)
    .values(
      Array.from({length: 66}, (_, index) => ({
        displayName: names[index % 3]!,
        cityId: 'athens',
        category: 'C' as const,
        locale: 'el' as const,
        createdAt: 0,
      })),
    )
    .returning();
  for (const [index, {id, displayName}] of rows.entries()) {
    await server.store.transaction(tx => indexName(tx, id, displayName));
    if (index < 22) {
      await me.call('follow', {id});
    }
  }
  const found = [];
  let cursor: string | undefined;
  do {
    const page = await me.call('searchPlayers', {q: 'basil', cursor});
    found.push(...page.items);
    cursor = page.next ?? undefined;
  } while (cursor);
  expect(ids({items: found}).sort()).toEqual(ids({items: rows}).sort());
  expect(found.map(player => player.following)).toEqual(
    rows.map((_, index) => index < 22),
  );
  expect(await me.refusal('searchPlayers', {cursor: 'forged'})).toMatchObject({
    field: 'cursor',
  });
});

test('with no text, offers followed players and then recent opponents', async () => {
  const [me, friend] = await pair();
  const [earlier, later] = await pair();
  const hall = await server.hall();
  for (const opponent of [earlier, later, friend]) {
    await logWin(me, opponent, hall.id);
  }
  await me.call('follow', {id: friend.id});
  expect(ids(await me.call('searchPlayers'))).toEqual([
    friend.id,
    later.id,
    earlier.id,
  ]);
});
