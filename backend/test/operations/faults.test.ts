// FAULT_KILLS is how often each process is killed: two on PostgreSQL, one on the embedded database. The long form is 50.
import {randomInt} from 'node:crypto';
import {setTimeout as wait} from 'node:timers/promises';
import {days, hours, limits, minutes, toIso, windows} from '@steka/core';
import {expect, onTestFinished, test} from 'vitest';
import {win} from '../support/games.ts';
import {signUp, until, type Player} from '../support/index.ts';
import {pick, startFaultyCluster} from './faultyCluster.ts';
import {newcomersOn} from './newcomers.ts';

const kills = Number(process.env.FAULT_KILLS ?? 3);
const hallId = '00000000-0000-4000-8000-000000000001';
const game = {game: '9ball', targetKind: 'race', targetValue: 5, hallId};

test(
  `nothing is lost or doubled through ${kills} kills of each process and crashes of the database`,
  {timeout: minutes(2 + kills / 4)},
  async ({annotate}) => {
    const cluster = await startFaultyCluster();
    onTestFinished(cluster.close);
    const {call, mustDo, query, urls} = cluster;
    await query(
      `insert into halls (id, name, city_id, lat, lng, source) values ('${hallId}', 'Test Hall', 'athens', 38, 23.7, 'staff')`,
    );
    const group = (size: number) =>
      Promise.all(Array.from({length: size}, () => signUp(urls[0]!)));
    const [[fan, lastHost], racers, ...pairs] = (await Promise.all(
      [2, 5, 2, 2, 2].map(group),
    )) as [Player[], Player[], ...Player[][]];
    await fan!.call('starHall', {id: hallId});
    const sockets = urls.map(url => cluster.listen(fan!, url));

    /** What the server has acknowledged of each match. */
    const promised = new Map<
      string,
      {state: string; opponent: string | null}
    >();
    async function post(host: Player, terms: object) {
      const {body} = await mustDo(host, 'postMatch', {...game, ...terms});
      promised.set(body.id, {state: 'open', opponent: null});
      return body.id;
    }

    // A player with no completed match could hold only a few seats.
    for (const racer of racers) {
      const {body} = await mustDo(lastHost!, 'logGame', {
        ...game,
        ...win(lastHost!),
        opponentId: racer.id,
        startAt: toIso(Date.now() - days(1)),
      });
      await mustDo(racer, 'confirmResult', {id: body.id, version: 1});
      promised.set(body.id, {state: 'completed', opponent: racer.id});
    }

    /** The same few players race for seats at times that overlap. */
    const firstStart = Date.now() + days(1);
    async function raceForSeat() {
      const host = pick(racers);
      const hour = Math.floor(promised.size / 10) % 1200;
      const startAt = toIso(firstStart + hours(hour + randomInt(3)));
      const id = await post(host, {mode: 'open', startAt});
      const rivals = racers.filter(racer => racer !== host).slice(randomInt(3));
      const claims = await Promise.all(
        rivals.map(rival => call(rival, 'claimMatch', {id})),
      );
      const winners = rivals.filter((_, at) => claims[at]!.status === 200);
      expect(claims.filter(({status}) => status !== 409)).toHaveLength(
        winners.length,
      );
      expect(winners.length).toBeLessThanOrEqual(1);
      if (winners[0]) {
        promised.set(id, {state: 'confirmed', opponent: winners[0].id});
      } else {
        await mustDo(host, 'cancelMatch', {id});
        promised.set(id, {state: 'cancelled', opponent: null});
      }
      await call(host, 'feed', {});
    }

    /** From a post to a confirmed result, which takes the timer that starts the match. */
    async function playThrough([host, joiner]: Player[]) {
      const startAt = toIso(Date.now() + 1500);
      const id = await post(host!, {mode: 'pick', live: true, startAt});
      const request = await mustDo(joiner!, 'askToJoin', {id});
      await mustDo(host!, 'acceptRequest', {id: request.body.id});
      const current = async () => (await mustDo(host!, 'match', {id})).body;
      // A seat taken after the start puts the game off.
      if ((await current()).startAt !== startAt) {
        await mustDo(host!, 'cancelMatch', {id});
        promised.set(id, {state: 'cancelled', opponent: joiner!.id});
        return;
      }
      await until(
        async () => (await wait(100).then(current)).state === 'awaitingResult',
        'the match to start',
        minutes(2),
      );
      const score = {winnerId: host!.id, scoreHost: 5, scoreOpp: 3};
      const {body} = await mustDo(host!, 'reportResult', {id, ...score});
      await mustDo(joiner!, 'confirmResult', {id, version: body.version});
      promised.set(id, {state: 'completed', opponent: joiner!.id});
    }

    /** These stay open, so each must be announced. */
    const hosts: Player[] = [];
    while (hosts.length < kills * 5) {
      hosts.push(...(await group(5)));
    }
    const turns = hosts.flatMap(host =>
      Array<Player>(limits.openPostsPerDay).fill(host),
    );
    async function postAndLeave() {
      const host = turns.pop();
      if (host) {
        await post(host, {mode: 'pick', startAt: toIso(firstStart)});
      }
    }

    // From now on, their notices also queue mail.
    await query('update players set email_verified = true');
    const newcomers = newcomersOn(cluster, game, (id, state, opponent) =>
      promised.set(id, {state, opponent}),
    );
    await newcomers.round();

    let breaking = true;
    const keepUp = async (round: () => Promise<void>, pause = 100) => {
      while (breaking) {
        await round();
        await wait(pause);
      }
    };
    await Promise.all([
      cluster.breakThings(kills).finally(() => (breaking = false)),
      keepUp(postAndLeave),
      keepUp(newcomers.round, 500),
      keepUp(raceForSeat),
      keepUp(raceForSeat),
      ...pairs.map(pair => keepUp(() => playThrough(pair))),
    ]);
    await playThrough(pairs[0]!);
    const joined = await newcomers.check();

    // Whichever process takes the write, the sockets on each hear of it.
    await until(() => sockets.every(heard => heard()), 'the sockets to return');
    const last = await post(lastHost!, {
      mode: 'open',
      startAt: toIso(firstStart),
    });
    for (const heard of sockets) {
      await until(
        () =>
          heard()?.some(
            event => event.type === 'notice' && event.notice.matchId === last,
          ),
        'the notice to arrive',
      );
    }
    await until(
      async () =>
        !(await query(`select from timers where due_at < ${Date.now()}`))
          .length,
      'the due timers to run',
    );

    const stored = await query('select id, state, opponent_id from matches');
    expect(
      new Map(
        stored.map(row => [
          row.id,
          {state: row.state, opponent: row.opponent_id},
        ]),
      ),
    ).toEqual(promised);

    const completed = [...promised.values()].filter(
      ({state}) => state === 'completed',
    );
    expect(
      await query('select sum(completed_count)::int from players'),
    ).toEqual([{sum: completed.length * 2}]);

    expect(
      await query(
        `select id from matches where state in ('open', 'confirmed')
         and id::text not in (select subject_id from timers)`,
      ),
    ).toEqual([]);

    // A timer tells the hall's fan of each post: never twice, and always unless the seat went first.
    const told = await query(
      `select state, count(notices.id)::int as times from matches
       left join notices on match_id = matches.id and player_id = '${fan!.id}' group by matches.id`,
    );
    expect(
      told.filter(
        ({state, times}) => times > 1 || (state === 'open' && !times),
      ),
    ).toEqual([]);

    expect(
      await query(
        `with seats as (select id, start_at, unnest(array[host_id, opponent_id]) as player from matches where state = 'confirmed')
         select * from seats one join seats other using (player)
         where one.id < other.id and abs(one.start_at - other.start_at) < ${windows.clash}`,
      ),
    ).toEqual([]);
    expect(cluster.serverErrors).toEqual([]);
    expect(cluster.counts.retries).toBeGreaterThan(0);
    await annotate(
      JSON.stringify({
        ...cluster.counts,
        matches: promised.size,
        completed: completed.length,
        joined,
        mails: cluster.mails.received.length,
      }),
    );
  },
);
