export * from './nameKeys.ts';
export * from './plainLetters.ts';
export * from './reservedNames.ts';
export * from './withoutPerson.ts';
