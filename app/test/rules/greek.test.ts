import {expect, test} from 'vitest';
import {i18n} from '../../src/i18n';

test('no Greek word in capitals keeps its accent', () => {
  const words = JSON.stringify(i18n.getDataByLanguage('el')).match(
    /\p{sc=Greek}{2,}/gu,
  );
  expect(words).toContain('Αιτήματα');
  expect(
    words?.filter(
      word => word === word.toUpperCase() && /[ΆΈΉΊΌΎΏ]/.test(word),
    ),
  ).toEqual([]);
});

test('no full stop follows a name, which may end in one', () => {
  const texts = JSON.stringify(
    ['en', 'el'].map(code => i18n.getDataByLanguage(code)),
  );
  expect(texts).toContain('{{name}}');
  expect(texts.match(/[^"]*\{\{name\}\}\./g)).toBeNull();
});
