export * from './badgeDescriptions.ts';
export {inCurrentSeason} from './caromFigures.ts';
export {
  completedOf,
  headToHeadOf,
  type PlayerCounts,
  type RivalCounts,
} from './counts.ts';
export type * from './facts.ts';
export {matchesForTitle} from './honours.ts';
export * from './record.ts';
export type {Statistics} from './statistics.ts';
export {winRateOf} from './tallies.ts';
