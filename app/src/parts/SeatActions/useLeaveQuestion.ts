import type {MatchDetail} from '@steka/core';
import {useConfirm} from 'components/Confirm';
import {useMe} from 'data/account';
import {useT} from 'i18n';

export type Leaving = 'post' | 'match' | 'seat' | 'challenge';

/** What a cancel by this player would end. */
export function leavingOf(match: MatchDetail, playerId?: string): Leaving {
  if (match.state === 'open') {
    return match.hostId === playerId ? 'post' : 'challenge';
  }
  return match.hostId === playerId || match.mode === 'direct'
    ? 'match'
    : 'seat';
}

/** Asks before a player leaves a match, and says so if it would go on their record as late. */
export function useLeaveQuestion(match: MatchDetail): () => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  const leaving = leavingOf(match, useMe()?.id);
  return () => {
    const {lateCancelFrom} = match;
    const late = lateCancelFrom && Date.now() > Date.parse(lateCancelFrom);
    const text = t(`play.leave.${leaving}.text`);
    return confirm({
      title: t(`play.leave.${leaving}.title`),
      text: late ? `${t('play.leave.late')}\n\n${text}` : text,
      confirmLabel: t(`play.leave.${leaving}.confirm`),
      cancelLabel: t('play.leave.keep'),
      danger: true,
    });
  };
}
