import {usePages, useRead} from '@steka/client';
import {
  dateName,
  type PlayerFile,
  type StaffComment,
  type StaffMatch,
} from '@steka/core';
import type {ReactElement} from 'react';
import {useParams} from 'react-router';
import {Empty, Loaded, Paged} from '../../components/Loaded.tsx';
import {Page, Section} from '../../components/Page.tsx';
import {PlayerLink} from '../../components/PlayerLink.tsx';
import {ReasonButton} from '../../components/ReasonDialog.tsx';
import type {Column} from '../../components/Table.tsx';
import {When} from '../../components/When.tsx';
import {useCityName} from '../../data/cities.ts';
import {useWords} from '../../i18n/index.ts';
import {MatchTable} from '../cases/MatchTable.tsx';
import {LogTable} from '../log/LogTable.tsx';
import {ReportCard} from '../reports/ReportCard.tsx';
import {AccountActions} from './AccountActions.tsx';
import {AccountBadges} from './AccountBadges.tsx';
import {RecordFigures} from './RecordFigures.tsx';
import {RecordOriginCard} from './RecordOriginCard.tsx';

function CommentCard({entry}: {entry: StaffComment}): ReactElement {
  const {t} = useWords();
  return (
    <article className="card row spread">
      <div className="stack tight grow">
        <blockquote>{entry.comment}</blockquote>
        <div className="row muted small">
          <PlayerLink player={entry.rater} /> {t('players.about')}
          <PlayerLink player={entry.ratee} /> · <When at={entry.ratedAt} />
        </div>
      </div>
      <ReasonButton
        write="removeComment"
        input={{id: entry.matchId, raterId: entry.rater.id}}
        tone="danger"
        label={t('players.removeComment')}
        hint={t('players.removeCommentHint')}
      />
    </article>
  );
}

function History({id}: {id: string}): ReactElement {
  const {t} = useWords();
  const score: Column<StaffMatch> = {
    title: t('cases.score'),
    render: ({result}) =>
      result?.played && `${result.scoreHost}–${result.scoreOpp}`,
  };
  return (
    <Paged
      pages={usePages('staffPlayerMatches', {id})}
      empty={t('players.noMatches')}>
      {matches => <MatchTable matches={matches} last={score} />}
    </Paged>
  );
}

function Dossier({player}: {player: PlayerFile}): ReactElement {
  const {t} = useWords();
  const {origin, comments, log} = player;
  const reports = usePages('staffPlayerReports', {id: player.id});
  return (
    <>
      <div className="card row spread">
        <RecordFigures reliability={player.reliability} />
        <div className="row">
          <AccountBadges player={player} />
        </div>
      </div>
      {origin.opponents > 0 && (
        <Section title={t('origin.title')}>
          <RecordOriginCard origin={origin} />
        </Section>
      )}
      <Section title={t('players.reports')}>
        <Paged pages={reports} empty={t('players.noReports')}>
          {items =>
            items.map(report => <ReportCard key={report.id} report={report} />)
          }
        </Paged>
      </Section>
      <Section title={t('players.comments')}>
        {comments.length === 0 && <Empty>{t('players.noComments')}</Empty>}
        {comments.map(entry => (
          <CommentCard key={entry.matchId + entry.rater.id} entry={entry} />
        ))}
      </Section>
      {log.length > 0 && (
        <Section title={t('players.log')}>
          <LogTable entries={log} />
        </Section>
      )}
      <Section title={t('players.matches')}>
        <History id={player.id} />
      </Section>
    </>
  );
}

export function PlayerPage(): ReactElement {
  const {t, locale} = useWords();
  const cityName = useCityName();
  const {id = ''} = useParams();
  const read = useRead('staffPlayer', {id});
  const player = read.data;
  const facts = player && [
    player.email,
    cityName(player.cityId),
    t('common.category', {category: player.category}),
    t('players.joined', {
      date: dateName(Date.parse(player.createdAt), Date.now(), locale),
    }),
  ];
  return (
    <Page
      key={id}
      title={player?.displayName ?? t('players.player')}
      intro={facts?.join(' · ')}
      actions={player?.role === 'player' && <AccountActions player={player} />}>
      <Loaded read={read}>{file => <Dossier player={file} />}</Loaded>
    </Page>
  );
}
