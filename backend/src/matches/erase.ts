import {applyCommand, forgetPlayer, type Command} from '@steka/core';
import {eq} from 'drizzle-orm';
import type {Transaction} from '../platform/index.ts';
import {loadPerson} from '../players/person.ts';
import {matches, matchSides} from '../tables/index.ts';
import {runCommandOnAny} from './commands.ts';
import {loadMatches} from './load.ts';

export async function eraseFromMatches(
  tx: Transaction,
  playerId: string,
): Promise<void> {
  const person = await loadPerson(tx.db, playerId);
  const forget: Command = update => forgetPlayer(update, playerId, person);
  const sides = await tx.db
    .select({id: matchSides.matchId})
    .from(matchSides)
    .where(eq(matchSides.playerId, playerId))
    .union(
      tx.db
        .select({id: matches.id})
        .from(matches)
        .where(eq(matches.challengedId, playerId)),
    );
  // Tried first without locks: most matches hold no words, and their opponents need not wait.
  const worded = (
    await loadMatches(
      tx.db,
      sides.map(({id}) => id),
    )
  ).filter(whole => applyCommand(whole, tx.now, forget).match !== whole.match);
  await runCommandOnAny(
    tx,
    worded.map(({match}) => match.id),
    forget,
  );
}
