import {dayAndTime, type MatchAction} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {useWrite} from 'data/writes';
import {useLocale, useT} from 'i18n';
import {useAppNavigation, useSignedIn} from 'navigation/hooks';
import {CancelButton, WithdrawButton} from 'parts/SeatActions';
import {standingOf} from 'parts/SeatActions/standing';
import type {ReactNode} from 'react';
import {haptic} from 'services/haptics';
import type {MatchView} from './useMatch';

/** The buttons at the foot of the screen, or null where the viewer has no step to take before the game. */
export function useNextStep({
  match,
  myId,
  hosting,
  playing,
  clash,
}: MatchView): ReactNode {
  const t = useT();
  const locale = useLocale();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const {id, mode} = match;
  const may = (action: MatchAction): boolean => match.actions.includes(action);
  const join = useWrite(mode === 'pick' ? 'askToJoin' : 'claimMatch');

  async function takePart(): Promise<void> {
    haptic((await join.run({id})) ? 'success' : 'error');
  }

  // While "Still on?" waits, its No is the way out. A logged game is declined beside its score.
  const cancel = may('cancel') &&
    !may('answerStillOn') &&
    match.source !== 'logged' && <CancelButton match={match} />;

  function step(): ReactNode {
    if (may('request') || may('claim')) {
      return (
        <>
          {clash && !join.error && (
            <Banner
              tone="warning"
              text={t('play.match.clash', {
                when: dayAndTime(Date.parse(clash.startAt), Date.now(), locale),
              })}
            />
          )}
          <ButtonRow>
            {cancel}
            <Button
              variant="hero"
              label={t(`play.match.join.${mode}`)}
              busy={join.busy}
              onPress={() => signedIn(takePart)}
            />
          </ButtonRow>
        </>
      );
    }
    if (may('withdrawRequest')) {
      return <WithdrawButton match={match} />;
    }
    if (may('edit')) {
      return (
        <ButtonRow>
          <Button
            variant="outline"
            label={t('play.match.edit')}
            onPress={() => navigation.navigate('PostGame', {editId: id})}
          />
          {cancel}
        </ButtonRow>
      );
    }
    if (
      hosting &&
      match.ending &&
      standingOf(match, myId) &&
      match.source !== 'logged'
    ) {
      return (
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
      );
    }
    if (!playing && match.state !== 'completed') {
      return (
        <Button
          variant="outline"
          online={false}
          label={t('play.match.findAnother')}
          onPress={() => navigation.popTo('Tabs', {screen: 'Discover'})}
        />
      );
    }
    return cancel;
  }

  const buttons = step();
  return (
    buttons && (
      <>
        <Banner tone="error" text={playing ? undefined : join.error} />
        {buttons}
      </>
    )
  );
}
