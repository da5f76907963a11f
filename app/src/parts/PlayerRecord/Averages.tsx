import {decimal, gameNames, type CaromFigures} from '@steka/core';
import {BallMark} from 'components/BallMark';
import {Card} from 'components/Card';
import {Figures} from 'components/Figures';
import {Divider, Row} from 'components/Layout';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useDates} from 'parts/Dates';
import type {ReactNode} from 'react';
import {AverageChart} from './AverageChart';

/** What a carom player is known by, at one game. */
export function Averages({figures}: {figures: CaromFigures}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {dateOf} = useDates();
  const {game, generalAverage, season, bestAverage, bestGame, highRun} =
    figures;
  return (
    Boolean(generalAverage || highRun) && (
      <Card>
        <Row>
          <BallMark game={game} size={24} />
          <Text variant="label">{gameNames[locale][game]}</Text>
        </Row>
        {generalAverage && (
          <>
            <Figures
              even
              figures={[
                {
                  label: t('players.stats.seasonAverage'),
                  value: season ? decimal(season.average, locale) : '–',
                  note: season
                    ? `${season.year}–${String(season.year + 1).slice(2)}`
                    : t('players.stats.seasonEmpty'),
                  gold: true,
                },
                {
                  label: t('players.stats.generalAverage'),
                  value: decimal(generalAverage, locale),
                  note: t('players.stats.allTime'),
                },
              ]}
            />
            <Divider />
          </>
        )}
        <Figures
          even
          figures={[
            {
              label: t('players.stats.bestGame'),
              value: bestAverage && decimal(bestAverage, locale),
              note:
                bestGame &&
                t('players.stats.bestGameNote', {
                  points: bestGame.points,
                  innings: bestGame.innings,
                  date: dateOf(bestGame.at),
                }),
            },
            {label: t('players.stats.highRun'), value: highRun},
          ]}
        />
        <AverageChart figures={figures} />
      </Card>
    )
  );
}
