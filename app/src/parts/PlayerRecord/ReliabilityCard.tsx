import type {PlayerCard} from '@steka/core';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Hint, Text} from 'components/Text';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {makeStyles} from 'theme';

export function ReliabilityCard({
  player,
  onPress,
}: {
  player: PlayerCard;
  onPress?: () => void;
}): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {percent, completed, noShows, lateCancels} = player.reliability;
  const played =
    completed === 0
      ? t('players.reliability.nothingYet')
      : `${t('players.matches', {count: completed})}, ${t('players.reliability.opponents', {count: player.opponents})}`;
  const marks = [
    noShows > 0
      ? t('players.reliability.noShows', {count: noShows})
      : completed > 0 && t('players.reliability.noNoShows'),
    lateCancels > 0 &&
      t('players.reliability.lateCancels', {count: lateCancels}),
  ].filter(Boolean);
  return (
    <Card onPress={onPress}>
      <Row>
        <Row grow wrap style={styles.figure}>
          <Text variant="score">
            {percent === null ? t('common.newPlayer') : `${percent}%`}
          </Text>
          <Stack gap="none" style={styles.counts}>
            <Hint>{played}</Hint>
            {marks.length > 0 && (
              <Text variant="small" tone={noShows > 0 ? 'accentText' : 'muted'}>
                {marks.join(' · ')}
              </Text>
            )}
          </Stack>
        </Row>
        {onPress && <Icon name="chevron-right" tone="muted" />}
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({space}) => ({
  figure: {columnGap: space.md, rowGap: 0},
  counts: {flexGrow: 1, flexBasis: 150},
}));
