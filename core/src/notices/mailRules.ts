import type {Me} from '../contract/accounts.ts';
import type {WholeMatch} from '../matches/wholeMatch.ts';
import type {NoticeGroup} from '../terms/noticeGroups.ts';
import type {NoticeKind} from '../terms/notices.ts';
import {minutes, type Instant} from '../time/durations.ts';
import {
  accusationWaits,
  always,
  appealIsOpen,
  hallIsRetired,
  holdsNoSeat,
  hostIsBooked,
  isLeftOut,
  matchIsOn,
  mayTakeSeat,
  noShowStands,
  postIsOffered,
  postStillFits,
  proposalWaits,
  questionStands,
  requestWaits,
  resultIsDisputed,
  resultWaits,
  seatIsFree,
  seatWentElsewhere,
  startStands,
  stillAsks,
  timeRequestWaits,
  warningStands,
  type Holds,
  type StoredNotice,
} from './stillHolds.ts';

/** How long each pace waits, in case the player reads the notice in the app. The most urgent comes first. */
export const mailWaits = {
  atOnce: 0,
  ifUnread: minutes(2),
  fewADay: minutes(2),
} as const;
export type MailPace = keyof typeof mailWaits;

interface MailRule {
  group: NoticeGroup;
  pace: MailPace;
  holds: Holds;
}

const ifUnread = (group: NoticeGroup, holds: Holds): MailRule => ({
  group,
  pace: 'ifUnread',
  holds,
});
/** Its mail has Yes and No, unless it only reminds. */
const question: MailRule = {
  group: 'plans',
  pace: 'atOnce',
  holds: questionStands,
};
const newGame = (holds: Holds): MailRule => ({
  group: 'newGames',
  pace: 'fewADay',
  holds,
});
const inboxOnly = null;

/** Mail is for what needs an answer or changes a plan. */
export const mailRules: Record<NoticeKind, MailRule | null> = {
  postAtStarredHall: newGame(postStillFits),
  postByFollowed: newGame(postIsOffered),
  postForSavedSearch: newGame(postStillFits),

  requestReceived: ifUnread('requests', requestWaits),
  timeRequested: ifUnread('requests', timeRequestWaits),
  requestLapsed: inboxOnly,
  targetChanged: ifUnread('requests', stillAsks),
  payerChanged: ifUnread('requests', stillAsks),
  challengeClashes: ifUnread('requests', hostIsBooked),
  requestReminder: ifUnread('requests', requestWaits),
  requestAccepted: ifUnread('requests', matchIsOn),
  requestDeclined: ifUnread('requests', isLeftOut),
  seatFilled: ifUnread('requests', seatWentElsewhere),
  seatReopened: ifUnread('requests', mayTakeSeat),
  seatClaimed: ifUnread('requests', matchIsOn),
  postChanged: ifUnread('requests', mayTakeSeat),
  postExpired: inboxOnly,
  challengeReceived: ifUnread('requests', seatIsFree),
  challengeAccepted: ifUnread('requests', matchIsOn),
  challengeDeclined: ifUnread('requests', always),

  stillOn: question,
  stillComing: question,
  stillOnConfirmed: inboxOnly,
  moveProposed: ifUnread('plans', proposalWaits),
  moveDropped: ifUnread('plans', startStands),
  matchMoved: ifUnread('plans', matchIsOn),
  slotOverLimit: ifUnread('plans', always),
  slotHallRetired: ifUnread('plans', always),
  slotRefused: ifUnread('plans', always),
  slotClashes: ifUnread('plans', hostIsBooked),
  postHallRetired: ifUnread('plans', always),
  matchHallRetired: ifUnread('plans', hallIsRetired),
  matchCancelled: ifUnread('plans', always),
  seatGivenBack: ifUnread('plans', seatIsFree),
  seatReleased: ifUnread('plans', seatIsFree),
  seatLost: ifUnread('plans', holdsNoSeat),
  message: ifUnread('plans', warningStands),

  resultReported: ifUnread('results', resultWaits),
  resultCorrected: ifUnread('results', resultWaits),
  resultReminder: ifUnread('results', resultWaits),
  resultWithdrawn: inboxOnly,
  resultConfirmed: ifUnread('results', appealIsOpen),
  resultAppealed: inboxOnly,
  disputeCorrected: ifUnread('results', resultIsDisputed),
  disputeWithdrawn: inboxOnly,
  resultDisputed: ifUnread('results', resultIsDisputed),
  notPlayedReported: ifUnread('results', resultWaits),
  notPlayedConfirmed: ifUnread('results', appealIsOpen),
  gameLogged: ifUnread('results', resultWaits),
  logLapsed: inboxOnly,
  noShowReported: ifUnread('results', accusationWaits),
  noShowReminder: ifUnread('results', accusationWaits),
  noShowWithdrawn: inboxOnly,
  noShowContested: inboxOnly,
  noShowUpheld: ifUnread('results', noShowStands),
  caseDecided: ifUnread('results', always),

  inviteUsed: inboxOnly,
  hallListed: inboxOnly,
  hallNotListed: inboxOnly,
  badgeEarned: inboxOnly,
  titleEarned: inboxOnly,
  verifiedEarned: inboxOnly,
};

/** Whether a notice whose wait is over should be mailed now. `whole` is its match, if it has one. */
export function isWorthMailing(
  notice: StoredNotice & {read: boolean},
  whole: WholeMatch | undefined,
  mutedGroups: NoticeGroup[],
  now: Instant,
): boolean {
  const rule = mailRules[notice.kind];
  return (
    !!rule &&
    !mutedGroups.includes(rule.group) &&
    (rule.pace === 'atOnce' || !notice.read) &&
    (!whole || rule.holds(whole, notice, now))
  );
}

/** Whether a screen may promise this player a mail. */
export const hearsByMail = (me: Me, group: NoticeGroup): boolean =>
  me.canMail && me.emailVerified && !me.mutedGroups.includes(group);
