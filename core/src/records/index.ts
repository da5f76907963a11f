export * from './badgeDescriptions.ts';
export {inCurrentSeason} from './caromFigures.ts';
export type * from './facts.ts';
export {matchesForTitle} from './honours.ts';
export * from './record.ts';
export type {Statistics} from './statistics.ts';
export {headToHeads, winRateOf} from './tallies.ts';
