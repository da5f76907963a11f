import {
  decimal,
  oddityOf,
  playerName,
  type Discipline,
  type Match,
  type ScoreView,
} from '@steka/core';
import {Banner} from 'components/Banner';
import {Icon} from 'components/Icon';
import {Row, Stack} from 'components/Layout';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTightSpace} from 'theme';
import {usePanelLook} from './panelLook';

interface TileProps {
  discipline: Discipline;
  left: boolean;
  name: string;
  won: boolean;
  points: number;
  average: string | null;
  run: number | null;
}

function Tile({
  discipline,
  left,
  name,
  won,
  points,
  average,
  run,
}: TileProps): ReactNode {
  const styles = useStyles();
  const t = useT();
  const tight = useTightSpace();
  const locale = useLocale();
  const {box, ink} = usePanelLook(discipline, left, won);
  const figures = [
    average && t('results.tile.average', {average: decimal(average, locale)}),
    run !== null && t('results.tile.run', {run}),
  ].filter(Boolean);
  return (
    <View
      accessible
      role="group"
      aria-label={[
        `${name} ${points}`,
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
      </Text>
      {figures.length > 0 && (
        <Text variant="caption" weight="bold" tone={ink} center>
          {figures.join(' · ')}
        </Text>
      )}
    </View>
  );
}

interface Props {
  match: Match;
  score: ScoreView;
  /** Stands on the left, as "You", if they played. */
  viewerId: string | undefined;
}

export function ScoreTiles({match, score, viewerId}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const tight = useTightSpace();
  const locale = useLocale();
  if (!score.played || !match.opponent) {
    return <Banner icon="ban" text={t('results.outcome.notPlayed')} />;
  }
  const sides = [
    {
      player: match.host,
      points: score.scoreHost,
      average: score.averageHost,
      run: score.highRunHost,
    },
    {
      player: match.opponent,
      points: score.scoreOpp,
      average: score.averageOpp,
      run: score.highRunOpp,
    },
  ];
  if (viewerId === match.opponentId) {
    sides.reverse();
  }
  const shootOut =
    match.targetKind === 'points' &&
    score.winnerId &&
    score.scoreHost === score.scoreOpp;
  const oddity = oddityOf(match, score);
  const notes = [
    !score.winnerId && !oddity && t('results.editor.draw'),
    score.innings && t('results.tile.innings', {count: score.innings}),
    shootOut && t('results.editor.shootOut'),
    oddity && t(`results.editor.${oddity}`),
  ].filter(Boolean);
  return (
    <Stack gap="xs">
      <View style={[styles.pair, !tight && styles.abreast]}>
        {sides.map(({player, ...side}, index) => (
          <Tile
            key={player.id}
            {...side}
            discipline={match.discipline}
            left={index === 0}
            name={
              player.id === viewerId
                ? t('common.you')
                : playerName(player, locale)
            }
            won={score.winnerId === player.id}
          />
        ))}
      </View>
      {notes.length > 0 && (
        <Text variant="small" tone="muted" center>
          {notes.join(' · ')}
        </Text>
      )}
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
