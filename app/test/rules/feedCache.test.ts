import type {Match, Page} from '@steka/core';
import {expect, test} from 'vitest';
import {placeInFeed} from '../../src/data/feedCache';

const game = (id: string, hour: number, facts: Partial<Match> = {}) =>
  ({
    id,
    startAt: `2027-03-15T${hour}:00:00.000Z`,
    live: false,
    asked: false,
    discipline: 'pool',
    game: '9ball',
    hall: {cityId: 'athens'},
    host: {category: 'C'},
    ...facts,
  }) as Match;

const twoPages = (next: string | null): Page<Match>[] => [
  {items: [game('a', 12), game('b', 14, {asked: true})], next: 'more'},
  {items: [game('c', 16)], next},
];

function idsAfter(match: Match | null, next: string | null, id = match!.id) {
  const pages = twoPages(next);
  placeInFeed(pages, {discipline: 'pool', cityId: 'athens'}, id, match);
  return pages.flatMap(({items}) => items.map(item => item.id)).join('');
}

test('a new post takes its place by start, and a live one goes first', () => {
  expect(idsAfter(game('x', 15), null)).toBe('abxc');
  expect(idsAfter(game('x', 23, {live: true}), null)).toBe('xabc');
});

test('a post beyond the loaded pages waits for its own page', () => {
  expect(idsAfter(game('x', 18), null)).toBe('abcx');
  expect(idsAfter(game('x', 18), 'more')).toBe('abc');
});

test('a post leaves when it closes or no longer fits the filter', () => {
  expect(idsAfter(null, null, 'b')).toBe('ac');
  expect(idsAfter(game('b', 14, {discipline: 'carom'}), null)).toBe('ac');
});

test('a changed post keeps the mark of having asked, and no other card is touched', () => {
  const pages = twoPages(null);
  const [first] = pages[0]!.items;
  placeInFeed(pages, {}, 'b', game('b', 14, {note: 'Table booked'}));
  const cards = pages.flatMap(({items}) => items);
  expect(cards[0]).toBe(first);
  expect(cards[1]).toMatchObject({id: 'b', note: 'Table booked', asked: true});
});
