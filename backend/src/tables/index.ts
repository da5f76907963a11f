export * from './cities.ts';
export * from './community.ts';
export * from './halls.ts';
export * from './matches.ts';
export * from './platform.ts';
export * from './players.ts';
export * from './records.ts';
export * from './staff.ts';
