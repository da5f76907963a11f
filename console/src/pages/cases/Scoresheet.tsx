import {
  raceLines,
  sheetBlocks,
  type Distances,
  type Scoresheet as Sheet,
} from '@steka/core';
import type {ReactElement} from 'react';
import {useWords} from '../../i18n/index.ts';

const seats = ['host', 'opp'] as const;
const [width, height] = [300, 100];

interface Props {
  sheet: Sheet;
  distances: Distances | null;
  names: Record<keyof Sheet, string>;
}

/** The race, then every inning, in the colours of the tiles above it. */
export function Scoresheet({sheet, distances, names}: Props): ReactElement {
  const {t} = useWords();
  const lines = raceLines(sheet, distances);
  return (
    <div className="scoresheet stack tight">
      <svg
        role="img"
        aria-label={t('sides.race')}
        viewBox={`-10 -10 ${width + 20} ${height + 20}`}>
        {distances && <line x2={width} />}
        {seats.map(seat => (
          <polyline
            key={seat}
            className={seat}
            points={lines[seat]
              .map(({x, y}) => `${x * width},${(1 - y) * height}`)
              .join(' ')}
          />
        ))}
      </svg>
      <div role="group" aria-label={t('sides.sheet')} tabIndex={0}>
        {sheetBlocks([sheet.host, sheet.opp], 10).map(({innings, totals}) => (
          <table key={innings[0]}>
            <thead>
              <tr>
                {innings.map(inning => (
                  <th key={inning} scope="col">
                    {inning}
                  </th>
                ))}
                <th scope="col">{t('sides.total')}</th>
              </tr>
            </thead>
            <tbody>
              {seats.map((seat, index) => (
                <tr key={seat} className={seat} aria-label={names[seat]}>
                  {innings.map(inning => (
                    <td key={inning}>{sheet[seat][inning - 1]}</td>
                  ))}
                  <td>{totals[index]}</td>
                </tr>
              ))}
            </tbody>
          </table>
        ))}
      </div>
    </div>
  );
}
