import {describe, expect, test} from 'vitest';
import {isReservedName, withoutPerson} from '../src/index.ts';

test.each([
  'Former player',
  'FORMER  PLAYER',
  'former_player 2',
  'F0rmer p1ayer',
  'Πρώην παίκτης',
  'ΠΡΩΗΝ ΠΑΙΚΤΗΣ',
  'Steka Moderator',
  'Stеka mоderatоr',
  'Moderator',
  'Steka',
  'Συντονιστής Steka',
  'ΣΥΝΤΟΝΙΣΤΡΙΑ ΣΤΕΚΑ',
  'Ομάδα Στέκα',
])('the name %s is reserved', name => {
  expect(isReservedName(name)).toBe(true);
});

test.each([
  'Χρυσή Στέκα',
  'Farmer Player',
  'Kostas Stekas',
  'Admir',
  'Staffan',
  'Νίκος',
])('the name %s is free', name => {
  expect(isReservedName(name)).toBe(false);
});

describe('a person leaves a text', () => {
  test.each([
    [
      'Al',
      'Already told Al, and al knew. All also fine',
      'Already told …, and … knew. All also fine',
    ],
    ['Nikos Papas', 'nikos papas left; Nikos said so', '… left; … said so'],
    ['The Shark', 'the shark took the last frame', '… took the last frame'],
    [
      'Νίκος Παπάς',
      'Είπα του Νίκου, ΝΙΚΟ έλα, η νίκη του Παπά',
      'Είπα του …, … έλα, η νίκη του …',
    ],
    ['Μαρία', 'το σερί της Μαρίας', 'το σερί της …'],
    ['Player 4', 'Race to 4', 'Race to 4'],
    ['a.*(b', 'Wrote from Gone+1@Mail.example twice', 'Wrote from … twice'],
  ])('%s: %s', (displayName, text, left) => {
    expect(
      withoutPerson(text, {displayName, email: 'gone+1@mail.example'}),
    ).toBe(left);
  });
});
