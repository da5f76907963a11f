import {Text, type Tone} from 'components/Text';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from 'theme';
import {Numerals} from './Numerals';
import {usePanelStyles} from './panelStyles';

/** The numerals need the room, so the small print grows only so far. */
export const maxScale = 1.15;

/** A run, on the red ball. Its place is kept while there is none, so the score does not move. */
export function RunBall({
  run,
  size,
}: {
  run: number | null;
  size: number;
}): ReactNode {
  const styles = usePanelStyles();
  return (
    <View
      style={[
        styles.ball,
        run !== null && styles.redBall,
        {width: size, height: size},
      ]}>
      {run !== null && <Numerals value={run} tone="onAccent" />}
    </View>
  );
}

export type Figure = [title: string, value: string | number];

export function SmallPrint({
  figures,
  ink,
  listed,
}: {
  figures: Figure[];
  ink: Tone;
  /** One to a line, where there is no room for a row of them. */
  listed: boolean;
}): ReactNode {
  const styles = usePanelStyles();
  return (
    <View style={!listed && styles.figures}>
      {figures.map(([title, value]) => (
        <View key={title} style={listed ? styles.listedFigure : styles.figure}>
          <Text
            variant="caption"
            weight="bold"
            tone={ink}
            maxScale={listed ? 1 : maxScale}>
            {title}
          </Text>
          <Text
            variant={listed ? 'small' : 'title'}
            weight="black"
            tone={ink}
            maxScale={listed ? 1 : maxScale}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const mostMarks = 15;

/** How far a player has come, which under a handicap says more than the score. A short race has a mark for each frame. */
export function Race({
  score,
  distance,
  ink,
}: {
  score: number;
  distance: number;
  ink: Tone;
}): ReactNode {
  const styles = usePanelStyles();
  const backgroundColor = useTheme().colors[ink];
  const marked = distance <= mostMarks;
  const stretches = marked
    ? Array.from({length: distance}, (_, at) => ({
        flex: 1,
        covered: at < score,
      }))
    : [
        {flex: score, covered: true},
        {flex: distance - score, covered: false},
      ];
  return (
    <View style={styles.race}>
      <View style={[styles.lane, marked && styles.frames]}>
        {stretches.map(({flex, covered}, at) => (
          <View
            key={at}
            style={[
              styles.stretch,
              !covered && styles.ahead,
              {flex, backgroundColor},
            ]}
          />
        ))}
      </View>
      <Text variant="small" weight="black" tone={ink} maxScale={1}>
        {distance}
      </Text>
    </View>
  );
}
