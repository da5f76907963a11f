import type {DecisionInput} from '../contract/scores.ts';
import {enforce} from '../refusals/index.ts';
import type {CaseKind, DecisionOutcome} from '../terms/matches.ts';
import {windows} from '../time/windows.ts';
import {claimsOf} from './claims.ts';
import type {AnswerClock, WholeMatch, NoShowEntry} from './wholeMatch.ts';
import {isResultAppealed} from './appeals.ts';
import {endAsNoShow, leaveTimeToReport, liveNoShows} from './noShows.ts';
import {settle} from './results.ts';
import {checkedScore} from './scores.ts';
import {
  end,
  orRefuse,
  addToStory,
  plays,
  tellBoth,
  type MatchUpdate,
} from './update.ts';

/** An undisputed "We didn't play" contradicts no no-show report; any other result does. */
function claimsPlay({result}: WholeMatch): boolean {
  return Boolean(result && (result.played || result.state === 'disputed'));
}

/** A result against a no-show report, or two players accusing each other. */
function storiesConflict(whole: WholeMatch): boolean {
  const reports = liveNoShows(whole).length;
  return reports > 1 || (reports === 1 && claimsPlay(whole));
}

/** The reports that a decision falls on. With none waiting, those that were upheld can be looked at again. */
function noShowsUnderReview(whole: WholeMatch): NoShowEntry[] {
  const live = liveNoShows(whole);
  return live.length > 0
    ? live
    : whole.noShows.filter(({state}) => state === 'upheld');
}

/** Why the match waits for a moderator, if it does. */
export function caseKindOf(whole: WholeMatch): CaseKind | null {
  const live = liveNoShows(whole);
  const kinds: [CaseKind, boolean][] = [
    ['appeal', whole.noShows.some(({appealed}) => appealed)],
    ['resultAppeal', isResultAppealed(whole)],
    ['conflict', storiesConflict(whole)],
    ['dispute', whole.result?.state === 'disputed'],
    ['noShow', live.some(({state}) => state === 'contested')],
    ['reporterGone', live.some(({reporterGone}) => reporterGone)],
  ];
  return kinds.find(([, applies]) => applies)?.[0] ?? null;
}

function runClock(
  update: MatchUpdate,
  clock: AnswerClock,
  runs: boolean,
): void {
  if (!runs) {
    clock.dueAt = null;
  } else if (clock.dueAt === null) {
    clock.dueAt = update.now + windows.answer;
    clock.reminded = false;
  }
}

/** After every command: stops and restarts the clocks, and opens or closes the moderators' case, to suit the match. */
export function reviewCase(update: MatchUpdate): void {
  const {match, result, noShows} = update;
  const conflict = storiesConflict(update);
  if (result) {
    runClock(
      update,
      result,
      result.state === 'pending' && liveNoShows(update).length === 0,
    );
  }
  for (const noShow of noShows) {
    runClock(
      update,
      noShow,
      noShow.state === 'open' && !conflict && !noShow.reporterGone,
    );
  }
  match.caseOpenedAt = caseKindOf(update)
    ? (match.caseOpenedAt ?? update.now)
    : null;
}

/** Grows with everything that a moderator would want to have read. */
export function caseVersion({match}: WholeMatch): number {
  return match.story.length;
}

export function outcomesFor(whole: WholeMatch): DecisionOutcome[] {
  const {match, result} = whole;
  const reports = noShowsUnderReview(whole).length;
  if (match.caseOpenedAt === null) {
    if (match.ending === 'noShow') {
      // Of two who were both found absent, one alone can be cleared.
      return reports > 1 ? ['uphold', 'overturn'] : ['overturn'];
    }
    return match.state === 'completed' && result?.state === 'confirmed'
      ? ['correct', 'void']
      : [];
  }
  if (reports === 0) {
    return match.ending ? ['keep', 'correct'] : ['keep', 'correct', 'void'];
  }
  return claimsPlay(whole)
    ? ['keep', 'correct', 'void', 'uphold']
    : ['uphold', 'overturn'];
}

function absentPlayers(
  reports: NoShowEntry[],
  {outcome, absentIds}: DecisionInput,
): string[] {
  if (outcome !== 'uphold') {
    return [];
  }
  const accused = reports.map(noShow => noShow.accusedId);
  const field = 'absentIds';
  enforce(!absentIds && accused.length > 1 ? {code: 'required', field} : null);
  enforce(
    absentIds?.some(id => !accused.includes(id))
      ? {code: 'invalid', field}
      : null,
  );
  return absentIds ?? accused;
}

export function decide(
  update: MatchUpdate,
  moderatorId: string,
  decision: DecisionInput,
): void {
  const {match} = update;
  const {outcome, reason} = decision;
  enforce(plays(match, moderatorId) ? 'ownCase' : null);
  enforce(decision.version === caseVersion(update) ? null : 'caseChanged');
  enforce(outcomesFor(update).includes(outcome) ? null : 'outcomeUnavailable');
  enforce(
    outcome === 'correct' && !decision.score
      ? {code: 'required', field: 'score'}
      : null,
  );

  const reports = noShowsUnderReview(update);
  const absent = absentPlayers(reports, decision);
  for (const noShow of reports) {
    noShow.state = absent.includes(noShow.accusedId) ? 'upheld' : 'overturned';
    noShow.appealed = false;
    noShow.appealUntil = null;
  }
  match.decision = {outcome, reason, at: update.now, claims: claimsOf(update)};
  addToStory(update, 'decided');
  tellBoth(update, 'caseDecided');

  switch (outcome) {
    case 'keep':
      return settle(update, orRefuse(update.result, 'outcomeUnavailable'));
    case 'correct':
      match.resultVersion += 1;
      return settle(
        update,
        checkedScore(match, orRefuse(decision.score, 'required')),
      );
    case 'void':
      update.result = null;
      return end(update, 'voided');
    case 'uphold':
      return endAsNoShow(update);
    case 'overturn':
      if (match.ending === 'noShow') {
        match.ending = 'voided';
      }
      return leaveTimeToReport(update);
  }
}
