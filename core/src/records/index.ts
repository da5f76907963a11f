export * from './badgeDescriptions.ts';
export type * from './facts.ts';
export {matchesForTitle} from './honours.ts';
export * from './record.ts';
export {ratersForStars} from './sportsmanship.ts';
export type {Statistics} from './statistics.ts';
export {headToHeads, winRateOf} from './tallies.ts';
