import {randomUUID} from 'node:crypto';
import {recordRulesVersion} from '@steka/core';
import {eq, lt, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {players, records} from '../../src/tables/index.ts';
import {gamesOn} from '../support/games.ts';
import {honoursOf} from '../support/reads.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});
const {card, pair, play} = gamesOn(server);
const outdated = () =>
  server.db.$count(records, lt(records.rulesVersion, recordRulesVersion));

test('records of older rules read right at once, and are all recounted after a start', async () => {
  const [winner, loser] = await pair();
  await play(winner, loser);
  const counted = await card(winner);
  const told = await honoursOf(winner);
  const older = {record: sql`'{}'`, rulesVersion: recordRulesVersion - 1};
  await server.db.update(records).set(older);
  await server.db
    .update(records)
    .set({announced: []})
    .where(eq(records.playerId, loser.id));
  const severalBatches = Array.from({length: 60}, () => randomUUID());
  await server.db.insert(players).values(
    severalBatches.map(id => ({
      id,
      displayName: 'Idle',
      category: 'E' as const,
      locale: 'en' as const,
      createdAt: 0,
    })),
  );
  await server.db
    .insert(records)
    .values(
      severalBatches.map(playerId => ({playerId, announced: [], ...older})),
    );

  expect(await card(winner)).toEqual(counted);
  expect(await outdated()).toBe(62);

  await server.restart();
  expect(await outdated()).toBe(0);
  expect(await card(winner)).toEqual(counted);
  expect(await honoursOf(winner)).toEqual(told);
  expect(await honoursOf(loser)).toEqual(['firstMatch', 'firstMatch']);
});

test('a record of a newer release is left alone', async () => {
  await server.db.update(records).set({rulesVersion: recordRulesVersion + 1});
  await server.restart();
  expect(
    await server.db.$count(
      records,
      eq(records.rulesVersion, recordRulesVersion),
    ),
  ).toBe(0);
});
