import {decimal, type SideFigures} from '@steka/core';
import {Icon} from 'components/Icon';
import {Tappable} from 'components/Tappable';
import {Text, type Tone} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, useTheme} from 'theme';
import {Numerals} from './Numerals';

export interface PanelProps extends SideFigures {
  name: string;
  /** The player's cue ball. Pool has none. */
  ball: 'white' | 'caromYellow' | null;
  /** Why the panel is lit. */
  mark: 'atTable' | 'breaks' | 'winner' | null;
  /** The run in hand, or the last one of a shoot-out. */
  run: number | null;
  /** What a tap does, while the game is in play. */
  action: 'addPoint' | 'passTurn' | 'addFrame' | null;
  sideways: boolean;
  onPress: () => void;
}

/** The numerals need the room, so the small print grows only so far. */
const maxScale = 1.3;

function lookOf({
  ball,
  mark,
}: PanelProps): Record<'fill' | 'edge' | 'ink', Tone> {
  if (ball) {
    return mark
      ? {fill: ball, edge: 'chosen', ink: 'ink'}
      : {fill: 'unlit', edge: 'unlit', ink: ball};
  }
  return mark === 'winner'
    ? {fill: 'accent', edge: 'accent', ink: 'onAccent'}
    : {fill: 'card', edge: mark ? 'chosen' : 'hairline', ink: 'text'};
}

/** One player's half of the board. In carom it is lit in the colour of the ball that is in play. */
export function Panel(props: PanelProps): ReactNode {
  const {name, score, distance, mark, run, action, sideways} = props;
  const styles = useStyles();
  const {colors} = useTheme();
  const t = useT();
  const locale = useLocale();
  const {fill, edge, ink} = lookOf(props);

  const figures: [string, string | number][] = [];
  if (props.ball) {
    figures.push(
      [t('scoreboard.panel.average'), decimal(props.average ?? '–', locale)],
      [t('scoreboard.panel.highRun'), props.highRun],
    );
  }
  if (distance && action) {
    figures.push([t('scoreboard.panel.toGo'), distance - score]);
  }
  const markName = mark && t(`scoreboard.panel.${mark}`);
  const label = [
    t(`scoreboard.panel.${distance ? 'scoreOf' : 'score'}`, {
      name,
      score,
      distance,
    }),
    markName,
    run !== null && `${t('scoreboard.panel.run')} ${run}`,
    ...figures.map(figure => figure.join(' ')),
  ]
    .filter(Boolean)
    .join('. ');

  const runBall = props.ball && (
    <View style={[styles.run, sideways && styles.smallRun]}>
      {run !== null && (
        <View style={styles.runBall}>
          <Numerals value={run} tone="onAccent" />
        </View>
      )}
    </View>
  );
  const face = (
    <>
      <View style={styles.head}>
        <Text
          variant="title"
          tone={ink}
          numberOfLines={1}
          maxScale={maxScale}
          style={styles.name}>
          {name}
        </Text>
        {markName && run === null && (
          <View style={styles.mark}>
            {mark === 'winner' && (
              <Icon name="trophy" size={16} tone="onAccent" />
            )}
            <Text variant="label" tone="onAccent" maxScale={maxScale}>
              {markName}
            </Text>
          </View>
        )}
        {sideways && runBall}
      </View>
      <View style={styles.middle}>
        <Numerals value={score} tone={ink} />
        {!sideways && runBall}
      </View>
      <View style={styles.figures}>
        {figures.map(([title, value]) => (
          <View key={title} style={styles.figure}>
            <Text
              variant="caption"
              weight="bold"
              tone={ink}
              maxScale={1.15}
              numberOfLines={1}>
              {title}
            </Text>
            <Text variant="title" tone={ink} maxScale={1.15} numberOfLines={1}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {distance && (
        <View style={styles.race}>
          <View style={styles.lane}>
            <View style={[styles.track, {backgroundColor: colors[ink]}]} />
            <View
              style={[
                styles.covered,
                {
                  width: `${(100 * score) / distance}%`,
                  backgroundColor: colors[ink],
                },
              ]}
            />
          </View>
          <Text variant="small" weight="black" tone={ink} maxScale={1.15}>
            {distance}
          </Text>
        </View>
      )}
    </>
  );
  const style = [
    styles.panel,
    {backgroundColor: colors[fill], borderColor: colors[edge]},
  ];
  return action ? (
    <Tappable
      aria-label={label}
      accessibilityHint={t(`scoreboard.panel.${action}`)}
      onPress={props.onPress}
      style={style}>
      {face}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {face}
    </View>
  );
}

const useStyles = makeStyles(({colors, space, radius}) => ({
  panel: {
    flex: 1,
    gap: 2,
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.xl,
    borderWidth: 4,
    userSelect: 'none',
  },
  head: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  name: {flex: 1, paddingVertical: 2},
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  middle: {
    flex: 1,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  run: {height: '100%', maxHeight: 88, aspectRatio: 1},
  smallRun: {height: 60},
  runBall: {
    flex: 1,
    padding: '10%',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-around',
    columnGap: space.xs,
  },
  figure: {flexShrink: 1, alignItems: 'center'},
  race: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  lane: {flex: 1, height: 8, overflow: 'hidden', borderRadius: radius.round},
  track: {position: 'absolute', inset: 0, opacity: 0.2},
  covered: {height: '100%', borderRadius: radius.round},
}));
