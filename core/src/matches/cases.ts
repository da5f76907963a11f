import type {DecisionInput} from '../contract/scores.ts';
import {enforce} from '../refusals/index.ts';
import type {DecisionOutcome} from '../terms/matches.ts';
import {windows} from '../time/windows.ts';
import type {AnswerClock, MatchFile, NoShowEntry} from './file.ts';
import {endAsNoShow, leaveTimeToReport, liveNoShows} from './noShows.ts';
import {settle} from './results.ts';
import {checkedScore} from './scores.ts';
import {end, found, note, plays, tellBoth, type Turn} from './turn.ts';

/** An undisputed "We didn't play" contradicts no no-show report; any other result does. */
function claimsPlay({result}: MatchFile): boolean {
  return Boolean(result && (result.played || result.state === 'disputed'));
}

/** A result against a no-show report, or two players accusing each other. */
function storiesConflict(file: MatchFile): boolean {
  const reports = liveNoShows(file).length;
  return reports > 1 || (reports === 1 && claimsPlay(file));
}

function noShowsUnderReview(file: MatchFile): NoShowEntry[] {
  return [
    ...liveNoShows(file),
    ...file.noShows.filter(noShow => noShow.appealed),
  ];
}

function runClock(turn: Turn, clock: AnswerClock, runs: boolean): void {
  if (!runs) {
    clock.dueAt = null;
  } else if (clock.dueAt === null) {
    clock.dueAt = turn.now + windows.answer;
    clock.reminded = false;
  }
}

/** After every move: stops and restarts the clocks, and opens or closes the moderators' case, to suit the file. */
export function reviewCase(turn: Turn): void {
  const {match, result, noShows} = turn;
  const conflict = storiesConflict(turn);
  if (result) {
    runClock(
      turn,
      result,
      result.state === 'pending' && liveNoShows(turn).length === 0,
    );
  }
  for (const noShow of noShows) {
    runClock(turn, noShow, noShow.state === 'open' && !conflict);
  }
  const waits =
    conflict ||
    result?.state === 'disputed' ||
    noShows.some(({state, appealed}) => state === 'contested' || appealed);
  match.caseOpenedAt = waits ? (match.caseOpenedAt ?? turn.now) : null;
}

/** Grows with everything that a moderator would want to have read. */
export function caseVersion({match}: MatchFile): number {
  return match.story.length;
}

export function outcomesFor(file: MatchFile): DecisionOutcome[] {
  const {match, result} = file;
  if (match.caseOpenedAt === null) {
    return match.state === 'completed' && result?.state === 'confirmed'
      ? ['correct', 'void']
      : [];
  }
  if (noShowsUnderReview(file).length === 0) {
    return ['keep', 'correct', 'void'];
  }
  return claimsPlay(file)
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
  turn: Turn,
  moderatorId: string,
  decision: DecisionInput,
): void {
  const {match} = turn;
  const {outcome, reason} = decision;
  enforce(plays(match, moderatorId) ? 'ownCase' : null);
  enforce(decision.version === caseVersion(turn) ? null : 'caseChanged');
  enforce(outcomesFor(turn).includes(outcome) ? null : 'outcomeUnavailable');
  enforce(
    outcome === 'correct' && !decision.score
      ? {code: 'required', field: 'score'}
      : null,
  );

  const reports = noShowsUnderReview(turn);
  const absent = absentPlayers(reports, decision);
  for (const noShow of reports) {
    noShow.state = absent.includes(noShow.accusedId) ? 'upheld' : 'overturned';
    noShow.appealed = false;
  }
  match.decision = {outcome, reason, at: turn.now};
  note(turn, 'decided');
  tellBoth(turn, 'caseDecided');

  switch (outcome) {
    case 'keep':
      return settle(turn, found(turn.result, 'outcomeUnavailable'));
    case 'correct':
      match.resultVersion += 1;
      return settle(
        turn,
        checkedScore(match, found(decision.score, 'required')),
      );
    case 'void':
      turn.result = null;
      return end(turn, 'voided');
    case 'uphold':
      return endAsNoShow(turn);
    case 'overturn':
      if (match.ending === 'noShow') {
        match.ending = 'voided';
      }
      return leaveTimeToReport(turn);
  }
}
