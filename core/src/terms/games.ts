export const disciplines = ['pool', 'carom'] as const;
export type Discipline = (typeof disciplines)[number];

export const games = [
  '8ball',
  '9ball',
  '10ball',
  '3cushion',
  '1cushion',
] as const;
export type Game = (typeof games)[number];

export const targetKinds = ['race', 'points', 'custom'] as const;
export type TargetKind = (typeof targetKinds)[number];

/** A custom target given in numbers. The distances are both set or both null; only carom has a limit. */
export interface Handicap {
  distanceHost: number | null;
  distanceOpp: number | null;
  inningsLimit: number | null;
}

export const noHandicap: Handicap = {
  distanceHost: null,
  distanceOpp: null,
  inningsLimit: null,
};

export interface Target extends Handicap {
  targetKind: TargetKind;
  targetValue: number | null;
  targetText: string | null;
}

/** The only targets that are not custom. */
export const listedTargets = {
  pool: {kind: 'race', values: [3, 5, 7, 9, 11]},
  carom: {kind: 'points', values: [20, 30, 40]},
} as const satisfies Record<
  Discipline,
  {kind: TargetKind; values: readonly number[]}
>;

/** What each game is. */
export const gameFacts: Record<
  Game,
  {discipline: Discipline; defaultTarget: number}
> = {
  '8ball': {discipline: 'pool', defaultTarget: 9},
  '9ball': {discipline: 'pool', defaultTarget: 9},
  '10ball': {discipline: 'pool', defaultTarget: 9},
  '3cushion': {discipline: 'carom', defaultTarget: 30},
  '1cushion': {discipline: 'carom', defaultTarget: 40},
};

export function disciplineOf(game: Game): Discipline {
  return gameFacts[game].discipline;
}

export function gamesOf(discipline: Discipline): Game[] {
  return games.filter(game => disciplineOf(game) === discipline);
}
