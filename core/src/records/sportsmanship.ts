// Each opponent has one voice in the tags, the stars and the comments, however often they rated.
import type {PlayerCard, TagCounts} from '../contract/players.ts';
import type {Tag} from '../terms/players.ts';
import type {ReceivedRating} from './facts.ts';

const ratersForStars = 3;
const commentsShown = 5;
/** More than are shown, since equal ones show once. */
const commentsKept = 25;

export type Sportsmanship = Pick<PlayerCard, 'tags' | 'stars' | 'comments'>;

type Dated = Pick<ReceivedRating, 'ratedAt' | 'matchId'>;

/** What one opponent has said. */
export interface Voice {
  tags: Tag[];
  latest: (Dated & {stars: number}) | null;
}

export interface RatingCounts {
  tags: TagCounts;
  taggers: number;
  raters: number;
  stars: number;
  /** Newest first. */
  comments: (Dated & {raterId: string; text: string})[];
}

export const noRatingCounts = (): RatingCounts => ({
  tags: {},
  taggers: 0,
  raters: 0,
  stars: 0,
  comments: [],
});

const newestFirst = (a: Dated, b: Dated): number =>
  b.ratedAt - a.ratedAt || (a.matchId < b.matchId ? 1 : -1);

export function countRating(
  counts: RatingCounts,
  voice: Voice,
  rating: ReceivedRating,
): void {
  const {ratedAt, matchId, raterId, stars, comment: text} = rating;
  counts.taggers += Number(voice.tags.length === 0 && rating.tags.length > 0);
  for (const tag of rating.tags) {
    if (!voice.tags.includes(tag)) {
      voice.tags.push(tag);
      counts.tags[tag] = (counts.tags[tag] ?? 0) + 1;
    }
  }
  if (!rating.revealed) {
    return;
  }
  if (!voice.latest || newestFirst(rating, voice.latest) < 0) {
    counts.raters += Number(!voice.latest);
    counts.stars += stars - (voice.latest?.stars ?? 0);
    voice.latest = {ratedAt, matchId, stars};
  }
  if (text) {
    const all = [...counts.comments, {ratedAt, matchId, raterId, text}];
    const own = all.sort(newestFirst).find(one => one.raterId === raterId);
    counts.comments = all
      .filter(one => one.raterId !== raterId || one === own)
      .slice(0, commentsKept);
  }
}

export function sportsmanshipOf(counts: RatingCounts): Sportsmanship {
  const {tags, raters, stars, comments} = counts;
  return {
    tags,
    stars:
      raters < ratersForStars ? null : Math.round((stars * 10) / raters) / 10,
    comments: [...new Set(comments.map(({text}) => text))].slice(
      0,
      commentsShown,
    ),
  };
}
