import {Icon} from 'components/Icon';
import {Text, type Tone} from 'components/Text';
import {memo, type ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from 'theme';
import {Numerals} from './Numerals';
import {usePanelStyles} from './panelStyles';
import {usePanelWords} from './usePanelWords';

/** The numerals need the room, so the small print grows only so far. */
const maxScale = 1.15;

export const Name = memo(
  ({
    name,
    ink,
    small,
  }: {
    name: string;
    ink: Tone;
    small: boolean;
  }): ReactNode => {
    const styles = usePanelStyles();
    return (
      <Text
        variant={small ? 'label' : 'title'}
        weight="black"
        tone={ink}
        numberOfLines={1}
        maxScale={maxScale}
        style={styles.name}>
        {name}
      </Text>
    );
  },
);

export type MarkKind = 'atTable' | 'breaks' | 'winner';

export function Mark({
  mark,
  small,
}: {
  mark: MarkKind;
  small: boolean;
}): ReactNode {
  const styles = usePanelStyles();
  const words = usePanelWords();
  return (
    <View style={styles.mark}>
      {mark === 'winner' && <Icon name="trophy" size={16} tone="onAccent" />}
      {!(small && mark === 'winner') && (
        <Text
          variant={small ? 'small' : 'label'}
          weight="bold"
          tone="onAccent"
          maxScale={1}>
          {words[mark]}
        </Text>
      )}
    </View>
  );
}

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

interface Print {
  ink: Tone;
  /** One to a line, where there is no room for a row of them. */
  listed: boolean;
}

const Title = memo(
  ({title, ink, listed}: Print & {title: string}): ReactNode => (
    <Text
      variant="caption"
      weight="bold"
      tone={ink}
      maxScale={listed ? 1 : maxScale}>
      {title}
    </Text>
  ),
);

const Cell = memo(
  ({
    title,
    value,
    ...print
  }: Print & {title: string; value: Figure[1]}): ReactNode => {
    const styles = usePanelStyles();
    const {ink, listed} = print;
    return (
      <View style={listed ? styles.listedFigure : styles.figure}>
        <Title title={title} {...print} />
        <Text
          variant={listed ? 'small' : 'title'}
          weight="black"
          tone={ink}
          maxScale={listed ? 1 : maxScale}>
          {value}
        </Text>
      </View>
    );
  },
);

export function SmallPrint({
  figures,
  ...print
}: Print & {figures: Figure[]}): ReactNode {
  const styles = usePanelStyles();
  return (
    <View style={!print.listed && styles.figures}>
      {figures.map(([title, value]) => (
        <Cell key={title} title={title} value={value} {...print} />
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
