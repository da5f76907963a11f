import {days, toIso} from '@steka/core';
import {eq} from 'drizzle-orm';
import {beforeAll, describe, expect, test} from 'vitest';
import {addSampleHalls} from '../../src/halls/seed.ts';
import {
  checkIns,
  hallCorrections,
  hallStars,
  hallSuggestions,
} from '../../src/tables/index.ts';
import type {Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';
import {facts, reason} from './entries.ts';

const server = useServer({frozen: true});
const nowhere = '00000000-0000-4000-8000-000000000000';

test('137 samples fill the 50 cities: by themselves only on the embedded engine, and only once', async () => {
  const embedded = server.store.engine.name === 'embedded';
  expect(await addSampleHalls(server.db)).toBe(embedded ? 0 : 137);
  await server.restart();

  const cities = (await server.guest.call('cities')).items;
  const {items, next} = await server.guest.call('halls');
  expect([cities.length, items.length, next]).toEqual([50, 137, null]);
  expect(new Set(items.map(hall => hall.cityId))).toEqual(
    new Set(cities.map(city => city.id)),
  );
  for (const hall of items) {
    expect(hall).toMatchObject({
      name: expect.stringMatching(/^Sample Hall \d+$/),
      sample: true,
      links: [],
    });
  }
  expect(items.map(hall => hall.tablesCarom)).toEqual(
    expect.arrayContaining([null, 0, 2]),
  );
});

test('a city lists its own halls; a retired one leaves the list and keeps its page', async () => {
  const listed = await server.hall({cityId: 'kos'});
  const retired = await server.hall({cityId: 'kos', retired: true});
  const {items} = await server.guest.call('halls', {cityId: 'kos'});
  expect(items.filter(hall => !hall.sample).map(hall => hall.id)).toEqual([
    listed.id,
  ]);
  expect(await server.guest.call('hall', {id: retired.id})).toMatchObject({
    retired: true,
  });

  const player = await server.player();
  for (const name of ['starHall', 'checkIn'] as const) {
    expect(await player.refusal(name, retired)).toMatchObject({
      code: 'hallRetired',
    });
  }
});

test('a star is one player’s own, and may be set or removed twice', async () => {
  const [{id}, ana, ben] = await Promise.all([
    server.hall(),
    server.player(),
    server.player(),
  ]);
  await ana.call('starHall', {id});
  await ana.call('starHall', {id});
  await ben.call('unstarHall', {id});
  const starred = (await ana.call('halls')).items.filter(hall => hall.starred);
  expect(starred.map(hall => hall.id)).toEqual([id]);
  expect((await ben.call('hall', {id})).starred).toBe(false);
  expect((await server.guest.call('hall', {id})).starred).toBe(false);

  await ana.call('unstarHall', {id});
  expect((await ana.call('hall', {id})).starred).toBe(false);
});

test('the 201st star is refused', async () => {
  const player = await server.player();
  const halls = await Promise.all(
    Array.from({length: 201}, () => server.hall()),
  );
  await server.db
    .insert(hallStars)
    .values(
      halls.slice(1).map(hall => ({hallId: hall.id, playerId: player.id})),
    );
  await player.call('starHall', {id: halls[1]!.id});
  expect(await player.refusal('starHall', {id: halls[0]!.id})).toMatchObject({
    status: 429,
    params: {max: 200},
  });
});

test('check-in is judged on the server and stores only the hall and the time', async () => {
  const [{id, lat, lng}, ana, ben] = await Promise.all([
    server.hall(),
    server.player(),
    server.player(),
  ]);
  expect(
    await ana.refusal('checkIn', {id, lat: lat + 0.00181, lng}),
  ).toMatchObject({status: 409, code: 'tooFarToCheckIn'});
  expect(await ana.refusal('checkIn', {id, lat: 91, lng})).toMatchObject({
    status: 422,
    field: 'lat',
  });

  await ana.call('checkIn', {id, lat: lat + 0.00179, lng});
  expect(
    await server.db
      .select()
      .from(checkIns)
      .where(eq(checkIns.playerId, ana.id)),
  ).toEqual([
    {
      id: expect.any(String),
      playerId: ana.id,
      hallId: id,
      at: server.now(),
      ended: false,
    },
  ]);
  expect((await ana.call('hall', {id})).checkedInAt).toBe(toIso(server.now()));
  expect((await ben.call('hall', {id})).checkedInAt).toBeNull();
});

test('a check-in holds at one hall at a time, and undoing it erases it', async () => {
  const [first, second, ana] = await Promise.all([
    server.hall(),
    server.hall(),
    server.player(),
  ]);
  const holds = () =>
    Promise.all(
      [first, second].map(
        async ({id}) => !!(await ana.call('hall', {id})).checkedInAt,
      ),
    );
  await ana.call('checkIn', first);
  await ana.call('checkIn', second);
  expect(await holds()).toEqual([false, true]);

  await ana.call('undoCheckIn', second);
  expect(await holds()).toEqual([false, false]);
  expect(
    await server.db
      .select()
      .from(checkIns)
      .where(eq(checkIns.playerId, ana.id)),
  ).toMatchObject([{hallId: first.id}]);
});

test.each(['starHall', 'unstarHall', 'checkIn', 'suggestCorrection'] as const)(
  '%s needs a player and a hall',
  async name => {
    const input = {
      id: nowhere,
      lat: 38,
      lng: 23,
      field: 'name',
      proposed: 'New',
    };
    expect((await server.guest.refusal(name, input)).status).toBe(401);
    expect((await (await server.player()).refusal(name, input)).status).toBe(
      404,
    );
  },
);

test('a player may suggest 50 corrections a day', async () => {
  const [{id}, player] = await Promise.all([server.hall(), server.player()]);
  const correction = {id, field: 'hours', proposed: 'Opens at five'} as const;
  await Promise.all(
    Array.from({length: 50}, () =>
      player.call('suggestCorrection', correction),
    ),
  );
  expect((await player.refusal('suggestCorrection', correction)).status).toBe(
    429,
  );
  server.jump(days(1));
  expect(await player.call('suggestCorrection', correction)).toHaveProperty(
    'id',
  );
});

test('deleting an account removes its stars, check-ins and corrections, and nobody else’s', async () => {
  const [hall, ana, ben] = await Promise.all([
    server.hall(),
    server.player(),
    server.player(),
  ]);
  for (const player of [ana, ben]) {
    await player.call('starHall', {id: hall.id});
    await player.call('checkIn', {id: hall.id, lat: hall.lat, lng: hall.lng});
    await player.call('suggestCorrection', {
      id: hall.id,
      field: 'name',
      proposed: 'New',
    });
  }
  await ana.call('deleteAccount', {password: ana.password});
  for (const table of [hallStars, checkIns, hallCorrections]) {
    const left = await server.db
      .select({playerId: table.playerId})
      .from(table)
      .where(eq(table.hallId, hall.id));
    expect(left).toEqual([{playerId: ben.id}]);
  }
});

describe('a missing hall', () => {
  let staff: Player;
  let player: Player;
  beforeAll(async () => {
    [staff, player] = await Promise.all([server.moderator(), server.player()]);
  });
  const listed = async () => (await server.guest.call('halls')).items;
  const missing = {name: 'Unlisted', cityId: 'volos'};
  const position = {lat: 39.36, lng: 22.94};
  const queue = async () => (await staff.call('hallSuggestions')).items;
  const latestNotice = async (reader: Player) =>
    (await reader.call('myNotices')).items[0];

  test.each([
    [{address: ' '}, 'hallNeedsPlace'],
    [{position: {lat: 52, lng: 13}}, 'outsideGreece'],
    [{position, cityId: 'atlantis'}, 'unknownHallCity'],
  ])('with %j is refused', async (given, code) => {
    expect(
      await player.refusal('suggestHall', {...missing, ...given}),
    ).toMatchObject({code});
  });

  test('waits once for each player, becomes one hall, and each of them is told', async () => {
    const other = await server.player();
    const before = (await staff.call('staffQueues')).corrections;
    await player.call('suggestHall', {...missing, address: 'Made-up Street 1'});
    server.jump(1000);
    await other.call('suggestHall', {...missing, address: 'Made-up Street 1'});
    await player.call('suggestHall', {...missing, position});
    const waiting = await queue();
    expect(waiting).toMatchObject([{position}, {position: null}]);
    expect((await staff.call('staffQueues')).corrections).toBe(before + 2);

    for (const {id} of waiting) {
      await staff.call('acceptHallSuggestion', {...facts('Unlisted'), id});
    }
    const halls = (await listed()).filter(({name}) => name === 'Unlisted');
    expect(halls).toHaveLength(1);
    for (const reader of [player, other]) {
      expect(await latestNotice(reader)).toMatchObject({
        kind: 'hallListed',
        detail: halls[0]!.id,
      });
    }
    expect(
      await server.db
        .select({position: hallSuggestions.position})
        .from(hallSuggestions),
    ).toEqual([{position: null}, {position: null}]);
  });

  test('that is rejected adds no hall, and leaves with its player’s account', async () => {
    const leaver = await server.player();
    await leaver.call('suggestHall', {...missing, position});
    const {id} = (await queue())[0]!;
    await staff.call('rejectHallSuggestion', {id, reason});
    expect(await latestNotice(leaver)).toMatchObject({kind: 'hallNotListed'});
    expect(
      await staff.refusal('acceptHallSuggestion', {...facts('Too late'), id}),
    ).toMatchObject({code: 'correctionClosed'});
    expect((await listed()).map(({name}) => name)).not.toContain('Too late');

    await leaver.call('deleteAccount', {password: leaver.password});
    expect(
      await server.db.$count(hallSuggestions, eq(hallSuggestions.id, id)),
    ).toBe(0);
  });
});
