import {describe, expect, test} from 'vitest';
import {
  acceptRequest,
  askToJoin,
  cancelMatch,
  claimSeat,
  days,
  declineRequest,
  editPost,
  hours,
  maySee,
  minutes,
  toIso,
  withdrawRequest,
} from '../../src/index.ts';
import {
  pairing,
  player,
  posted,
  raceToFive,
  refusalOf,
  start,
  Table,
} from './table.ts';

describe('posting', () => {
  test.each([
    [minutes(15) - 1, false, 'startTooSoon'],
    [minutes(15), false, null],
    [days(60), false, null],
    [days(60) + 1, false, 'startTooFar'],
    [0, true, null],
    [minutes(60), true, null],
    [minutes(60) + 1, true, 'liveStart'],
    [-minutes(5), true, 'liveStart'],
  ])('a start %i ms ahead, live %s: %s', (lead, live, expected) => {
    expect(
      refusalOf(() => new Table({startAt: toIso(posted + lead), live})),
    ).toBe(expected);
  });

  test('only Play Now may leave the start out, and then it is now', () => {
    expect(new Table({startAt: null, live: true}).match.startAt).toBe(posted);
    expect(refusalOf(() => new Table({startAt: null}))).toBe('required');
  });

  test('a post expires at its start, with its requests', () => {
    const table = new Table().ask('ben').until(start - 1);
    expect(table.match.state).toBe('open');
    expect(table.wait(1).match).toMatchObject({
      state: 'expired',
      ending: 'noOpponent',
    });
    expect(table.request('ben')).toEqual(['declined', 'closed']);
  });

  test('a live table stays open for 3 hours from posting', () => {
    const table = new Table({startAt: null, live: true}).wait(hours(3) - 1);
    expect(table.match.state).toBe('open');
    expect(table.wait(1).match).toMatchObject({
      state: 'expired',
      liveUntil: null,
    });
  });

  test('a seat taken after a live start moves the start 15 minutes on, and the flag still clears', () => {
    const table = new Table({startAt: null, live: true, mode: 'open'})
      .wait(hours(1))
      .do(claimSeat, pairing());
    expect(table.match).toMatchObject({
      state: 'confirmed',
      startAt: table.now + minutes(15),
    });
    expect(table.wait(hours(2)).match).toMatchObject({
      state: 'awaitingResult',
      liveUntil: null,
    });
  });

  test('a range is kept strongest first, and only by an open challenge', () => {
    expect(
      new Table({mode: 'open', catMin: 'D', catMax: 'B'}).match,
    ).toMatchObject({catMin: 'B', catMax: 'D'});
    expect(new Table({catMin: 'D', catMax: 'B'}).match).toMatchObject({
      catMin: 'Pro',
      catMax: 'E',
    });
  });

  test.each([
    {startAt: toIso(start + hours(1))},
    {hallId: 'other'},
    {mode: 'open'},
    {game: '3cushion', targetKind: 'points', targetValue: 30},
  ])('the edit %o ends the requests', change => {
    const table = new Table()
      .ask('ben')
      .do(editPost, 'ana', {...raceToFive, ...change});
    expect(table.request('ben')).toEqual(['declined', 'postChanged']);
    expect(table.told('ben')).toEqual(['postChanged']);
  });

  test('those who asked before a change may ask again', () => {
    const table = new Table()
      .ask('ben')
      .do(editPost, 'ana', {...raceToFive, hallId: 'other'})
      .ask('ben');
    expect(table.request('ben')).toEqual(['pending', null]);
  });

  test('a new note keeps the requests, even in the last 15 minutes', () => {
    const table = new Table()
      .ask('ben')
      .until(start - minutes(5))
      .do(editPost, 'ana', {...raceToFive, note: 'Table 4'});
    expect(table.match.note).toBe('Table 4');
    expect(table.request('ben')).toEqual(['pending', null]);
  });

  test('only the host edits, and only while the seat is free', () => {
    expect(new Table().refuses(editPost, 'ben', raceToFive)).toBe('hostOnly');
    expect(Table.seated().refuses(editPost, 'ana', raceToFive)).toBe(
      'seatHeld',
    );
    expect(
      new Table().refuses(editPost, 'ana', {
        ...raceToFive,
        mode: 'direct',
        challengedId: 'ben',
      }),
    ).toBe('challengeFixed');
  });
});

