import {expect, test} from 'vitest';
import {
  api,
  check,
  decimal,
  readLink,
  refusalCodes,
  refusalMessage,
  toHttpRequest,
} from '../src/index.ts';

const post = {
  game: '9ball',
  targetKind: 'race',
  targetValue: 5,
  hallId: crypto.randomUUID(),
  mode: 'pick',
};
const refusal = change => {
  const [first] =
    check(api.postMatch.body, {...post, ...change}).refusals ?? [];
  return first ? `${first.field} ${first.code}` : null;
};

test.each([
  [{}, null],
  [{targetValue: 4}, 'targetValue unlistedTarget'],
  [{targetKind: 'points', targetValue: 30}, 'targetKind wrongTargetKind'],
  [{game: '3cushion'}, 'targetKind wrongTargetKind'],
  [
    {game: '3cushion', targetKind: 'points', targetValue: 50},
    'targetValue unlistedTarget',
  ],
  [{game: '3cushion', targetKind: 'custom', targetText: '50 points'}, null],
  [{targetKind: 'custom', targetText: '  '}, 'targetText required'],
  [{targetKind: 'custom', targetText: 'α'.repeat(21)}, 'targetText tooLong'],
  [{mode: 'direct'}, 'challengedId chooseOpponent'],
  [{challengedId: crypto.randomUUID()}, 'mode invalid'],
  [{startAt: '2027-03-26T19:00Z'}, null],
  [{startAt: '2027-03-26T21:00+02:00'}, null],
  [{startAt: '2027-03-26T21:00'}, 'startAt invalid'],
  [{startAt: ''}, 'startAt required'],
  [{startAt: '2027-02-30T10:00:00Z'}, 'startAt invalid'],
  [{hallId: undefined}, 'hallId required'],
])('a post with %o: %s', (change, expected) => {
  expect(refusal(change)).toBe(expected);
});

test.each([
  ['140 family emoji', '👨‍👩‍👧‍👦'.repeat(140), null],
  ['140 letters with separate accents', 'α\u0301'.repeat(140), null],
  ['141 letters', 'α'.repeat(141), 'note tooLong'],
  ['NUL', 'a\0b', 'note badCharacter'],
  ['half an emoji', 'a\ud83d', 'note badCharacter'],
  ['a character of 32 code points', `a${'\u0301'.repeat(31)}`, null],
  [
    'a character of 33 code points',
    `a${'\u0301'.repeat(32)}`,
    'note badCharacter',
  ],
])('a note of %s', (_, note, expected) => {
  expect(refusal({note})).toBe(expected);
});

test('both languages of a refusal use the same parameters', () => {
  const params = new Proxy({}, {get: (_, name) => `<${name}>`});
  const used = (code, locale) =>
    refusalMessage({code, params}, locale).match(/<\w+>/g)?.sort();
  expect(refusalCodes.map(code => [code, used(code, 'el')])).toEqual(
    refusalCodes.map(code => [code, used(code, 'en')]),
  );
});

test('a flat input is sorted into path, query and body', () => {
  expect(toHttpRequest(api.confirmResult, {id: 'a/b', version: 2})).toEqual({
    method: 'POST',
    url: '/matches/a%2Fb/result/confirm',
    data: {version: 2},
  });
  expect(toHttpRequest(api.feed, {cityId: 'athens'})).toEqual({
    method: 'GET',
    url: '/feed',
    params: {cityId: 'athens'},
  });
});

test.each([
  ['https://steka.example/hall/abc', {subject: 'hall', key: 'abc'}],
  ['steka://invite/x-1', {subject: 'invite', key: 'x-1'}],
  ['https://steka.example.org/hall/abc', null],
  ['https://steka.example/reset/abc', null],
  ['https://steka.example/hall/abc/../x', null],
])('the scanned text %s', (text, expected) => {
  expect(readLink('https://steka.example', text)).toEqual(expected);
});

test('Greek decimals take a comma', () => {
  expect([decimal('1.250', 'el'), decimal('1.250', 'en')]).toEqual([
    '1,250',
    '1.250',
  ]);
});
