import {joining, type MatchDetail} from '@steka/core';
import {ButtonRow} from 'components/Button';
import {PagedList} from 'components/PagedList';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {AskerCard} from 'parts/AskerCard';
import {OtherTimeButton} from 'parts/OtherTime';
import {OwnMatchCard} from 'parts/OwnMatchCard';
import {PushNotice} from 'parts/PushNotice';
import {CancelButton, WithdrawButton} from 'parts/SeatActions';
import {VerifyEmail} from 'parts/VerifyEmail';
import {WriteButton} from 'parts/WriteButton';
import type {ReactNode} from 'react';
import {useRequestEntries} from './useLists';

function ChallengeButtons({match}: {match: MatchDetail}): ReactNode {
  const t = useT();
  const name = match.host.displayName;
  return (
    <>
      <ButtonRow>
        <CancelButton match={match} />
        {!match.hostBooked && (
          <WriteButton
            write="claimMatch"
            input={joining(match)}
            variant="primary"
            label={t('play.match.join.direct')}
            done={t('play.asker.accepted', {name})}
          />
        )}
      </ButtonRow>
      <OtherTimeButton
        match={match}
        variant={match.hostBooked ? 'primary' : 'text'}
      />
    </>
  );
}

export function RequestList(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const entries = useRequestEntries();
  return (
    <PagedList
      {...entries}
      keyOf={({match}) => match.id}
      header={
        <>
          <VerifyEmail />
          <PushNotice />
        </>
      }
      headingOf={({group}) => t(`play.matches.${group}`)}
      renderItem={({group, match, requests}) => (
        <>
          <OwnMatchCard match={match} accent={group !== 'outgoing'}>
            {group === 'challenges' && !match.asked && (
              <ChallengeButtons match={match} />
            )}
            {match.actions.includes('withdrawRequest') && (
              <WithdrawButton match={match} />
            )}
          </OwnMatchCard>
          {requests?.map(request => (
            <AskerCard key={request.id} request={request} match={match} />
          ))}
        </>
      )}
      empty={{
        icon: 'inbox',
        title: t('play.matches.noRequests'),
        text: t('play.matches.noRequestsText'),
        action: {
          label: t('play.matches.challengeSomeone'),
          icon: 'swords',
          onPress: () => navigation.navigate('PlayerSearch'),
        },
      }}
    />
  );
}
