/** Each player's points in each inning. */
export interface Scoresheet {
  host: number[];
  opp: number[];
  /** Who played first, with the white ball, if that is known. */
  opener?: 'host' | 'opp';
}

/** A score as a player enters it. `winnerId` is null for a draw. */
export interface ScoreInput {
  winnerId: string | null;
  scoreHost: number;
  scoreOpp: number;
  innings?: number | null;
  highRunHost?: number | null;
  highRunOpp?: number | null;
  sheet?: Scoresheet | null;
}
