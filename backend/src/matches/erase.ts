import {applyCommand, forgetPlayer, type Command} from '@steka/core';
import type {Transaction} from '../platform/index.ts';
import {loadPerson} from '../players/load.ts';
import {runCommandOnAny} from './commands.ts';
import {loadMatches} from './load.ts';
import {allMatchIdsOf} from './sides.ts';

export async function eraseFromMatches(
  tx: Transaction,
  playerId: string,
): Promise<void> {
  const person = await loadPerson(tx.db, playerId);
  const forget: Command = update => forgetPlayer(update, playerId, person);
  const ids = await allMatchIdsOf(tx.db, playerId);
  // Tried first without locks: most matches hold no words, and their opponents need not wait.
  const worded = (await loadMatches(tx.db, ids))
    .filter(whole => applyCommand(whole, tx.now, forget).match !== whole.match)
    .map(({match}) => match.id);
  await runCommandOnAny(tx, worded, forget);
}
