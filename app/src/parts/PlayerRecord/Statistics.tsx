import {
  disciplineNames,
  disciplines,
  gameNames,
  hallName,
  winRateOf,
  type Discipline,
  type DisciplineStats,
  type PlayerCard,
  type Tally,
} from '@steka/core';
import {Card} from 'components/Card';
import {Figures} from 'components/Figures';
import {Row, Stack} from 'components/Layout';
import {Meter} from 'components/Meter';
import {Section} from 'components/Section';
import {Segmented} from 'components/Segmented';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {useState, type ReactNode} from 'react';
import {Averages} from './Averages';

function WinRates({
  title,
  rows,
}: {
  title: string;
  rows: (Tally & {name: string})[];
}): ReactNode {
  const t = useT();
  return (
    rows.length > 0 && (
      <Stack gap="sm">
        <Hint>{title}</Hint>
        {rows.map(row => (
          <Stack key={row.name} gap="xs" accessible>
            <Row spread wrap>
              <Text variant="small" weight="bold">
                {row.name}
              </Text>
              <Text variant="small">
                {t('players.stats.share', {
                  percent: winRateOf(row) ?? 0,
                  wins: row.wins,
                  played: row.played,
                })}
              </Text>
            </Row>
            <Meter share={row.wins / row.played} />
          </Stack>
        ))}
      </Stack>
    )
  );
}

function DisciplineFigures({stats}: {stats: DisciplineStats}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {winRate, byGame, byCategory, bestVenue} = stats;
  return (
    <>
      <Card>
        <Figures
          figures={[
            {label: t('players.stats.played'), value: stats.played},
            {label: t('players.stats.wins'), value: stats.wins},
            {label: t('players.stats.draws'), value: stats.draws},
            {
              label: t('players.stats.winRate'),
              value: winRate && `${winRate}%`,
            },
            {label: t('players.stats.streak'), value: stats.streak, gold: true},
          ]}
        />
      </Card>
      {stats.averages.map(figures => (
        <Averages key={figures.game} figures={figures} />
      ))}
      {stats.wins > 0 && (
        <Card>
          <Stack gap="lg">
            <WinRates
              title={t('players.stats.byGame')}
              rows={byGame.map(row => ({
                ...row,
                name: gameNames[locale][row.game],
              }))}
            />
            <WinRates
              title={t('players.stats.byCategory')}
              rows={byCategory.map(row => ({
                ...row,
                name: t('common.category', {category: row.category}),
              }))}
            />
            <WinRates
              title={t('players.stats.bestVenue')}
              rows={
                bestVenue
                  ? [{...bestVenue, name: hallName(bestVenue.hall, locale)}]
                  : []
              }
            />
          </Stack>
        </Card>
      )}
    </>
  );
}

/** Opens on what the player plays most. A discipline that they have never played is left out. */
export function Statistics({player: {stats}}: {player: PlayerCard}): ReactNode {
  const t = useT();
  const locale = useLocale();
  const [chosen, setChosen] = useState<Discipline>();
  const played = disciplines.filter(discipline => stats[discipline].played > 0);
  const both = played.length > 1;
  const shown =
    (both && chosen) ||
    (stats.carom.played > stats.pool.played ? 'carom' : 'pool');
  return (
    played.length > 0 && (
      <Section
        title={t('players.stats.title')}
        aside={both ? undefined : disciplineNames[locale][shown]}>
        {both && (
          <Segmented
            label={t('play.discover.discipline')}
            options={played}
            labelOf={value => disciplineNames[locale][value]}
            value={shown}
            onChange={setChosen}
          />
        )}
        <DisciplineFigures stats={stats[shown]} />
      </Section>
    )
  );
}
