import {playerName, type CaseFile, type PlayerSummary} from '@steka/core';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {PlayerLink} from '../../components/PlayerLink.tsx';
import {StateBadge} from '../../components/StateBadge.tsx';
import {dateAndTime} from '../../components/When.tsx';
import {usePreferences} from '../../data/store.ts';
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
  const {t} = useTranslation();
  const {locale} = usePreferences();
  const {result, noShows, host, opponent, state} = file;
  const other = (player.id === host.id && opponent) || host;
  const reporter = result?.reporterId === player.id;
  // Once a match is completed its score may be a moderator's, and stands above both sides.
  const reported = reporter && state !== 'completed' ? result : null;
  const dispute = reporter ? null : result?.dispute;
  const appeal = reporter ? null : file.resultAppeal?.reason;
  const accusation = noShows.find(entry => entry.reporterId === player.id);
  const defence = noShows.find(entry => entry.accusedId === player.id);
  if (
    !reported &&
    !dispute &&
    !appeal &&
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
      {dispute?.counter && (
        <Statement title={t('sides.counter')}>
          <ScoreCard file={file} score={dispute.counter} />
        </Statement>
      )}
      {dispute?.reason && (
        <Statement title={t('sides.disputes')}>
          <blockquote>{dispute.reason}</blockquote>
        </Statement>
      )}
      {appeal && (
        <Statement title={t('sides.appeals')}>
          <blockquote>{appeal}</blockquote>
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
  const {t} = useTranslation();
  const {locale} = usePreferences();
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
