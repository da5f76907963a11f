import type {RacePoint} from '@steka/core';
import {Row} from 'components/Layout';
import type {ScoreSide} from 'components/ScoreTiles/sides';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Polyline} from 'react-native-svg';
import {useTheme} from 'theme';
import {useStyles} from './styles';

const [width, height] = [330, 132];
const ballRadius = 5;

interface Props {
  racers: (ScoreSide & {line: RacePoint[]})[];
  innings: number;
  /** The top of the chart is each player's distance. */
  finish: boolean;
}

/** Dark in both themes, since the lines take the colours of the cue balls. */
export function RaceChart({racers, innings, finish}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const {colors} = useTheme();
  const balls = [colors.white, colors.caromYellow];
  const x = (share: number): number =>
    ballRadius + share * (width - 2 * ballRadius);
  const y = (share: number): number =>
    height - ballRadius - share * (height - 2 * ballRadius);
  return (
    <View
      accessible
      role="img"
      aria-label={t('results.sheet.race', {count: innings})}
      style={styles.chart}>
      <Row wrap style={styles.legend}>
        {racers.map(({seat, name}, index) => (
          <Row key={seat} gap="xs" style={styles.key}>
            <View style={[styles.ball, {backgroundColor: balls[index]}]} />
            <Text variant="small" weight="bold" tone="white" maxScale={1.4}>
              {name}
            </Text>
          </Row>
        ))}
      </Row>
      <View style={{aspectRatio: width / height}}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          {(finish ? [0, 1] : [0]).map(share => (
            <Line
              key={share}
              x1={0}
              x2={width}
              y1={y(share)}
              y2={y(share)}
              stroke={share ? colors.caromRed : colors.outline}
              strokeDasharray={share ? '4 5' : undefined}
            />
          ))}
          {racers.map(({seat, line}, index) => (
            <Fragment key={seat}>
              <Polyline
                points={line.map(at => `${x(at.x)},${y(at.y)}`).join(' ')}
                fill="none"
                stroke={balls[index]}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              {line.slice(-1).map(end => (
                <Circle
                  key="end"
                  cx={x(end.x)}
                  cy={y(end.y)}
                  r={ballRadius}
                  fill={balls[index]}
                />
              ))}
            </Fragment>
          ))}
        </Svg>
      </View>
      <Row spread wrap>
        <Text variant="caption" tone="white">
          {finish && t('results.sheet.finish')}
        </Text>
        <Text variant="caption" tone="white">
          {t('results.tile.innings', {count: innings})}
        </Text>
      </Row>
    </View>
  );
}
