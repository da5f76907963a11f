import {playerName, type CaseFile, type PlayerSummary} from '@steka/core';
import type {ReactElement, ReactNode} from 'react';
import {PlayerLink} from '../../components/PlayerLink.tsx';
import {StateBadge} from '../../components/StateBadge.tsx';
import {dateAndTime} from '../../components/When.tsx';
import {useWords} from '../../i18n/index.ts';
import {RecordFigures} from '../players/RecordFigures.tsx';
import {ScoreCard} from './ScoreCard.tsx';

interface Props {
  file: CaseFile;
  player: PlayerSummary;
}

function Statement({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="statement stack tight">
      <h3>{title}</h3>
      {children}
    </div>
  );
}

function Statements({file, player}: Props): ReactNode {
  const {t, locale} = useWords();
  const {claims, story, noShows, host, opponent, state} = file;
  const other = (player.id === host.id && opponent) || host;
  const reporter = claims?.reporterId === player.id;
  // A result that nobody questioned stands above both sides, and is no claim of either.
  const questioned =
    state !== 'completed' || story.some(({kind}) => kind === 'decided');
  const reported = reporter && questioned ? claims.score : null;
  const {counter, reason} = (!reporter && claims) || {};
  const appealed = story.some(({kind}) => kind === 'resultAppealed');
  const accusation = noShows.find(entry => entry.reporterId === player.id);
  const defence = noShows.find(entry => entry.accusedId === player.id);
  if (
    !reported &&
    !counter &&
    !reason &&
    !accusation &&
    !defence?.contestText
  ) {
    return (
      state !== 'completed' && (
        <p className="statement muted">{t('sides.silent')}</p>
      )
    );
  }
  return (
    <>
      {reported && (
        <Statement title={t('sides.reported')}>
          <ScoreCard file={file} score={reported} />
        </Statement>
      )}
      {counter && (
        <Statement title={t('sides.counter')}>
          <ScoreCard file={file} score={counter} />
        </Statement>
      )}
      {reason && (
        <Statement title={t(appealed ? 'sides.appeals' : 'sides.disputes')}>
          <blockquote>{reason}</blockquote>
        </Statement>
      )}
      {accusation && (
        <Statement
          title={t('sides.accuses', {name: playerName(other, locale)})}>
          <StateBadge tone={accusation.state === 'upheld' ? 'red' : 'grey'}>
            {t(`sides.noShowStates.${accusation.state}`)}
          </StateBadge>
          {file.openCase?.kind === 'reporterGone' && (
            <p className="muted small">{t('sides.reporterGone')}</p>
          )}
        </Statement>
      )}
      {defence?.contestText && (
        <Statement title={t('sides.contests')}>
          <blockquote>{defence.contestText}</blockquote>
        </Statement>
      )}
    </>
  );
}

/** One player: who they are, their record, and all that they have said about the match. */
export function Side({file, player}: Props): ReactElement {
  const {t, locale} = useWords();
  const checkIn = file.checkIns.find(entry => entry.playerId === player.id);
  return (
    <div className="card stack">
      <div className="stack tight">
        <span className="muted small">
          {t(player.id === file.host.id ? 'sides.host' : 'sides.opponent')}
        </span>
        <PlayerLink player={player} />
      </div>
      {!player.former && <RecordFigures reliability={player.reliability} />}
      <StateBadge tone={checkIn ? 'green' : 'grey'}>
        {checkIn
          ? t('sides.checkedIn', {time: dateAndTime(checkIn.at, locale)})
          : t('sides.noCheckIn')}
      </StateBadge>
      <Statements file={file} player={player} />
    </div>
  );
}
