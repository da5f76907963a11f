import {randomUUID} from 'node:crypto';
import {days, hours, minutes} from '@steka/core';
import {sql} from 'drizzle-orm';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {startProcess, until} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';
import {gamesOn, win} from '../support/games.ts';

const server = useServer();
let games, processes, crowd;

beforeAll(async () => {
  games = gamesOn(server);
  processes = await Promise.all([
    startProcess(server.environment),
    startProcess(server.environment),
  ]);
  crowd = await games.players(200);
}, 120_000);

afterAll(async () => {
  const {rows} = await server.db.execute(
    sql`select deadlocks from pg_stat_database where datname = current_database()`,
  );
  await Promise.all(processes.map(process => process.stop()));
  expect(rows).toEqual([{deadlocks: 0}]);
});

/** Sends the calls at once, to the two processes by turns, and counts the answers. */
async function race(calls) {
  const answers = await Promise.all(
    calls.map(([player, name, input], index) =>
      player.at(processes[index % 2].url).attempt(name, input),
    ),
  );
  const tally = {};
  for (const {status, body} of answers) {
    const key = status === 200 ? 'done' : body.code;
    tally[key] = (tally[key] ?? 0) + 1;
  }
  return tally;
}

test('200 claims at once have one winner', async () => {
  const [host] = await games.players(1);
  const {id} = await games.post(host, {
    mode: 'open',
    startAt: server.in(days(20)),
  });
  expect(await race(crowd.map(player => [player, 'claimMatch', {id}]))).toEqual(
    {done: 1, seatTaken: 199},
  );
});

test('two accepts at once seat one player', async () => {
  for (let round = 0; round < 5; round++) {
    const [host, ...askers] = crowd.slice(round * 3, round * 3 + 3);
    const {id} = await games.post(host);
    const requests = await Promise.all(
      askers.map(asker => asker.call('askToJoin', {id})),
    );
    expect(
      await race(
        requests.map(request => [host, 'acceptRequest', {id: request.id}]),
      ),
    ).toEqual({done: 1, seatTaken: 1});
  }
});

test('one player racing for ten clashing seats by every way in gets one', async () => {
  for (let round = 0; round < 3; round++) {
    const [racer, ...hosts] = crowd.slice(20 + round * 11, 31 + round * 11);
    const calls = await Promise.all(
      hosts.map(async (host, index) => {
        const way = [
          {mode: 'pick'},
          {mode: 'open'},
          {mode: 'direct', challengedId: racer.id},
        ][(index + round) % 3];
        const {id} = await games.post(host, {
          ...way,
          startAt: server.in(days(2) + minutes(index * 10)),
        });
        return way.mode === 'pick'
          ? [
              host,
              'acceptRequest',
              {id: (await racer.call('askToJoin', {id})).id},
            ]
          : [racer, 'claimMatch', {id}];
      }),
    );
    const {
      done,
      clash = 0,
      opponentClash = 0,
      requestEnded = 0,
    } = await race(calls);
    expect([done, clash + opponentClash + requestEnded]).toEqual([1, 9]);
  }
});

test('moves, a claim and a request for another time that race for one evening book it once', async () => {
  for (let round = 0; round < 3; round++) {
    const [racer, ...rivals] = await games.players(5);
    const startAt = server.in(days(9));
    const calls = [];
    for (const [index, rival] of rivals.slice(0, 2).entries()) {
      const {id} = await games.seat(rival, racer, {
        startAt: server.in(days(1 + index)),
      });
      const [proposer, other] = index ? [racer, rival] : [rival, racer];
      await proposer.call('proposeMove', {id, startAt});
      calls.push([other, 'acceptMove', {id, startAt}]);
    }
    const own = await games.post(racer, {mode: 'open', startAt});
    const {id} = await games.post(rivals[3], {startAt: server.in(days(4))});
    const request = await racer.call('askToJoin', {id, startAt});
    calls.push(
      [rivals[2], 'claimMatch', {id: own.id}],
      [rivals[3], 'acceptRequest', {id: request.id}],
    );
    const {
      done,
      clash = 0,
      opponentClash = 0,
      requestEnded = 0,
    } = await race([...calls.slice(round), ...calls.slice(0, round)]);
    expect([done, clash + opponentClash + requestEnded]).toEqual([1, 3]);
  }
});

