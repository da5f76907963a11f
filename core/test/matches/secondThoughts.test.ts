import {describe, expect, test} from 'vitest';
import {
  acceptCounterScore,
  appealResult,
  caseKindOf,
  confirmResult,
  days,
  disputeResult,
  hours,
  limits,
  outcomesFor,
  partPlayers,
  reportNotPlayed,
  reportResult,
  withdrawDispute,
  withdrawResult,
} from '../../src/index.ts';
import {posted, refusalOf, score, Table} from './table.ts';

const reported = () => Table.started().do(reportResult, 'ana', score(5, 0));
const dispute = (table: Table, counter = score(3, 5), reason = 'I won') =>
  table.do(disputeResult, 'ben', {
    version: table.match.resultVersion,
    reason,
    counter,
  });

test('a correction that changes nothing does nothing', () => {
  const table = reported().wait(hours(40));
  const before = table.whole;
  const told = table.told('ben');
  table.do(reportResult, 'ana', score(5, 0));
  expect([table.match, table.result, table.told('ben')]).toEqual([
    before.match,
    before.result,
    told,
  ]);
  expect(table.wait(hours(32)).result.state).toBe('confirmed');
});

describe('the author of a dispute', () => {
  test('can correct it, and the reporter cannot accept the old score by mistake', () => {
    const table = dispute(dispute(reported()), score(4, 5));
    expect(table.told('ana').slice(-2)).toEqual([
      'resultDisputed',
      'disputeCorrected',
    ]);
    expect(table.refuses(acceptCounterScore, 'ana', {version: 1})).toBe(
      'resultChanged',
    );
    expect(
      table.do(acceptCounterScore, 'ana', {version: 2}).result,
    ).toMatchObject({state: 'confirmed', scoreHost: 4});
  });

  test('troubles the reporter with no change of wording, and nobody with no change at all', () => {
    const table = dispute(dispute(reported()), score(3, 5), 'I won, 5-3');
    const {revision} = table.match;
    expect([table.result.disputeReason, table.told('ana').at(-1)]).toEqual([
      'I won, 5-3',
      'resultDisputed',
    ]);
    expect(dispute(table, score(3, 5), 'I won, 5-3').match.revision).toBe(
      revision,
    );
  });

  test('alone can withdraw it, until it is decided', () => {
    expect(dispute(reported()).refuses(withdrawDispute, 'ana')).toBe(
      'noOwnDispute',
    );
    expect(
      dispute(reported()).decide('keep').refuses(withdrawDispute, 'ben'),
    ).toBe('noOwnDispute');
    const table = dispute(reported()).wait(days(9)).do(withdrawDispute, 'ben');
    expect(table.match).toMatchObject({
      state: 'awaitingResult',
      caseOpenedAt: null,
    });
    expect(table.result).toMatchObject({
      state: 'pending',
      counter: null,
      dueAt: table.now + hours(72),
    });
    expect(table.do(confirmResult, 'ben', 2).side('ana').outcome).toBe('win');
  });

  test('cannot stall the result by withdrawing again and again', () => {
    const table = dispute(reported())
      .do(withdrawDispute, 'ben')
      .wait(hours(71));
    dispute(table).do(withdrawDispute, 'ben');
    expect(table.wait(hours(1)).result.state).toBe('confirmed');
  });

  test('leaves a logged game waiting for its 7 days, never to confirm by itself', () => {
    const table = dispute(Table.logged()).do(withdrawDispute, 'ben');
    expect(table.until(posted + days(7) - 1).result.state).toBe('pending');
    expect(table.wait(1).match.ending).toBe('lapsed');
  });
});

describe('a result that silence confirmed', () => {
  const reason = {reason: 'We never met'};
  const silent = () => reported().wait(hours(72));

  test('can be appealed once, for 30 days, by the silent player, who is told so', () => {
    expect(silent().notices.at(-1)).toMatchObject({
      playerId: 'ben',
      detail: 'silence',
    });
    expect(silent().refuses(appealResult, 'ana', reason)).toBe('noAppeal');
    expect(
      silent()
        .wait(days(30) + 1)
        .refuses(appealResult, 'ben', reason),
    ).toBe('noAppeal');
    const table = silent().wait(days(30)).do(appealResult, 'ben', reason);
    expect(table.refuses(appealResult, 'ben', reason)).toBe('noAppeal');
    expect(table.decide('keep').refuses(appealResult, 'ben', reason)).toBe(
      'noAppeal',
    );
    expect(table.match.caseOpenedAt).toBeNull();
    expect(
      reported()
        .do(confirmResult, 'ben', 1)
        .refuses(appealResult, 'ben', reason),
    ).toBe('noAppeal');
  });

  test('counts until a moderator decides', () => {
    const table = silent().do(appealResult, 'ben', reason).wait(days(60));
    expect([table.side('ben').outcome, caseKindOf(table.whole)]).toEqual([
      'loss',
      'resultAppeal',
    ]);
    expect(table.decide('void').side('ben').outcome).toBeNull();
  });

  test('can be "We didn’t play", which a moderator turns into the game that was played', () => {
    const appealed = () =>
      Table.started()
        .do(reportNotPlayed, 'ana')
        .wait(hours(72))
        .do(appealResult, 'ben', reason);
    expect(outcomesFor(appealed().whole)).toEqual(['keep', 'correct']);
    expect(appealed().decide('keep').match).toMatchObject({
      ending: 'notPlayed',
      caseOpenedAt: null,
    });
    const table = appealed().decide('correct', {score: score(2, 5)});
    expect([
      table.match.state,
      table.match.ending,
      table.side('ben').outcome,
    ]).toEqual(['completed', null, 'win']);
  });
});

test('a block ends a waiting log, but not one that counts', () => {
  expect(Table.logged().do(partPlayers, 'ben', 'ana').match.state).toBe(
    'cancelled',
  );
  const confirmed = Table.logged().do(confirmResult, 'ben', 1);
  expect(confirmed.do(partPlayers, 'ben', 'ana').side('ben').outcome).toBe(
    'loss',
  );
});

describe('changing one’s word, which no block silences, stops after a few times', () => {
  const loops: [string, string, (table: Table, turn: number) => unknown][] = [
    [
      'correcting',
      'ben',
      (table, turn) => table.do(reportResult, 'ana', score(5, 1 + (turn % 2))),
    ],
    [
      'withdrawing and reporting',
      'ben',
      table =>
        table.do(withdrawResult, 'ana').do(reportResult, 'ana', score(5, 0)),
    ],
    [
      'disputing and withdrawing',
      'ana',
      table => dispute(table).do(withdrawDispute, 'ben'),
    ],
    [
      'reporting another score and withdrawing',
      'ana',
      table =>
        table.do(reportResult, 'ben', score(3, 5)).do(withdrawDispute, 'ben'),
    ],
  ];
  test.each(loops)('%s', (_, victimId, loop) => {
    const table = reported();
    const before = table.told(victimId).length;
    const refusals = Array.from({length: 40}, (__, turn) =>
      refusalOf(() => loop(table, turn)),
    );
    expect(refusals.indexOf('tooManyVersions')).toBe(limits.resultChanges);
    expect(table.told(victimId).length - before).toBeLessThanOrEqual(11);
  });

  test('but a player can always dispute', () => {
    const table = reported();
    for (let turn = 0; turn < limits.resultChanges; turn++) {
      dispute(table).do(withdrawDispute, 'ben');
    }
    dispute(table.do(reportResult, 'ana', score(5, 1)));
    expect(caseKindOf(table.whole)).toBe('dispute');
  });
});
