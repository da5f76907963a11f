import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  average,
  badgeDescriptions,
  badges,
  categories,
  games,
  headToHeads,
  newHonours,
  recordOf,
  scoreRefusal,
  tags,
  titles,
  type Badge,
  type CountedMatch,
  type ReceivedRating,
} from '../src/index.ts';

type Changes = Partial<CountedMatch>;

/** Matches in the order given, each an ordinary 5-2 win unless changed. */
const history = (...changes: Changes[]): CountedMatch[] =>
  changes.map((change, index) => ({
    matchId: `m${index}`,
    opponentId: 'rival',
    hallId: 'hall',
    startAt: index * 1000,
    game: '9ball',
    targetKind: 'race',
    hosted: false,
    outcome: 'win',
    score: 5,
    opponentScore: 2,
    innings: null,
    highRun: null,
    category: 'C',
    opponentCategory: 'C',
    ...change,
  }));

const win: Changes = {};
const loss: Changes = {outcome: 'loss', score: 2, opponentScore: 5};
const carom: Changes = {game: '3cushion', targetKind: 'points', score: 30};
const draw: Changes = {...carom, outcome: 'draw', opponentScore: 30};
const times = (count: number, change: Changes = win): Changes[] =>
  Array(count).fill(change);
const recordAfter = (...changes: Changes[]) =>
  recordOf({matches: history(...changes), ratings: []});

/** Each rating belongs to a counted match of its own, the later ones rated later. */
function rated(...changes: Partial<ReceivedRating>[]) {
  const ratings = changes.map((change, index): ReceivedRating => ({
    matchId: `m${index}`,
    raterId: `rater${index}`,
    stars: 5,
    tags: [],
    comment: null,
    ratedAt: index,
    revealed: true,
    ...change,
  }));
  return recordOf({matches: history(...times(changes.length)), ratings});
}

describe('statistics', () => {
  test('a new player has nothing, not zeros that look like results', () => {
    expect(recordAfter()).toMatchObject({
      titleIdx: 0,
      badges: [],
      stars: null,
      stats: {pool: {winRate: null, byGame: [], bestVenue: null}},
    });
  });

  test('pool and carom are kept apart, and a draw is played, not won, and ends a streak', () => {
    const {stats} = recordAfter(win, carom, loss, win, draw, win);
    expect(stats.pool).toMatchObject({played: 4, wins: 3, streak: 2, winRate: 75});
    expect(stats.carom).toMatchObject({played: 2, wins: 1, draws: 1, streak: 0, winRate: 50});
  });

  test('the streak goes by start time', () => {
    expect(recordAfter(win, win, {...loss, startAt: -1}).stats.pool.streak).toBe(2);
  });

  test('wins are split by game and by the opponent’s category at the time', () => {
    const {pool} = recordAfter(
      {game: '10ball', opponentCategory: 'E'},
      {...loss, opponentCategory: 'A'},
      {opponentCategory: 'A'},
    ).stats;
    expect(pool.byGame).toEqual([
      {game: '9ball', played: 2, wins: 1, draws: 0},
      {game: '10ball', played: 1, wins: 1, draws: 0},
    ]);
    expect(pool.byCategory).toEqual([
      {category: 'A', played: 2, wins: 1, draws: 0},
      {category: 'E', played: 1, wins: 1, draws: 0},
    ]);
  });

  test('the best venue has three matches or more, and more matches break a tie', () => {
    const venueAfter = (...changes: Changes[]) =>
      recordAfter(...changes).stats.pool.bestVenue?.hallId;
    const away = {hallId: 'away'};
    expect(venueAfter(win, win)).toBeUndefined();
    expect(venueAfter(win, loss, loss, away, away)).toBe('hall');
    expect(venueAfter(...times(5), loss, away, away, away)).toBe('away');
    expect(venueAfter(...times(3), ...times(4, away))).toBe('away');
  });

  test('head-to-head is counted for each opponent', () => {
    expect(headToHeads(history(win, loss, draw, {opponentId: 'other'}))).toEqual([
      {opponentId: 'rival', wins: 1, draws: 1, losses: 1},
      {opponentId: 'other', wins: 1, draws: 0, losses: 0},
    ]);
  });
});

