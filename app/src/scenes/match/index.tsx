import type {MatchDetail} from '@steka/core';
import {Banner} from 'components/Banner';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {StateScreen} from 'components/Screen/StateScreen';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {useDates} from 'parts/Dates';
import {JustStarted} from 'parts/KeepScore/JustStarted';
import {useJustStarted} from 'parts/KeepScore/useKeepScore';
import {MatchStory} from 'parts/MatchStory';
import {Newcomer} from 'parts/Newcomer';
import {ProposalPrompt} from 'parts/OtherTime/ProposalPrompt';
import {ResultPanel} from 'parts/ResultPanel';
import {Denial} from 'parts/ResultPanel/Denial';
import {StepButtons} from 'parts/ResultPanel/StepButtons';
import {CancelButton} from 'parts/SeatActions';
import type {ReactNode} from 'react';
import {useTightSpace} from 'theme';
import {Footer} from './Footer';
import {MatchSummary} from './MatchSummary';
import {Messages} from './Messages';
import {Players} from './Players';
import {Requests} from './Requests';
import {Status} from './Status';
import {useMatch} from './useMatch';
import {useMatchRead} from './useMatchReads';
import {useNextStep} from './useNextStep';
import {Waiting} from './Waiting';

function MatchScreen({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const view = useMatch(match);
  const step = useNextStep(view);
  const tight = useTightSpace();
  const {when} = useDates();
  const justStarted = useJustStarted(match);
  const messages = match.actions.includes('message') && (
    <Messages view={view} />
  );
  const choosing =
    view.hosting &&
    match.state === 'open' &&
    ((match.mode === 'pick' && !match.hostBooked) || match.pendingRequests > 0);
  return (
    <Screen
      title={t(view.playing ? 'play.match.yours' : 'play.match.title')}
      actions={
        view.share && (
          <IconButton
            icon="share-2"
            label={t('play.match.share')}
            onPress={view.share}
          />
        )
      }
      footer={step.kind && <Footer view={view} step={step} />}>
      <Newcomer onStep={step.joinAsSeen} />
      <MatchSummary view={view} step={step} />
      <ProposalPrompt match={match} />
      <Status view={view} />
      {match.hallRetired && match.state === 'confirmed' && view.playing && (
        <Banner tone="warning" text={t('times.hallRetired')} />
      )}
      {step.kind === 'join' && step.clashAt && (
        <Banner
          tone="warning"
          text={t('play.match.clash', {when: when(step.clashAt)})}
        />
      )}
      {justStarted ? (
        <>
          <JustStarted match={match} />
          {messages}
        </>
      ) : (
        <ResultPanel match={match} />
      )}
      {choosing && <Requests view={view} />}
      <Waiting view={view} />
      <Players view={view} />
      {justStarted && tight && <StepButtons match={match} variant="outline" />}
      {justStarted ? <Denial match={match} /> : messages}
      {match.state === 'confirmed' && step.mayCancel && (
        <CancelButton match={match} />
      )}
      <MatchStory match={match} />
    </Screen>
  );
}

export function MatchScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const read = useMatchRead();
  if (read.data) {
    return <MatchScreen match={read.data} />;
  }
  return (
    <StateScreen
      {...read}
      title={t('play.match.title')}
      gone={{
        icon: 'compass',
        title: t('play.match.missing'),
        text: t('play.match.missingText'),
        action: {
          label: t('play.match.findAnother'),
          online: false,
          onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
        },
      }}
    />
  );
}
