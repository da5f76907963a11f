import {describe, expect, test} from 'vitest';
import {
  answerStillOn,
  cancelMatch,
  claimSeat,
  hours,
  leaveMatch,
  maySee,
  minutes,
  partPlayers,
  reportNoShow,
  reportResult,
  sendMessage,
} from '../../src/index.ts';
import {pairing, score, start, Table} from './table.ts';

const checkTime = start - hours(2);
const asked = () => Table.seated().until(checkTime);

describe('cancelling', () => {
  test('the host’s cancel ends the match, and nothing more is sent', () => {
    const table = Table.seated()
      .do(cancelMatch, 'ana')
      .until(start + hours(1));
    expect(table.match.state).toBe('cancelled');
    expect(table.told('ben')).toEqual(['requestAccepted', 'matchCancelled']);
  });

  test('the joiner’s cancel opens the post again to those who lost the seat', () => {
    const table = new Table()
      .ask('ben')
      .ask('cleo')
      .accept('ben')
      .do(sendMessage, 'ben', 'cantMake')
      .do(cancelMatch, 'ben');
    expect(table.match).toMatchObject({
      state: 'open',
      opponentId: null,
      messages: [],
    });
    expect(table.told('cleo')).toEqual(['seatFilled', 'seatReopened']);
    expect(
      table
        .ask('cleo')
        .accept('cleo')
        .match.story.map(({kind}) => kind),
    ).toEqual(['posted', 'accepted']);
  });

  test('the joiner’s cancel ends a direct challenge', () => {
    const table = new Table({mode: 'direct', challengedId: 'ben'})
      .do(claimSeat, pairing())
      .do(cancelMatch, 'ben');
    expect(table.match.state).toBe('cancelled');
  });

  test.each(['ana', 'ben'])(
    '%s’s cancel is late under 2 hours before the start',
    playerId => {
      expect(asked().do(cancelMatch, playerId).lateCancels).toEqual([]);
      expect(
        asked().do(answerStillOn, 'ben', true).wait(1).do(cancelMatch, playerId)
          .lateCancels,
      ).toEqual([playerId]);
    },
  );

  test('it is not late if the seat was taken inside those 2 hours', () => {
    expect(
      new Table()
        .until(checkTime + 1)
        .ask('ben')
        .accept('ben')
        .wait(hours(1))
        .do(cancelMatch, 'ana').lateCancels,
    ).toEqual([]);
  });

  test('nobody cancels a started match, or another’s', () => {
    expect(Table.started().refuses(cancelMatch, 'ana')).toBe('tooLateToCancel');
    expect(Table.seated().refuses(cancelMatch, 'cleo')).toBe('notYourMatch');
  });
});

describe('blocking and leaving', () => {
  test('a block is the blocker’s cancel, with the ordinary notice', () => {
    const table = asked().wait(1).do(partPlayers, 'ana', 'ben');
    expect([
      table.match.state,
      table.lateCancels,
      table.told('ben').at(-1),
    ]).toEqual(['cancelled', ['ana'], 'matchCancelled']);
    expect(maySee(table.match, 'ben', ['ana'])).toBe(false);
  });

  test('a block ends a pending request silently, and leaves the others', () => {
    const table = new Table()
      .ask('ben')
      .ask('cleo')
      .do(partPlayers, 'ben', 'ana');
    expect([
      table.request('ben')[0],
      table.request('cleo')[0],
      table.told('ben'),
    ]).toEqual(['declined', 'pending', []]);
  });

  test('a started match outlasts a block', () => {
    const table = Table.started().do(partPlayers, 'ben', 'ana');
    expect(maySee(table.match, 'ana', ['ben'])).toBe(true);
    expect(table.refuses(reportNoShow, 'ana')).toBeNull();
  });

  test('leaving cancels what lies ahead with no mark', () => {
    const table = asked().wait(1).do(leaveMatch, 'ana');
    expect([table.match.state, table.lateCancels]).toEqual(['cancelled', []]);
    expect(Table.started().do(leaveMatch, 'ana').match.state).toBe(
      'awaitingResult',
    );
  });
});

