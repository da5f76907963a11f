import {
  hallName,
  isUndecided,
  playerName,
  targetOf,
  type Instant,
  type MatchDetail,
  type NoShow,
  type PlayerSummary,
} from '@steka/core';
import {useMe} from 'data/account';
import {useLocale} from 'i18n';
import {useDates} from 'parts/Dates';
import type {DraftTerms} from 'parts/ScoreEditor/draft';
import {stepsOf, type Steps} from './steps';

interface MySide {
  myId: string;
  /** Null for someone who does not play in the match. */
  rival: PlayerSummary | null;
  /** The rival's name. */
  name: string;
  terms: DraftTerms;
  /** The no-show report against the player. */
  accusation: NoShow | undefined;
  /** The player's own no-show report is not yet decided. */
  accusing: boolean;
  /** The rival was asked "Still coming?", and never said Yes. */
  rivalSilent: boolean;
  steps: Steps;
  /** When and where it was played. */
  lines: string[];
  when: (at: Instant | string) => string;
}

/** A match from the side of the player who is signed in. */
export function useMySide(match: MatchDetail): MySide {
  const myId = useMe()?.id ?? '';
  const locale = useLocale();
  const {when} = useDates();
  const {hostId, opponentId, discipline, stillOn} = match;
  const rival =
    myId === hostId ? match.opponent : myId === opponentId ? match.host : null;
  return {
    myId,
    rival,
    name: rival ? playerName(rival, locale) : '',
    terms: {myId, hostId, opponentId, discipline, ...targetOf(match)},
    accusation: match.noShows.find(({accusedId}) => accusedId === myId),
    accusing: match.noShows.some(
      noShow => noShow.reporterId === myId && isUndecided(noShow),
    ),
    rivalSilent:
      stillOn?.kind === 'stillComing' &&
      stillOn.playerId !== myId &&
      !stillOn.confirmedAt,
    steps: stepsOf(match, rival),
    lines: [when(match.startAt), hallName(match.hall, locale)],
    when,
  };
}
