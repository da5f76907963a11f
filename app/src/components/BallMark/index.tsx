import type {Game} from '@steka/core';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Text} from 'react-native-svg';
import {fonts, useTheme} from 'theme';

const poolBalls: Partial<
  Record<Game, {number: number; fill: 'ball8' | 'ball9' | 'ball10'}>
> = {
  '8ball': {number: 8, fill: 'ball8'},
  '9ball': {number: 9, fill: 'ball9'},
  '10ball': {number: 10, fill: 'ball10'},
};

/** The ball's circle between two level chords. */
const stripe = 'M7.5 9H36.5A19.5 19.5 0 0 1 36.5 35H7.5A19.5 19.5 0 0 1 7.5 9Z';

export function BallMark({
  game,
  size = 44,
}: {
  game: Game;
  size?: number;
}): ReactNode {
  const {colors, scheme} = useTheme();
  const ball = poolBalls[game];
  const edge =
    scheme === 'light' ? {stroke: colors.outline, strokeWidth: 0.75} : {};
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="2 2 40 40">
        {ball ? (
          <>
            <Circle
              cx={22}
              cy={22}
              r={19.5}
              fill={ball.number === 8 ? colors.ball8 : colors.white}
              {...edge}
            />
            <Path d={stripe} fill={colors[ball.fill]} />
            <Circle cx={22} cy={22} r={10} fill={colors.white} />
            <Text
              x={22}
              y={26.5}
              textAnchor="middle"
              fontFamily={fonts.black}
              fontSize={12.5}
              fill={colors.ink}>
              {ball.number}
            </Text>
          </>
        ) : (
          <>
            <Circle cx={22} cy={13} r={9.2} fill={colors.caromRed} />
            <Circle cx={11.7} cy={31} r={9.2} fill={colors.white} {...edge} />
            <Circle cx={32.3} cy={31} r={9.2} fill={colors.caromYellow} />
          </>
        )}
      </Svg>
    </View>
  );
}
