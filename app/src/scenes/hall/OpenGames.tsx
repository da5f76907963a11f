import type {Loading} from '@steka/client';
import {Button} from 'components/Button';
import {useOffline} from 'components/Offline';
import {Section} from 'components/Section';
import {StateView} from 'components/StateView';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {MatchCard} from 'parts/MatchCard';
import {Fragment, type ReactNode} from 'react';
import {useOpenGames} from './useOpenGames';

function NoGames(state: Loading): ReactNode {
  const t = useT();
  const offline = useOffline();
  if (!state.loading && !state.error) {
    return <Text tone="muted">{t('venues.hall.noGames')}</Text>;
  }
  return offline ? (
    <Text tone="muted">{t('venues.hall.gamesNeedSignal')}</Text>
  ) : (
    <StateView {...state} />
  );
}

export function OpenGames({
  hallId,
  retired,
}: {
  hallId: string;
  retired: boolean;
}): ReactNode {
  const t = useT();
  const {games, state, showMore, loadingMore} = useOpenGames(hallId);
  if (games.length === 0 && retired) {
    return null;
  }
  return (
    <Section title={t('venues.hall.games')}>
      {games.length === 0 && <NoGames {...state} />}
      {games.map(({match, day}) => (
        <Fragment key={match.id}>
          {!!day && (
            <Text variant="small" weight="bold" tone="muted">
              {day}
            </Text>
          )}
          <MatchCard match={match} />
        </Fragment>
      ))}
      {showMore && (
        <Button
          label={t('venues.hall.moreGames')}
          busy={loadingMore}
          online={false}
          onPress={() => showMore()}
        />
      )}
    </Section>
  );
}
