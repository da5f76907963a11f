export * from './nameKeys.ts';
export * from './plainLetters.ts';
