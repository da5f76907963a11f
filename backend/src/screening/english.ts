import {
  englishDataset,
  englishRecommendedBlacklistMatcherTransformers,
  parseRawPattern,
  RegExpMatcher,
  type ParsedPattern,
} from 'obscenity';
import {anyOf} from './anyOf.ts';
import type {WordList} from './wordList.ts';

function matcherOf(patterns: ParsedPattern[]): RegExpMatcher {
  return new RegExpMatcher({
    blacklistedTerms: patterns.map((pattern, id) => ({id, pattern})),
    blacklistMatcherTransformers:
      englishRecommendedBlacklistMatcherTransformers,
  });
}

function mayStartWith(
  {nodes: [first]}: ParsedPattern,
  letter: string,
): boolean {
  return (
    !(first && 'chars' in first) || first.chars[0] === letter.charCodeAt(0)
  );
}

/** obscenity also finds words inside others, as in Hancock. A find counts only if the rest is a known prefix or ending. */
export function englishWordTest(list: WordList): (word: string) => boolean {
  const patterns = [
    ...englishDataset.build().blacklistedTerms.map(term => term.pattern),
    // The matcher drops every double letter but these before it looks.
    ...list.english.map(word =>
      parseRawPattern(word.replace(/([^begols])\1/g, '$1')),
    ),
  ];
  const anyStart = matcherOf(patterns);
  // Trying only the patterns with the word's first letter is several times quicker.
  const byStart = new Map(
    [...'abcdefghijklmnopqrstuvwxyz'].map(letter => [
      letter,
      matcherOf(patterns.filter(pattern => mayStartWith(pattern, letter))),
    ]),
  );
  const prefix = new RegExp(`^(?:${list.englishPrefixes.join('|')})`);
  const glued = new RegExp(anyOf(list.englishGlued));
  const endings = new Set(['', ...list.englishEndings]);

  const isOffensive = (word: string): boolean =>
    (byStart.get(word.charAt(0)) ?? anyStart)
      .getAllMatches(word)
      .some(({startIndex, endIndex}) => {
        const rest = word.slice(endIndex + 1);
        const drawnOut = rest.replaceAll(word.charAt(endIndex), '') === '';
        return startIndex === 0 && (drawnOut || endings.has(rest));
      });

  return word =>
    /[a-z]/.test(word) &&
    (isOffensive(word) ||
      glued.test(word) ||
      (prefix.test(word) && isOffensive(word.replace(prefix, ''))));
}
