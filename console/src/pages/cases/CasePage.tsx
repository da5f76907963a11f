import {useRead} from '@steka/client';
import {hallName, matchTitle, type CaseFile} from '@steka/core';
import type {ReactElement} from 'react';
import {useParams} from 'react-router';
import {Author} from '../../components/Author.tsx';
import {Loaded} from '../../components/Loaded.tsx';
import {Page, Section} from '../../components/Page.tsx';
import {dateAndTime, When} from '../../components/When.tsx';
import {useWords} from '../../i18n/index.ts';
import {Decision} from './Decision.tsx';
import {MatchBadge} from './MatchTable.tsx';
import {ScoreCard} from './ScoreCard.tsx';
import {Side} from './Side.tsx';
import {Timeline} from './Timeline.tsx';
import './case.css';

function Evidence({file}: {file: CaseFile}): ReactElement {
  const {t} = useWords();
  const {host, opponent, result, state} = file;
  return (
    <div className="stack wide">
      {state === 'completed' && result && (
        <Section title={t('sides.settled')}>
          <ScoreCard file={file} score={result} />
        </Section>
      )}
      <Section title={t('sides.title')}>
        <div className="columns">
          <Side file={file} player={host} />
          {opponent && <Side file={file} player={opponent} />}
        </div>
      </Section>
      <Section title={t('timeline.title')}>
        <Timeline file={file} />
      </Section>
    </div>
  );
}

function Rulings({file}: {file: CaseFile}): ReactElement {
  const {t} = useWords();
  return (
    <div className="stack wide">
      <Section title={t('decision.title')}>
        <Decision key={file.id} file={file} />
      </Section>
      {file.log.length > 0 && (
        <Section title={t('decision.earlier')}>
          {file.log.map(entry => (
            <div key={entry.id} className="card stack tight">
              <strong>{t(`log.actions.${entry.action}`)}</strong>
              <blockquote>{entry.reason}</blockquote>
              <p className="muted small">
                <Author entry={entry} /> · <When at={entry.at} />
              </p>
            </div>
          ))}
        </Section>
      )}
    </div>
  );
}

export function CasePage(): ReactElement {
  const {t, locale} = useWords();
  const {id = ''} = useParams();
  const read = useRead('staffCase', {id});
  const match = read.data;
  return (
    <Page
      title={match ? matchTitle(match, locale) : t('cases.match')}
      intro={
        match &&
        `${hallName(match.hall, locale)} · ${dateAndTime(match.startAt, locale)}`
      }
      actions={match && <MatchBadge match={match} />}>
      <Loaded read={read}>
        {file => (
          <div className="case">
            <Evidence file={file} />
            <Rulings file={file} />
          </div>
        )}
      </Loaded>
    </Page>
  );
}