describe('carom', () => {
  // Scores from published match reports and rankings (UMB, Kozoom, AZBilliards).
  test.for([
    [30, 13, '2.307'],
    [50, 17, '2.941'],
    [40, 7, '5.714'],
    [14, 7, '2.000'],
    [200, 93, '2.150'],
    [40, 25, '1.600'],
  ] as const)('%i points in %i innings average %s', ([score, innings, mean]) => {
    expect(average(score, innings)).toBe(mean);
    expect(recordAfter({...carom, score, innings}).stats.carom.averages).toMatchObject([
      {generalAverage: mean, bestAverage: mean, trend: [{average: mean}]},
    ]);
  });

  test.for([
    [40, 'host', 40, 14, 7, 12, undefined],
    [40, 'host', 40, 14, 7, 5, 'runTooLow'],
    [40, 'guest', 40, 40, 25, null, undefined],
    [40, null, 40, 40, 25, null, undefined],
    [null, 'host', 50, 13, 17, null, undefined],
  ] as const)(
    'to %s, won by %s, %i-%i in %i innings with a run of %s gives %s',
    ([targetValue, winnerId, scoreHost, scoreOpp, innings, highRunHost, code]) => {
      const refusal = scoreRefusal(
        {discipline: 'carom', targetValue, hostId: 'host', opponentId: 'guest'},
        {winnerId, scoreHost, scoreOpp, innings, highRunHost},
      );
      expect(refusal?.code).toBe(code);
    },
  );

  test('a general average is all points over all innings, for each game, over matches with innings', () => {
    const {averages} = recordAfter(
      {...carom, innings: 10, highRun: 6},
      {...carom, score: 20, innings: 50},
      {...carom, highRun: 9},
      {...carom, game: '1cushion', score: 40, innings: 3},
    ).stats.carom;
    expect(averages).toMatchObject([
      {
        game: '3cushion',
        generalAverage: '0.833',
        bestAverage: '3.000',
        highRun: 9,
        trend: [{average: '3.000'}, {average: '0.400'}],
      },
      {game: '1cushion', generalAverage: '13.333', highRun: null},
    ]);
  });

  test('the trend keeps the latest twenty matches', () => {
    const measured = [...times(5, {...carom, innings: 60}), ...times(20, {...carom, innings: 30})];
    const [figures] = recordAfter(...measured).stats.carom.averages;
    expect(figures?.trend.map(point => point.average)).toEqual(Array(20).fill('1.000'));
  });
});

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
    ['whitewash', [nil], [{...nil, score: 3}, {...nil, targetKind: 'custom'}, {...carom, ...nil}]],
    ['decider', [{opponentScore: 4}], [{...loss, score: 4}, {...carom, opponentScore: 29}]],
    ['allRounder', [loss, draw], [win, {game: '8ball'}]],
    ['oneAnInning', [{...draw, innings: 30}], [carom, {...carom, innings: 31}, {...carom, game: '1cushion', innings: 5}]],
    ['explorer', halls, [...halls.slice(1), ...halls.slice(1)]],
    ['homeTable', times(10, loss), [...times(9), {hallId: 'away'}]],
    ['goodHost', times(10, {hosted: true}), [...times(9, {hosted: true}), win]],
    ['rivalry', times(5, loss), [...times(4), {opponentId: 'other'}]],
    ['giantKiller', [{opponentCategory: 'A'}], [{opponentCategory: 'B'}, {opponentCategory: 'E'}, {...draw, opponentCategory: 'Pro'}]],
  ];

  test.for(earning)('%s is earned, and not by a near miss', ([badge, earns, fallsShort]) => {
    expect(recordAfter(...earns).badges).toContain(badge);
    expect(recordAfter(...fallsShort).badges).not.toContain(badge);
  });

  test('goodSport takes tags from five different opponents', () => {
    const tagged: Partial<ReceivedRating> = {tags: ['friendly'], revealed: false};
    const four = Array(4).fill(tagged);
    expect(rated(...four, tagged).badges).toContain('goodSport');
    expect(rated(...four, {}, {...tagged, raterId: 'rater0'}).badges).not.toContain('goodSport');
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
    const punctual: Partial<ReceivedRating> = {tags: ['punctual'], revealed: false};
    expect(rated({...punctual, ...friend}, {...punctual, ...friend}, punctual).tags).toEqual({punctual: 2});
  });

  test('stars are the mean of three opponents’ latest revealed ratings', () => {
    expect(rated(friend, friend, {}).stars).toBeNull();
    expect(rated({}, {}, {revealed: false}).stars).toBeNull();
    expect(
      rated({...friend, stars: 1}, {...friend, stars: 4}, {}, {}, {...friend, stars: 1, revealed: false}).stars,
    ).toBe(4.7);
  });

  test('comments are each opponent’s latest revealed one, newest first', () => {
    const {comments} = rated(
      {...friend, comment: 'old'},
      {...friend, comment: 'newer'},
      {comment: 'newest'},
      friend,
      {comment: 'hidden', revealed: false},
    );
    expect(comments).toEqual(['newest', 'newer']);
  });

  test('the rating of a match that no longer counts is worth nothing', () => {
    const record = rated({}, {}, {matchId: 'voided', tags: ['helpful'], comment: 'gone'});
    expect([record.tags, record.stars, record.comments]).toEqual([{}, null, []]);
  });
});

