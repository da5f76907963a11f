import type {Scoresheet} from '../terms/scores.ts';
import type {GameTerms} from '../rules/score.ts';

export type Side = 'host' | 'opp';

export const otherSide = (side: Side): Side =>
  side === 'host' ? 'opp' : 'host';

/** What the two players settle at the table, beside the terms of the match. */
export interface HouseRules {
  /** Plays the first inning, with the white ball, or breaks the first frame. */
  opener: Side;
  /** In carom, the second player has a last inning once the opener is out. */
  equalising: boolean;
  breaks: 'alternate' | 'winner';
}

export const usualHouseRules: HouseRules = {
  opener: 'host',
  equalising: true,
  breaks: 'alternate',
};

export type BoardRules = GameTerms & HouseRules;

/** A game is nothing but its taps, in order. Undo drops the last one. */
export type Tap =
  | {kind: 'point'}
  | {kind: 'endTurn'}
  /** The whole run of the player at the table, which also ends the turn. */
  | {kind: 'run'; points: number}
  | {kind: 'frame'; side: Side}
  | {kind: 'shootOut'}
  /** Ends a game whose target is in words. */
  | {kind: 'stop'}
  | {kind: 'decide'; outcome: Side | 'draw'};

/** `level` waits for a draw or a shoot-out, and `stopped` for the winner's name. */
export type Phase =
  'playing' | 'equalising' | 'level' | 'shootOut' | 'stopped' | 'over';

export interface Board {
  phase: Phase;
  /** Who is at the table, or in pool who breaks. */
  turn: Side;
  /** Points, with the run in hand, or frames. */
  score: Record<Side, number>;
  run: number;
  /** The innings that are over. */
  sheet: Scoresheet;
  /** The runs of a shoot-out, which count in no figure. */
  shootOut: Scoresheet | null;
  outcome: Side | 'draw' | null;
}

export function blankBoard({opener}: HouseRules): Board {
  return {
    phase: 'playing',
    turn: opener,
    score: {host: 0, opp: 0},
    run: 0,
    sheet: {host: [], opp: []},
    shootOut: null,
    outcome: null,
  };
}

export const isInPlay = ({phase}: Board): boolean =>
  phase === 'playing' || phase === 'equalising' || phase === 'shootOut';

export const ended = (board: Board, outcome: Side | 'draw'): Board => ({
  ...board,
  phase: 'over',
  outcome,
});

export const scored = (board: Board, side: Side, count: number): Board => ({
  ...board,
  score: {...board.score, [side]: board.score[side] + count},
});
