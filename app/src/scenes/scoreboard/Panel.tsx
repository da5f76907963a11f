import {decimal, type Side, type SideFigures, type Tap} from '@steka/core';
import type {Tone} from 'components/Text';
import {useLocale} from 'i18n';
import {memo, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useTheme} from 'theme';
import {
  Mark,
  Name,
  Race,
  RunBall,
  SmallPrint,
  type Figure,
  type MarkKind,
} from './PanelParts';
import {usePanelStyles} from './panelStyles';
import {pressOnLift} from './pressOnLift';
import {Score} from './Score';
import {usePanelWords} from './usePanelWords';

interface PanelProps extends SideFigures {
  name: string;
  /** The player's cue ball. Pool has none. */
  ball: 'white' | 'caromYellow' | null;
  /** Why the panel is lit. */
  mark: MarkKind | null;
  /** The run in hand, or the last one of a shoot-out. */
  run: number | null;
  /** What a tap does, while the game is in play. */
  action: 'addPoint' | 'passTurn' | 'addFrame' | null;
  sideways: boolean;
  small: boolean;
  side: Side;
  onTap: (tap: Tap) => void;
}

function tapOf(action: PanelProps['action'], side: Side): Tap {
  return action === 'addFrame'
    ? {kind: 'frame', side}
    : {kind: action === 'addPoint' ? 'point' : 'endTurn'};
}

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
export const Panel = memo((props: PanelProps): ReactNode => {
  const {name, score, distance, mark, run, action, sideways, small} = props;
  const styles = usePanelStyles();
  const {colors} = useTheme();
  const locale = useLocale();
  const words = usePanelWords();
  const {fill, edge, ink} = lookOf(props);

  const figures: Figure[] = [];
  if (props.ball) {
    figures.push(
      [words.average, decimal(props.average ?? '–', locale)],
      [words.highRun, props.highRun],
    );
  }
  if (props.toGo !== null) {
    figures.push([words.toGo, props.toGo]);
  }
  const label = [
    `${name}: ${score}${distance ? ` ${words.outOf} ${distance}` : ''}`,
    mark && words[mark],
    run !== null && `${words.run} ${run}`,
    ...figures.map(figure => figure.join(' ')),
  ]
    .filter(Boolean)
    .join('. ');

  const ballSize = small ? 44 : sideways ? 60 : 88;
  const runBall = props.ball && <RunBall run={run} size={ballSize} />;
  const smallPrint = <SmallPrint figures={figures} ink={ink} listed={small} />;
  const press = (): void => props.onTap(tapOf(action, props.side));
  const printBeside = small && !sideways;
  return (
    <View
      {...(!action && {accessible: true, role: 'group', 'aria-label': label})}
      style={[
        styles.panel,
        {backgroundColor: colors[fill], borderColor: colors[edge]},
      ]}>
      <View aria-hidden style={styles.face}>
        <View style={styles.head}>
          <Name name={name} ink={ink} small={small} />
          {mark && run === null && <Mark mark={mark} small={small} />}
          {sideways && (action || run !== null) && runBall}
        </View>
        <View style={styles.middle}>
          <Score side={props.side} score={score} ink={ink} />
          {!sideways && (action || run !== null) && runBall}
          {printBeside && smallPrint}
        </View>
        {!printBeside && smallPrint}
        {distance && <Race score={score} distance={distance} ink={ink} />}
      </View>
      {action && (
        <Pressable
          role="button"
          aria-label={label}
          accessibilityHint={words[action]}
          onPress={press}
          {...pressOnLift(press)}
          style={({pressed}) => [styles.target, pressed && styles.pressed]}
        />
      )}
    </View>
  );
});
