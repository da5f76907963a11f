import {
  dayAndTime,
  hallName,
  playerName,
  type MatchDetail,
  type PlayerSummary,
} from '@steka/core';
import {useMe} from 'data/account';
import {useNow} from 'data/clock';
import {useLocale} from 'i18n';
import type {DraftTerms} from 'parts/ScoreEditor/draft';

interface Contest {
  myId: string;
  /** Null for someone who does not play in the match. */
  rival: PlayerSummary | null;
  /** The rival's name. */
  name: string;
  terms: DraftTerms;
  /** When and where it was played. */
  lines: string[];
  when: (iso: string) => string;
}

/** A match from the side of the player who is signed in. */
export function useContest(match: MatchDetail): Contest {
  const myId = useMe()?.id ?? '';
  const locale = useLocale();
  const now = useNow();
  const {hostId, opponentId, discipline, targetValue} = match;
  const rival =
    myId === hostId ? match.opponent : myId === opponentId ? match.host : null;
  const when = (iso: string): string =>
    dayAndTime(Date.parse(iso), now, locale);
  return {
    myId,
    rival,
    name: rival ? playerName(rival, locale) : '',
    terms: {myId, hostId, opponentId, discipline, targetValue},
    lines: [when(match.startAt), hallName(match.hall, locale)],
    when,
  };
}
