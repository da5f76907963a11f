import type {FeedFilter, Match, Page} from '@steka/core';

function fits(match: Match, filter: FeedFilter): boolean {
  const facts: Required<FeedFilter> = {
    discipline: match.discipline,
    game: match.game,
    cityId: match.hall.cityId,
    hallId: match.hallId,
    category: match.host.category,
  };
  return (Object.keys(facts) as (keyof FeedFilter)[]).every(
    key => (filter[key] ?? facts[key]) === facts[key],
  );
}

function comesBefore(one: Match, other: Match): boolean {
  if (one.live !== other.live) {
    return one.live;
  }
  return one.startAt === other.startAt
    ? one.id < other.id
    : one.startAt < other.startAt;
}

/** Moves, adds or (null) removes one post in a feed's loaded pages, in place; no other card changes. */
export function placeInFeed(
  pages: Page<Match>[],
  filter: FeedFilter,
  matchId: string,
  match: Match | null,
): void {
  let asked = false;
  for (const {items} of pages) {
    const index = items.findIndex(({id}) => id === matchId);
    if (index >= 0) {
      asked = items.splice(index, 1).some(old => old.asked);
    }
  }
  if (!match || !fits(match, filter)) {
    return;
  }
  for (const {items, next} of pages) {
    const index = items.findIndex(other => comesBefore(match, other));
    // A post beyond the loaded pages arrives with its own page.
    if (index >= 0 || next === null) {
      items.splice(index >= 0 ? index : items.length, 0, {...match, asked});
      return;
    }
  }
}
