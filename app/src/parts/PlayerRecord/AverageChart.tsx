import {decimal, type CaromFigures} from '@steka/core';
import {Row, Stack} from 'components/Layout';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useDates} from 'parts/Dates';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line} from 'react-native-svg';
import {useTheme} from 'theme';

const height = 84;
const margin = 8;
/** In percent of the width. */
const inset = 2;

/** The latest averages, against a dashed line at the general average. It takes two matches to draw one. */
export function AverageChart({
  figures: {trend, generalAverage},
}: {
  figures: CaromFigures;
}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {dateOf} = useDates();
  const {colors} = useTheme();
  if (trend.length < 2) {
    return null;
  }
  const averages = trend.map(({average}) => Number(average));
  const general = Number(generalAverage);
  const low = Math.min(general, ...averages);
  const span = Math.max(general, ...averages) - low;
  const y = (average: number): number =>
    height -
    margin -
    (span ? (average - low) / span : 0.5) * (height - 2 * margin);
  const points = averages.map((average, index) => ({
    x: `${inset + (index * (100 - 2 * inset)) / (averages.length - 1)}%`,
    y: y(average),
  }));
  const spoken = trend.map(({average}) => decimal(average, locale)).join('; ');
  return (
    <Stack gap="xs">
      <Hint aria-hidden>{t('players.stats.trend')}</Hint>
      <View
        accessible
        role="img"
        aria-label={t('players.stats.trendSpoken', {averages: spoken})}>
        <Svg width="100%" height={height}>
          <Line
            x1={0}
            x2="100%"
            y1={y(general)}
            y2={y(general)}
            stroke={colors.outline}
            strokeDasharray="4 5"
          />
          {points.slice(1).map((point, index) => (
            <Line
              key={index}
              x1={points[index]?.x}
              y1={points[index]?.y}
              x2={point.x}
              y2={point.y}
              stroke={colors.rule}
              strokeWidth={2.5}
            />
          ))}
          {points.map((point, index) => (
            <Circle
              key={index}
              cx={point.x}
              cy={point.y}
              r={3.5}
              fill={colors.gold}
            />
          ))}
        </Svg>
      </View>
      <Row spread wrap>
        {trend
          .filter((_, index) => index === 0 || index === trend.length - 1)
          .map(({at, average}, index) => (
            <Text key={index} variant="caption" tone="muted">
              {dateOf(at)} · {decimal(average, locale)}
            </Text>
          ))}
      </Row>
    </Stack>
  );
}
