import {plainLetters} from './plainLetters.ts';

export interface Person {
  displayName: string;
  email: string | null;
}

const gap = '…';
const word = /[\p{L}\p{M}\p{N}]+/gu;
/** Shorter parts of a name are initials and particles. */
const shortestPart = 2;

/** Greek names are declined: ο Νίκος, τον Νίκο, του Νίκου, της Μαρίας. */
function formsOf(part: string): string[] {
  if (part.length < 4) {
    return [part];
  }
  if (part.endsWith('οσ')) {
    return [
      part,
      ...['ο', 'ου', 'ε'].map(ending => part.slice(0, -2) + ending),
    ];
  }
  if (/[αηω]$/.test(part)) {
    return [part, `${part}σ`];
  }
  return part.endsWith('σ') ? [part, part.slice(0, -1)] : [part];
}

function withoutEmail(text: string, email: string): string {
  return text.replace(new RegExp(email.replace(/\W/g, '\\$&'), 'gi'), gap);
}

/**
 * Takes a person's email and name out of a text, as whole words. The full name goes however it is written.
 * One part of it goes only where it has a capital, so that "The Shark" does not take every "the" with it.
 */
export function withoutPerson(
  text: string,
  {displayName, email}: Person,
): string {
  const source = email ? withoutEmail(text, email) : text;
  const parts = (plainLetters(displayName).match(word) ?? []).map(formsOf);
  const plain = (source.match(word) ?? []).map(plainLetters);
  const inFullName = new Set(
    plain.flatMap((_, first) =>
      parts.every((forms, place) => forms.includes(plain[first + place] ?? ''))
        ? parts.map((__, place) => first + place)
        : [],
    ),
  );
  const isPart = (written: string): boolean =>
    written.length >= shortestPart &&
    /^\p{Lu}/u.test(written) &&
    parts.some(forms => forms.includes(plainLetters(written)));
  let place = 0;
  const cleared = source.replace(word, written =>
    inFullName.has(place++) || isPart(written) ? gap : written,
  );
  return cleared === source ? source : cleared.replace(/…(?: …)+/g, gap);
}
