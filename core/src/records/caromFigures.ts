import type {CaromFigures, HeadToHead} from '../contract/players.ts';
import {average} from '../rules/score.ts';
import {gamesOf, type Game} from '../terms/games.ts';
import {toIso, type Instant} from '../time/durations.ts';
import {fromHallTime} from '../time/hallTime.ts';
import type {CountedMatch} from './facts.ts';

const trendLength = 20;

/** Sums over the games whose innings are known. */
interface Totals {
  points: number;
  opponentPoints: number;
  innings: number;
}

interface MeasuredGame {
  points: number;
  innings: number;
  at: Instant;
}

interface GameCounts {
  highRun?: number;
  measured?: {
    allTime: Totals;
    season: Totals & {year: number};
    best: MeasuredGame;
    trend: MeasuredGame[];
  };
}

export type CaromCounts = Partial<Record<Game, GameCounts>>;
export type SharedTotals = Partial<Record<Game, Totals>>;

const noTotals: Totals = {points: 0, opponentPoints: 0, innings: 0};

function totalsAfter(totals: Totals = noTotals, match: CountedMatch): Totals {
  return {
    points: totals.points + match.score,
    opponentPoints: totals.opponentPoints + match.opponentScore,
    innings: totals.innings + (match.innings ?? 0),
  };
}

const averageOf = ({points, innings}: Totals | MeasuredGame): string =>
  average(points, innings);

/** The year in which the season began. It runs from September to August, in hall time. */
function seasonOf(at: Instant): number {
  const year = new Date(at).getUTCFullYear();
  return at >= fromHallTime(`${year}-09-01`, '00:00') ? year : year - 1;
}

/** The season kept is the latest one played, so that a stored count never depends on today. */
export function countCarom(all: CaromCounts, match: CountedMatch): void {
  const {score: points, innings, highRun, startAt: at} = match;
  if (highRun !== null) {
    const counts = (all[match.game] ??= {});
    counts.highRun = Math.max(counts.highRun ?? 0, highRun);
  }
  if (innings) {
    const counts = (all[match.game] ??= {});
    const game = {points, innings, at};
    const {allTime, season, best = game, trend = []} = counts.measured ?? {};
    const year = seasonOf(at);
    counts.measured = {
      allTime: totalsAfter(allTime, match),
      season: {
        ...totalsAfter(season?.year === year ? season : noTotals, match),
        year,
      },
      // Of two games with the same average, the earlier set the record.
      best: points * best.innings > best.points * innings ? game : best,
      trend: [...trend, game].slice(-trendLength),
    };
  }
}

function figuresOf(game: Game, {highRun, measured}: GameCounts): CaromFigures {
  const {allTime, season, best, trend = []} = measured ?? {};
  return {
    game,
    generalAverage: allTime ? averageOf(allTime) : null,
    season: season ? {year: season.year, average: averageOf(season)} : null,
    bestAverage: best ? averageOf(best) : null,
    bestGame: best ? {...best, at: toIso(best.at)} : null,
    highRun: highRun ?? null,
    trend: trend.map(one => ({at: toIso(one.at), average: averageOf(one)})),
  };
}

export function caromFiguresOf(all: CaromCounts): CaromFigures[] {
  return gamesOf('carom').flatMap(game =>
    all[game] ? figuresOf(game, all[game]) : [],
  );
}

/** Leaves out a season that has ended since the count. */
export function inCurrentSeason(
  figures: CaromFigures,
  now: Instant,
): CaromFigures {
  return figures.season?.year === seasonOf(now)
    ? figures
    : {...figures, season: null};
}

export function countShared(shared: SharedTotals, match: CountedMatch): void {
  if (match.innings) {
    shared[match.game] = totalsAfter(shared[match.game], match);
  }
}

/** Both players' general averages over the matches between them. */
export function sharedAverages(shared: SharedTotals): HeadToHead['averages'] {
  return gamesOf('carom').flatMap(game => {
    const totals = shared[game];
    return totals
      ? {
          game,
          mine: averageOf(totals),
          theirs: average(totals.opponentPoints, totals.innings),
        }
      : [];
  });
}