test('hosts who all asked to join each other’s games can accept at once', async () => {
  const hosts = crowd.slice(60, 66);
  const posts = await Promise.all(
    hosts.map(host => games.post(host, {startAt: server.in(days(3))})),
  );
  const calls = [];
  for (const [index, {id}] of posts.entries()) {
    for (const asker of hosts.filter(host => host !== hosts[index])) {
      calls.push([
        hosts[index],
        'acceptRequest',
        {id: (await asker.call('askToJoin', {id})).id},
      ]);
    }
  }
  const {
    done,
    seatTaken = 0,
    requestEnded = 0,
    clash = 0,
    opponentClash = 0,
  } = await race(calls);
  expect([done, seatTaken + requestEnded + clash + opponentClash]).toEqual([
    3, 27,
  ]);
});

/** The processes keep real time, so the match is moved into the past instead. */
async function pendingResult(host, joiner, dueIn) {
  const {id} = await games.seat(host, joiner, {
    startAt: server.in(minutes(30)),
  });
  await server.db.execute(
    sql`update matches set start_at = start_at - ${hours(1)}, seated_at = seated_at - ${hours(1)} where id = ${id}`,
  );
  const {version} = await host.call('reportResult', {id, ...win(host)});
  const dueAt = server.now() + dueIn;
  await server.db
    .execute(sql`with result as (update results set due_at = ${dueAt}, reminded = true where match_id = ${id})
    update timers set due_at = ${dueAt}, run_at = ${dueAt} where kind = 'match' and subject_id = ${id}`);
  return {id, version};
}

test.each([
  [
    'itself',
    70,
    hours(1),
    (_, joiner, seen) => [joiner, 'confirmResult', seen],
  ],
  [
    'a correction',
    90,
    hours(1),
    (host, _, {id}) => [host, 'reportResult', {id, ...win(host, 5, 0)}],
  ],
  [
    'the auto-confirm',
    110,
    0,
    (_, joiner, seen) => [joiner, 'confirmResult', seen],
  ],
])(
  'a confirmation racing %s counts the match once, at a score that was seen',
  async (_, first, dueIn, rival) => {
    for (let round = 0; round < 6; round++) {
      const [host, joiner] = crowd.slice(first + round * 2);
      const seen = await pendingResult(host, joiner, dueIn);
      const {done = 0} = await race([
        [joiner, 'confirmResult', seen],
        rival(host, joiner, seen),
      ]);
      // Any of the three processes may have claimed the timer.
      await until(
        async () =>
          dueIn > 0 || (await joiner.call('match', seen)).state === 'completed',
      );
      const {result, story} = await joiner.call('match', seen);
      const {completed} = (await joiner.call('player', host)).reliability;
      const confirmations = story.filter(({kind}) =>
        /confirmed/i.test(kind),
      ).length;
      expect(done).toBe(dueIn === 0 ? 0 : 1);
      expect([result.state, result.scoreOpp, completed, confirmations]).toEqual(
        result.version === 1 ? ['confirmed', 3, 1, 1] : ['pending', 0, 0, 0],
      );
    }
  },
);

test('one idempotency key sent to both processes makes one request', async () => {
  const [host, asker] = crowd.slice(150);
  const {id} = await games.post(host, {startAt: server.in(days(5))});
  const headers = {'Idempotency-Key': randomUUID()};
  const [one, other] = await Promise.all(
    processes.map(({url}) => asker.at(url).call('askToJoin', {id}, headers)),
  );
  expect(other).toEqual(one);
});
