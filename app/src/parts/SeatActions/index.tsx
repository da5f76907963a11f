import type {MatchDetail} from '@steka/core';
import {Button, type ButtonProps} from 'components/Button';
import {useConfirm} from 'components/Confirm';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {WriteButton} from 'parts/WriteButton';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import type {ReactNode} from 'react';

interface Props {
  match: MatchDetail;
}

type Leaving = 'post' | 'match' | 'seat' | 'challenge';

/** What a cancel by this player would end. */
function leavingOf(match: MatchDetail, playerId?: string): Leaving {
  if (match.state === 'open') {
    return match.hostId === playerId ? 'post' : 'challenge';
  }
  return match.hostId === playerId || match.mode === 'direct'
    ? 'match'
    : 'seat';
}

/** Asks before a player leaves a match, and says so if it would go on their record as late. `answering` makes it a No to "Still on?". */
export function useCancel(
  match: MatchDetail,
  {answering = false} = {},
): ButtonProps {
  const t = useT();
  const confirm = useConfirm();
  const leaving = leavingOf(match, useMe()?.id);
  const {run, busy} = useWriteWithToast(
    answering ? 'answerStillOn' : 'cancelMatch',
    t(`play.leave.${leaving}.done`),
  );
  const {id, lateCancelFrom} = match;
  return {
    label: t(`play.leave.${leaving}.button`),
    variant: leaving === 'challenge' ? 'outline' : 'danger',
    busy,
    async onPress() {
      const late = lateCancelFrom && Date.now() > Date.parse(lateCancelFrom);
      const text = t(`play.leave.${leaving}.text`);
      const agreed = await confirm({
        title: t(`play.leave.${leaving}.title`),
        text: late ? `${t('play.leave.late')}\n\n${text}` : text,
        confirmLabel: t(`play.leave.${leaving}.confirm`),
        cancelLabel: t('play.leave.keep'),
        danger: true,
      });
      if (agreed) {
        await run({id, ...(answering && {on: false})});
      }
    },
  };
}

/** Cancels a post or a match, gives a seat back, or declines a challenge. */
export function CancelButton({match}: Props): ReactNode {
  return <Button {...useCancel(match)} />;
}

export function WithdrawButton({match}: Props): ReactNode {
  const t = useT();
  return (
    match.myRequest && (
      <WriteButton
        write="withdrawRequest"
        input={{id: match.myRequest.id}}
        label={t('play.match.withdraw')}
        done={t('play.match.withdrawn')}
      />
    )
  );
}
