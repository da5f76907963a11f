export type * from './file.ts';
