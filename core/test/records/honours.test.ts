import {describe, expect, test} from 'vitest';
import {
  badgeDescriptions,
  badges,
  newHonours,
  titles,
  type Badge,
  type ReceivedRating,
} from '../../src/index.ts';
import {
  carom,
  draw,
  loss,
  rated,
  recordAfter,
  times,
  win,
  type Changes,
} from './histories.ts';

describe('titles and badges', () => {
  test.for([
    ['amateur', 5],
    ['regular', 15],
    ['veteran', 40],
    ['master', 100],
    ['legend', 250],
  ] as const)('%s comes with match %i', ([title, count]) => {
    const index = titles.indexOf(title);
    expect(recordAfter(...times(count - 1, loss)).titleIdx).toBe(index - 1);
    expect(recordAfter(...times(count, loss)).titleIdx).toBe(index);
  });

  const halls = [...'abcde'].map(hallId => ({hallId}));
  const nil = {opponentScore: 0};
  const earning: [Badge, earns: Changes[], fallsShort: Changes[]][] = [
    ['firstMatch', [loss], []],
    ['firstWin', [win], [loss, draw]],
    ['hatTrick', [win, win, win, loss], [carom, carom, draw, carom]],
    ['hatTrick', [win, carom, win], [win, win, loss, win]],
    ['hatTrick', [win, win, draw, win], [win, carom, loss, carom]],
    ['onFire', times(7), [...times(6), loss, win]],
    [
      'whitewash',
      [nil],
      [
        {...nil, score: 3},
        {...nil, targetKind: 'custom'},
        {...carom, ...nil},
      ],
    ],
    [
      'decider',
      [{opponentScore: 4}],
      [
        {...loss, score: 4},
        {...carom, opponentScore: 29},
      ],
    ],
    ['allRounder', [loss, draw], [win, {game: '8ball'}]],
    [
      'oneAnInning',
      [{...draw, innings: 30}],
      [
        carom,
        {...carom, innings: 31},
        {...carom, game: '1cushion', innings: 5},
      ],
    ],
    ['explorer', halls, [...halls.slice(1), ...halls.slice(1)]],
    ['homeTable', times(10, loss), [...times(9), {hallId: 'away'}]],
    ['goodHost', times(10, {hosted: true}), [...times(9, {hosted: true}), win]],
    ['rivalry', times(5, loss), [...times(4), {opponentId: 'other'}]],
    [
      'giantKiller',
      [{opponentCategory: 'A'}],
      [
        {opponentCategory: 'B'},
        {opponentCategory: 'E'},
        {...draw, opponentCategory: 'Pro'},
      ],
    ],
  ];

  test.for(earning)(
    '%s is earned, and not by a near miss',
    ([badge, earns, fallsShort]) => {
      expect(recordAfter(...earns).badges).toContain(badge);
      expect(recordAfter(...fallsShort).badges).not.toContain(badge);
    },
  );

  test('goodSport takes tags from five different opponents', () => {
    const tagged: Partial<ReceivedRating> = {
      tags: ['friendly'],
      revealed: false,
    };
    const four = Array(4).fill(tagged);
    expect(rated(...four, tagged).badges).toContain('goodSport');
    expect(
      rated(...four, {}, {...tagged, raterId: 'rater0'}).badges,
    ).not.toContain('goodSport');
  });

  test('all fourteen badges are described in both languages', () => {
    expect(badges).toHaveLength(14);
    for (const badge of badges) {
      expect(badgeDescriptions.en[badge]).toMatch(/^[A-Z]/);
      expect(badgeDescriptions.el[badge]).toMatch(/^\p{Script=Greek}/u);
    }
  });

  test('an honour is news once, even if it is lost and won back', () => {
    const record = recordAfter(...times(5, loss));
    const news = newHonours(record, true, []);
    expect(news.map(({kind, detail}) => detail ?? kind)).toEqual([
      'firstMatch',
      'rivalry',
      'amateur',
      'verifiedEarned',
    ]);
    expect(newHonours(recordAfter(), false, news)).toEqual([]);
    expect(newHonours(record, true, news)).toEqual([]);
  });
});

describe('sportsmanship', () => {
  const friend = {raterId: 'friend'};

  test('a tag counts each opponent once, and shows before the stars do', () => {
    const punctual: Partial<ReceivedRating> = {
      tags: ['punctual'],
      revealed: false,
    };
    expect(
      rated({...punctual, ...friend}, {...punctual, ...friend}, punctual).tags,
    ).toEqual({punctual: 2});
  });

  test('stars are the mean of three opponents’ latest revealed ratings', () => {
    expect(rated(friend, friend, {}).stars).toBeNull();
    expect(rated({}, {}, {revealed: false}).stars).toBeNull();
    expect(
      rated(
        {...friend, stars: 1},
        {...friend, stars: 4},
        {},
        {},
        {...friend, stars: 1, revealed: false},
      ).stars,
    ).toBe(4.7);
  });

  test('comments are each opponent’s latest revealed one, newest first, and none twice', () => {
    const {comments} = rated(
      {...friend, comment: 'old'},
      {...friend, comment: 'newer'},
      {comment: 'newest'},
      {comment: 'newest'},
      friend,
      {comment: 'hidden', revealed: false},
    );
    expect(comments).toEqual(['newest', 'newer']);
  });

  test('the rating of a match that no longer counts is worth nothing', () => {
    const record = rated(
      {},
      {},
      {matchId: 'voided', tags: ['helpful'], comment: 'gone'},
    );
    expect([record.tags, record.stars, record.comments]).toEqual([
      {},
      null,
      [],
    ]);
  });
});