describe('the still-on check', () => {
  test('silence for 60 minutes releases the seat, with no mark', () => {
    const table = asked().wait(minutes(60) - 1);
    expect(table.match.state).toBe('confirmed');
    expect(table.wait(1).match).toMatchObject({
      state: 'open',
      opponentId: null,
    });
    expect([
      table.told('ben'),
      table.told('ana').at(-1),
      table.lateCancels,
    ]).toEqual([
      ['requestAccepted', 'stillOn', 'seatLost'],
      'seatReleased',
      [],
    ]);
    expect(table.until(start + minutes(20)).refuses(reportNoShow, 'ana')).toBe(
      'matchOver',
    );
  });

  test('a Yes that comes too late is told that the seat has gone', () => {
    expect(asked().wait(minutes(60)).refuses(answerStillOn, 'ben', true)).toBe(
      'seatNotHeld',
    );
  });

  test('after an outage past the start, the host does not hear that the game is open again', () => {
    const table = asked().until(start + minutes(5), {outage: true});
    expect(table.told('ana')).toEqual(['requestReceived', 'postExpired']);
  });

  test('No gives the seat back with no mark', () => {
    const table = asked().wait(minutes(10)).do(answerStillOn, 'ben', false);
    expect([table.match.state, table.lateCancels]).toEqual(['open', []]);
  });

  test('it takes one answer, from the joiner', () => {
    expect(Table.seated().refuses(answerStillOn, 'ben', false)).toBe(
      'nothingAsked',
    );
    expect(asked().refuses(answerStillOn, 'ana', true)).toBe('forbidden');
    const table = asked().do(answerStillOn, 'ben', true);
    expect(table.refuses(answerStillOn, 'ben', false)).toBe('nothingAsked');
    expect(table.until(start).match.state).toBe('awaitingResult');
  });

  test('it is skipped when the seat was taken under 2 hours before the start', () => {
    const table = new Table()
      .until(checkTime + 1)
      .ask('ben')
      .accept('ben')
      .until(start);
    expect([table.match.state, table.told('ben')]).toEqual([
      'awaitingResult',
      ['requestAccepted'],
    ]);
  });

  test('the hour runs from when it was sent', () => {
    const table = Table.seated()
      .until(start - minutes(90), {outage: true})
      .wait(minutes(59));
    expect(table.match.state).toBe('confirmed');
    expect(table.wait(minutes(1)).match.state).toBe('open');
  });

  test('sent under 60 minutes before the start, it costs nobody a seat', () => {
    expect(
      Table.seated()
        .until(start - minutes(59), {outage: true})
        .until(start).match.state,
    ).toBe('awaitingResult');
    expect(
      Table.seated()
        .until(start + 1, {outage: true})
        .told('ben'),
    ).toEqual(['requestAccepted']);
  });
});

describe('"Still coming?"', () => {
  const acceptedAfter = wait =>
    new Table()
      .until(start - hours(1) - wait)
      .ask('ben')
      .wait(wait)
      .accept('ben');
  const noShowRefusal = (table, reporter = 'ana') =>
    table.until(start + minutes(15)).refuses(reportNoShow, reporter);

  test('a request over 30 minutes old that is accepted late shields the joiner alone', () => {
    expect(acceptedAfter(minutes(31)).told('ben')).toEqual(['stillComing']);
    expect(noShowRefusal(acceptedAfter(minutes(31)))).toBe('neverSaidYes');
    expect(noShowRefusal(acceptedAfter(minutes(31)), 'ben')).toBeNull();
    expect(noShowRefusal(acceptedAfter(minutes(30)))).toBeNull();
  });

  test('Yes or "On my way" lifts the shield', () => {
    expect(
      noShowRefusal(acceptedAfter(hours(1)).do(answerStillOn, 'ben', true)),
    ).toBeNull();
    expect(
      noShowRefusal(acceptedAfter(hours(1)).do(sendMessage, 'ben', 'onMyWay')),
    ).toBeNull();
    expect(
      noShowRefusal(acceptedAfter(hours(1)).do(sendMessage, 'ana', 'onMyWay')),
    ).toBe('neverSaidYes');
  });
});

describe('quick messages', () => {
  test('they work from confirmation until a result is reported', () => {
    expect(new Table().refuses(sendMessage, 'ana', 'arrived')).toBe(
      'messagesClosed',
    );
    const table = Table.started().do(sendMessage, 'ana', 'arrived');
    expect(table.notices.at(-1)).toMatchObject({
      playerId: 'ben',
      kind: 'message',
      detail: 'arrived',
    });
    expect(
      table
        .do(reportResult, 'ana', score(5, 3))
        .refuses(sendMessage, 'ana', 'arrived'),
    ).toBe('messagesClosed');
  });

  test('"Can’t make it" does not cancel', () => {
    expect(Table.seated().do(sendMessage, 'ben', 'cantMake').match.state).toBe(
      'confirmed',
    );
  });

  test('one player cannot use up the other’s messages', () => {
    const table = Table.seated();
    Array.from({length: 30}, () => table.do(sendMessage, 'ben', 'arrived'));
    expect([
      table.refuses(sendMessage, 'ben', 'arrived'),
      table.refuses(sendMessage, 'ana', 'arrived'),
    ]).toEqual(['tooManyMessages', null]);
  });
});
