import {enforce} from '@steka/core';
import type {Transaction} from '../platform/index.ts';
import {activePlayer, lockPlayers} from '../players/locks.ts';

/** Locks the caller and the player they act on, so that no block or deletion slips in, and refuses if one is gone. */
export async function lockMembers(
  tx: Transaction,
  callerId: string,
  otherId?: string,
): Promise<void> {
  enforce(callerId === otherId ? 'notYourself' : null);
  const locked = await lockPlayers(
    tx,
    otherId ? [callerId, otherId] : [callerId],
  );
  activePlayer(locked, callerId);
  enforce(
    otherId && locked.get(otherId)?.deleted !== false ? 'notFound' : null,
  );
}
