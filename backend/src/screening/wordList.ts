import * as z from 'zod';

/** Words with spaces between them, which is easier to edit than a JSON list. */
const spaced = (word: RegExp, message: string) =>
  z
    .string()
    .transform(text => text.split(/\s+/).filter(Boolean))
    .pipe(z.array(z.string().regex(word, message)));

const greekWords = spaced(/^\p{Script=Greek}+$/u, 'Write it in Greek letters');
const englishWords = spaced(/^[a-z]+$/, 'Write it in small Latin letters');

export const wordList = z.strictObject({
  greekPrefixes: greekWords.default([]),
  greek: z
    .array(
      z.strictObject({
        about: z.string().optional(),
        exact: z.boolean().optional(),
        glued: z.boolean().optional(),
        stems: greekWords,
        endings: spaced(
          /^(\p{Script=Greek}+|[*-])$/u,
          'Write Greek letters, * for any ending or - for none',
        ),
      }),
    )
    .default([]),
  phrases: z.array(greekWords).default([]),
  english: englishWords.default([]),
  englishGlued: englishWords.default([]),
  englishPrefixes: englishWords.default([]),
  englishEndings: englishWords.default([]),
  allowed: spaced(
    /^[\p{L}']+\*?$/u,
    'Write letters, and * only at the end',
  ).default([]),
  allowedPhrases: z
    .array(spaced(/^\p{L}+$/u, 'Write letters only'))
    .default([]),
});
export type WordList = z.output<typeof wordList>;

export function joinLists(one: WordList, other: WordList): WordList {
  const parts = wordList
    .keyof()
    .options.map(part => [part, [...one[part], ...other[part]]]);
  return Object.fromEntries(parts) as WordList;
}
