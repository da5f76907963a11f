import type {MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {timeOf} from 'parts/Dates';
import {leavingOf, useLeaveQuestion} from 'parts/SeatActions/useLeaveQuestion';
import {useWriteWithToast} from 'parts/SeatActions/useWriteWithToast';
import type {ReactNode} from 'react';

/** Asks the player whether they are coming, for as long as the question waits. */
export function StillOnPrompt({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const yes = useWriteWithToast('answerStillOn', t('play.stillOn.confirmed'));
  const leaving = leavingOf(match, useMe()?.id);
  const no = useWriteWithToast(
    'answerStillOn',
    t(`play.leave.${leaving}.done`),
  );
  const agrees = useLeaveQuestion(match);
  const {id, stillOn} = match;
  if (!stillOn || !match.actions.includes('answerStillOn')) {
    return null;
  }

  async function leave(): Promise<void> {
    if (await agrees()) {
      await no.run({id, on: false});
    }
  }

  return (
    <Banner
      tone="warning"
      icon="clock"
      title={t(`play.stillOn.${stillOn.kind}`)}
      text={
        stillOn.releaseAt
          ? t('play.stillOn.answerBy', {time: timeOf(stillOn.releaseAt)})
          : t('play.stillOn.letThemKnow')
      }>
      <ButtonRow>
        {match.state === 'confirmed' && (
          <Button label={t('play.stillOn.no')} busy={no.busy} onPress={leave} />
        )}
        <Button
          variant="primary"
          label={t('play.stillOn.yes')}
          busy={yes.busy}
          disabled={yes.disabled}
          onPress={() => yes.run({id, on: true})}
        />
      </ButtonRow>
    </Banner>
  );
}
