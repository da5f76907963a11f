import {Banner} from 'components/Banner';
import {Section} from 'components/Section';
import {StateView} from 'components/StateView';
import {useT} from 'i18n';
import {AskerCard} from 'parts/AskerCard';
import type {ReactNode} from 'react';
import type {MatchView} from './useMatch';
import {usePendingRequests} from './useMatchReads';

/** The host chooses between those who asked. */
export function Requests({view: {match}}: {view: MatchView}): ReactNode {
  const t = useT();
  const {pending, ...read} = usePendingRequests(match.id);
  if (match.pendingRequests === 0) {
    return (
      <Banner
        icon="hourglass"
        title={t('play.standing.waitingForRequests.title')}
        text={t('play.standing.waitingForRequests.text')}
      />
    );
  }
  return (
    <Section title={`${t('play.matches.requests')} (${match.pendingRequests})`}>
      {pending.map(request => (
        <AskerCard key={request.id} request={request} match={match} />
      ))}
      {pending.length === 0 && <StateView {...read} />}
    </Section>
  );
}
