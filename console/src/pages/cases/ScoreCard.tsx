import {
  decimal,
  distancesOf,
  playerName,
  type CaseFile,
  type ScoreView,
} from '@steka/core';
import type {ReactElement} from 'react';
import {useWords} from '../../i18n/index.ts';
import {Scoresheet} from './Scoresheet.tsx';

/** The host always stands on the left, so that two scores can be compared at a glance. */
export function ScoreCard({
  file,
  score,
}: {
  file: CaseFile;
  score: ScoreView;
}): ReactElement {
  const {t, locale} = useWords();
  if (!score.played || !file.opponent) {
    return <strong>{t('sides.notPlayed')}</strong>;
  }
  const seats = [
    ['Host', file.host],
    ['Opp', file.opponent],
  ] as const;
  const yellow = score.sheet?.opener === 'opp' ? 'Host' : 'Opp';
  const winner = seats.find(([, player]) => player.id === score.winnerId)?.[1];
  return (
    <div className="stack tight">
      <div className={`tiles ${file.discipline}`}>
        {seats.map(([seat, player]) => {
          const average = score[`average${seat}`];
          const run = score[`highRun${seat}`];
          const distance = file[`distance${seat}`];
          const figures = [
            average && t('sides.average', {average: decimal(average, locale)}),
            run !== null && t('sides.run', {run}),
          ];
          return (
            <div
              key={seat}
              className={seat === yellow ? 'tile yellow' : 'tile'}>
              <span>{playerName(player, locale)}</span>
              <strong>
                {score[`score${seat}`]}
                {distance && <small>/{distance}</small>}
              </strong>
              <span>{figures.filter(Boolean).join(' · ')}</span>
            </div>
          );
        })}
      </div>
      <p className="small">
        {winner
          ? t('sides.won', {name: playerName(winner, locale)})
          : t('sides.draw')}
        {score.innings && ` · ${t('sides.innings', {count: score.innings})}`}
      </p>
      {score.sheet && (
        <Scoresheet
          sheet={score.sheet}
          distances={distancesOf(file)}
          names={{
            host: playerName(file.host, locale),
            opp: playerName(file.opponent, locale),
          }}
        />
      )}
    </div>
  );
}
