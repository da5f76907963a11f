// Which matches a list holds, and in what order. A client places a match that it hears of by these rules.
import type {FeedFilter} from '../contract/matches.ts';
import type {Match} from '../contract/matchViews.ts';
import {
  categories,
  inRange,
  orderedRange,
  type Category,
} from '../terms/categories.ts';
import {toHallTime} from '../time/hallTime.ts';
import {inFeed} from './playerView.ts';
import type {MatchEntry} from './wholeMatch.ts';

/** Taken off a live table's start, this puts it before every other post. */
export const liveHeadStart = 10_000_000_000_000;

export function feedRank({live, startAt}: Match): number {
  return Date.parse(startAt) - (live ? liveHeadStart : 0);
}

/** The categories of host that a filter's range lets through, or undefined where it has none. */
export function hostCategoriesOf({
  catMin,
  catMax,
}: FeedFilter): Category[] | undefined {
  const range = orderedRange(catMin, catMax);
  return (catMin ?? catMax) && categories.filter(one => inRange(one, range));
}

export function fitsFeed(match: Match, filter: FeedFilter): boolean {
  const facts = {
    discipline: match.discipline,
    game: match.game,
    cityId: match.hall.cityId,
    hallId: match.hallId,
    category: match.host.category,
    date: filter.date && toHallTime(Date.parse(match.startAt)).date,
  } satisfies FeedFilter;
  return (
    inRange(facts.category, orderedRange(filter.catMin, filter.catMax)) &&
    (Object.keys(facts) as (keyof typeof facts)[]).every(
      term => (filter[term] ?? facts[term]) === facts[term],
    )
  );
}

/** These decide whose stars and searches a post fits, and who may take it. */
const audienceTerms = ['hallId', 'game', 'mode', 'catMin', 'catMax'] as const;

/** Whether a post may now concern players who have not been told of it. */
export function mayReachMore(
  before: MatchEntry | undefined,
  after: MatchEntry,
): boolean {
  return (
    inFeed(after) &&
    (!before ||
      before.hostBooked ||
      audienceTerms.some(term => before[term] !== after[term]))
  );
}
