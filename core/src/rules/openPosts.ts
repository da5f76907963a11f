import type {Refusal} from '../refusals/index.ts';
import {limits} from '../terms/limits.ts';
import type {Instant} from '../time/durations.ts';
import {toHallTime} from '../time/hallTime.ts';

interface OpenPost {
  startAt: Instant;
  liveUntil: Instant | null;
}

const dayOf = ({startAt}: OpenPost): string => toHallTime(startAt).date;

/** Keeps one host from filling the feed. `others` are the host's other posts in it, and `before` is this one before an edit. */
export function crowdingRefusal(
  post: OpenPost,
  before: OpenPost | null,
  others: OpenPost[],
): Refusal | null {
  const goesLive = post.liveUntil !== null && !before?.liveUntil;
  if (goesLive && others.some(other => other.liveUntil !== null)) {
    return {code: 'alreadyLive'};
  }
  const day = dayOf(post);
  const max = limits.openPostsPerDay;
  const comesToDay = !before || dayOf(before) !== day;
  return comesToDay &&
    others.filter(other => dayOf(other) === day).length >= max
    ? {code: 'tooManyPostsThatDay', params: {max}}
    : null;
}
