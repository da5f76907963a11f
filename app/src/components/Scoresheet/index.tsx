import {distancesOf, raceLines} from '@steka/core';
import {useScoreSides, type ShownScore} from 'components/ScoreTiles/sides';
import {Section} from 'components/Section';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {InningsGrid} from './InningsGrid';
import {RaceChart} from './RaceChart';

/** A carom game as it went: the race, then every inning. Nothing where the score has no sheet. */
export function Scoresheet({
  title,
  ...shown
}: ShownScore & {title?: string}): ReactNode {
  const t = useT();
  // White comes first, as on paper.
  const sides = useScoreSides(shown).sort(({white}) => (white ? -1 : 1));
  const {sheet} = shown.score;
  if (!sheet || sides.length === 0) {
    return null;
  }
  const distances = distancesOf(shown.match);
  const lines = raceLines(sheet, distances);
  return (
    <Section title={title ?? t('results.sheet.title')}>
      <RaceChart
        racers={sides.map(side => ({...side, line: lines[side.seat]}))}
        innings={shown.score.innings ?? 0}
        finish={distances !== null}
      />
      <InningsGrid
        rows={sides.map(({name, seat}) => ({name, runs: sheet[seat]}))}
      />
    </Section>
  );
}
