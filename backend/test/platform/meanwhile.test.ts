import {Refused} from '@steka/core';
import {eq, sql} from 'drizzle-orm';
import {expect, test} from 'vitest';
import {rootCause} from '../../src/platform/database/errors.ts';
import {
  prepared,
  setTimer,
  type Transaction,
} from '../../src/platform/index.ts';
import {timers} from '../../src/tables/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});

const divide = prepared<{by: number}, {share: number}>(
  'divide',
  sql`select 6 / ${sql.placeholder('by')}::int as share`,
);
const mark = (tx: Transaction, name: string) =>
  setTimer(tx, 'mark', name, tx.now + 1000);
const marks = (name: string) =>
  server.store.db.$count(timers, eq(timers.subjectId, name));
const failureOf = (run: (tx: Transaction) => Promise<unknown>) =>
  server.store.transaction(run).then(() => undefined, rootCause);

test('work that is not waited for runs in order, and is there after the commit', async () => {
  await server.store.transaction(async tx => {
    mark(tx, 'kept');
    mark(tx, 'removed');
    setTimer(tx, 'mark', 'removed', null);
  });
  expect([await marks('kept'), await marks('removed')]).toEqual([1, 0]);
});

test('a statement that fails unawaited undoes the transaction, and its own error is the one thrown', async () => {
  const neverRun = prepared<object, {one: number}>(
    'neverRun',
    sql`select 1 as one`,
  );
  const failure = await failureOf(async tx => {
    mark(tx, 'undone');
    tx.meanwhile(divide(tx.db, {by: 0}));
    await neverRun(tx.db, {});
  });
  expect(failure?.code).toBe('22012');
  expect(await marks('undone')).toBe(0);
  // The database had refused to prepare it on that connection.
  expect(await neverRun(server.store.db, {})).toEqual([{one: 1}]);
});

test('a refusal that comes after the answer is ready still undoes the transaction, and nobody is told', async () => {
  const heard: unknown[] = [];
  server.store.on('signal', signal => heard.push(signal));
  const failure = await failureOf(async tx => {
    mark(tx, 'refused');
    tx.publish({kind: 'refresh', playerIds: null});
    tx.meanwhile(
      divide(tx.db, {by: 1})
        .then(() => divide(tx.db, {by: 2}))
        .then(() => Promise.reject(new Refused('busy'))),
    );
  });
  expect(failure).toEqual(new Refused('busy'));
  expect([await marks('refused'), heard]).toEqual([0, []]);
});

test('when the transaction fails, work still under way is undone with it', async () => {
  const failure = await failureOf(async tx => {
    tx.meanwhile(divide(tx.db, {by: 1}).then(() => mark(tx, 'late')));
    throw new Refused('busy');
  });
  expect(failure).toEqual(new Refused('busy'));
  expect(await marks('late')).toBe(0);
});

test('a statement that goes with the commit and fails undoes it, under its own error', async () => {
  const failure = await failureOf(async tx => {
    mark(tx, 'uncommitted');
    tx.withCommit(divide(tx.db, {by: 0}));
  });
  expect(failure?.code).toBe('22012');
  expect(await marks('uncommitted')).toBe(0);
});

test('a failed statement whose error was caught never passes for a commit', async () => {
  const failure = await failureOf(tx => divide(tx.db, {by: 0}).catch(() => {}));
  expect(failure?.message).toMatch(/rolled back/);
});