describe('for any history', () => {
  const settings = {seed: 14, numRuns: 150};
  const someone = fc.constantFrom(...'abcdef');
  const anyFacts = fc
    .array(
      fc.record({
        match: fc.record({
          opponentId: someone,
          hallId: someone,
          startAt: fc.nat(15),
          game: fc.constantFrom(...games),
          outcome: fc.constantFrom('win' as const, 'draw' as const, 'loss' as const),
          score: fc.nat(40),
          innings: fc.option(fc.integer({min: 1, max: 60})),
          opponentCategory: fc.constantFrom(...categories),
        }),
        rating: fc.record({
          stars: fc.integer({min: 1, max: 5}),
          tags: fc.subarray([...tags]),
          comment: fc.option(someone),
          ratedAt: fc.nat(5),
          revealed: fc.boolean(),
        }),
      }),
      {maxLength: 40, size: 'max'},
    )
    .map(entries => ({
      matches: history(...entries.map(entry => entry.match)),
      ratings: entries.map(({match, rating}, index) => ({
        ...rating,
        matchId: `m${index}`,
        raterId: match.opponentId,
      })),
    }));

  test('the order in which the facts arrive does not matter', async () => {
    await fc.assert(
      fc.property(anyFacts, ({matches, ratings}) => {
        expect(
          recordOf({matches: matches.toReversed(), ratings: ratings.toReversed()}),
        ).toEqual(recordOf({matches, ratings}));
      }),
      settings,
    );
  });

  test('the parts add up, and nobody counts more than once', async () => {
    await fc.assert(
      fc.property(anyFacts, facts => {
        const {stats, tags: counts, opponents} = recordOf(facts);
        expect(stats.pool.played + stats.carom.played).toBe(facts.matches.length);
        for (const {wins, streak, byGame, byCategory} of Object.values(stats)) {
          expect(byGame.reduce((sum, part) => sum + part.wins, 0)).toBe(wins);
          expect(byCategory.reduce((sum, part) => sum + part.wins, 0)).toBe(wins);
          expect(streak).toBeLessThanOrEqual(wins);
        }
        for (const {generalAverage, bestAverage} of stats.carom.averages) {
          expect(Number(generalAverage)).toBeLessThanOrEqual(Number(bestAverage));
        }
        expect(Math.max(0, ...Object.values(counts))).toBeLessThanOrEqual(opponents);
      }),
      settings,
    );
  });

  test('a later match takes no badge away', async () => {
    await fc.assert(
      fc.property(anyFacts, facts => {
        const later = history({...loss, matchId: 'later', startAt: 99});
        expect(
          recordOf({...facts, matches: [...facts.matches, ...later]}).badges,
        ).toEqual(expect.arrayContaining(recordOf(facts).badges));
      }),
      settings,
    );
  });
});
