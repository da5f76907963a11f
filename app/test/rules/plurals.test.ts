import {afterEach, expect, test, vi} from 'vitest';
import {i18n} from '../../src/i18n';

afterEach(() => vi.unstubAllGlobals());

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  vi.stubGlobal('Intl', {});
  const counted = (lng: string) =>
    [0, 1, 2].map(count => i18n.t('players.matches', {count, lng}));
  expect(counted('en')).toEqual(['0 matches', '1 match', '2 matches']);
  expect(counted('el')).toEqual(['0 αγώνες', '1 αγώνας', '2 αγώνες']);
});

test('a name that looks like a placeholder or a key stays as it was typed', () => {
  const name = '{{hours}} $t(common.back)';
  expect(i18n.t('results.answerTime', {name, hours: 72})).toBe(
    `${name} has 72 hours to confirm or dispute.`,
  );
});
