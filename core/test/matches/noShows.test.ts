import {expect, test} from 'vitest';
import {
  answerStillOn,
  caseKindOf,
  confirmResult,
  contestNoShow,
  days,
  hours,
  leaveMatch,
  minutes,
  outcomesFor,
  reportNoShow,
  reportNotPlayed,
  reportResult,
  withdrawNoShow,
  withdrawResult,
} from '../../src/index.ts';
import {refusalOf, score, start, Table} from './table.ts';

const accused = () => Table.started().do(reportNoShow, 'ana');
const states = table => table.whole.noShows.map(noShow => noShow.state);

test.each([
  [minutes(15) - 1, 'noShowTooEarly'],
  [minutes(15), null],
  [hours(24), null],
  [hours(24) + 1, 'noShowTooLate'],
])('a report %i ms after the start: %s', (delay, expected) => {
  const table = Table.seated()
    .until(start - hours(2))
    .do(answerStillOn, 'ben', true);
  expect(table.until(start + delay).refuses(reportNoShow, 'ana')).toBe(
    expected,
  );
});

test('it is reported once, and withdrawn only while open', () => {
  const table = accused().do(withdrawNoShow, 'ana');
  expect(table.refuses(reportNoShow, 'ana')).toBe('noShowReported');
  expect(states(table.wait(days(4)))).toEqual(['withdrawn']);
  expect(
    accused()
      .do(contestNoShow, 'ben', 'I was there')
      .refuses(withdrawNoShow, 'ana'),
  ).toBe('noOpenNoShow');
  expect(accused().refuses(withdrawNoShow, 'ben')).toBe('noOpenNoShow');
});

test('the accused is told twice, and silence upholds it at 72 hours with no win for anyone', () => {
  const table = accused().wait(hours(48));
  expect(table.told('ben').slice(-2)).toEqual([
    'noShowReported',
    'noShowReminder',
  ]);
  expect(states(table.wait(hours(24) - 1))).toEqual(['open']);
  expect(states(table.wait(1))).toEqual(['upheld']);
  expect([
    table.match.state,
    table.side('ana').outcome,
    table.side('ben').section,
  ]).toEqual(['cancelled', null, 'history']);
});

test('a contested one waits for a moderator, however long', () => {
  const contested = () =>
    accused().do(contestNoShow, 'ben', 'I was there').wait(days(20));
  expect([states(contested()), contested().match.state]).toEqual([
    ['contested'],
    'awaitingResult',
  ]);
  expect(states(contested().decide('uphold'))).toEqual(['upheld']);
  expect(
    contested().decide('uphold').refuses(contestNoShow, 'ben', 'Again'),
  ).toBe('noOpenNoShow');
  const overturned = contested().decide('overturn').wait(hours(71));
  expect([
    states(overturned),
    overturned.refuses(reportResult, 'ben', score(3, 5)),
  ]).toEqual([['overturned'], null]);
});

test('one upheld through silence can be appealed once for 30 days, and counts meanwhile', () => {
  expect(
    accused()
      .wait(hours(72) + days(30) + 1)
      .refuses(contestNoShow, 'ben', 'Late'),
  ).toBe('noOpenNoShow');
  const table = accused()
    .wait(hours(72) + days(30))
    .do(contestNoShow, 'ben', 'I was abroad');
  expect([states(table), table.match.caseOpenedAt]).toEqual([
    ['upheld'],
    table.now,
  ]);
  expect(table.refuses(contestNoShow, 'ben', 'Again')).toBe('noOpenNoShow');
  expect([states(table.decide('overturn')), table.match.caseOpenedAt]).toEqual([
    ['overturned'],
    null,
  ]);
});

test('a result confirmed by hand ends the report', () => {
  const table = accused()
    .do(reportResult, 'ben', score(3, 5))
    .do(confirmResult, 'ana', 1)
    .wait(days(4));
  expect([states(table), table.match.state, table.match.caseOpenedAt]).toEqual([
    ['overturned'],
    'completed',
    null,
  ]);
});

