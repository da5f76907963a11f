import {describe, expect, test} from 'vitest';
import {average, scoreRefusal} from '../../src/index.ts';
import {
  carom,
  draw,
  headToHeads,
  history,
  loss,
  recordAfter,
  times,
  win,
  type Changes,
} from './histories.ts';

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
    expect(stats.pool).toMatchObject({
      played: 4,
      wins: 3,
      streak: 2,
      winRate: 75,
    });
    expect(stats.carom).toMatchObject({
      played: 2,
      wins: 1,
      draws: 1,
      streak: 0,
      winRate: 50,
    });
  });

  test('the streak goes by start time', () => {
    expect(
      recordAfter(win, win, {...loss, startAt: -1}).stats.pool.streak,
    ).toBe(2);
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

  test('the best venue has three matches or more and a win, and more matches break a tie', () => {
    const venueAfter = (...changes: Changes[]) =>
      recordAfter(...changes).stats.pool.bestVenue?.hallId;
    const away = {hallId: 'away'};
    expect(venueAfter(win, win)).toBeUndefined();
    expect(venueAfter(loss, loss, loss)).toBeUndefined();
    expect(venueAfter(win, loss, loss, away, away)).toBe('hall');
    expect(venueAfter(...times(5), loss, away, away, away)).toBe('away');
    expect(venueAfter(...times(3), ...times(4, away))).toBe('away');
  });

  test('head-to-head is counted for each opponent', () => {
    expect(
      headToHeads(history(win, loss, draw, {opponentId: 'other'})),
    ).toEqual([
      {opponentId: 'rival', wins: 1, draws: 1, losses: 1, averages: []},
      {opponentId: 'other', wins: 1, draws: 0, losses: 0, averages: []},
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
  ] as const)(
    '%i points in %i innings average %s',
    ([score, innings, mean]) => {
      expect(average(score, innings)).toBe(mean);
      expect(
        recordAfter({...carom, score, innings}).stats.carom.averages,
      ).toMatchObject([
        {generalAverage: mean, bestAverage: mean, trend: [{average: mean}]},
      ]);
    },
  );

  test.for([
    [40, 'host', 40, 14, 7, 12, undefined],
    [40, 'host', 40, 14, 7, 5, 'runTooLow'],
    [40, 'guest', 40, 40, 25, null, undefined],
    [40, null, 40, 40, 25, null, undefined],
    [null, 'host', 50, 13, 17, null, undefined],
  ] as const)(
    'to %s, won by %s, %i-%i in %i innings with a run of %s gives %s',
    ([
      targetValue,
      winnerId,
      scoreHost,
      scoreOpp,
      innings,
      highRunHost,
      code,
    ]) => {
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

  test('a season begins on 1 September in hall time, and the best game is kept for all time', () => {
    const {averages} = recordAfter(
      {...carom, innings: 10, startAt: Date.parse('2026-08-31T20:59Z')},
      {...carom, innings: 60, startAt: Date.parse('2026-08-31T21:00Z')},
      {...carom, innings: 40, startAt: Date.parse('2027-08-31T20:59Z')},
    ).stats.carom;
    expect(averages).toMatchObject([
      {
        generalAverage: '0.818',
        season: {year: 2026, average: '0.600'},
        bestGame: {points: 30, innings: 10, at: '2026-08-31T20:59:00.000Z'},
      },
    ]);
  });

  test('a head-to-head has both averages, for each game, over the matches with innings', () => {
    const matches = history(
      {...carom, opponentScore: 20, innings: 20},
      {...carom, score: 15, opponentScore: 30, innings: 40},
      carom,
      {...carom, opponentId: 'other', innings: 5},
    );
    expect(headToHeads(matches)[0]?.averages).toEqual([
      {game: '3cushion', mine: '0.750', theirs: '0.833'},
    ]);
  });

  test('the trend keeps the latest twenty matches', () => {
    const measured = [
      ...times(5, {...carom, innings: 60}),
      ...times(20, {...carom, innings: 30}),
    ];
    const [figures] = recordAfter(...measured).stats.carom.averages;
    expect(figures?.trend.map(point => point.average)).toEqual(
      Array(20).fill('1.000'),
    );
  });
});
