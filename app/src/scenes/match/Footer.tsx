import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {KeepScoreButton} from 'parts/KeepScore/KeepScoreButton';
import {OtherTimeButton} from 'parts/OtherTime';
import {StepButtons} from 'parts/ResultPanel/StepButtons';
import {CancelButton, WithdrawButton} from 'parts/SeatActions';
import type {ReactNode} from 'react';
import {useTightSpace} from 'theme';
import type {MatchView} from './useMatch';
import type {NextStep} from './useNextStep';

interface Props {
  view: MatchView;
  step: NextStep;
}

export function Footer({view, step}: Props): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();

  const tight = useTightSpace();
  const {match} = view;
  const {id} = match;
  const {kind, error} = step;
  const cancel = step.mayCancel && <CancelButton match={match} />;
  return (
    <>
      <Banner tone="error" text={error} />

      {kind === 'join' && (
        <ButtonRow>
          {cancel}
          <Button
            variant="hero"
            label={t(`play.match.join.${match.mode}`)}
            busy={step.joining}
            onPress={step.join}
          />
        </ButtonRow>
      )}
      {kind === 'otherTime' && (
        <>
          <OtherTimeButton match={match} variant="hero" />
          {cancel}
        </>
      )}
      {kind === 'withdraw' && <WithdrawButton match={match} />}
      {kind === 'edit' && (
        <ButtonRow>
          <Button
            label={t('play.match.edit')}
            onPress={() => navigation.navigate('PostGame', {editId: id})}
          />
          {cancel}
        </ButtonRow>
      )}
      {kind === 'postAgain' && (
        <Button
          variant="hero"
          icon="repeat"
          label={t('play.match.postAgain')}
          onPress={() =>
            navigation.navigate('PostGame', {
              againId: id,
              challengedId: match.challenged?.id,
            })
          }
        />
      )}
      {kind === 'findAnother' && (
        <Button
          online={false}
          label={t('play.match.findAnother')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Discover'})}
        />
      )}
      {kind === 'result' && <StepButtons match={match} variant="hero" />}
      {kind === 'underWay' && (
        <>
          {!tight && <StepButtons match={match} variant="outline" />}
          <KeepScoreButton match={match} variant="hero" />
        </>
      )}
      {kind === 'keepScore' && <KeepScoreButton match={match} variant="hero" />}
      {kind === 'calendar' && (
        <Button
          variant="hero"
          icon="calendar-plus"
          online={false}
          label={t('play.match.calendar')}
          onPress={view.addToCalendar}
        />
      )}
    </>
  );
}
