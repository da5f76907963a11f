import type {PlayerCard, TagCounts} from '../contract/players.ts';
import {tags} from '../terms/players.ts';
import type {ReceivedRating} from './facts.ts';

const ratersForStars = 3;
const commentsShown = 5;

export type Sportsmanship = Pick<PlayerCard, 'tags' | 'stars' | 'comments'>;

/** Takes ratings newest first, and keeps that order. */
function latestOfEachRater(ratings: ReceivedRating[]): ReceivedRating[] {
  const latest = new Map<string, ReceivedRating>();
  for (const rating of ratings) {
    latest.set(rating.raterId, latest.get(rating.raterId) ?? rating);
  }
  return [...latest.values()];
}

export function countRaters(ratings: ReceivedRating[]): number {
  return new Set(ratings.map(rating => rating.raterId)).size;
}

function tagCountsOf(ratings: ReceivedRating[]): TagCounts {
  const counts: TagCounts = {};
  for (const tag of tags) {
    const raters = countRaters(
      ratings.filter(rating => rating.tags.includes(tag)),
    );
    if (raters > 0) {
      counts[tag] = raters;
    }
  }
  return counts;
}

function starsOf(revealed: ReceivedRating[]): number | null {
  const latest = latestOfEachRater(revealed);
  const total = latest.reduce((sum, rating) => sum + rating.stars, 0);
  return latest.length < ratersForStars
    ? null
    : Math.round((total * 10) / latest.length) / 10;
}

/** Each opponent has one voice in the tags, the stars and the comments, however often they rated. */
export function sportsmanshipOf(ratings: ReceivedRating[]): Sportsmanship {
  const revealed = ratings
    .filter(rating => rating.revealed)
    .sort((a, b) => b.ratedAt - a.ratedAt || (a.matchId < b.matchId ? 1 : -1));
  const comments = latestOfEachRater(
    revealed.filter(rating => rating.comment),
  ).flatMap(rating => rating.comment ?? []);
  return {
    tags: tagCountsOf(ratings),
    stars: starsOf(revealed),
    comments: [...new Set(comments)].slice(0, commentsShown),
  };
}