describe('requests', () => {
  test('accepting one declines the rest and stores both categories', () => {
    const table = new Table()
      .ask('ben')
      .ask('cleo')
      .do(acceptRequest, 'ana', pairing(player('ben', 'A')));
    expect(table.match).toMatchObject({
      state: 'confirmed',
      opponentId: 'ben',
      hostCategory: 'C',
      opponentCategory: 'A',
    });
    expect([table.request('ben'), table.request('cleo')]).toEqual([
      ['accepted', null],
      ['declined', 'seatFilled'],
    ]);
    expect([table.told('ben'), table.told('cleo')]).toEqual([
      ['requestAccepted'],
      ['seatFilled'],
    ]);
  });

  test('a player may ask again after withdrawing, but not after the host declined', () => {
    const table = new Table().ask('ben');
    expect(table.refuses(askToJoin, 'ben', 'again')).toBe('alreadyAsked');
    table
      .do(withdrawRequest, 'ben')
      .ask('ben')
      .do(declineRequest, 'ana', 'ben');
    expect(table.refuses(askToJoin, 'ben', 'again')).toBe('alreadyDeclined');
    expect(table.refuses(acceptRequest, 'ana', pairing())).toBe('requestEnded');
  });

  test('the host is reminded after 1 and 6 hours, only while it is pending', () => {
    const table = new Table().ask('ben');
    const reminders = () =>
      table.told('ana').filter(kind => kind === 'requestReminder').length;
    const counted = [hours(1) - 1, 1, hours(5) - 1, 1, hours(12)].map(
      period => table.wait(period) && reminders(),
    );
    expect(counted).toEqual([0, 1, 1, 2, 2]);
    expect(
      new Table()
        .ask('ben')
        .do(withdrawRequest, 'ben')
        .wait(hours(7))
        .told('ana'),
    ).toEqual(['requestReceived']);
  });

  test('after an outage no reminder is sent for a post that has expired', () => {
    expect(
      new Table()
        .ask('ben')
        .until(start + 1, {outage: true})
        .told('ana'),
    ).toEqual(['requestReceived', 'postExpired']);
  });

  test('a move is judged against deadlines that the timers have yet to run', () => {
    const table = new Table().ask('ben');
    table.now = start;
    expect(table.refuses(acceptRequest, 'ana', pairing())).toBe('noLongerOpen');
  });
});

describe('taking the seat', () => {
  const challenge = {mode: 'direct', challengedId: 'ben'};

  test.each([
    ['A', 'outsideRange'],
    ['B', null],
    ['D', null],
    ['E', 'outsideRange'],
  ])('category %s claims B–D: %s', (category, expected) => {
    expect(
      new Table({mode: 'open', catMin: 'B', catMax: 'D'}).refuses(
        claimSeat,
        pairing(player('ben', category)),
      ),
    ).toBe(expected);
  });

  test('each refusal has its own code', () => {
    expect(
      new Table({mode: 'open'})
        .do(claimSeat, pairing())
        .refuses(claimSeat, pairing(player('cleo'))),
    ).toBe('seatTaken');
    expect(
      new Table({mode: 'open'})
        .do(cancelMatch, 'ana')
        .refuses(claimSeat, pairing()),
    ).toBe('noLongerOpen');
    expect(
      new Table({mode: 'open'}).refuses(claimSeat, pairing(player('ana'))),
    ).toBe('ownPost');
    expect(new Table({mode: 'open'}).refuses(askToJoin, 'ben', 'id')).toBe(
      'claimInstead',
    );
    expect(new Table().refuses(claimSeat, pairing())).toBe('askInstead');
  });

  describe.each([
    ['accept', () => new Table().ask('ben'), [acceptRequest, 'ana'], 'host'],
    ['claim', () => new Table({mode: 'open'}), [claimSeat], 'joiner'],
    ['challenge', () => new Table(challenge), [claimSeat], 'joiner'],
  ])('by %s', (_, open, command, actor) => {
    test.each(['host', 'joiner'])(
      'the %s may hold no other seat within 120 minutes',
      who => {
        const bookedAt = gap => ({
          ...pairing(),
          [who]: {...pairing()[who], booked: [start + gap]},
        });
        for (const gap of [0, minutes(120) - 1, 1 - minutes(120)]) {
          expect(open().refuses(...command, bookedAt(gap))).toBe(
            who === actor ? 'clash' : 'opponentClash',
          );
        }
        expect(open().refuses(...command, bookedAt(minutes(120)))).toBeNull();
      },
    );
  });

  test('a direct challenge is for its two players only, and declining leaves no mark', () => {
    const table = new Table(challenge);
    expect(
      ['ana', 'ben', 'cleo', null].map(viewer =>
        maySee(table.match, viewer, []),
      ),
    ).toEqual([true, true, false, false]);
    expect(table.refuses(claimSeat, pairing(player('cleo')))).toBe('notFound');
    table.until(start - minutes(30)).do(cancelMatch, 'ben');
    expect(table.match).toMatchObject({state: 'cancelled', ending: 'declined'});
    expect([table.told('ana'), table.told('ben'), table.lateCancels]).toEqual([
      ['challengeDeclined'],
      ['challengeReceived'],
      [],
    ]);
  });
});
