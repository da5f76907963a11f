import {ne} from 'drizzle-orm';
import {players} from '../../backend/src/tables/index.ts';
import {playHistory} from './history.ts';
import {setThePresent} from './present.ts';
import {openStage, type Stage} from './stage.ts';

/** From here on mail is queued, first of all Alex's link, since he alone is left unverified.
 * This server started without it and sends none: the demo's own server does. */
async function turnOnMail(
  {server, players: {alex}}: Stage,
  smtpUrl?: string,
): Promise<void> {
  server.store.settings.SMTP_URL = smtpUrl;
  await server.store.db
    .update(players)
    .set({emailVerified: true})
    .where(ne(players.id, alex.id));
  await alex.call('sendVerification');
}

/** Plays the last days through the API of a new server, which is left running at the present. */
export async function buildWorld(
  dataDir: string,
  days: number,
  smtpUrl?: string,
): Promise<Stage> {
  const stage = await openStage(dataDir, -days);
  await playHistory(stage, -days);
  await turnOnMail(stage, smtpUrl);
  await setThePresent(stage);
  await stage.server.runDueWork();
  return stage;
}
