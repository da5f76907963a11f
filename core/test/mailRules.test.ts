import {expect, test} from 'vitest';
import * as core from '../src/index.ts';
import {score, start, Table} from './matches/table.ts';

const {hours, minutes} = core;

/** Takes the newest notice of this kind as it is now, and gives the question whether it is still worth a mail. */
function lastNotice(table, kind, {read = false, muted = []} = {}) {
  const sent = table.notices.findLast(notice => notice.kind === kind);
  const notice = {...sent, createdAt: table.now, category: 'C', read};
  table.wait(1);
  return () => core.isWorthMailing(notice, table.whole, muted, table.now);
}

const asked = () => new Table().ask('ben');
const checked = () => Table.seated().until(start - hours(2));
const reported = () =>
  Table.started().do(core.reportResult, 'ana', score(5, 3));
const accused = () => Table.started().do(core.reportNoShow, 'ana');
const givenBack = () =>
  new Table().ask('cleo').ask('ben').accept('ben').do(core.cancelMatch, 'ben');
const cancel = playerId => table => table.do(core.cancelMatch, playerId);
const say = code => table => table.do(core.sendMessage, 'ben', code);

// prettier-ignore
test.each([
  ['requestReceived', 'it is withdrawn', asked, table => table.do(core.withdrawRequest, 'ben')],
  ['requestReceived', 'another is accepted', asked, table => table.ask('cleo').accept('cleo')],
  ['requestReminder', 'the post is cancelled', () => asked().wait(hours(1)), cancel('ana')],
  ['requestAccepted', 'the host cancels', Table.seated, cancel('ana')],
  ['requestAccepted', 'the seat is given back and taken again', Table.seated, table => cancel('ben')(table).ask('ben').accept('ben')],
  ['seatFilled', 'the seat is free again', () => asked().ask('cleo').accept('ben'), cancel('ben')],
  ['seatReopened', 'the player asks again', givenBack, table => table.ask('cleo')],
  ['seatGivenBack', 'another takes the seat', givenBack, table => table.ask('dan').accept('dan')],
  ['challengeReceived', 'it is withdrawn', () => new Table({mode: 'direct', challengedId: 'ben'}), cancel('ana')],
  ['stillOn', 'it is answered', checked, table => table.do(core.answerStillOn, 'ben', true)],
  ['stillOn', 'the seat is released', checked, table => table.wait(hours(1))],
  ['stillOn', 'the game that it only reminds of has started', () => Table.seated().until(start - hours(3)).do(core.answerStillOn, 'ben', true).until(start - hours(2)), table => table.until(start)],
  ['stillComing', 'the game has started', () => asked().until(start - hours(1)).accept('ben'), table => table.until(start)],
  ['seatLost', 'the player has the seat again', () => checked().wait(hours(1)), table => table.ask('ben').accept('ben')],
  ['message', 'its sender has arrived after all', () => say('cantMake')(Table.seated()), say('arrived')],
  ['resultReported', 'it is withdrawn', reported, table => table.do(core.withdrawResult, 'ana')],
  ['resultReported', 'it is corrected', reported, table => table.do(core.reportResult, 'ana', score(5, 4))],
  ['resultReminder', 'silence has confirmed it', () => reported().wait(hours(48)), table => table.wait(hours(24))],
  ['gameLogged', 'it is cancelled', Table.logged, cancel('ana')],
  ['noShowReported', 'it is withdrawn', accused, table => table.do(core.withdrawNoShow, 'ana')],
])('%s is mailed, but not once %s', (kind, _, setUp, change) => {
  const table = setUp();
  const isWorthIt = lastNotice(table, kind);
  expect(isWorthIt()).toBe(true);
  change(table);
  expect(isWorthIt()).toBe(false);
});

test('a notice that was read is not mailed, unless it asks “Still on?”', () => {
  expect(lastNotice(asked(), 'requestReceived', {read: true})()).toBe(false);
  expect(lastNotice(checked(), 'stillOn', {read: true})()).toBe(true);
});

test('a switch silences its own group and no other', () => {
  const muted = ['requests'];
  expect(lastNotice(asked(), 'requestReceived', {muted})()).toBe(false);
  expect(lastNotice(checked(), 'stillOn', {muted})()).toBe(true);
});

test('what neither needs an answer nor changes a plan stays in the inbox', () => {
  expect(lastNotice(say('arrived')(Table.seated()), 'message')()).toBe(false);
  const sure = Table.seated()
    .until(start - hours(2) - minutes(30))
    .do(core.answerStillOn, 'ben', true);
  expect(lastNotice(sure, 'stillOnConfirmed')()).toBe(false);
});
