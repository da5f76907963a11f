import type {MatchDetail} from '@steka/core';
import {Button} from 'components/Button';
import {PagedList} from 'components/PagedList';
import {Section} from 'components/Section';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {AwaitingCard} from 'parts/AwaitingCard';
import {scoresToConfirm} from 'parts/AwaitingCard/scoresToConfirm';
import {UnsentGames} from 'parts/KeepScore/UnsentGames';
import {ProposalPrompt} from 'parts/OtherTime/ProposalPrompt';
import {OwnMatchCard} from 'parts/OwnMatchCard';
import {EarlyYes} from 'parts/StillOnPrompt/EarlyYes';
import {StillOnCard} from 'parts/StillOnPrompt/StillOnCard';
import type {ReactNode} from 'react';
import {useUpcoming} from './useLists';

function MatchEntry({match}: {match: MatchDetail}): ReactNode {
  if (
    match.awaiting?.kind === 'proposal' ||
    (!match.awaiting && !match.result?.dueAt)
  ) {
    return (
      <OwnMatchCard match={match} accent={match.awaiting !== null}>
        <ProposalPrompt match={match} />
        <EarlyYes match={match} />
      </OwnMatchCard>
    );
  }
  return match.awaiting?.kind === 'stillOn' ? (
    <StillOnCard match={match} />
  ) : (
    <AwaitingCard match={match} />
  );
}

export function Upcoming({awaiting}: {awaiting: MatchDetail[]}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const upcoming = useUpcoming(awaiting);
  const scores = scoresToConfirm(awaiting).length;
  return (
    <PagedList
      {...upcoming}

      header={<UnsentGames />}
      keyOf={({id}) => id}
      renderItem={(match, index) => (
        <>
          {index === 0 && awaiting.length > 0 && (
            <Section title={t('play.matches.awaiting')}>
              {scores > 1 && (
                <Button
                  variant="primary"
                  icon="check-check"
                  label={t('scoreboard.confirm.open', {count: scores})}
                  onPress={() => navigation.navigate('ConfirmGames')}
                />
              )}
            </Section>
          )}
          {index > 0 && index === awaiting.length && (
            <Section title={t('play.matches.later')} />
          )}
          <MatchEntry match={match} />
        </>
      )}
      empty={{
        icon: 'calendar',
        title: t('play.matches.noneUpcoming'),
        text: t('play.matches.noneUpcomingText'),
        action: {
          label: t('play.post.title'),
          variant: 'hero',
          icon: 'plus',
          onPress: () => navigation.navigate('PostGame'),
        },
      }}
    />
  );
}
