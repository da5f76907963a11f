import {Section} from 'components/Section';
import {StateView} from 'components/StateView';
import {useT} from 'i18n';
import {AskerCard} from 'parts/AskerCard';
import type {ReactNode} from 'react';
import type {MatchView} from './useMatch';
import {usePendingRequests} from './useMatchReads';

/** The host chooses between those who asked. */
export function Requests({view}: {view: MatchView}): ReactNode {
  const t = useT();
  const {match, share} = view;
  const {pending, ...read} = usePendingRequests(match.id);
  const title = t('play.matches.requests');
  return (
    <>
      <Section title={pending.length ? `${title} (${pending.length})` : title}>
        {pending.map(request => (
          <AskerCard key={request.id} request={request} />
        ))}
      </Section>
      {pending.length === 0 && (
        <StateView
          {...read}
          empty={{
            icon: 'hourglass',
            title: t('play.standing.waitingForRequests.title'),
            text: t('play.standing.waitingForRequests.text'),
            action: share && {
              label: t('play.match.shareWithFriends'),
              icon: 'share-2',
              online: false,
              onPress: share,
            },
          }}
        />
      )}
    </>
  );
}
