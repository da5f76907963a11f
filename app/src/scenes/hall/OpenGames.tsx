import {dayName, type Match} from '@steka/core';
import {Button} from 'components/Button';
import {useOffline} from 'components/Offline';
import {Section} from 'components/Section';
import {StateView} from 'components/StateView';
import {Text} from 'components/Text';
import {useNow} from 'data/clock';
import {usePages} from 'data/reads';
import {useLocale, useT} from 'i18n';
import {MatchCard} from 'parts/MatchCard';
import {Fragment, useState, type ReactNode} from 'react';

/** So that a busy hall's own details stay within reach. */
const firstGames = 3;

export function OpenGames({
  hallId,
  retired,
}: {
  hallId: string;
  retired: boolean;
}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const now = useNow();
  const offline = useOffline();
  const {items, onMore, loadingMore, ...state} = usePages('feed', {hallId});
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? items : items.slice(0, firstGames);
  const showMore =
    shown.length < items.length ? () => setExpanded(true) : onMore;
  const dayOf = (match?: Match): string | undefined =>
    match && !match.live
      ? dayName(Date.parse(match.startAt), now, locale)
      : undefined;

  if (items.length === 0 && (retired || offline)) {
    return null;
  }
  return (
    <Section title={t('venues.hall.games')}>
      {items.length === 0 &&
        (state.loading || state.error ? (
          <StateView {...state} />
        ) : (
          <Text tone="muted">{t('venues.hall.noGames')}</Text>
        ))}
      {shown.map((match, index) => (
        <Fragment key={match.id}>
          {dayOf(match) !== dayOf(shown[index - 1]) && (
            <Text variant="small" weight="bold" tone="muted">
              {dayOf(match)}
            </Text>
          )}
          <MatchCard match={match} />
        </Fragment>
      ))}
      {showMore && (
        <Button
          variant="outline"
          label={t('venues.hall.moreGames')}
          busy={loadingMore}
          online={expanded}
          onPress={() => showMore()}
        />
      )}
    </Section>
  );
}
