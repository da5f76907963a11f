import {hours, minutes, nextStates} from '@steka/core';
import {sql} from 'drizzle-orm';
import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import {useServer} from '../support/useServer.ts';
import {gamesOn} from '../support/games.ts';

const server = useServer({frozen: true, now: '2027-03-10T10:00:00Z'});
const rows = async query => (await server.db.execute(query)).rows;
const from = (list, pick) => list[pick % list.length];

/** Each of these must stay empty. */
const faults = {
  doubleBookings: sql`select 1 from matches a join matches b on a.id < b.id and abs(a.start_at - b.start_at) < 7200000
    where array[a.host_id, a.opponent_id] && array[b.host_id, b.opponent_id]
      and a.state in ('confirmed', 'awaitingResult') and b.state in ('confirmed', 'awaitingResult')
      and a.result_version = 0 and b.result_version = 0`,
  wronglyListed: sql`select 1 from matches m where state = 'open' and live_until is null and host_booked <> exists (
    select from match_sides s where s.player_id = m.host_id and booked and abs(s.start_at - m.start_at) < 7200000)`,
  pendingOnFilled: sql`select 1 from join_requests r join matches m on m.id = r.match_id where r.state = 'pending' and m.state <> 'open'`,
  noticesTwice: sql`select kind from notices where match_id is not null group by player_id, kind, match_id, actor_id, created_at
    having count(*) > case kind when 'requestReminder' then 2 else 1 end`,
  withoutTimer: sql`select 1 from matches m where state in ('open', 'confirmed')
    and not exists (select from timers where kind = 'match' and subject_id::text = m.id::text)`,
};

test('random actions and clock jumps by several players keep every match sound', async () => {
  const games = gamesOn(server);
  const players = await games.players(5);
  const terms = await games.terms();
  const matches = [];
  const requests = [];
  const recent = (list, pick) =>
    from(list.slice(-4), pick) ?? {id: crypto.randomUUID()};
  const onMatch =
    (name, input = () => ({})) =>
    (player, pick) =>
      player.attempt(name, {id: recent(matches, pick).id, ...input(pick)});
  const keepIn = list => answer => {
    list.push(...(answer.status === 200 ? [answer.body] : []));
    return answer;
  };
  const soon = pick => server.in(minutes(30 + (pick % 7) * 45));
  const post = (player, pick) => {
    const kind = from(
      [
        {},
        {},
        {mode: 'open'},
        {mode: 'open', live: true, startAt: null},
        {mode: 'direct', challengedId: from(players, pick >> 3).id},
      ],
      pick,
    );
    return player
      .attempt('postMatch', {
        ...terms,
        startAt: soon(pick),
        ...kind,
      })
      .then(keepIn(matches));
  };
  const ask = (player, pick) =>
    onMatch('askToJoin', () => ({startAt: pick % 3 ? null : soon(pick)}))(
      player,
      pick,
    ).then(keepIn(requests));
  let moved = 0;
  const moveAny = async (_, pick) => {
    const match = from(
      await rows(
        sql`select id, host_id, opponent_id from matches where state = 'confirmed' order by created_at`,
      ),
      pick,
    );
    if (!match) {
      return;
    }
    const pair = players.filter(({id}) =>
      [match.host_id, match.opponent_id].includes(id),
    );
    const input = {id: match.id, startAt: soon(pick)};
    await from(pair, pick).attempt('proposeMove', input);
    const answer = await from(pair, pick + 1).attempt('acceptMove', input);
    moved += Number(answer.status === 200);
    return answer;
  };
  const accept = (_, pick) => {
    const request = recent(requests, pick);
    const hostId = matches.find(match => match.id === request.matchId)?.hostId;
    return (players.find(({id}) => id === hostId) ?? players[0]).attempt(
      'acceptRequest',
      {id: request.id},
    );
  };
  const moves = [
    post,
    post,
    ask,
    ask,
    ask,
    accept,
    accept,
    moveAny,
    onMatch('claimMatch'),
    onMatch('claimMatch'),
    onMatch('cancelMatch'),
    onMatch('editMatch', pick => ({
      ...terms,
      startAt: server.in(minutes(30 + (pick % 200))),
    })),
    onMatch('answerStillOn', pick => ({on: pick % 3 > 0})),
    onMatch('reportNotPlayed'),
    (player, pick) =>
      player.attempt('withdrawRequest', {id: recent(requests, pick).id}),
    (player, pick) =>
      player.attempt(pick % 4 ? 'unblock' : 'block', {
        id: from(players, pick).id,
      }),
    (_, pick) => server.jump(from([minutes(20), minutes(50), hours(2)], pick)),
  ];

  const states = new Map();
  const seen = new Set();
  for (const [move, player, pick] of await fc.sample(
    fc.tuple(
      fc.constantFrom(...moves),
      fc.constantFrom(...players),
      fc.nat(9999),
    ),
    {seed: 2027, numRuns: 350, unbiased: true},
  )) {
    expect((await move(player, pick))?.status ?? 200).toBeLessThan(500);
    await server.advance(1000);
    for (const {id, state} of await rows(sql`select id, state from matches`)) {
      const before = states.get(id) ?? 'open';
      // One jump of the clock can release a seat and then expire the post.
      const allowed = [
        before,
        ...nextStates[before],
        ...(before === 'confirmed' ? ['expired'] : []),
      ];
      expect(allowed).toContain(state);
      states.set(id, state);
      seen.add(state);
    }
    const counts = Object.entries(faults).map(
      ([name, query]) =>
        sql`(select count(*) from (${query}) found) as ${sql.identifier(name)}`,
    );
    expect(await rows(sql`select ${sql.join(counts, sql`, `)}`)).toEqual([
      {
        doubleBookings: 0,
        wronglyListed: 0,
        pendingOnFilled: 0,
        noticesTwice: 0,
        withoutTimer: 0,
      },
    ]);
  }
  expect(moved).toBeGreaterThan(2);
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'open',
      'confirmed',
      'awaitingResult',
      'cancelled',
      'expired',
    ]),
  );
}, 120_000);
