import {hallName, matchTitle, type StaffMatch} from '@steka/core';
import type {ReactElement} from 'react';
import {Link} from 'react-router';
import {PlayerLink} from '../../components/PlayerLink.tsx';
import {StateBadge} from '../../components/StateBadge.tsx';
import {Table, type Column} from '../../components/Table.tsx';
import {When} from '../../components/When.tsx';
import {useWords} from '../../i18n/index.ts';

export function MatchBadge({match}: {match: StaffMatch}): ReactElement {
  const {t} = useWords();
  const {openCase, state, ending} = match;
  if (openCase) {
    return (
      <StateBadge tone={openCase.kind === 'dispute' ? 'gold' : 'red'}>
        {t(`cases.kinds.${openCase.kind}`)}
      </StateBadge>
    );
  }
  const shown = ending === 'noShow' || ending === 'voided' ? ending : state;
  return (
    <StateBadge tone={state === 'completed' ? 'green' : 'grey'}>
      {t(`cases.states.${shown}`)}
    </StateBadge>
  );
}

/** `last` is the column that differs between the queue and a player's history. */
export function MatchTable({
  matches,
  last,
}: {
  matches: StaffMatch[];
  last: Column<StaffMatch>;
}): ReactElement {
  const {t, locale} = useWords();
  const columns: Column<StaffMatch>[] = [
    {
      title: t('cases.match'),
      render: match => (
        <>
          {match.own ? (
            <strong>
              {matchTitle(match, locale)}{' '}
              <StateBadge tone="grey">{t('cases.own')}</StateBadge>
            </strong>
          ) : (
            <Link className="whole-row" to={`/cases/${match.id}`}>
              {matchTitle(match, locale)}
            </Link>
          )}
          <p className="muted small">
            {hallName(match.hall, locale)} · <When at={match.startAt} />
          </p>
        </>
      ),
    },
    {
      title: t('cases.players'),
      render: ({host, opponent}) => (
        <div className="stack tight">
          <PlayerLink player={host} />
          {opponent && <PlayerLink player={opponent} />}
        </div>
      ),
    },
    {title: t('cases.state'), render: match => <MatchBadge match={match} />},
    last,
  ];
  return <Table columns={columns} rows={matches} />;
}
