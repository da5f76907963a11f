import {
  decimal,
  distancesOf,
  oddityOf,
  verdictOf,
  wonOnShare,
  type Discipline,
} from '@steka/core';
import {Banner} from 'components/Banner';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';
import {usePanelLook} from './panelLook';
import {useScoreSides, type ScoreSide, type ShownScore} from './sides';

interface TileProps {
  discipline: Discipline;
  side: ScoreSide;
}

function Tile({discipline, side}: TileProps): ReactNode {
  const {name, white, won, points, distance, average, run} = side;
  const styles = useStyles();
  const t = useT();
  const tight = useTightSpace();
  const locale = useLocale();
  const {box, ink} = usePanelLook(discipline, white, won);
  const figures = [
    average && t('results.tile.average', {average: decimal(average, locale)}),
    run !== null && t('results.tile.run', {run}),
  ].filter(Boolean);
  return (
    <View
      accessible
      role="group"
      aria-label={[
        `${name} ${distance ? t('results.tile.outOf', {points, distance}) : points}`,
        won && t('results.editor.winner'),
        ...figures,
      ]
        .filter(Boolean)
        .join(', ')}
      style={[styles.tile, tight ? styles.whole : styles.half, box]}>
      <Row gap="xs" wrap={tight} style={styles.name}>
        {won && <Icon name="trophy" size={14} tone={ink} />}
        <Text
          variant="small"
          weight="bold"
          tone={ink}
          center
          numberOfLines={tight ? undefined : 1}>
          {name}
        </Text>
      </Row>
      <Text variant="score" tone={ink}>
        {points}
        {distance && (
          <Text variant="heading" tone={ink}>
            /{distance}
          </Text>
        )}
      </Text>
      {figures.map((figure, index) => (
        <Text
          key={index}
          variant={average && index === 0 ? 'label' : 'small'}
          tone={ink}
          center>
          {figure}
        </Text>
      ))}
    </View>
  );
}

export function ScoreTiles(shown: ShownScore): ReactNode {
  const styles = useStyles();
  const t = useT();
  const tight = useTightSpace();
  const sides = useScoreSides(shown);
  const {match, score} = shown;
  if (!score.played || sides.length === 0) {
    return <Banner icon="ban" text={t('results.outcome.notPlayed')} />;
  }
  const distances = distancesOf(match);
  const shootOut = score.winnerId && verdictOf(match, score) === 'level';
  const onShares =
    distances &&
    sides.some(
      ({won, points, seat}) => won && wonOnShare(distances, seat, points),
    );
  const oddity = oddityOf(match, score);
  const notes = [
    !score.winnerId && !oddity && t('results.editor.draw'),
    score.innings && t('results.tile.innings', {count: score.innings}),
    shootOut && t('results.editor.shootOut'),
    onShares && t('results.tile.largerShare'),
    oddity && t(`results.editor.${oddity}`),
  ].filter(Boolean);
  return (
    <Stack gap="xs">
      <View style={[styles.pair, !tight && styles.abreast]}>
        {sides.map(side => (
          <Tile key={side.seat} side={side} discipline={match.discipline} />
        ))}
      </View>
      {notes.length > 0 && <Hint center>{notes.join(' · ')}</Hint>}
    </Stack>
  );
}

const useStyles = makeStyles(({space, radius}) => ({
  pair: {gap: space.sm},
  abreast: {flexDirection: 'row'},
  half: {flex: 1},
  whole: {paddingHorizontal: 0},
  tile: {
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.lg,
  },
  name: {flexGrow: 1, justifyContent: 'center', maxWidth: '100%'},
}));
