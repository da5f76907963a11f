import type {Category} from '../terms/categories.ts';
import type {Game, TargetKind} from '../terms/games.ts';
import type {Tag} from '../terms/players.ts';
import type {Instant} from '../time/durations.ts';

/** A completed match with a confirmed result, from one player's side. */
export interface CountedMatch {
  matchId: string;
  opponentId: string;
  hallId: string;
  startAt: Instant;
  createdAt: Instant;
  game: Game;
  targetKind: TargetKind;
  hosted: boolean;
  outcome: 'win' | 'draw' | 'loss';
  score: number;
  opponentScore: number;
  innings: number | null;
  highRun: number | null;
  /** Both as they were when the seat was taken. */
  category: Category;
  opponentCategory: Category;
}

export interface ReceivedRating {
  matchId: string;
  raterId: string;
  stars: number;
  tags: Tag[];
  comment: string | null;
  ratedAt: Instant;
  revealed: boolean;
}

/** All that a player's record is made from, in any order. */
export interface RecordFacts {
  matches: CountedMatch[];
  ratings: ReceivedRating[];
}
