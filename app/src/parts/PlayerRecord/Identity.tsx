import {
  matchesForTitle,
  titleNames,
  titles,
  type PlayerCard,
} from '@steka/core';
import {Card} from 'components/Card';
import {CategoryBadge} from 'components/CategoryBadge';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Meter} from 'components/Meter';
import {Hint, Text} from 'components/Text';
import {useCities} from 'data/cities';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {makeStyles, useTightSpace} from 'theme';

/** `own` adds how far the next title is. */
export function Identity({
  player,
  own,
}: {
  player: PlayerCard;
  own?: boolean;
}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const locale = useLocale();
  const tight = useTightSpace();
  const {cityName} = useCities();
  const [title = 'rookie', next] = titles.slice(player.titleIdx);
  const {completed} = player.reliability;
  return (
    <Card accent>
      <Row gap="md" wrap>
        <CategoryBadge category={player.category} large={!tight} />
        <Stack grow={!tight} gap="none" style={styles.words}>
          <Row>
            <Text
              role="heading"
              aria-level={2}
              variant={tight ? 'small' : 'title'}
              weight="black">
              {player.displayName}
            </Text>
            {player.verified && (
              <Icon
                name="badge-check"
                tone="gold"
                label={t('common.verified')}
              />
            )}
          </Row>
          <Text variant="small" tone="muted">
            <Text variant="small" tone="gold">
              {titleNames[locale][title]}
            </Text>
            {` · ${cityName(player.cityId)}`}
          </Text>
        </Stack>
      </Row>
      {own && next && (
        <>
          <Meter tone="gold" share={completed / matchesForTitle[next]} />
          <Hint>
            {t('players.nextTitle', {
              count: matchesForTitle[next] - completed,
              title: titleNames[locale][next],
            })}
          </Hint>
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(() => ({words: {maxWidth: '100%'}}));
