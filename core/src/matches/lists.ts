// Which matches a list holds, and in what order. A client places a match that it hears of by these rules.
import type {FeedFilter} from '../contract/matches.ts';
import type {Match} from '../contract/matchViews.ts';

/** Taken off a live table's start, this puts it before every other post. */
export const liveHeadStart = 10_000_000_000_000;

export function feedRank({live, startAt}: Match): number {
  return Date.parse(startAt) - (live ? liveHeadStart : 0);
}

export function fitsFeed(match: Match, filter: FeedFilter): boolean {
  const facts: Required<FeedFilter> = {
    discipline: match.discipline,
    game: match.game,
    cityId: match.hall.cityId,
    hallId: match.hallId,
    category: match.host.category,
  };
  return (Object.keys(facts) as (keyof FeedFilter)[]).every(
    term => (filter[term] ?? facts[term]) === facts[term],
  );
}
