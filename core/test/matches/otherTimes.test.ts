import {describe, expect, test} from 'vitest';
import * as core from '../../src/index.ts';
import {pairing, player, posted, raceToFive, start, Table} from './table.ts';

const {days, hours, minutes} = core;
const later = start + hours(1);
const askFor = (table, id, at = later, category = 'C') =>
  table.do(core.askForTime, player(id, category), `request of ${id}`, at);
const refusalAt = (table, id, at, category = 'C') =>
  table.refuses(core.askForTime, player(id, category), 'request', at);

describe('asking for another time', () => {
  test.each([
    {mode: 'pick'},
    {mode: 'open'},
    {mode: 'direct', challengedId: 'ben'},
  ])(
    'of a $mode post seats the player at that start once the host accepts',
    post => {
      const table = askFor(new Table(post), 'ben');
      expect(table.match).toMatchObject({state: 'open', startAt: start});
      expect(table.told('ana')).toEqual(['timeRequested']);
      expect(table.accept('ben').match).toMatchObject({
        state: 'confirmed',
        opponentId: 'ben',
        startAt: later,
      });
    },
  );

  test('has a post’s limits, and is only for those who could take the seat', () => {
    const table = new Table({mode: 'open', catMin: 'A', catMax: 'C'});
    expect(refusalAt(table, 'ben', posted + minutes(15) - 1)).toBe(
      'timeTooSoon',
    );
    expect(refusalAt(table, 'ben', posted + days(60) + 1)).toBe('startTooFar');
    expect(refusalAt(table, 'ben', later, 'D')).toBe('outsideRange');
    expect(refusalAt(table, 'ben', start)).toBe('claimInstead');
    expect(refusalAt(table, 'ana', later)).toBe('ownPost');
    expect(
      refusalAt(
        new Table({mode: 'direct', challengedId: 'ben'}),
        'cleo',
        later,
      ),
    ).toBe('notFound');
    expect(refusalAt(table, 'ben', posted + minutes(15))).toBe(null);
  });

  test('is judged for clashes at the time asked for, and as the host saw it', () => {
    const table = askFor(new Table(), 'ben', start + hours(3));
    const accept = (booked, seen) =>
      table.refuses(
        core.acceptRequest,
        'ana',
        pairing(player('ben', 'C', [booked])),
        seen,
      );
    expect(accept(start + hours(4))).toBe('opponentClash');
    expect(accept(start, later)).toBe('requestChanged');
    expect(accept(start, start + hours(3))).toBe(null);
  });

  test('ends when the seat is claimed, or when that time comes unanswered', () => {
    const claimed = askFor(askFor(new Table({mode: 'open'}), 'ben'), 'cleo').do(
      core.claimSeat,
      pairing(),
    );
    expect([
      claimed.request('ben'),
      claimed.request('cleo'),
      claimed.told('ben'),
    ]).toEqual([['withdrawn', 'player'], ['declined', 'seatFilled'], []]);
    const lapsed = askFor(new Table(), 'ben', start - hours(3)).until(
      start - hours(3),
    );
    expect([lapsed.match.state, lapsed.told('ben')]).toEqual([
      'open',
      ['requestLapsed'],
    ]);
  });

  test('once declined leaves the posted time open to the player, and no other', () => {
    const table = askFor(new Table(), 'ben').do(
      core.declineRequest,
      'ana',
      'ben',
    );
    expect(refusalAt(table, 'ben', later + hours(1))).toBe('alreadyDeclined');
    expect(table.ask('ben').accept('ben').match.startAt).toBe(start);
  });

  test('tells a challenged player of a cancel once', () => {
    const table = askFor(
      new Table({mode: 'direct', challengedId: 'ben'}),
      'ben',
    );
    expect(table.do(core.cancelMatch, 'ana').told('ben')).toEqual([
      'challengeReceived',
      'matchCancelled',
    ]);
  });
});

