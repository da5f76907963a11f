import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import * as core from '../../src/index.ts';
import {pairing, player, raceToFive, refusalOf, score, Table} from './table.ts';

const version = table => table.match.resultVersion;
const otherStart = ({now, match}, pick) => {
  const startAt = now + core.minutes(20 + (pick % 5) * 70);
  return startAt === match.startAt ? startAt + core.minutes(1) : startAt;
};

/** Each offered action, made with input that is in order. */
const actions = {
  edit: (table, id) =>
    table.do(core.editPost, id, {
      ...table.post,
      startAt: core.toIso(table.now + core.minutes(40)),
    }),
  cancel: (table, id) => table.do(core.cancelMatch, id),
  request: (table, id) => table.ask(id),
  askForTime: (table, id, pick) =>
    table.do(
      core.askForTime,
      player(id),
      `request of ${id}`,
      otherStart(table, pick),
    ),
  proposeMove: (table, id, pick) =>
    table.do(core.proposeMove, id, otherStart(table, pick)),
  acceptMove: (table, id) =>
    table.do(
      core.acceptMove,
      id,
      pairing(player(table.match.opponentId)),
      table.match.proposal?.startAt,
    ),
  declineMove: (table, id) => table.do(core.declineMove, id),
  withdrawRequest: (table, id) => table.do(core.withdrawRequest, id),
  claim: (table, id) => table.do(core.claimSeat, pairing(player(id))),
  answerStillOn: (table, id) => table.do(core.answerStillOn, id, true),
  sayYesEarly: (table, id) => table.do(core.answerStillOn, id, true),
  message: (table, id) => table.do(core.sendMessage, id, 'onMyWay'),
  report: (table, id, pick) =>
    table.do(core.reportResult, id, score(5, pick % 2)),
  withdrawResult: (table, id) => table.do(core.withdrawResult, id),
  confirm: (table, id) => table.do(core.confirmResult, id, version(table)),
  dispute: (table, id) =>
    table.do(core.disputeResult, id, {
      version: version(table),
      reason: 'No',
      counter: score(5, 4),
    }),
  amendDispute: (table, id, pick) =>
    pick % 2
      ? table.do(core.withdrawDispute, id)
      : table.do(core.disputeResult, id, {version: 0, reason: 'Or rather'}),
  appealResult: (table, id) =>
    table.do(core.appealResult, id, {reason: 'I won'}),
  acceptCounter: (table, id) => table.do(core.acceptCounterScore, id),
  reportNoShow: (table, id) => table.do(core.reportNoShow, id),
  withdrawNoShow: (table, id) => table.do(core.withdrawNoShow, id),
  contestNoShow: (table, id) => table.do(core.contestNoShow, id, 'I came'),
  rate: (table, id) => table.do(core.rateOpponent, id, {stars: 4, tags: []}),
};

const pauses = [
  core.minutes(20),
  core.minutes(50),
  core.hours(5),
  core.hours(23),
  core.days(3),
];
const from = (list, pick) => list[pick % list.length];

function offeredAction(table, id, pick) {
  const action = from(
    core
      .actionsFor(table.whole, id, table.now)
      .filter(name => name !== 'cancel' || pick % 7 === 0),
    pick,
  );
  if (action) {
    expect([null, 'noShowTooEarly', 'yesTooEarly']).toContain(
      refusalOf(() => actions[action](table, id, pick)),
    );
  }
}

const steps = [
  ...Array(6).fill(offeredAction),
  (table, id, pick) =>
    refusalOf(() => from(Object.values(actions), pick)(table, id, pick)),
  (table, id) => refusalOf(() => table.accept(id)),
  (table, id) => refusalOf(() => table.do(core.reportNotPlayed, id)),
  (table, _, pick) =>
    table.until(table.now + from(pauses, pick), {outage: pick % 4 === 0}),
  (table, _, pick) => {
    const outcome = from(core.outcomesFor(table.whole), pick);
    return (
      outcome &&
      table.decide(outcome, {
        score: score(2, 5),
        absentIds: table.whole.noShows
          .filter(noShow =>
            ['open', 'contested', 'upheld'].includes(noShow.state),
          )
          .map(noShow => noShow.accusedId),
      })
    );
  },
];

function expectSound({whole, match, now}) {
  const {requests, result, noShows} = whole;
  expect(core.nextDeadline(whole)?.at ?? Infinity).toBeGreaterThan(now - 1);
  expect(
    match.state === 'open' || core.pendingRequests(whole).length === 0,
  ).toBe(true);
  expect(
    requests
      .filter(({state}) => state === 'accepted')
      .every(({playerId}) => playerId === match.opponentId),
  ).toBe(true);
  expect(match.state === 'confirmed' || match.proposal === null).toBe(true);
  expect(match.state === 'disputed').toBe(result?.state === 'disputed');
  expect(match.ending !== null).toBe(
    ['cancelled', 'expired'].includes(match.state),
  );
  expect(
    core.countsInRecord(whole) &&
      noShows.some(({state}) =>
        ['open', 'contested', 'upheld'].includes(state),
      ),
  ).toBe(false);
  // Nothing is left hanging: a match that is not settled waits for a deadline or for a moderator.
  expect(
    core.isSettled(whole) ||
      match.caseOpenedAt !== null ||
      core.nextDeadline(whole) !== undefined,
  ).toBe(true);
}

test('whatever players, moderators and the clock do, the file stays sound and every offered action works', async () => {
  const openings = [
    () => [new Table(), {}],
    ...[
      {mode: 'open', live: true, startAt: null},
      {mode: 'direct', challengedId: 'ben'},
    ].map(post => () => [new Table(post), post]),
    () => [Table.seated(), {}],
    ...Array(3).fill(() => [Table.started(), {}]),
    () => [Table.logged(), {}],
  ];
  const step = fc.tuple(
    fc.constantFrom(...steps),
    fc.constantFrom('ana', 'ben', 'ben', 'cleo'),
    fc.nat(1000),
  );
  const reached = new Set();
  await fc.assert(
    fc.property(
      fc.constantFrom(...openings),
      fc.array(step, {minLength: 25, maxLength: 25}),
      (opening, moves) => {
        const [table, post] = opening();
        table.post = {...raceToFive, ...post};
        for (const [command, id, pick] of moves) {
          command(table, id, pick);
          table.wait(0);
          expectSound(table);
          reached.add(table.match.state);
        }
      },
    ),
    {seed: 2027, numRuns: 300},
  );
  expect([...reached].sort()).toEqual([...core.matchStates].sort());
});
