import * as fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  categories,
  countOn,
  days,
  games,
  recordOf,
  recount,
  tags,
  type EarlierCounts,
} from '../../src/index.ts';
import {noCounts} from '../../src/records/counts.ts';
import {history, loss} from './histories.ts';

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
          outcome: fc.constantFrom(
            'win' as const,
            'draw' as const,
            'loss' as const,
          ),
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
          recordOf({
            matches: matches.toReversed(),
            ratings: ratings.toReversed(),
          }),
        ).toEqual(recordOf({matches, ratings}));
      }),
      settings,
    );
  });

  test('a count that is carried on, day after day, equals one made at once', async () => {
    await fc.assert(
      fc.property(anyFacts, ({matches, ratings}) => {
        const spread = matches.map(match => ({
          ...match,
          startAt: days(5 * match.startAt),
        }));
        let earlier: EarlierCounts | null = null;
        for (let now = 0; now <= days(100); now += days(10)) {
          const played = spread.filter(({startAt}) => startAt <= now);
          const later = played.filter(
            ({startAt}) => startAt >= (earlier?.until ?? 0),
          );
          const carried = recount(earlier, {matches: later, ratings}, now);
          expect(carried.whole).toEqual(
            countOn(noCounts(), {matches: played, ratings}),
          );
          earlier = carried.earlier;
        }
      }),
      settings,
    );
  });

  test('the parts add up, and nobody counts more than once', async () => {
    await fc.assert(
      fc.property(anyFacts, facts => {
        const {stats, tags: counts, opponents} = recordOf(facts);
        expect(stats.pool.played + stats.carom.played).toBe(
          facts.matches.length,
        );
        for (const {wins, streak, byGame, byCategory} of Object.values(stats)) {
          expect(byGame.reduce((sum, part) => sum + part.wins, 0)).toBe(wins);
          expect(byCategory.reduce((sum, part) => sum + part.wins, 0)).toBe(
            wins,
          );
          expect(streak).toBeLessThanOrEqual(wins);
        }
        for (const {generalAverage, bestAverage} of stats.carom.averages) {
          expect(Number(generalAverage)).toBeLessThanOrEqual(
            Number(bestAverage),
          );
        }
        expect(Math.max(0, ...Object.values(counts))).toBeLessThanOrEqual(
          opponents,
        );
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
