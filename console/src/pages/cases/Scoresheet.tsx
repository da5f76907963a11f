import {
  raceLines,
  sheetBlocks,
  type Distances,
  type Scoresheet as Sheet,
  type Side,
} from '@steka/core';
import type {ReactElement} from 'react';
import {useWords} from '../../i18n/index.ts';

const balls = ['white', 'yellow'];
const [width, height] = [300, 100];

interface Props {
  sheet: Sheet;
  distances: Distances | null;
  names: Record<Side, string>;
}

/** The race, then every inning, in the colours of the tiles above it. */
export function Scoresheet({sheet, distances, names}: Props): ReactElement {
  const {t} = useWords();
  const seats: Side[] =
    sheet.opener === 'opp' ? ['opp', 'host'] : ['host', 'opp'];
  const lines = raceLines(sheet, distances);
  return (
    <div className="scoresheet stack tight">
      <svg
        role="img"
        aria-label={t('sides.race')}
        viewBox={`-10 -10 ${width + 20} ${height + 20}`}>
        {distances && <line x2={width} />}
        {seats.map((seat, index) => (
          <polyline
            key={seat}
            className={balls[index]}
            points={lines[seat]
              .map(({x, y}) => `${x * width},${(1 - y) * height}`)
              .join(' ')}
          />
        ))}
      </svg>
      <div role="group" aria-label={t('sides.sheet')} tabIndex={0}>
        {sheetBlocks(
          seats.map(seat => sheet[seat]),
          10,
        ).map(({innings, totals}) => (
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
                <tr
                  key={seat}
                  className={balls[index]}
                  aria-label={names[seat]}>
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
