import type {MatchDetail, PlayerSummary} from '@steka/core';
import {Section} from 'components/Section';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {TrustCard} from 'parts/AskerCard/TrustCard';
import type {ReactNode} from 'react';
import type {MatchView} from './useMatch';
import {useCardOf} from './useMatchReads';

interface Props {
  match: MatchDetail;
  player: PlayerSummary;
}

function PlayerSection({match, player}: Props): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const card = useCardOf(player);
  const figures = card?.stats.carom.averages.find(
    ({game}) => game === match.game,
  );
  const hosts = player.id === match.hostId;
  return (
    <Section title={t(hosts ? 'play.match.host' : 'play.pick.opponent')}>
      <TrustCard
        player={player}
        matchId={match.id}
        tags={card?.tags}
        headToHead={card?.headToHead}
        average={figures?.generalAverage}
        // A block hides its host's open post, so there is nothing left to show.
        onBlocked={hosts && match.state === 'open' ? goBack : undefined}
      />
    </Section>
  );
}

export function Players({view}: {view: MatchView}): ReactNode {
  return view.others.map(player => (
    <PlayerSection key={player.id} match={view.match} player={player} />
  ));
}
