import {useRead} from '@steka/client';
import {
  hallColumnNames,
  hallName,
  hallWords,
  hasWords,
  type Hall,
} from '@steka/core';
import {useState, type ReactElement} from 'react';
import {Link, useLocation} from 'react-router';
import {Button} from '../../components/Button.tsx';
import {Select, TextField} from '../../components/fields.tsx';
import {Empty, Loaded} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {StateBadge} from '../../components/StateBadge.tsx';
import {Table, type Column} from '../../components/Table.tsx';
import {useCityName} from '../../data/cities.ts';
import {useWords} from '../../i18n/index.ts';
import {ExportButton} from './ExportButton.tsx';
import {OsmCredit} from './OsmCredit.tsx';

const rowsAtOnce = 200;

function Directory({halls}: {halls: Hall[]}): ReactElement {
  const {t, locale} = useWords();
  const cityName = useCityName();
  const cities = useRead('cities', {}).data?.items;
  const [query, setQuery] = useState('');
  const [retired, setRetired] = useState(false);
  const [rows, setRows] = useState(rowsAtOnce);
  const found = halls.filter(
    hall =>
      hall.retired === retired &&
      hasWords(
        hallWords(
          hall,
          cities?.find(({id}) => id === hall.cityId),
          locale,
        ),
        query,
      ),
  );
  const shown = found.slice(0, rows);

  const names = hallColumnNames[locale];
  const columns: Column<Hall>[] = [
    {
      title: names.name,
      render: hall => (
        <div className="row typed">
          <Link className="whole-row" to={`/halls/${hall.id}`}>
            {hallName(hall, locale)}
          </Link>
          {hall.sample && (
            <StateBadge tone="grey">{t('halls.sample')}</StateBadge>
          )}
        </div>
      ),
    },
    {title: names.city, render: hall => cityName(hall.cityId)},
    ...(['tablesPool', 'tablesCarom'] as const).map(column => ({
      title: names[column],
      render: (hall: Hall) =>
        hall[column] ?? <span className="muted">{t('halls.unknown')}</span>,
    })),
  ];

  return (
    <div className="stack">
      <div className="columns" role="search">
        <TextField
          label={t('halls.search')}
          type="search"
          value={query}
          onChange={event => setQuery(event.target.value)}
        />
        <Select
          label={t('halls.show')}
          onChange={event => setRetired(event.target.value === 'retired')}>
          <option value="listed">{t('halls.listed')}</option>
          <option value="retired">{t('halls.retired')}</option>
        </Select>
      </div>
      {shown.length === 0 ? (
        <Empty>{t('halls.empty')}</Empty>
      ) : (
        <>
          <p className="muted small">
            {t('halls.count', {shown: shown.length, total: found.length})}
          </p>
          <Table columns={columns} rows={shown} />
        </>
      )}
      {shown.length < found.length && (
        <Button onClick={() => setRows(rows + rowsAtOnce)}>
          {t('common.more')}
        </Button>
      )}
      <OsmCredit shown={shown.some(hall => hall.source === 'osm')} />
    </div>
  );
}

export function HallsPage(): ReactElement {
  const {t} = useWords();
  const saved: string | undefined = useLocation().state?.saved;
  return (
    <Page
      title={t('nav.halls.label')}
      intro={t('nav.halls.hint')}
      actions={
        <>
          <ExportButton />
          <Link className="button plain" to="/halls/import">
            {t('halls.import.title')}
          </Link>
          <Link className="button primary" to="/halls/new">
            {t('halls.add')}
          </Link>
        </>
      }>
      {saved && (
        <p className="card" role="status">
          {t('halls.saved', {name: saved})}
        </p>
      )}
      <Loaded read={useRead('staffHalls', {})}>
        {({items}) => <Directory halls={items} />}
      </Loaded>
    </Page>
  );
}
