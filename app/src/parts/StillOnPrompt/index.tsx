import type {MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import {timeOf} from 'parts/Dates';
import {useCancel} from 'parts/SeatActions';
import {WriteButton} from 'parts/WriteButton';
import type {ReactNode} from 'react';

/** Asks the player whether they are coming, for as long as the question waits. */
export function StillOnPrompt({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const leave = useCancel(match, {answering: true});
  const {id, stillOn} = match;
  if (!stillOn || !match.actions.includes('answerStillOn')) {
    return null;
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
          <Button {...leave} variant="outline" label={t('play.stillOn.no')} />
        )}
        <WriteButton
          write="answerStillOn"
          input={{id, on: true}}
          variant="primary"
          label={t('play.stillOn.yes')}
          done={t('play.stillOn.confirmed')}
        />
      </ButtonRow>
    </Banner>
  );
}
