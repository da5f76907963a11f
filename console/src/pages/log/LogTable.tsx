import {hallName, type AuditEntry} from '@steka/core';
import type {ReactElement} from 'react';
import {Link} from 'react-router';
import {Author} from '../../components/Author.tsx';
import {PlayerLink} from '../../components/PlayerLink.tsx';
import {Table, type Column} from '../../components/Table.tsx';
import {When} from '../../components/When.tsx';
import {useWords} from '../../i18n/index.ts';

export function LogTable({entries}: {entries: AuditEntry[]}): ReactElement {
  const {t, locale} = useWords();
  const columns: Column<AuditEntry>[] = [
    {title: t('log.when'), render: entry => <When at={entry.at} />},
    {title: t('log.who'), render: entry => <Author entry={entry} />},
    {
      title: t('log.action'),
      render: entry => <strong>{t(`log.actions.${entry.action}`)}</strong>,
    },
    {
      title: t('log.subject'),
      render: ({player, matchId, hall}) => (
        <div className="row">
          {player && <PlayerLink player={player} />}
          {matchId && <Link to={`/cases/${matchId}`}>{t('log.match')}</Link>}
          {hall && (
            <Link to={`/halls/${hall.id}`}>{hallName(hall, locale)}</Link>
          )}
        </div>
      ),
    },
    {
      title: t('common.reason'),
      render: entry => <p className="typed">{entry.reason}</p>,
    },
  ];
  return <Table columns={columns} rows={entries} />;
}
