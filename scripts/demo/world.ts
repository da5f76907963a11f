import {playHistory} from './history.ts';
import {setThePresent} from './present.ts';
import {openStage, type Stage} from './stage.ts';

/** Plays the last days through the API of a new server, which is left running at the present. */
export async function buildWorld(
  dataDir: string,
  days: number,
): Promise<Stage> {
  const stage = await openStage(dataDir, -days);
  await playHistory(stage, -days);
  await setThePresent(stage);
  await stage.server.runDueWork();
  return stage;
}
