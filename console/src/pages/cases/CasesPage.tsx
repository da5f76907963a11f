import {usePages} from '@steka/client';
import type {StaffMatch} from '@steka/core';
import type {ReactElement} from 'react';
import {Paged} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import type {Column} from '../../components/Table.tsx';
import {When} from '../../components/When.tsx';
import {useWords} from '../../i18n/index.ts';
import {MatchTable} from './MatchTable.tsx';

export function CasesPage(): ReactElement {
  const {t} = useWords();
  const since: Column<StaffMatch> = {
    title: t('cases.since'),
    render: ({openCase}) => openCase && <When at={openCase.openedAt} />,
  };
  return (
    <Page title={t('nav.cases.label')} intro={t('cases.intro')}>
      <Paged pages={usePages('staffCases', {})} empty={t('cases.empty')}>
        {matches => <MatchTable matches={matches} last={since} />}
      </Paged>
    </Page>
  );
}
