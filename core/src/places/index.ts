export * from './cells.ts';
export * from './columns.ts';
export * from './distance.ts';
export * from './hours.ts';
export * from './hoursText.ts';
export * from './importWording.ts';
export * from './names.ts';
export * from './search.ts';