describe('moving a confirmed match', () => {
  const next = start + days(1);
  const proposed = (at = next) =>
    Table.seated().do(core.proposeMove, 'ben', at);

  test('takes the other’s consent to the start that they saw, under the clash rule for both', () => {
    const table = proposed();
    const accept = (id, both, seen = next) =>
      table.refuses(core.acceptMove, id, both, seen);
    expect(core.awaitingFrom(table.whole, 'ana', table.now).kind).toBe(
      'proposal',
    );
    expect(accept('ben', pairing())).toBe('ownProposal');
    expect(accept('cleo', pairing())).toBe('notYourMatch');
    expect(accept('ana', pairing(), later)).toBe('proposalChanged');
    expect(
      accept('ana', pairing(player('ben', 'C', [next + minutes(119)]))),
    ).toBe('opponentClash');
    expect(
      accept('ana', pairing(player('ben'), player('ana', 'C', [next]))),
    ).toBe('clash');
    expect(table.match.startAt).toBe(start);
    expect(accept('ana', pairing())).toBe(null);
    expect(table.match).toMatchObject({startAt: next, proposal: null});
    expect(table.told('ben').at(-1)).toBe('matchMoved');
  });

  test('has one proposal at a time, and not without end', () => {
    const table = proposed();
    expect(table.refuses(core.proposeMove, 'ana', later)).toBe('proposalWaits');
    expect(table.refuses(core.proposeMove, 'ben', start)).toBe('sameStart');
    for (let made = 1; made < core.limits.proposalsPerPlayer; made++) {
      table.do(core.proposeMove, 'ben', next + hours(made));
    }
    expect(table.refuses(core.proposeMove, 'ben', later)).toBe(
      'tooManyProposals',
    );
    table.do(core.declineMove, 'ana');
    expect(table.told('ben').at(-1)).toBe('moveDropped');
    expect(table.refuses(core.acceptMove, 'ana', pairing(), next)).toBe(
      'noProposal',
    );
    expect(table.refuses(core.proposeMove, 'ana', later)).toBe(null);
    expect(new Table().refuses(core.proposeMove, 'ana', later)).toBe(
      'notMovable',
    );
    expect(Table.started().refuses(core.proposeMove, 'ana', next)).toBe(
      'notMovable',
    );
  });

  test('leaves the old clocks running until it is agreed', () => {
    const table = proposed().until(start - hours(1));
    expect(table.match).toMatchObject({
      state: 'open',
      startAt: start,
      proposal: null,
    });
    const early = proposed(start - hours(5)).until(start - hours(5));
    expect([early.match.proposal, early.told('ben').at(-1)]).toEqual([
      null,
      'moveDropped',
    ]);
  });

  test('leaves no mark, and starts the still-on check and late cancels afresh', () => {
    const table = proposed()
      .until(start - minutes(90))
      .do(core.acceptMove, 'ana', pairing(), next);
    table.until(next - hours(2) - 1);
    expect([table.match.state, table.match.stillOn, table.lateCancels]).toEqual(
      ['confirmed', null, []],
    );
    expect(table.until(next - hours(2)).match.stillOn.releaseAt).toBe(
      next - hours(1),
    );

    const soon = posted + minutes(90);
    const near = proposed(soon).do(core.acceptMove, 'ana', pairing(), soon);
    expect(
      near.wait(minutes(5)).do(core.cancelMatch, 'ben').lateCancels,
    ).toEqual([]);
  });

  test('asks "Still coming?" of a proposer who may not see a late Yes', () => {
    const soon = posted + hours(3);
    const table = proposed(soon)
      .wait(hours(2))
      .do(core.acceptMove, 'ana', pairing(), soon);
    expect(table.told('ben').at(-1)).toBe('stillComing');
  });
});

test('a new target is told to waiting askers, whose requests stand', () => {
  const table = new Table()
    .ask('ben')
    .do(core.editPost, 'ana', {...raceToFive, note: 'Bring chalk'});
  expect(table.told('ben')).toEqual([]);
  table.do(core.editPost, 'ana', {...raceToFive, targetValue: 9});
  expect([table.told('ben'), table.request('ben')]).toEqual([
    ['targetChanged'],
    ['pending', null],
  ]);
});
