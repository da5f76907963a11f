import {enforce} from '../refusals/index.ts';
import {windows} from '../time/windows.ts';
import type {WholeMatch, NoShowEntry} from './wholeMatch.ts';
import {unansweredBy} from './stillComing.ts';
import {
  end,
  forPlayers,
  liesAhead,
  orRefuse,
  addToStory,
  otherPlayer,
  tell,
  tellBoth,
  tellOther,
  type MatchUpdate,
} from './update.ts';

export function isUndecided({state}: Pick<NoShowEntry, 'state'>): boolean {
  return state === 'open' || state === 'contested';
}

export function liveNoShows({noShows}: WholeMatch): NoShowEntry[] {
  return noShows.filter(isUndecided);
}

const madeBy = ({noShows}: WholeMatch, playerId: string) =>
  noShows.find(noShow => noShow.reporterId === playerId);
export const noShowAgainst = (
  {noShows}: WholeMatch,
  playerId: string,
): NoShowEntry | undefined =>
  noShows.find(noShow => noShow.accusedId === playerId);

/** Whatever stood in the way of a result has gone, so the match must not expire before one can be reported. */
export function leaveTimeToReport({match, now}: MatchUpdate): void {
  match.reportBy = Math.max(match.reportBy ?? 0, now + windows.answer);
}

export const mayReportNoShow = forPlayers((whole, playerId, now) => {
  const {state, source, startAt} = whole.match;
  if (liesAhead(whole.match)) {
    return 'notStarted';
  }
  if (
    source === 'logged' ||
    (state !== 'awaitingResult' && state !== 'disputed')
  ) {
    return 'matchOver';
  }
  if (madeBy(whole, playerId)) {
    return 'noShowReported';
  }
  if (
    unansweredBy(whole.match, otherPlayer(whole.match, playerId)) ===
    'stillComing'
  ) {
    return 'neverSaidYes';
  }
  if (now < startAt + windows.noShowFrom) {
    return 'noShowTooEarly';
  }
  return now > startAt + windows.noShowUntil ? 'noShowTooLate' : null;
});

export function reportNoShow(update: MatchUpdate, reporterId: string): void {
  const {match, now} = update;
  enforce(mayReportNoShow(update, reporterId, now));
  update.noShows.push({
    matchId: match.id,
    reporterId,
    accusedId: orRefuse(otherPlayer(match, reporterId), 'notStarted'),
    state: 'open',
    reportedAt: now,
    dueAt: now + windows.answer,
    reminded: false,
    contestText: null,
    appealUntil: null,
    appealed: false,
    reporterGone: false,
  });
  addToStory(update, 'noShowReported', reporterId);
  tellOther(update, reporterId, 'noShowReported');
}

export const mayWithdrawNoShow = forPlayers((whole, playerId) =>
  madeBy(whole, playerId)?.state === 'open' ? null : 'noOpenNoShow',
);

export function withdrawNoShow(update: MatchUpdate, playerId: string): void {
  enforce(mayWithdrawNoShow(update, playerId, update.now));
  orRefuse(madeBy(update, playerId), 'noOpenNoShow').state = 'withdrawn';
  leaveTimeToReport(update);
  addToStory(update, 'noShowWithdrawn', playerId);
  tellOther(update, playerId, 'noShowWithdrawn');
}

/** Whoever agrees that the game was called off takes their report back. */
export function callOffNoShows(update: MatchUpdate): void {
  for (const noShow of liveNoShows(update)) {
    noShow.state = 'withdrawn';
    addToStory(update, 'noShowWithdrawn', noShow.reporterId);
  }
}

/** Silence upholds nothing whose reporter has been suspended or has left. */
export function referNoShow(update: MatchUpdate, reporterId: string): void {
  const noShow = madeBy(update, reporterId);
  if (noShow && isUndecided(noShow)) {
    noShow.reporterGone = true;
  }
}

export const mayContestNoShow = forPlayers((whole, playerId, now) => {
  const noShow = noShowAgainst(whole, playerId);
  return noShow?.state === 'open' || now <= (noShow?.appealUntil ?? -Infinity)
    ? null
    : 'noOpenNoShow';
});

/** Contests an open report, or appeals one that silence upheld. */
export function contestNoShow(
  update: MatchUpdate,
  playerId: string,
  contestText: string,
): void {
  enforce(mayContestNoShow(update, playerId, update.now));
  const noShow = orRefuse(noShowAgainst(update, playerId), 'noOpenNoShow');
  const appeal = noShow.state === 'upheld';
  Object.assign(
    noShow,
    appeal ? {appealed: true, appealUntil: null} : {state: 'contested'},
    {contestText},
  );
  addToStory(update, appeal ? 'noShowAppealed' : 'noShowContested', playerId);
  tellOther(update, playerId, 'noShowContested');
}

export function remindOfNoShow(update: MatchUpdate, noShow: NoShowEntry): void {
  noShow.reminded = true;
  if (update.now < (noShow.dueAt ?? 0)) {
    tell(update, noShow.accusedId, 'noShowReminder');
  }
}

/** An upheld no-show cancels the match, and nobody gets a win. */
export function endAsNoShow(update: MatchUpdate): void {
  update.result = null;
  if (update.match.ending !== 'noShow') {
    end(update, 'noShow');
  }
}

export function upholdBySilence(
  update: MatchUpdate,
  noShow: NoShowEntry,
): void {
  noShow.state = 'upheld';
  noShow.appealUntil = update.now + windows.appeal;
  addToStory(update, 'noShowUpheld');
  endAsNoShow(update);
  tellBoth(update, 'noShowUpheld');
}
