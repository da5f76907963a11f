import {enforce} from '../refusals/index.ts';
import {windows} from '../time/windows.ts';
import type {MatchFile, NoShowEntry} from './file.ts';
import {
  end,
  forPlayers,
  found,
  note,
  otherPlayer,
  tell,
  tellBoth,
  tellOther,
  type Turn,
} from './turn.ts';

/** The reports that are not yet decided. */
export function liveNoShows({noShows}: MatchFile): NoShowEntry[] {
  return noShows.filter(({state}) => state === 'open' || state === 'contested');
}

const madeBy = ({noShows}: MatchFile, playerId: string) =>
  noShows.find(noShow => noShow.reporterId === playerId);
export const noShowAgainst = (
  {noShows}: MatchFile,
  playerId: string,
): NoShowEntry | undefined =>
  noShows.find(noShow => noShow.accusedId === playerId);

/** Whatever stood in the way of a result has gone, so the match must not expire before one can be reported. */
export function leaveTimeToReport({match, now}: Turn): void {
  match.reportBy = Math.max(match.reportBy ?? 0, now + windows.answer);
}

export const mayReportNoShow = forPlayers((file, playerId, now) => {
  const {state, source, startAt, hostId, stillOn} = file.match;
  if (state === 'open' || state === 'confirmed') {
    return 'notStarted';
  }
  if (
    source === 'logged' ||
    (state !== 'awaitingResult' && state !== 'disputed')
  ) {
    return 'matchOver';
  }
  if (madeBy(file, playerId)) {
    return 'noShowReported';
  }
  if (
    playerId === hostId &&
    stillOn?.kind === 'stillComing' &&
    stillOn.confirmedAt === null
  ) {
    return 'neverSaidYes';
  }
  if (now < startAt + windows.noShowFrom) {
    return 'noShowTooEarly';
  }
  return now > startAt + windows.noShowUntil ? 'noShowTooLate' : null;
});

export function reportNoShow(turn: Turn, reporterId: string): void {
  const {match, now} = turn;
  enforce(mayReportNoShow(turn, reporterId, now));
  turn.noShows.push({
    matchId: match.id,
    reporterId,
    accusedId: found(otherPlayer(match, reporterId), 'notStarted'),
    state: 'open',
    reportedAt: now,
    dueAt: now + windows.answer,
    reminded: false,
    contestText: null,
    appealUntil: null,
    appealed: false,
  });
  note(turn, 'noShowReported', reporterId);
  tellOther(turn, reporterId, 'noShowReported');
}

export const mayWithdrawNoShow = forPlayers((file, playerId) =>
  madeBy(file, playerId)?.state === 'open' ? null : 'noOpenNoShow',
);

export function withdrawNoShow(turn: Turn, playerId: string): void {
  enforce(mayWithdrawNoShow(turn, playerId, turn.now));
  found(madeBy(turn, playerId), 'noOpenNoShow').state = 'withdrawn';
  leaveTimeToReport(turn);
  note(turn, 'noShowWithdrawn', playerId);
  tellOther(turn, playerId, 'noShowWithdrawn');
}

export const mayContestNoShow = forPlayers((file, playerId, now) => {
  const noShow = noShowAgainst(file, playerId);
  return noShow?.state === 'open' || now <= (noShow?.appealUntil ?? -Infinity)
    ? null
    : 'noOpenNoShow';
});

/** Contests an open report, or appeals one that silence upheld. */
export function contestNoShow(
  turn: Turn,
  playerId: string,
  contestText: string,
): void {
  enforce(mayContestNoShow(turn, playerId, turn.now));
  const noShow = found(noShowAgainst(turn, playerId), 'noOpenNoShow');
  const appeal = noShow.state === 'upheld';
  Object.assign(
    noShow,
    appeal ? {appealed: true, appealUntil: null} : {state: 'contested'},
    {contestText},
  );
  note(turn, appeal ? 'noShowAppealed' : 'noShowContested', playerId);
  tellOther(turn, playerId, 'noShowContested');
}

export function remindOfNoShow(turn: Turn, noShow: NoShowEntry): void {
  noShow.reminded = true;
  if (turn.now < (noShow.dueAt ?? 0)) {
    tell(turn, noShow.accusedId, 'noShowReminder');
  }
}

/** An upheld no-show cancels the match, and nobody gets a win. */
export function endAsNoShow(turn: Turn): void {
  turn.result = null;
  if (turn.match.ending !== 'noShow') {
    end(turn, 'noShow');
  }
}

export function upholdBySilence(turn: Turn, noShow: NoShowEntry): void {
  noShow.state = 'upheld';
  noShow.appealUntil = turn.now + windows.appeal;
  note(turn, 'noShowUpheld');
  endAsNoShow(turn);
  tellBoth(turn, 'noShowUpheld');
}
