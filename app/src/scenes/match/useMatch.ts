import {
  fullDayAndTime,
  hallName,
  linkTo,
  matchTitle,
  playerName,
  scoreLine,
  windows,
  type MatchDetail,
  type PlayerSummary,
} from '@steka/core';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useCities} from 'data/cities';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {account} from 'data/state';
import {useLocale, useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {waitsAtTable} from 'parts/SeatActions/standing';
import {useState} from 'react';
import {buildInfo} from 'services/buildInfo';
import {addToCalendar} from 'services/calendar';
import {shareLink} from 'services/share';

export interface MatchView {
  match: MatchDetail;
  myId: string | undefined;
  hosting: boolean;
  playing: boolean;
  /** The players of the match other than the viewer. */
  others: PlayerSummary[];
  /** "Thursday 11 March, 20:00" */
  when: string;
  /** "Sample Hall 1, Athens" */
  place: string;
  /** Absent for a direct challenge, whose link shows others nothing, until there is a score to share. */
  share: (() => void) | undefined;
  addToCalendar: () => void;
  /** The start that was put in the calendar, where the match has moved since. */
  staleInCalendar: string | undefined;
  calendarDenied: boolean;
}

export function useMatch(match: MatchDetail): MatchView {
  const t = useT();
  const locale = useLocale();
  const toast = useToast();
  const myId = useMe()?.id;
  const {cityName} = useCities();
  const {now, when} = useDates();
  const dispatch = useAppDispatch();
  const inCalendar = useAppSelector(
    state => state.account.calendarStarts[match.id],
  );
  const [calendarDenied, setCalendarDenied] = useState(false);

  const startAt = Date.parse(match.startAt);
  // The day is spelled out, since a shared message may be read tomorrow.
  const start = fullDayAndTime(startAt, now, locale);
  const title = matchTitle(match, locale);
  const url = linkTo(buildInfo.serverUrl, 'match', match.id);
  const place = [hallName(match.hall, locale), cityName(match.hall.cityId)]
    .filter(Boolean)
    .join(', ');
  const others = [match.host, match.opponent ?? match.challenged].filter(
    (player): player is PlayerSummary => player !== null && player.id !== myId,
  );

  const score = scoreLine(match, locale);
  const linkable = match.mode !== 'direct';

  async function share(): Promise<void> {
    const outcome = await shareLink({
      message: [score, title, start, place].filter(Boolean).join(' · '),
      url: linkable ? url : buildInfo.serverUrl,
      copyMessage: score !== null,
    });
    if (outcome === 'copied') {
      toast(t('play.match.linkCopied'));
    } else if (outcome === 'failed') {
      toast(t('play.match.shareFailed'), 'error');
    }
  }

  async function putInCalendar(): Promise<void> {
    const names = others.map(player => playerName(player, locale));
    const outcome = await addToCalendar({
      title: [title, ...names].join(' · '),
      startAt,
      endAt: startAt + windows.clash,
      location: place,
      revision: match.revision,
      url,
    });
    setCalendarDenied(outcome === 'denied');
    if (outcome === 'done') {
      dispatch(
        account.actions.putInCalendar({
          id: match.id,
          startAt: match.startAt,
          now,
        }),
      );
      toast(t('play.match.calendarDone'));
    } else if (outcome === 'failed') {
      toast(t('play.match.calendarFailed'), 'error');
    }
  }

  return {
    match,
    myId,
    hosting: match.hostId === myId,
    playing: match.hostId === myId || match.opponentId === myId,
    others,
    when: waitsAtTable(match, Date.now()) ? t('play.now') : when(startAt),
    place,
    share: linkable || score ? share : undefined,
    addToCalendar: putInCalendar,
    staleInCalendar:
      match.state === 'confirmed' && inCalendar !== match.startAt
        ? inCalendar
        : undefined,
    calendarDenied,
  };
}
