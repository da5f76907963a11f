import {
  hours,
  noticePath,
  noticeText,
  type Instant,
  type Locale,
  type MatchDetail,
  type Notice,
} from '@steka/core';
import {i18n} from 'i18n';
import {pushGateway} from 'services/pushGateway';
import type {PushMessage} from 'services/types';
import {withShownPushes} from './shownPushes';

const lookBeforeStart = hours(2);

/** Whom this device tells, and in which language. */
export interface Reader {
  playerId: string;
  locale: Locale;
}

interface Reminder {
  at: Instant;
  message: PushMessage;
}

/** The server's still-on notice takes the id of the one scheduled here, so it replaces it. */
function toMessage(
  notice: Notice,
  shownAt: Instant,
  locale: Locale,
): PushMessage {
  const {kind, matchId} = notice;
  return {
    id: kind === 'stillOn' ? `stillOn:${matchId}` : notice.id,
    kind,
    path: noticePath(notice),
    locale,
    ...noticeText(notice, shownAt, locale),
  };
}

const markOf = (id: string, startAt?: string): string => `${id}@${startAt}`;

/** Shows a notice, unless this device has shown it already, or its own prompt in its place. */
export function showNotice(notice: Notice, locale: Locale): Promise<unknown> {
  return withShownPushes(async marks => {
    const message = toMessage(notice, Date.now(), locale);
    const prompted =
      marks.has(markOf(message.id, notice.match?.startAt)) &&
      !(await pushGateway.scheduledIds()).includes(message.id);
    if (!prompted && !marks.has(notice.id)) {
      await pushGateway.cancel(message.id);
      if ((await pushGateway.receiveMessage(message)) === 'done') {
        marks.add(notice.id);
      }
    }
  });
}

const noticeOf = (
  match: MatchDetail,
  kind: Notice['kind'],
  detail: string | null = null,
): Notice => ({
  id: `${kind}:${match.id}`,
  kind,
  matchId: match.id,
  createdAt: match.createdAt,
  read: false,
  detail,
  actor: match.host,
  match,
});

function stillOnPrompt(
  match: MatchDetail,
  {playerId, locale}: Reader,
): Reminder | null {
  if (!match.stillOnAt || match.opponentId !== playerId) {
    return null;
  }
  const at = Date.parse(match.stillOnAt);
  const notice = noticeOf(match, 'stillOn', match.stillOn ? 'answered' : null);
  return {at, message: toMessage(notice, at, locale)};
}

/** It cannot know the host's answer, so it only asks the player to look. */
function reminderToLook(match: MatchDetail, {locale}: Reader): Reminder | null {
  if (match.myRequest?.state !== 'pending') {
    return null;
  }
  const startAt = match.myRequest.startAt ?? match.startAt;
  const at = Date.parse(startAt) - lookBeforeStart;
  const notice = noticeOf({...match, startAt}, 'requestReminder');
  const title = i18n.t('hearing.lookReminder', {lng: locale});
  return {at, message: {...toMessage(notice, at, locale), title}};
}

/**
 * A closed app may not hear from the server in time, so the phone keeps its own reminders.
 * Schedules those that these matches need, and removes all others.
 */
export function scheduleReminders(
  matches: MatchDetail[],
  reader: Reader,
): Promise<unknown> {
  return withShownPushes(async marks => {
    const outdated = new Set(await pushGateway.scheduledIds());
    for (const match of matches) {
      const reminder =
        stillOnPrompt(match, reader) ?? reminderToLook(match, reader);
      if (reminder) {
        const {message, at} = reminder;
        // One whose time has passed is left alone, since Android may still be about to show it.
        outdated.delete(message.id);
        if (
          at > Date.now() &&
          (await pushGateway.schedule(message, at)) === 'done'
        ) {
          marks.add(markOf(message.id, match.startAt));
        }
      }
    }
    for (const id of outdated) {
      await pushGateway.cancel(id);
      [...marks]
        .filter(mark => mark.startsWith(markOf(id, '')))
        .forEach(mark => marks.delete(mark));
    }
  });
}
