export * from './distance.ts';
export * from './hours.ts';
export * from './names.ts';
