import {readFileSync} from 'node:fs';
import {days, maxHallFileBytes} from '@steka/core';
import {and, eq} from 'drizzle-orm';
import {beforeAll, describe, expect, test} from 'vitest';
import {addSampleHalls} from '../../src/halls/seed.ts';
import {hallCorrections, staffActions} from '../../src/tables/index.ts';
import type {Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';
import {facts, reason} from './entries.ts';

const server = useServer();
let staff: Player;
let player: Player;
beforeAll(async () => {
  await addSampleHalls(server.db);
  [staff, player] = await Promise.all([server.moderator(), server.player()]);
});

const upload = (file: string | Buffer) => ({
  file: Buffer.from(file).toString('base64'),
  reason,
});
const greekExcel = readFileSync(
  new URL('files/greek-excel.csv', import.meta.url),
);
const listed = async () => (await server.guest.call('halls')).items;
const logOf = (hallId: string) =>
  server.db
    .select()
    .from(staffActions)
    .where(eq(staffActions.hallId, hallId))
    .orderBy(staffActions.at);
const postAt = (hallId: string) =>
  player.call('postMatch', {
    game: '9ball',
    targetKind: 'race',
    targetValue: 5,
    hallId,
    startAt: server.in(days(1)),
    mode: 'pick',
  });

describe('import', () => {
  test('a preview changes nothing, and neither does a file with one bad row', async () => {
    const before = await listed();
    expect(
      await staff.call('previewHallImport', upload(greekExcel)),
    ).toMatchObject({
      added: [{name: 'Δοκιμαστική Στέκα'}, {cityId: 'thessaloniki'}],
      retiredSamples: 137,
    });
    expect(
      await staff.refusal(
        'importHalls',
        upload(`${greekExcel}Bad;Atlantis;;38;23\r\n`),
      ),
    ).toMatchObject({status: 422, code: 'fileHasProblems'});
    expect(await listed()).toEqual(before);
  });

  test('a sample hall keeps its name', async () => {
    const [sample] = await listed();
    expect(
      await staff.refusal('editHall', {...sample, name: 'Real', reason}),
    ).toMatchObject({code: 'sampleKeepsName'});
  });

  test('two at once add each hall once and retire the samples; a match keeps its hall', async () => {
    const sample = (await listed())[0]!;
    const match = await postAt(sample.id);
    const reports = await Promise.all(
      [1, 2].map(() => staff.call('importHalls', upload(greekExcel))),
    );
    expect(reports.map(report => report.added.length).sort()).toEqual([0, 2]);

    await server.restart();
    expect((await listed()).map(hall => hall.sample)).toEqual([false, false]);
    expect(
      (await server.guest.call('match', {id: match.id})).hall,
    ).toMatchObject({name: sample.name, sample: true});
    await expect(postAt(sample.id)).rejects.toThrow(/unknownHall|hallRetired/);
    expect(await server.db.select().from(staffActions)).toContainEqual(
      expect.objectContaining({
        action: 'hallsImported',
        moderatorId: staff.id,
        reason,
      }),
    );
  });

  test('a large file goes in, and its export imports back unchanged', async () => {
    const rows = Array.from(
      {length: 1200},
      (_, n) =>
        `=Hall ${n};Larissa;39,${6000 + n};22,4;${'Long Street '.repeat(8)}`,
    );
    await staff.call(
      'importHalls',
      upload(['name;city;lat;lng;address', ...rows].join('\n')),
    );
    const {csv} = await staff.call('exportHalls');
    expect(csv).toContain(";'=Hall 1199;larissa;");
    expect(await staff.call('importHalls', upload(csv))).toMatchObject({
      added: [],
      changed: [],
      unchanged: 1202,
    });
  });

  test('a file over the limit is refused', async () => {
    const tooLarge = upload(Buffer.alloc(maxHallFileBytes * 1.1));
    expect((await staff.refusal('previewHallImport', tooLarge)).status).toBe(
      413,
    );
  });
});

describe('the editor', () => {
  test('adds, edits, retires and lists again, and logs who did it and why', async () => {
    const {id} = await staff.call('createHall', facts('Edited'));
    for (const retired of [false, true, false]) {
      server.jump(1000);
      await staff.call('editHall', {
        ...facts('Edited'),
        id,
        tablesPool: 0,
        retired,
      });
      expect(await server.guest.call('hall', {id})).toMatchObject({
        tablesPool: 0,
        retired,
      });
    }
    expect(await logOf(id)).toMatchObject(
      ['hallCreated', 'hallEdited', 'hallRetired', 'hallReopened'].map(
        action => ({action, moderatorId: staff.id, reason}),
      ),
    );
    expect(await staff.refusal('createHall', facts('EDITED'))).toMatchObject({
      status: 409,
      code: 'hallExists',
    });
    expect((await staff.call('hallPoster', {id})).url).toMatch(
      new RegExp(`^http://[^/]+/hall/${id}$`),
    );
  });

  test.each([
    [{cityId: 'atlantis'}, 'cityId'],
    [{lat: 22.94, lng: 39.36}, 'lat'],
    [{links: [{kind: 'website', url: 'javascript:alert(1)'}]}, 'links.0.url'],
    [{reason: ' '}, 'reason'],
  ])('refuses %j', async (change, field) => {
    expect(
      await staff.refusal('createHall', {...facts('Refused'), ...change}),
    ).toMatchObject({status: 422, field});
  });

  test('two editors of one hall keep each other’s changes, and the second to change one fact is told', async () => {
    const seen = await staff.call('createHall', facts('Shared'));
    const edit = (change: object) => ({...seen, ...change, seen, reason});
    await staff.call('editHall', edit({tablesPool: 11}));
    expect(await staff.call('editHall', edit({priceText: '9 €'}))).toEqual({
      ...seen,
      tablesPool: 11,
      priceText: '9 €',
    });
    expect(
      await staff.refusal('editHall', edit({tablesPool: 12, address: 'Lost'})),
    ).toMatchObject({
      code: 'hallChanged',
      field: 'tablesPool',
      params: {value: '11'},
    });
    expect(
      await staff.call('editHall', edit({tablesPool: 11, address: 'Kept'})),
    ).toMatchObject({tablesPool: 11, priceText: '9 €', address: 'Kept'});
  });

  test('open posts follow their hall to another city', async () => {
    const {id} = await staff.call('createHall', facts('Moving'));
    const match = await postAt(id);
    const feedOf = async (cityId: string) =>
      (await server.guest.call('feed', {cityId})).items.map(item => item.id);
    await staff.call('editHall', {...facts('Moving'), id, cityId: 'lamia'});
    expect([await feedOf('volos'), await feedOf('lamia')]).toEqual([
      [],
      [match.id],
    ]);

    await staff.call(
      'importHalls',
      upload('name;city;lat;lng\nMoving;Τρίκαλα;39,36;22,94'),
    );
    expect([await feedOf('lamia'), await feedOf('trikala')]).toEqual([
      [],
      [match.id],
    ]);
  });
});

test('corrections wait in pages, oldest first, and each is applied or rejected once', async () => {
  const {id: hallId} = await staff.call('createHall', facts('Corrected'));
  for (let n = 0; n < 22; n++) {
    server.jump(1000);
    await player.call('suggestCorrection', {
      id: hallId,
      field: 'tablesPool',
      proposed: `${n}`,
    });
  }
  const first = await staff.call('hallCorrections');
  const second = await staff.call('hallCorrections', {cursor: first.next!});
  expect(
    [...first.items, ...second.items].map(item => Number(item.proposed)),
  ).toEqual([...Array(22).keys()]);

  const [applied, rejected] = first.items.map(item => item.id) as [
    string,
    string,
  ];
  await staff.refusal('applyCorrection', {
    ...facts('Corrected'),
    id: applied,
    cityId: 'atlantis',
  });
  await staff.call('applyCorrection', {
    ...facts('Corrected'),
    id: applied,
    tablesPool: 9,
  });
  server.jump(1000);
  await staff.call('rejectCorrection', {id: rejected, reason});
  expect(
    await staff.refusal('applyCorrection', {
      ...facts('Corrected'),
      id: rejected,
    }),
  ).toMatchObject({status: 409, code: 'correctionClosed'});

  expect((await staff.call('hallCorrections')).items[0]).toMatchObject({
    proposed: '2',
    hall: {tablesPool: 9},
  });
  expect((await logOf(hallId)).map(entry => entry.action)).toEqual([
    'hallCreated',
    'correctionApplied',
    'correctionRejected',
  ]);
});

test('the log says what a correction came to', async () => {
  const hall = await staff.call('createHall', facts('Logged'));
  for (const retired of [false, true]) {
    server.jump(1000);
    await player.call('suggestCorrection', {
      id: hall.id,
      field: 'closed',
      proposed: 'Shut',
    });
    const [open] = await server.db
      .select()
      .from(hallCorrections)
      .where(
        and(
          eq(hallCorrections.hallId, hall.id),
          eq(hallCorrections.state, 'open'),
        ),
      );
    await staff.call('applyCorrection', {
      ...hall,
      id: open!.id,
      retired,
      seen: hall,
      reason,
    });
  }
  expect((await logOf(hall.id)).map(entry => entry.action)).toEqual([
    'hallCreated',
    'correctionUnchanged',
    'hallRetired',
  ]);
});

test('a phone number is stored as its digits, and stays through an edit that leaves it out', async () => {
  const {id} = await staff.call('createHall', {
    ...facts('Rung'),
    phone: '+30 24210 12345',
  });
  await staff.call('editHall', {...facts('Rung'), id, tablesPool: 5});
  expect((await server.guest.call('hall', {id})).phone).toBe('2421012345');
  expect(
    await staff.refusal('editHall', {...facts('Rung'), id, phone: '123'}),
  ).toMatchObject({code: 'badPhone', field: 'phone'});
});

test('a player may neither import nor export', async () => {
  expect((await player.refusal('importHalls', upload(greekExcel))).status).toBe(
    403,
  );
  expect((await player.refusal('exportHalls')).status).toBe(403);
});
