import {describe, expect, test} from 'vitest';
import {
  acceptCounterScore,
  cancelMatch,
  confirmResult,
  countsInRecord,
  days,
  decide,
  disputeResult,
  hours,
  outcomesFor,
  rateOpponent,
  reportNoShow,
  reportNotPlayed,
  reportResult,
  withdrawResult,
} from '../../src/index.ts';
import {refusalOf, score, start, Table} from './table.ts';

const reported = () => Table.started().do(reportResult, 'ana', score(5, 3));
const disputed = counter =>
  reported().do(disputeResult, 'ben', {
    version: 1,
    reason: 'It was closer',
    counter,
  });
const completed = () => reported().do(confirmResult, 'ben', 1);

describe('reporting and confirming', () => {
  test('the opponent confirms, and nobody else', () => {
    expect(Table.seated().refuses(reportResult, 'ana', score(5, 3))).toBe(
      'notStarted',
    );
    expect(Table.started().refuses(reportResult, 'cleo', score(5, 3))).toBe(
      'notYourMatch',
    );
    expect(
      ['ana', 'cleo'].map(id => reported().refuses(confirmResult, id, 1)),
    ).toEqual(['ownReport', 'notYourMatch']);
    const table = completed();
    expect([table.side('ana'), table.side('ben')]).toMatchObject([
      {outcome: 'win', section: 'history'},
      {outcome: 'loss', section: 'history'},
    ]);
    expect(table.refuses(confirmResult, 'ben', 1)).toBe('noPendingResult');
  });

  test('a reported result frees the players’ time', () => {
    expect([
      Table.started().side('ben').booked,
      reported().side('ben').booked,
    ]).toEqual([true, false]);
  });

  test('the opponent is reminded after 48 hours, and it confirms itself at 72', () => {
    const table = reported().wait(hours(48) - 1);
    expect(table.told('ben').at(-1)).toBe('resultReported');
    expect(table.wait(1).told('ben').at(-1)).toBe('resultReminder');
    expect(countsInRecord(table.wait(hours(24) - 1).whole)).toBe(false);
    expect(countsInRecord(table.wait(1).whole)).toBe(true);
  });

  test('a correction restarts the 72 hours, and the old version cannot be confirmed', () => {
    const table = reported()
      .wait(hours(70))
      .do(reportResult, 'ana', score(5, 4));
    expect(table.refuses(confirmResult, 'ben', 1)).toBe('resultChanged');
    expect(table.wait(hours(71)).result.state).toBe('pending');
    expect(table.do(confirmResult, 'ben', 2).result).toMatchObject({
      state: 'confirmed',
      scoreOpp: 4,
    });
  });

  test('a version is not used again after a withdrawal', () => {
    const table = reported()
      .do(withdrawResult, 'ana')
      .do(reportResult, 'ana', score(5, 0));
    expect(table.refuses(confirmResult, 'ben', 1)).toBe('resultChanged');
  });

  test('a match with no report expires after 7 days, but a withdrawal leaves 72 hours', () => {
    expect(Table.started().until(start + days(7) - 1).match.state).toBe(
      'awaitingResult',
    );
    expect(Table.started().until(start + days(7)).match).toMatchObject({
      state: 'expired',
      ending: 'noReport',
    });
    const table = Table.started()
      .until(start + days(6))
      .do(reportResult, 'ana', score(5, 3))
      .wait(days(2))
      .do(withdrawResult, 'ana');
    expect(table.wait(hours(72) - 1).match.state).toBe('awaitingResult');
    expect(table.wait(1).match.state).toBe('expired');
  });

  test('equal reports confirm, and different ones make a dispute', () => {
    expect(reported().do(reportResult, 'ben', score(5, 3)).match.state).toBe(
      'completed',
    );
    expect(reported().do(reportResult, 'ben', score(5, 4)).match.state).toBe(
      'disputed',
    );
    expect(reported().do(reportNotPlayed, 'ben').match.state).toBe('disputed');
  });

  test('innings that one report leaves out are no difference', () => {
    const carom = first =>
      Table.started({
        game: '3cushion',
        targetKind: 'points',
        targetValue: 30,
      }).do(reportResult, 'ana', score(30, 24, first));
    expect(
      carom({}).do(reportResult, 'ben', score(30, 24, {innings: 26})).result,
    ).toMatchObject({state: 'confirmed', innings: 26});
    expect(
      carom({innings: 25}).do(reportResult, 'ben', score(30, 24, {innings: 26}))
        .result.state,
    ).toBe('disputed');
  });

  test('"We didn’t play" is confirmed like a result and counts for nobody', () => {
    for (const finish of [
      table => table.do(confirmResult, 'ben', 1),
      table => table.wait(hours(72)),
    ]) {
      const table = finish(Table.started().do(reportNotPlayed, 'ana'));
      expect(table.match).toMatchObject({
        state: 'cancelled',
        ending: 'notPlayed',
      });
      expect(table.side('ana').outcome).toBeNull();
    }
  });
});

