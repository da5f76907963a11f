import {
  englishDataset,
  englishRecommendedBlacklistMatcherTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';
import type {WordList} from './wordList.ts';

/** obscenity also finds words inside others, as in Hancock. A find counts only if the rest is a known prefix or ending. */
export function englishWordTest(list: WordList): (word: string) => boolean {
  const patterns = [
    ...englishDataset.build().blacklistedTerms.map(term => term.pattern),
    ...list.english.map(parseRawPattern),
  ];
  const matcher = new RegExpMatcher({
    blacklistedTerms: patterns.map((pattern, id) => ({id, pattern})),
    blacklistMatcherTransformers:
      englishRecommendedBlacklistMatcherTransformers,
  });
  const prefix = new RegExp(`^(?:${list.englishPrefixes.join('|')})`);
  const endings = new Set(['', ...list.englishEndings]);

  const isOffensive = (word: string): boolean =>
    matcher.getAllMatches(word).some(({startIndex, endIndex}) => {
      const rest = word.slice(endIndex + 1);
      const drawnOut = rest.replaceAll(word.charAt(endIndex), '') === '';
      return startIndex === 0 && (drawnOut || endings.has(rest));
    });

  return word =>
    /[a-z]/.test(word) &&
    (isOffensive(word) ||
      (prefix.test(word) && isOffensive(word.replace(prefix, ''))));
}
