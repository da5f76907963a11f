import {days, toIso} from '@steka/core';
import {eq} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {addSampleHalls} from '../../src/halls/seed.ts';
import {checkIns, hallCorrections, hallStars} from '../../src/tables/index.ts';
import {useServer} from '../support/useServer.ts';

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
    {id: expect.any(String), playerId: ana.id, hallId: id, at: server.now()},
  ]);
  expect((await ana.call('hall', {id})).checkedInAt).toBe(toIso(server.now()));
  expect((await ben.call('hall', {id})).checkedInAt).toBeNull();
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
  expect(await player.call('suggestCorrection', correction)).toEqual({});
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
