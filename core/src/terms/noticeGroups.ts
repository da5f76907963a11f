/** A player has one switch for the mail of each. */
export const noticeGroups = [
  'requests',
  'plans',
  'results',
  'newGames',
] as const;
export type NoticeGroup = (typeof noticeGroups)[number];
