import {usePages} from '@steka/client';
import {limits, type StaffPlayer} from '@steka/core';
import type {ReactElement} from 'react';
import {useSearchParams} from 'react-router';
import {Button} from '../../components/Button.tsx';
import {TextField} from '../../components/fields.tsx';
import {Empty, Paged} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {PlayerLink} from '../../components/PlayerLink.tsx';
import {Table, type Column} from '../../components/Table.tsx';
import {useCityName} from '../../data/cities.ts';
import {useWords} from '../../i18n/index.ts';
import {AccountBadges} from './AccountBadges.tsx';
import {reliabilityText} from './RecordFigures.tsx';

function Found({q}: {q: string}): ReactElement {
  const {t} = useWords();
  const cityName = useCityName();
  const columns: Column<StaffPlayer>[] = [
    {
      title: t('players.player'),
      render: player => (
        <div className="row">
          <PlayerLink player={player} />
          <AccountBadges player={player} />
        </div>
      ),
    },
    {title: t('players.email'), render: player => player.email},
    {title: t('players.city'), render: player => cityName(player.cityId)},
    {
      title: t('players.reliability'),
      render: player => reliabilityText(player.reliability, t),
    },
  ];
  return (
    <Paged pages={usePages('staffPlayers', {q})} empty={t('players.empty')}>
      {players => (
        <>
          <Table columns={columns} rows={players} />
          {players.length >= limits.pageSize && (
            <p className="muted">{t('players.narrow')}</p>
          )}
        </>
      )}
    </Paged>
  );
}

export function PlayersPage(): ReactElement {
  const {t} = useWords();
  const [search, setSearch] = useSearchParams();
  const q = search.get('q')?.trim() ?? '';
  return (
    <Page title={t('nav.players.label')} intro={t('nav.players.hint')}>
      <form
        className="search"
        role="search"
        action={typed => setSearch({q: String(typed.get('q'))})}>
        <TextField
          label={t('players.search')}
          type="search"
          name="q"
          defaultValue={q}
        />
        <Button type="submit" tone="primary">
          {t('players.find')}
        </Button>
      </form>
      {q ? <Found q={q} /> : <Empty>{t('players.start')}</Empty>}
    </Page>
  );
}
