export * from './plainLetters.ts';
