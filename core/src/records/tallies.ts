import type {HeadToHead, Tally} from '../contract/players.ts';
import {sharedAverages} from './caromFigures.ts';
import type {CountedMatch} from './facts.ts';

export const won = (match: CountedMatch): boolean => match.outcome === 'win';

/** Hermes has no `Map.groupBy`. Each group keeps the order of `items`. */
export function groupBy<Item, Key>(
  items: Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item)) ?? [];
    group.push(item);
    groups.set(keyOf(item), group);
  }
  return groups;
}

export function tallyOf(matches: CountedMatch[]): Tally {
  return {
    played: matches.length,
    wins: matches.filter(won).length,
    draws: matches.filter(match => match.outcome === 'draw').length,
  };
}

/** A whole percentage; null with nothing played. */
export function winRateOf({played, wins}: Tally): number | null {
  return played === 0 ? null : Math.round((wins * 100) / played);
}

/** Takes matches oldest first. A draw ends a streak as a loss does. */
export function streaksOf(matches: CountedMatch[]): {
  current: number;
  longest: number;
} {
  let current = 0;
  let longest = 0;
  for (const match of matches) {
    current = won(match) ? current + 1 : 0;
    longest = Math.max(longest, current);
  }
  return {current, longest};
}

export function headToHeads(
  matches: CountedMatch[],
): (HeadToHead & {opponentId: string})[] {
  return [...groupBy(matches, match => match.opponentId)].map(
    ([opponentId, shared]) => {
      const {played, wins, draws} = tallyOf(shared);
      return {
        opponentId,
        wins,
        draws,
        losses: played - wins - draws,
        averages: sharedAverages(shared),
      };
    },
  );
}
