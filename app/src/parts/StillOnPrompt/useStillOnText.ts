import type {MatchDetail} from '@steka/core';
import {useNow} from 'data/clock';
import {useT} from 'i18n';
import {useMySide} from 'parts/ResultPanel/useMySide';

/** Where "Still on?" stands, for a player whose answer it does not wait for. */
export function useStillOnText(match: MatchDetail): string | undefined {
  const t = useT();
  const {myId, name, when} = useMySide(match);
  const {stillOn, stillOnAt} = match;
  const now = useNow();
  // An offline copy can outlive the hour that it names.
  const plannedAt = stillOnAt && Date.parse(stillOnAt) > now ? stillOnAt : null;
  const side =
    myId === (stillOn?.playerId ?? match.opponentId) ? 'mine' : 'theirs';
  if (stillOn?.confirmedAt) {
    return side === 'mine' && plannedAt
      ? t('play.stillOn.answered.early', {when: when(plannedAt)})
      : t(`play.stillOn.answered.${side}`, {name});
  }
  if (plannedAt) {
    return t(`play.stillOn.planned.${side}`, {name, when: when(plannedAt)});
  }
  return stillOn ? t('play.stillOn.unanswered', {name}) : undefined;
}
