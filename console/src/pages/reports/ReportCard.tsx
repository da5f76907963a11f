import type {Evidence, StaffReport} from '@steka/core';
import type {ReactElement, ReactNode} from 'react';
import {Link} from 'react-router';
import {PlayerLink} from '../../components/PlayerLink.tsx';
import {ReasonButton} from '../../components/ReasonDialog.tsx';
import {StateBadge} from '../../components/StateBadge.tsx';
import {When} from '../../components/When.tsx';
import {useWords} from '../../i18n/index.ts';

const places = ['card', 'rankings', 'invite', 'blocked', 'comment'] as const;
const reportedWords = ['displayName', 'note', 'targetText', 'comment'] as const;

function AsItStood({evidence}: {evidence: Evidence}): ReactElement {
  const {t} = useWords();
  return (
    <dl className="reported">
      {reportedWords.map(
        field =>
          evidence[field] && (
            <div key={field}>
              <dt className="muted small">{t(`reports.evidence.${field}`)}</dt>
              <dd className="typed">{evidence[field]}</dd>
            </div>
          ),
      )}
    </dl>
  );
}

export function ReportCard({
  report,
  children,
}: {
  report: StaffReport;
  /** Further actions. */
  children?: ReactNode;
}): ReactElement {
  const {t} = useWords();
  const matchId = /^match:([\da-f-]{36})$/.exec(report.context)?.[1];
  const place = places.find(name => name === report.context);
  return (
    <article className="card stack">
      <div className="row spread">
        <div className="row">
          <PlayerLink player={report.target} />
          <StateBadge tone={report.open ? 'red' : 'grey'}>
            {t(`reports.reasons.${report.reason}`)}
          </StateBadge>
          {!report.open && (
            <StateBadge tone="grey">{t('reports.closed')}</StateBadge>
          )}
          {report.own && (
            <StateBadge tone="grey">{t('reports.own')}</StateBadge>
          )}
        </div>
        <span className="muted small">
          <When at={report.createdAt} />
        </span>
      </div>
      {report.evidence && <AsItStood evidence={report.evidence} />}
      {report.text && <blockquote>{report.text}</blockquote>}
      <div className="row spread">
        <div className="row muted small">
          {t('reports.from')} <PlayerLink player={report.reporter} />
          {report.context && (
            <span>
              · {t('reports.seenIn')}:{' '}
              {matchId ? (
                <Link to={`/cases/${matchId}`}>{t('log.match')}</Link>
              ) : place ? (
                t(`reports.places.${place}`)
              ) : (
                report.context
              )}
            </span>
          )}
          <span>· {t('reports.appVersion', {version: report.appVersion})}</span>
        </div>
        {report.open && !report.own && (
          <div className="row">
            <ReasonButton
              write="closeReport"
              input={{id: report.id}}
              label={t('reports.close')}
              hint={t(
                report.target.former
                  ? 'reports.closeFormerHint'
                  : 'reports.closeHint',
              )}
            />
            {children}
          </div>
        )}
      </div>
    </article>
  );
}
