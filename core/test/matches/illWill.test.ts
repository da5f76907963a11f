// One player offers a game and never opens the app again. The other does whatever might harm them.
import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import * as core from '../../src/index.ts';
import {
  pairing,
  player,
  posted,
  refusalOf,
  score,
  start,
  Table,
} from './table.ts';

const {days, hours, minutes} = core;
const earlier = start - hours(1);

interface Plot {
  table: Table;
  villain: string;
  sleeper: string;
  offeredAt: number;
  /** How the villain gets the match confirmed. */
  seat: () => void;
}

function claiming(post: object): Plot {
  const table = new Table(post);
  const seat = () => table.do(core.claimSeat, pairing());
  return {table, villain: 'ben', sleeper: 'ana', offeredAt: posted, seat};
}

function accepting(offeredAt: number): Plot {
  const table = new Table().until(offeredAt).ask('ben');
  const seat = () => table.accept('ben');
  return {table, villain: 'ana', sleeper: 'ben', offeredAt, seat};
}

/** The sleeper's offer is an earlier start: for a match that is on, or in a request. */
function moving(): Plot {
  const table = Table.seated().do(core.proposeMove, 'ana', earlier);
  const seat = () => table.do(core.acceptMove, 'ben', pairing(), earlier);
  return {table, villain: 'ben', sleeper: 'ana', offeredAt: posted, seat};
}

function acceptingTime(): Plot {
  const table = new Table().do(core.askForTime, player('ben'), 'id', earlier);
  const seat = () => table.accept('ben');
  return {table, villain: 'ana', sleeper: 'ben', offeredAt: posted, seat};
}

const plots = [
  moving,
  acceptingTime,
  () => claiming({mode: 'open'}),
  () => claiming({mode: 'open', live: true, startAt: null}),
  () => claiming({mode: 'direct', challengedId: 'ben'}),
  () => accepting(posted),
  () => accepting(start - minutes(100)),
];

const waits = [minutes(16), minutes(29), hours(1), hours(23), hours(72)];
const tricks: ((plot: Plot) => unknown)[] = [
  ({seat}) => seat(),
  ({table, villain}) => table.do(core.reportNoShow, villain),
  ({table, villain}) => table.wait(hours(2.3)).do(core.reportNoShow, villain),
  ({table, villain}) => table.do(core.withdrawNoShow, villain),
  ({table, villain}) =>
    table.do(
      core.reportResult,
      villain,
      villain === 'ana' ? score(5, 0) : score(0, 5),
    ),
  ({table, villain}) => table.do(core.reportNotPlayed, villain),
  ({table, villain}) => table.do(core.withdrawResult, villain),
  ({table, villain}) =>
    table.do(core.confirmResult, villain, table.match.resultVersion),
  ({table, villain}) => table.do(core.answerStillOn, villain, true),
  ({table, villain}) => table.do(core.sendMessage, villain, 'arrived'),
  ({table, villain}) =>
    table.do(core.proposeMove, villain, table.now + minutes(15)),
  ({table, villain}) =>
    table.do(
      core.acceptMove,
      villain,
      pairing(),
      table.match.proposal?.startAt,
    ),
  ({table, villain, seat}) => [table.do(core.cancelMatch, villain), seat()],
  ({table, villain, sleeper}) => table.do(core.partPlayers, villain, sleeper),
  ...waits.map(
    period =>
      ({table}: Plot) =>
        table.wait(period),
  ),
];

/** The seat was taken just after their offer or, for a host, with two hours to spare. */
function couldHaveKnown({table: {match}, sleeper, offeredAt}: Plot): boolean {
  return (
    match.seatedAt - offeredAt <= minutes(30) ||
    (sleeper === match.hostId && match.startAt - match.seatedAt >= hours(2))
  );
}

/** Gives what silence decided, having checked that an appeal on its last day can undo it. */
function appealAgainstSilence({table, sleeper}: Plot): string {
  const decided = table.match.story.find(
    ({kind}) => kind === 'autoConfirmed' || kind === 'noShowUpheld',
  );
  if (!decided) {
    expect(table.side(sleeper)?.outcome ?? null).toBeNull();
    expect(table.whole.noShows.map(({state}) => state)).not.toContain('upheld');
    return 'nothing';
  }
  table.until(decided.at + days(30));
  if (decided.kind === 'noShowUpheld') {
    table.do(core.contestNoShow, sleeper, 'I never knew').decide('overturn');
    expect(table.whole.noShows[0].state).toBe('overturned');
  } else {
    const won = sleeper === 'ana' ? score(5, 1) : score(1, 5);
    table
      .do(core.appealResult, sleeper, {reason: 'I won'})
      .decide('correct', {score: won});
    expect(table.side(sleeper).outcome).toBe('win');
  }
  return decided.kind;
}

test('a player who never opens the app is not marked unawares, and can appeal whatever silence decided', async () => {
  const seen = new Set<string>();
  await fc.assert(
    fc.property(
      fc.constantFrom(...plots),
      fc.constantFrom(
        minutes(10),
        minutes(31),
        minutes(170),
        hours(22),
        hours(22) + 1,
        hours(24) - 1,
      ),
      fc.array(fc.constantFrom(...tricks), {minLength: 3, maxLength: 8}),
      fc.boolean(),
      (newPlot, delay, moves, suspended) => {
        const plot = newPlot();
        const {table, villain, sleeper} = plot;
        table.until(Math.max(table.now, posted + delay));
        [plot.seat, ...moves].forEach(move => refusalOf(() => move(plot)));
        const upheldAlready = table.match.ending === 'noShow';
        if (suspended) {
          table.do(core.leaveMatch, villain);
        }
        table.wait(hours(72));

        expect(table.lateCancels).not.toContain(sleeper);
        if (table.whole.noShows.length > 0) {
          expect(couldHaveKnown(plot)).toBe(true);
        }
        if (suspended) {
          expect(table.match.ending === 'noShow').toBe(upheldAlready);
        }
        seen.add(table.match.stillOn?.kind ?? 'unasked');
        seen.add(core.caseKindOf(table.whole) ?? 'noCase');
        seen.add(appealAgainstSilence(plot));
      },
    ),
    {seed: 2027, numRuns: 400},
  );
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'stillComing',
      'reporterGone',
      'noShowUpheld',
      'autoConfirmed',
    ]),
  );
});
