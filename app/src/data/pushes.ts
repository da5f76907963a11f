import {
  noticeText,
  type Instant,
  type Locale,
  type MatchDetail,
  type Notice,
} from '@steka/core';
import {pushGateway} from 'services/pushGateway';
import type {PushMessage} from 'services/types';

const promptPrefix = 'stillOn:';

/** The server's still-on notice takes the id of the one scheduled here, so it replaces it. */
function toMessage(
  notice: Notice,
  shownAt: Instant,
  locale: Locale,
): PushMessage {
  const {kind, matchId} = notice;
  return {
    id: kind === 'stillOn' ? promptPrefix + matchId : notice.id,
    kind,
    matchId,
    locale,
    ...noticeText(notice, shownAt, locale),
  };
}

export async function showNotice(
  notice: Notice,
  locale: Locale,
): Promise<void> {
  const message = toMessage(notice, Date.now(), locale);
  await pushGateway.cancel(message.id);
  await pushGateway.receiveMessage(message);
}

/**
 * A closed app hears nothing from the server, so the phone itself asks "Still on?".
 * Schedules a prompt for each match in which this player will be asked, and removes all others.
 */
export async function scheduleStillOnPrompts(
  upcoming: MatchDetail[],
  playerId: string,
  locale: Locale,
): Promise<void> {
  const prompts = upcoming.flatMap(match => {
    const {id, stillOnAt, opponentId, host} = match;
    if (!stillOnAt || opponentId !== playerId) {
      return [];
    }
    const at = Date.parse(stillOnAt);
    const notice: Notice = {
      id,
      kind: 'stillOn',
      matchId: id,
      createdAt: stillOnAt,
      read: false,
      detail: match.stillOn ? 'answered' : null,
      actor: host,
      match,
    };
    return at > Date.now() ? {at, message: toMessage(notice, at, locale)} : [];
  });
  const outdated = (await pushGateway.scheduledIds()).filter(
    id =>
      id.startsWith(promptPrefix) &&
      !prompts.some(({message}) => message.id === id),
  );
  await Promise.all([
    ...outdated.map(id => pushGateway.cancel(id)),
    ...prompts.map(({message, at}) => pushGateway.schedule(message, at)),
  ]);
}
