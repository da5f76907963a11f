import {endPendingRequests} from './requests.ts';
import {end, tell, tellBoth, type MatchUpdate} from './update.ts';

/**
 * What a change to its hall does to a match that lies ahead. The feed files a post under its hall's city.
 * At a retired hall a post ends, and a confirmed match is left to its players.
 */
export function followHall(
  update: MatchUpdate,
  {cityId, retired}: {cityId: string; retired: boolean},
): void {
  const {match} = update;
  const newlyRetired = retired && !match.hallRetired;
  match.cityId = cityId;
  match.hallRetired = retired;
  if (retired && match.state === 'open') {
    end(update, 'hallRetired');
    endPendingRequests(update, 'closed', 'postHallRetired');
    tell(update, match.hostId, 'postHallRetired');
    tell(update, match.challengedId, 'postHallRetired');
  } else if (newlyRetired && match.state === 'confirmed') {
    tellBoth(update, 'matchHallRetired');
  }
}
