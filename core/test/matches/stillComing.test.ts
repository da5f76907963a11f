import {describe, expect, test} from 'vitest';
import {
  answerStillOn,
  cancelMatch,
  claimSeat,
  editPost,
  hours,
  lateCancelFrom,
  minutes,
  partPlayers,
  reportNoShow,
  sendMessage,
} from '../../src/index.ts';
import {pairing, posted, raceToFive, start, Table} from './table.ts';

describe('"I’ll be there"', () => {
  const early = () =>
    Table.seated()
      .until(start - hours(12))
      .do(answerStillOn, 'ben', true);

  test('the joiner can say it once, from 12 hours before the start', () => {
    const tooSoon = Table.seated().until(start - hours(12) - 1);
    expect(tooSoon.refuses(answerStillOn, 'ben', true)).toBe('yesTooEarly');
    expect(tooSoon.wait(1).refuses(answerStillOn, 'ana', true)).toBe(
      'forbidden',
    );
    expect(early().told('ana')).toContain('stillOnConfirmed');
    expect(early().refuses(answerStillOn, 'ben', true)).toBe('nothingAsked');
  });

  test('the notice still goes at 2 hours, and silence then costs nothing', () => {
    const table = early().until(start - hours(2) - 1);
    expect(table.told('ben')).not.toContain('stillOn');
    expect(table.wait(1).notices.at(-1)).toMatchObject({
      playerId: 'ben',
      kind: 'stillOn',
      detail: 'answered',
    });
    expect(table.side('ben').awaiting).toBe(false);
    expect(table.until(start).match).toMatchObject({
      state: 'awaitingResult',
      opponentId: 'ben',
    });
    expect(table.told('ben')).toEqual(['requestAccepted', 'stillOn']);
  });

  test('after it the way out is Cancel, and no reminder follows that', () => {
    const late = early().until(start - hours(1));
    expect(late.refuses(answerStillOn, 'ben', false)).toBe('nothingAsked');
    expect(late.do(cancelMatch, 'ben').lateCancels).toEqual(['ben']);
    const inTime = early().do(cancelMatch, 'ben').until(start);
    expect(inTime.lateCancels).toEqual([]);
    expect(inTime.told('ben')).not.toContain('stillOn');
  });

  test('"On my way" says it too', () => {
    const table = Table.seated()
      .until(start - hours(3))
      .do(sendMessage, 'ben', 'onMyWay');
    expect(table.until(start).match.opponentId).toBe('ben');
  });
});

describe('while "Still on?" is open', () => {
  const asked = () => Table.seated().until(start - minutes(90));

  test('only the host is warned of a late cancel', () => {
    expect(lateCancelFrom(asked().match, 'ben')).toBeNull();
    expect(lateCancelFrom(asked().match, 'ana')).toBe(start - hours(2));
    expect(asked().do(cancelMatch, 'ana').lateCancels).toEqual(['ana']);
  });

  test('every way of leaving the seat is a No', () => {
    for (const table of [
      asked().do(answerStillOn, 'ben', false),
      asked().do(sendMessage, 'ben', 'cantMake').do(cancelMatch, 'ben'),
      asked().do(partPlayers, 'ben', 'ana'),
    ]) {
      expect([table.match.state, table.lateCancels]).toEqual(['open', []]);
    }
  });
});

describe('a host whose post is taken at short notice', () => {
  const playNow = {mode: 'open', live: true, startAt: null} as const;
  const claimedAt = (post: object, at: number) =>
    new Table(post).until(at).do(claimSeat, pairing());

  test.each([
    ['a Play Now, hours later', playNow, posted + minutes(170), 'stillComing'],
    [
      'a Play Now, after 30 minutes',
      playNow,
      posted + minutes(30),
      'seatClaimed',
    ],
    ['a post, seconds before', {mode: 'open'}, start - 5000, 'stillComing'],
    ['a post, 2 hours before', {mode: 'open'}, start - hours(2), 'seatClaimed'],
    [
      'a challenge',
      {mode: 'direct', challengedId: 'ben'},
      start - hours(1),
      'stillComing',
    ],
  ])('%s', (_, post, at, notice) => {
    const table = claimedAt(post, at);
    expect(table.told('ana')).toEqual([notice]);
    table
      .do(sendMessage, 'ben', 'onMyWay')
      .until(table.match.startAt + minutes(20));
    expect(table.refuses(reportNoShow, 'ben')).toBe(
      notice === 'stillComing' ? 'neverSaidYes' : null,
    );
  });

  test('is not asked if they have just changed it', () => {
    const table = new Table({mode: 'open'})
      .until(start - hours(1))
      .do(editPost, 'ana', {...raceToFive, mode: 'open', note: 'Table 4'})
      .wait(minutes(30))
      .do(claimSeat, pairing());
    expect(table.told('ana')).toEqual(['seatClaimed']);
  });

  test('cannot lose the shield by a tap on the question when the game is long past', () => {
    const after = (period: number) =>
      claimedAt({mode: 'open'}, start - hours(1)).until(start + period);
    expect(after(hours(1)).refuses(answerStillOn, 'ana', true)).toBeNull();
    const late = after(hours(1) + 1);
    expect(late.refuses(answerStillOn, 'ana', true)).toBe('nothingAsked');
    late.do(sendMessage, 'ana', 'running10');
    expect(late.refuses(reportNoShow, 'ben')).toBe('neverSaidYes');
  });

  test('alone can answer: Yes lifts the shield, and No ends the match with no mark', () => {
    const asked = () => claimedAt({mode: 'open'}, start - hours(1));
    const absent = (table: Table, reporterId: string) =>
      table.until(start + minutes(20)).refuses(reportNoShow, reporterId);
    expect(asked().refuses(answerStillOn, 'ben', true)).toBe('nothingAsked');
    expect(absent(asked().do(sendMessage, 'ben', 'onMyWay'), 'ben')).toBe(
      'neverSaidYes',
    );
    expect(absent(asked(), 'ana')).toBeNull();
    expect(absent(asked().do(answerStillOn, 'ana', true), 'ben')).toBeNull();
    const off = asked().do(answerStillOn, 'ana', false);
    expect([off.match.state, off.lateCancels, off.told('ben')]).toEqual([
      'cancelled',
      [],
      ['matchCancelled'],
    ]);
  });
});
