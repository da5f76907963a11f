import {
  distancesOf,
  leaderOf,
  scoreRefusal,
  sheetRefusal,
  verdictOf,
  type Refusal,
  type ScoreInput,
  type Scoresheet,
  type ScoreTerms,
  type ScoreView,
  type Verdict,
} from '@steka/core';

export type Side = 'mine' | 'theirs';
type Outcome = Side | 'draw';

/** A score as it is typed, seen from the player's own side. */
export interface ScoreDraft {
  named: Outcome | null;
  points: Record<Side, string>;
  runs: Record<Side, string>;
  innings: string;
  /** Of the result that is being changed. It is sent for as long as the figures are its own. */
  sheet: Scoresheet | null;
}

export interface DraftTerms extends ScoreTerms {
  myId: string;
}

export const blankDraft: ScoreDraft = {
  named: null,
  points: {mine: '', theirs: ''},
  runs: {mine: '', theirs: ''},
  innings: '',
  sheet: null,
};

function hostFirst({myId, hostId}: DraftTerms): [Side, Side] {
  return myId === hostId ? ['mine', 'theirs'] : ['theirs', 'mine'];
}

/** What a side plays to, or null where the target is in words. */
export function distanceOf(terms: DraftTerms, side: Side): number | null {
  const [host] = hostFirst(terms);
  return distancesOf(terms)?.[side === host ? 'host' : 'opp'] ?? null;
}

function figuresOf(
  draft: ScoreDraft,
  terms: DraftTerms,
): Omit<ScoreInput, 'winnerId'> {
  const [host, opponent] = hostFirst(terms);
  const detail = (text: string): number | null =>
    terms.discipline === 'carom' && text ? Number(text) : null;
  return {
    scoreHost: Number(draft.points[host]),
    scoreOpp: Number(draft.points[opponent]),
    innings: detail(draft.innings),
    highRunHost: detail(draft.runs[host]),
    highRunOpp: detail(draft.runs[opponent]),
  };
}

export function verdictOfDraft(
  draft: ScoreDraft,
  terms: DraftTerms,
): Verdict | null {
  return verdictOf(terms, figuresOf(draft, terms));
}

const evenGame = {host: 1, opp: 1};

/** The form proposes whoever is ahead. Only under a target in words, or on a level score, can the player name another. */
export function outcomeOf(
  draft: ScoreDraft,
  terms: DraftTerms,
): Outcome | null {
  const distances = distancesOf(terms);
  const figures = figuresOf(draft, terms);
  const leader = leaderOf(distances ?? evenGame, figures);
  if (draft.named && !(distances && leader)) {
    return draft.named;
  }
  if (leader) {
    const [host, opponent] = hostFirst(terms);
    return leader === 'host' ? host : opponent;
  }
  const begun = figures.scoreHost > 0 || figures.innings;
  return terms.discipline === 'carom' && begun ? 'draw' : null;
}

export function withPoints(
  draft: ScoreDraft,
  terms: DraftTerms,
  side: Side,
  points: string,
): ScoreDraft {
  return {
    ...draft,
    named: distancesOf(terms) ? null : draft.named,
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

/** Fills in the distance, unless the score already gives that outcome. Naming the other player of an even game swaps the scores with their high runs. */
export function withOutcome(
  draft: ScoreDraft,
  terms: DraftTerms,
  named: Outcome,
): ScoreDraft {
  const mine = distanceOf(terms, 'mine');
  const theirs = distanceOf(terms, 'theirs');
  const verdict = verdictOfDraft(draft, terms);
  const stands =
    verdict === 'level' ||
    (verdict && outcomeOf({...draft, named: null}, terms) === named);
  if (!mine || !theirs || stands) {
    return {...draft, named};
  }
  if (named === 'draw') {
    return {
      ...draft,
      named,
      points: {mine: String(mine), theirs: String(theirs)},
    };
  }
  const distances = {mine, theirs};
  const loser = named === 'mine' ? 'theirs' : 'mine';
  const wasThere = Number(draft.points[loser]) >= distances[loser];
  const {points, runs} = wasThere && mine === theirs ? swapped(draft) : draft;
  // Under a handicap nothing can be swapped, so the loser's points are asked for again.
  const lost = wasThere && mine !== theirs ? '' : points[loser];
  return {
    ...draft,
    named,
    runs,
    points: {...points, [loser]: lost, [named]: String(distances[named])},
  };
}

/** Whoever stood on their old distance stands on the new one. */
export function withTarget(
  draft: ScoreDraft,
  from: DraftTerms,
  to: DraftTerms,
): ScoreDraft {
  const moved = (side: Side): string =>
    draft.points[side] === String(distanceOf(from, side))
      ? String(distanceOf(to, side) ?? draft.points[side])
      : draft.points[side];
  return {...draft, points: {mine: moved('mine'), theirs: moved('theirs')}};
}

export function toScore(draft: ScoreDraft, terms: DraftTerms): ScoreInput {
  const [host, opponent] = hostFirst(terms);
  const outcome = outcomeOf(draft, terms);
  const score = {
    ...figuresOf(draft, terms),
    winnerId:
      outcome === host
        ? terms.hostId
        : outcome === opponent
          ? terms.opponentId
          : null,
  };
  const withSheet = {...score, sheet: draft.sheet};
  return draft.sheet && !sheetRefusal(withSheet) ? withSheet : score;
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
    sheet: score.sheet,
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
