import {
  feedRank,
  fitsFeed,
  inFeed,
  type Match,
  type MatchDetail,
} from '@steka/core';
import type {Call, EndpointName, Input} from './calls.ts';

/** A sort value, and the id that breaks its ties. */
export type Place = [number, string];

interface MatchList {
  holds: (match: MatchDetail) => boolean;
  placeOf: (match: Match) => Place;
  compare: (one: Place, other: Place) => number;
}

function rising([rank, id]: Place, [otherRank, otherId]: Place): number {
  return rank - otherRank || Number(id > otherId) - Number(id < otherId);
}

function feed(filter: Input<'feed'>): MatchList {
  return {
    holds: match => inFeed(match) && fitsFeed(match, filter),
    placeOf: match => [feedRank(match), match.id],
    compare: rising,
  };
}

function myMatches(query: Input<'myMatches'>): MatchList {
  const {section = 'upcoming', discipline, opponentId} = query;
  return {
    holds: match =>
      match.section === section &&
      (discipline ?? match.discipline) === match.discipline &&
      (!opponentId || [match.hostId, match.opponentId].includes(opponentId)),
    // In History, games with one start stand in the order of entry.
    placeOf: ({startAt, createdAt, id}) => [
      Date.parse(startAt),
      section === 'history' ? createdAt + id : id,
    ],
    compare:
      section === 'upcoming' ? rising : (one, other) => rising(other, one),
  };
}

const lists: Partial<
  Record<EndpointName, (input: Call['input']) => MatchList>
> = {feed, myMatches};

/** These lists are worked out from the copies, so that a change shows in them without a fetch. */
export function matchListOf({name, input}: Call): MatchList | undefined {
  return lists[name]?.(input);
}
