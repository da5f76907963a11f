export const locales = ['en', 'el'] as const;
export type Locale = (typeof locales)[number];
export const localesGreekFirst: Locale[] = ['el', 'en'];

export const roles = ['player', 'moderator'] as const;
export type Role = (typeof roles)[number];

export const tags = [
  'punctual',
  'greatRival',
  'fairPlay',
  'friendly',
  'helpful',
  'goodEtiquette',
] as const;
export type Tag = (typeof tags)[number];

/** In the order of `titleIdx`. */
export const titles = [
  'rookie',
  'amateur',
  'regular',
  'veteran',
  'master',
  'legend',
] as const;
export type Title = (typeof titles)[number];

export const badges = [
  'firstMatch',
  'firstWin',
  'hatTrick',
  'onFire',
  'whitewash',
  'decider',
  'allRounder',
  'oneAnInning',
  'explorer',
  'homeTable',
  'goodHost',
  'rivalry',
  'goodSport',
  'giantKiller',
] as const;
export type Badge = (typeof badges)[number];

export const reportReasons = [
  'abuse',
  'cheating',
  'spam',
  'fakeProfile',
  'other',
] as const;
export type ReportReason = (typeof reportReasons)[number];
