import {Button} from 'components/Button';
import {ChipChoice} from 'components/Chip';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {SubmitBar} from 'components/SubmitBar';
import {useT} from 'i18n';
import {GamePicker, targetError} from 'parts/GamePicker';
import {HallPicker} from 'parts/HallPicker';
import {OpponentPicker} from 'parts/OpponentPicker';
import {ScoreEditor} from 'parts/ScoreEditor';
import {WhenPicker} from 'parts/WhenPicker';
import type {ReactNode} from 'react';
import {useLogGame} from './useLogGame';

export function LogGameScene(): ReactNode {
  const t = useT();
  const log = useLogGame();
  const {values, choice, errorAt} = log;
  return (
    <Screen
      title={t('results.log.title')}
      footer={
        <SubmitBar
          {...log}
          label={t('results.send')}
          hint={t('results.log.hint')}
          beside={
            log.keepScore && (
              <Button
                icon="play"
                online={false}
                label={t('scoreboard.open')}
                onPress={log.keepScore}
              />
            )
          }
        />
      }>
      {log.rival.recent.size > 0 && (
        <ChipChoice
          label={t('scoreboard.log.recent')}
          options={[...log.rival.recent.keys()]}
          labelOf={id => log.rival.recent.get(id) ?? ''}
          {...choice('opponentId')}
        />
      )}
      <OpponentPicker knownName={log.rival.name} {...choice('opponentId')} />
      <HallPicker {...choice('hallId')} onChange={log.chooseHall} />
      <GamePicker
        value={values}
        onChange={log.chooseGame}
        error={targetError(errorAt)}
        opponentId={values.opponentId}
      />
      <Section title={t('results.log.score')}>
        <ScoreEditor
          scoring={log.terms}
          opponentName={log.opponentName}
          {...choice('score')}
        />
      </Section>
      <Section title={t('play.post.when')}>
        <WhenPicker past {...choice('startAt')} />
      </Section>
    </Screen>
  );
}
