import {days, minutes} from '@steka/core';
import {expect, test, vi} from 'vitest';
import {
  claimBacklog,
  log,
  setTimer,
  type TimerHandler,
} from '../../src/platform/index.ts';
import {runDueTimers} from '../../src/platform/timers.ts';
import {timers} from '../../src/tables/index.ts';
import {plainPost} from '../support/games.ts';
import {testEngine, until} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({frozen: true});

/** A kind of timer that the server does not know, so that only the test runs it. */
function newKind(handler?: TimerHandler) {
  const kind = crypto.randomUUID();
  const ran: string[] = [];
  const handlers: Record<string, TimerHandler> = {
    async [kind](tx, subjectId, dueAt) {
      await handler?.(tx, subjectId, dueAt);
      ran.push(subjectId);
    },
  };
  return {
    kind,
    ran,
    set: (subjectId: string, after: number | null) =>
      server.store.transaction(tx =>
        setTimer(tx, kind, subjectId, after === null ? null : tx.now + after),
      ),
    sweep: () =>
      runDueTimers(server.store, handlers, new AbortController().signal),
  };
}

test('timers run once, when due, in due order', async () => {
  const {set, sweep, ran} = newKind();
  for (const [name, after] of [
    ['third', 30],
    ['first', 10],
    ['later', 31],
    ['second', 20],
  ] as const) {
    await set(name, after);
  }
  server.jump(30);
  await sweep();
  await sweep();
  expect(ran).toEqual(['first', 'second', 'third']);
});

test('setting a timer again replaces it, and null removes it', async () => {
  const {set, sweep, ran} = newKind();
  await set('moved', 0);
  await set('moved', 10);
  await set('removed', 0);
  await set('removed', null);
  await sweep();
  expect(ran).toEqual([]);
  server.jump(10);
  await sweep();
  expect(ran).toEqual(['moved']);
});

test('a timer that its handler sets again takes its place in the order', async () => {
  const start = server.now();
  const {kind, set, sweep, ran} = newKind(async (tx, subjectId, dueAt) => {
    if (subjectId === 'repeating') {
      setTimer(tx, kind, subjectId, dueAt + 10);
    }
  });
  await set('repeating', 10);
  await set('single', 25);
  await server.advanceTo(start + 30);
  await sweep();
  expect(ran).toEqual(['repeating', 'repeating', 'single', 'repeating']);
});

test('a failing timer is undone, reported and tried later, and holds up no other', async () => {
  const reported = vi.spyOn(log, 'error').mockImplementation(() => {});
  let failures = 2;
  const {kind, set, sweep, ran} = newKind(async (tx, subjectId) => {
    if (subjectId === 'failing' && failures-- > 0) {
      setTimer(tx, kind, 'undone', tx.now);
      throw new Error('made-up failure');
    }
  });
  await set('failing', -1);
  await set('sound', 0);
  for (const wait of [0, 1000, 1999]) {
    server.jump(wait);
    await sweep();
  }
  expect([ran, reported.mock.calls.length]).toEqual([['sound'], 2]);
  server.jump(1);
  await sweep();
  expect(ran).toEqual(['sound', 'failing']);
  reported.mockRestore();
});

test('two sweeps at once share the timers out', async () => {
  const {set, sweep, ran} = newKind();
  const names = Array.from({length: 30}, (_, at) => String(at));
  await Promise.all(names.map(name => set(name, 0)));
  await Promise.all([sweep(), sweep(), sweep()]);
  expect(ran.toSorted()).toEqual(names.toSorted());
});

// The embedded engine runs one transaction at a time, so there nothing can come in between.
if (testEngine() === 'postgres') {
  test('a request can set a timer while it runs, without waiting and without losing it', async () => {
    const {set, sweep, ran} = newKind(async () => {
      if (ran.length === 0) {
        await set('busy', minutes(1));
      }
    });
    await set('busy', 0);
    await sweep();
    server.jump(minutes(1));
    await sweep();
    expect(ran).toEqual(['busy', 'busy']);
  });
}

test('the server notices a jump of the clock by itself, and catches up after an outage', async () => {
  const [ana, hall] = [await server.player(), await server.hall()];
  const post = async () =>
    (await ana.call('postMatch', plainPost(server, hall.id))).id;
  const hasExpired = async (id: string) =>
    (await ana.call('match', {id})).state === 'expired';

  const first = await post();
  server.jump(days(3));
  await until(() => hasExpired(first));
  const second = await post();
  await server.restart(days(3));
  expect(await hasExpired(second)).toBe(true);
});

test('a backlog of matches is told in due order, whichever match each deadline belongs to', async () => {
  const [ana, ben] = [await server.player(), await server.player()];
  const hall = await server.hall();
  const post = async (after: number) =>
    (
      await ana.call('postMatch', {
        ...plainPost(server, hall.id),
        mode: 'pick',
        startAt: server.in(after),
      })
    ).id;
  const [late, early, ahead] = [
    await post(days(3)),
    await post(days(2)),
    await post(days(9)),
  ];
  await ben.call('askToJoin', {id: late});
  await ben.call('askToJoin', {id: ahead});
  await server.restart(days(4));
  const {items} = await ana.call('myNotices');
  expect(items.slice(0, -2).map(({kind, matchId}) => [kind, matchId])).toEqual([
    ['postExpired', late],
    ['postExpired', early],
    ['requestReminder', ahead],
    ['requestReminder', ahead],
  ]);
});

test('a backlog is taken up to the first timer of another kind', async () => {
  await server.db.delete(timers);
  const [ours, theirs] = [newKind(), newKind()];
  await ours.set('first', -30);
  await ours.set('second', -20);
  await theirs.set('between', -10);
  await ours.set('last', -5);
  expect(
    await server.store.transaction(tx => claimBacklog(tx, ours.kind)),
  ).toEqual({subjectIds: ['first', 'second'], upTo: server.now() - 10});
});

// With one connection, the turns are exact.
if (testEngine() === 'embedded') {
  test('timers keep up with a crowd of requests, and do not shut them out', async () => {
    const turns: string[] = [];
    const {set, sweep} = newKind(async () => turns.push('timer'));
    for (let count = 0; count < 10; count++) {
      await set(`due ${count}`, 0);
    }
    let crowded = true;
    const crowd = Array.from({length: 60}, async () => {
      while (crowded) {
        await server.store.transaction(async () => turns.push('request'));
      }
    });
    await sweep();
    crowded = false;
    await Promise.all(crowd);
    const between = turns.slice(
      turns.indexOf('timer'),
      turns.lastIndexOf('timer'),
    );
    const requests = between.filter(turn => turn === 'request').length;
    expect(requests).toBeGreaterThanOrEqual(9);
    // Waiting in line, the whole crowd would pass each timer.
    expect(requests).toBeLessThan(crowd.length);
  });
}
