import type {MatchDetail} from '@steka/core';
import {Button, type ButtonProps} from 'components/Button';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {leavingOf, useLeaveQuestion} from './useLeaveQuestion';
import {useWriteWithToast} from './useWriteWithToast';

interface Props {
  match: MatchDetail;
}

export function useCancel(match: MatchDetail): ButtonProps {
  const t = useT();
  const leaving = leavingOf(match, useMe()?.id);
  const agrees = useLeaveQuestion(match);
  const cancel = useWriteWithToast(
    'cancelMatch',
    t(`play.leave.${leaving}.done`),
  );
  return {
    label: t(`play.leave.${leaving}.button`),
    variant: leaving === 'challenge' ? 'outline' : 'danger',
    busy: cancel.busy,
    async onPress() {
      if (await agrees()) {
        await cancel.run({id: match.id});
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
  const withdraw = useWriteWithToast(
    'withdrawRequest',
    t('play.match.withdrawn'),
  );
  const {myRequest} = match;
  return (
    myRequest && (
      <Button
        label={t('play.match.withdraw')}
        busy={withdraw.busy}
        disabled={withdraw.disabled}
        onPress={() => withdraw.run({id: myRequest.id})}
      />
    )
  );
}