describe('disputes', () => {
  test('a dispute goes to the moderators at once and never confirms itself', () => {
    const table = disputed();
    expect(table.match.caseOpenedAt).toBe(table.now);
    expect(table.wait(days(30)).match.state).toBe('disputed');
    expect(table.refuses(acceptCounterScore, 'ana')).toBe('noCounterScore');
  });

  test('it closes when the reporter accepts, or reports, the other score', () => {
    expect(disputed(score(4, 5)).refuses(acceptCounterScore, 'ben')).toBe(
      'reporterOnly',
    );
    expect(
      disputed(score(4, 5)).refuses(reportResult, 'ana', score(5, 4)),
    ).toBe('underDispute');
    for (const command of [
      [acceptCounterScore, 'ana'],
      [reportResult, 'ana', score(4, 5)],
    ]) {
      const table = disputed(score(4, 5)).do(...command);
      expect([table.match.caseOpenedAt, table.side('ben').outcome]).toEqual([
        null,
        'win',
      ]);
    }
  });

  test('the other score must be possible, and another', () => {
    expect(
      [score(4, 3), score(5, 3)].map(counter =>
        refusalOf(() => disputed(counter)),
      ),
    ).toEqual(['winnerShort', 'sameScore']);
  });

  test.each([
    ['keep', {}, 'win'],
    ['correct', {score: score(2, 5)}, 'loss'],
    ['void', {}, null],
  ])('a moderator may %s it', (outcome, rest, expected) => {
    const table = disputed().decide(outcome, rest);
    expect([
      table.side('ana').outcome,
      table.match.caseOpenedAt,
      table.match.decision.reason,
    ]).toEqual([expected, null, 'Because']);
    expect([table.told('ana').at(-1), table.told('ben').at(-1)]).toEqual([
      'caseDecided',
      'caseDecided',
    ]);
  });

  test('a confirmed result can still be corrected or voided', () => {
    expect(outcomesFor(completed().whole)).toEqual(['correct', 'void']);
    expect(completed().decide('void').side('ana').outcome).toBeNull();
  });

  test('nobody decides their own case, or one that has changed', () => {
    expect(
      disputed().refuses(decide, 'ben', {outcome: 'void', version: 0}),
    ).toBe('ownCase');
    expect(refusalOf(() => disputed().decide('void', {version: 1}))).toBe(
      'caseChanged',
    );
    expect(refusalOf(() => disputed().decide('uphold'))).toBe(
      'outcomeUnavailable',
    );
  });
});

describe('logged games', () => {
  test('one waits in both histories and counts once the opponent confirms', () => {
    const table = Table.logged();
    expect(table.match).toMatchObject({state: 'completed', source: 'logged'});
    expect(table.side('ben')).toMatchObject({
      section: 'history',
      outcome: null,
      awaiting: true,
      booked: false,
    });
    expect(table.do(confirmResult, 'ben', 1).side('ana').outcome).toBe('win');
  });

  test('it never confirms itself, and lapses after 7 days even if corrected', () => {
    const table = Table.logged()
      .wait(days(5))
      .do(reportResult, 'ana', score(5, 4))
      .wait(days(2) - 1);
    expect(table.result.state).toBe('pending');
    expect(table.wait(1).match).toMatchObject({
      state: 'expired',
      ending: 'lapsed',
    });
    expect(table.side('ben').section).toBeNull();
  });

  test('either player can strike it out, and it takes no no-show', () => {
    expect(Table.logged().do(cancelMatch, 'ben').match.ending).toBe('declined');
    expect(Table.logged().do(withdrawResult, 'ana').match.ending).toBe(
      'cancelled',
    );
    expect(Table.logged().refuses(reportNoShow, 'ana')).toBe('matchOver');
    expect(
      Table.logged().do(confirmResult, 'ben', 1).refuses(cancelMatch, 'ben'),
    ).toBe('matchOver');
  });
});

describe('ratings', () => {
  const rating = {stars: 5, tags: ['punctual', 'punctual']};
  const revealed = table => table.whole.ratings.map(entry => entry.revealed);

  test('each player rates once, within 14 days of confirmation', () => {
    expect(reported().refuses(rateOpponent, 'ana', rating)).toBe('notRateable');
    const table = completed().wait(days(14)).do(rateOpponent, 'ana', rating);
    expect(table.whole.ratings).toMatchObject([
      {rateeId: 'ben', tags: ['punctual']},
    ]);
    expect(table.refuses(rateOpponent, 'ana', rating)).toBe('alreadyRated');
    expect(table.wait(1).refuses(rateOpponent, 'ben', rating)).toBe(
      'notRateable',
    );
  });

  test('stars stay hidden until both have rated or 72 hours have passed', () => {
    const table = completed().do(rateOpponent, 'ana', rating);
    expect([
      revealed(table.wait(hours(72) - 1)),
      revealed(table.wait(1)),
    ]).toEqual([[false], [true]]);
    expect(
      revealed(
        completed()
          .do(rateOpponent, 'ana', rating)
          .do(rateOpponent, 'ben', rating),
      ),
    ).toEqual([true, true]);
  });
});
