import {applyCommand, forgetPlayer, type Command} from '@steka/core';
import {eq} from 'drizzle-orm';
import {compact} from 'es-toolkit';
import type {Transaction} from '../platform/index.ts';
import {matchSides, players} from '../tables/index.ts';
import {runCommandOnAny} from './commands.ts';
import {loadMatches} from './load.ts';

export async function eraseFromMatches(
  tx: Transaction,
  playerId: string,
): Promise<void> {
  const [player] = await tx.db
    .select({email: players.email, name: players.displayName})
    .from(players)
    .where(eq(players.id, playerId));
  const forget: Command = update =>
    forgetPlayer(update, playerId, compact([player?.email, player?.name]));
  const sides = await tx.db
    .select({id: matchSides.matchId})
    .from(matchSides)
    .where(eq(matchSides.playerId, playerId));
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
