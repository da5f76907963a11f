import {usePages, useRead, type Loading, type Pages} from '@steka/client';
import type {MatchDetail, MyRequests, RequestCard} from '@steka/core';

/** What waits for the player's answer, then the rest, soonest first. */
export function useUpcoming(awaiting: MatchDetail[]): Pages<MatchDetail> {
  const upcoming = usePages('myMatches', {section: 'upcoming'});
  const rest = upcoming.items.filter(
    ({id}) => !awaiting.some(match => match.id === id),
  );
  return {...upcoming, items: [...awaiting, ...rest]};
}

interface Entry {
  group: keyof MyRequests;
  match: MatchDetail;
  requests?: RequestCard[];
}

function entriesOf({challenges, incoming, outgoing}: MyRequests): Entry[] {
  return [
    ...challenges.map((match): Entry => ({group: 'challenges', match})),
    ...incoming.map((entry): Entry => ({group: 'incoming', ...entry})),
    ...outgoing.map((match): Entry => ({group: 'outgoing', match})),
  ];
}

export function useRequestEntries(): Loading & {items: Entry[]} {
  const {data, ...loading} = useRead('myRequests', {});
  return {...loading, items: data ? entriesOf(data) : []};
}
