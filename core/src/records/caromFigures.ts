import type {CaromFigures, HeadToHead} from '../contract/players.ts';
import {average} from '../rules/score.ts';
import {gamesOf, type Game} from '../terms/games.ts';
import {toIso, type Instant} from '../time/durations.ts';
import {fromHallTime} from '../time/hallTime.ts';
import type {CountedMatch} from './facts.ts';

const trendLength = 20;

type Measured = CountedMatch & {innings: number};

/** A season runs from September to August, in hall time. */
const seasonStart = (year: number): Instant =>
  fromHallTime(`${year}-09-01`, '00:00');

/** The year in which the season began. */
function seasonOf(at: Instant): number {
  const year = new Date(at).getUTCFullYear();
  return at >= seasonStart(year) ? year : year - 1;
}

function withInnings(matches: CountedMatch[], game: Game): Measured[] {
  return matches.filter(
    (match): match is Measured => match.game === game && Boolean(match.innings),
  );
}

function generalAverageOf(
  matches: Measured[],
  points: 'score' | 'opponentScore' = 'score',
): string {
  const total = (key: typeof points | 'innings') =>
    matches.reduce((sum, match) => sum + match[key], 0);
  return average(total(points), total('innings'));
}

/** Of two games with the same average, the earlier set the record. */
function bestOf(matches: Measured[]): Measured {
  return matches.reduce((best, match) =>
    match.score * best.innings > best.score * match.innings ? match : best,
  );
}

function seasonFigures(
  matches: Measured[],
  year: number,
): CaromFigures['season'] {
  const start = seasonStart(year);
  return {
    year,
    average: generalAverageOf(matches.filter(match => match.startAt >= start)),
  };
}

function figuresOf(allMatches: CountedMatch[], game: Game): CaromFigures {
  const matches = withInnings(allMatches, game);
  const runs = allMatches.flatMap(match =>
    match.game === game ? (match.highRun ?? []) : [],
  );
  const latest = matches.at(-1);
  const best = latest && bestOf(matches);
  return {
    game,
    generalAverage: latest ? generalAverageOf(matches) : null,
    season: latest ? seasonFigures(matches, seasonOf(latest.startAt)) : null,
    bestAverage: best ? average(best.score, best.innings) : null,
    bestGame: best
      ? {points: best.score, innings: best.innings, at: toIso(best.startAt)}
      : null,
    highRun: runs.length > 0 ? runs.reduce((a, b) => Math.max(a, b)) : null,
    trend: matches.slice(-trendLength).map(match => ({
      at: toIso(match.startAt),
      average: average(match.score, match.innings),
    })),
  };
}

/** Takes matches oldest first. The season is the latest one played, so that a stored count never depends on today. */
export function caromFiguresOf(matches: CountedMatch[]): CaromFigures[] {
  return gamesOf('carom')
    .map(game => figuresOf(matches, game))
    .filter(
      ({generalAverage, highRun}) =>
        generalAverage !== null || highRun !== null,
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

/** Both players' general averages over the matches between them. */
export function sharedAverages(shared: CountedMatch[]): HeadToHead['averages'] {
  return gamesOf('carom').flatMap(game => {
    const matches = withInnings(shared, game);
    return matches.length === 0
      ? []
      : {
          game,
          mine: generalAverageOf(matches),
          theirs: generalAverageOf(matches, 'opponentScore'),
        };
  });
}
