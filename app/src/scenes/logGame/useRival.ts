import {usePages, useRead} from '@steka/client';
import {useMe} from 'data/account';
import {pairingOf, type Pairing} from 'data/keptGames/game';
import {usePairings} from 'data/keptGames/hooks';
import {useEffect, useEffectEvent} from 'react';

const rivalsOffered = 6;

export interface Rival {
  /** Undefined until a rival is chosen and known. */
  name: string | undefined;
  /** Their names by id, latest first. */
  recent: Map<string, string>;
}

/** Calls `recall` with the last hall and terms against this rival: from this phone, or else from their last match. */
export function useRival(
  opponentId: string,
  recall: (last: Pairing) => void,
): Rival {
  const myId = useMe()?.id ?? '';
  const pairings = usePairings();
  const kept = pairings.find(({rival}) => rival.id === opponentId);
  const card = useRead('player', {id: opponentId}, {skip: !opponentId}).data;
  const [past] = usePages(
    'myMatches',
    {section: 'history', opponentId},
    {skip: !opponentId || kept !== undefined},
  ).items;
  // A game whose score waits for an answer is not in History yet.
  const waiting = usePages('myMatches', {section: 'upcoming'}).items.findLast(
    match => match.result && pairingOf(match, myId)?.rival.id === opponentId,
  );
  const latest = waiting ?? past;
  const last = kept ?? (latest && pairingOf(latest, myId));
  const recalledId = last?.rival.id === opponentId ? opponentId : undefined;

  const onRecalled = useEffectEvent(() => last && recall(last));
  useEffect(() => {
    if (recalledId) {
      onRecalled();
    }
  }, [recalledId]);

  return {
    name: card?.displayName ?? kept?.rival.name,
    recent: new Map(
      pairings.slice(0, rivalsOffered).map(({rival}) => [rival.id, rival.name]),
    ),
  };
}
