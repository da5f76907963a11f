import {
  scoreRefusal,
  type Discipline,
  type Refusal,
  type ScoreInput,
  type ScoreTerms,
  type ScoreView,
} from '@steka/core';

export type Side = 'mine' | 'theirs';
type Outcome = Side | 'draw';

/** A score as it is typed, seen from the player's own side. */
export interface ScoreDraft {
  named: Outcome | null;
  points: Record<Side, string>;
  runs: Record<Side, string>;
  innings: string;
}

export interface DraftTerms extends ScoreTerms {
  myId: string;
}

export interface Scoring {
  discipline: Discipline;
  targetValue: number | null;
}

export const blankDraft: ScoreDraft = {
  named: null,
  points: {mine: '', theirs: ''},
  runs: {mine: '', theirs: ''},
  innings: '',
};

/** With a listed target the higher score wins. With a custom one the winner is always named. */
export function outcomeOf(
  {named, points}: ScoreDraft,
  {discipline, targetValue}: Scoring,
): Outcome | null {
  const mine = Number(points.mine);
  const theirs = Number(points.theirs);
  if (targetValue === null) {
    return named;
  }
  if (mine !== theirs) {
    return mine > theirs ? 'mine' : 'theirs';
  }
  return named ?? (discipline === 'carom' && mine > 0 ? 'draw' : null);
}

export function withPoints(
  draft: ScoreDraft,
  {targetValue}: Scoring,
  side: Side,
  points: string,
): ScoreDraft {
  return {
    ...draft,
    named: targetValue === null ? draft.named : null,
    points: {...draft.points, [side]: points},
  };
}

function swapped({
  points,
  runs,
}: ScoreDraft): Pick<ScoreDraft, 'points' | 'runs'> {
  return {
    points: {mine: points.theirs, theirs: points.mine},
    runs: {mine: runs.theirs, theirs: runs.mine},
  };
}

/** Fills in the target. Naming the other player swaps the scores with their high runs, so a level carom score stays level: a shoot-out. */
export function withOutcome(
  draft: ScoreDraft,
  {targetValue}: Scoring,
  named: Outcome,
): ScoreDraft {
  if (targetValue === null) {
    return {...draft, named};
  }
  const target = String(targetValue);
  if (named === 'draw') {
    return {...draft, named, points: {mine: target, theirs: target}};
  }
  const loser = named === 'mine' ? 'theirs' : 'mine';
  const ahead = Number(draft.points[loser]);
  const swaps = ahead >= targetValue && ahead !== Number(draft.points[named]);
  const {points, runs} = swaps ? swapped(draft) : draft;
  return {...draft, named, runs, points: {...points, [named]: target}};
}

/** Whoever stood on the old target stands on the new one. */
export function withTarget(
  draft: ScoreDraft,
  from: number | null,
  to: number | null,
): ScoreDraft {
  const moved = (points: string): string =>
    to !== null && points === String(from) ? String(to) : points;
  const {mine, theirs} = draft.points;
  return {...draft, points: {mine: moved(mine), theirs: moved(theirs)}};
}

function hostFirst({myId, hostId}: DraftTerms): [Side, Side] {
  return myId === hostId ? ['mine', 'theirs'] : ['theirs', 'mine'];
}

export function toScore(draft: ScoreDraft, terms: DraftTerms): ScoreInput {
  const [host, opponent] = hostFirst(terms);
  const outcome = outcomeOf(draft, terms);
  const detail = (text: string): number | null =>
    terms.discipline === 'carom' && text ? Number(text) : null;
  return {
    winnerId:
      outcome === host
        ? terms.hostId
        : outcome === opponent
          ? terms.opponentId
          : null,
    scoreHost: Number(draft.points[host]),
    scoreOpp: Number(draft.points[opponent]),
    innings: detail(draft.innings),
    highRunHost: detail(draft.runs[host]),
    highRunOpp: detail(draft.runs[opponent]),
  };
}

export function toDraft(
  score: ScoreView | null | undefined,
  terms: DraftTerms,
): ScoreDraft {
  if (!score?.played) {
    return blankDraft;
  }
  const [host] = hostFirst(terms);
  const pair = (
    ofHost: number | null,
    ofOpponent: number | null,
  ): Record<Side, string> => ({
    mine: String((host === 'mine' ? ofHost : ofOpponent) ?? ''),
    theirs: String((host === 'mine' ? ofOpponent : ofHost) ?? ''),
  });
  const winner = score.winnerId === terms.myId ? 'mine' : 'theirs';
  return {
    named: score.winnerId === null ? 'draw' : winner,
    points: pair(score.scoreHost, score.scoreOpp),
    runs: pair(score.highRunHost, score.highRunOpp),
    innings: String(score.innings ?? ''),
  };
}

export function draftRefusal(
  draft: ScoreDraft,
  terms: DraftTerms,
): Refusal | null {
  return outcomeOf(draft, terms)
    ? scoreRefusal(terms, toScore(draft, terms))
    : {code: 'chooseWinner'};
}