test('a result against a report stops both clocks and makes one case', () => {
  const stuck = () =>
    accused().do(reportResult, 'ben', score(3, 5)).wait(days(20));
  expect([
    states(stuck()),
    stuck().result.state,
    stuck().match.caseOpenedAt,
  ]).toEqual([['open'], 'pending', start + minutes(30)]);
  expect([
    states(stuck().decide('keep')),
    stuck().decide('keep').side('ben').outcome,
  ]).toEqual([['overturned'], 'win']);
  expect([
    states(stuck().decide('uphold')),
    stuck().decide('uphold').result,
  ]).toEqual([['upheld'], null]);
});

test('a withdrawal restarts the clock that was stopped', () => {
  const stuck = () =>
    accused().do(reportResult, 'ben', score(3, 5)).wait(days(5));
  const noResult = stuck().do(withdrawResult, 'ben');
  expect([
    noResult.match.caseOpenedAt,
    states(noResult.wait(hours(72) - 1)),
    states(noResult.wait(1)),
  ]).toEqual([null, ['open'], ['upheld']]);
  const noReport = stuck().do(withdrawNoShow, 'ana');
  expect([
    noReport.wait(hours(72) - 1).result.state,
    noReport.wait(1).result.state,
  ]).toEqual(['pending', 'confirmed']);
});

test('two players accusing each other make one case, and the moderator says who was absent', () => {
  const table = accused().do(reportNoShow, 'ben').wait(days(20));
  expect(states(table)).toEqual(['open', 'open']);
  expect(refusalOf(() => table.decide('uphold'))).toBe('required');
  expect(states(table.decide('uphold', {absentIds: ['ana']}))).toEqual([
    'overturned',
    'upheld',
  ]);
});

test('"We didn’t play" never confirms itself beside a report', () => {
  const unanswered = Table.started()
    .do(reportNotPlayed, 'ben')
    .wait(hours(20))
    .do(reportNoShow, 'ana')
    .wait(hours(71));
  expect(unanswered.result.state).toBe('pending');
  expect([states(unanswered.wait(hours(1))), unanswered.match.ending]).toEqual([
    ['upheld'],
    'noShow',
  ]);
});

test('agreeing by hand that it was called off withdraws the report, contested or not', () => {
  for (const table of [
    accused().do(reportNotPlayed, 'ben').do(confirmResult, 'ana', 1),
    accused().do(reportNotPlayed, 'ana').do(reportNotPlayed, 'ben'),
    accused()
      .do(contestNoShow, 'ben', 'We spoke')
      .do(reportNotPlayed, 'ana')
      .do(confirmResult, 'ben', 1),
  ]) {
    expect(states(table.wait(days(4)))).toEqual(['withdrawn']);
    expect(table.match).toMatchObject({
      ending: 'notPlayed',
      caseOpenedAt: null,
    });
  }
});

test('a report whose reporter has gone waits for a moderator, and can still be contested', () => {
  const left = () =>
    accused().wait(hours(71)).do(leaveMatch, 'ana').wait(days(20));
  expect([states(left()), caseKindOf(left().whole)]).toEqual([
    ['open'],
    'reporterGone',
  ]);
  expect(states(left().do(contestNoShow, 'ben', 'I came'))).toEqual([
    'contested',
  ]);
  expect(states(left().decide('uphold'))).toEqual(['upheld']);
  expect(states(accused().do(leaveMatch, 'ben').wait(hours(72)))).toEqual([
    'upheld',
  ]);
});

test('a moderator can overturn any upheld no-show, which ends its appeal time', () => {
  for (const table of [
    accused().wait(hours(72)),
    accused().wait(days(90)),
    accused().do(contestNoShow, 'ben', 'I came').decide('uphold'),
  ]) {
    expect(states(table.decide('overturn'))).toEqual(['overturned']);
    expect(table.refuses(contestNoShow, 'ben', 'Again')).toBe('noOpenNoShow');
    expect([table.match.ending, outcomesFor(table.whole)]).toEqual([
      'voided',
      [],
    ]);
  }
  const both = accused()
    .do(reportNoShow, 'ben')
    .decide('uphold', {absentIds: ['ana', 'ben']});
  expect(states(both.decide('uphold', {absentIds: ['ana']}))).toEqual([
    'overturned',
    'upheld',
  ]);
});
