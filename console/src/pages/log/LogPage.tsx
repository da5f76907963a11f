import {usePages} from '@steka/client';
import type {ReactElement} from 'react';
import {Paged} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {useWords} from '../../i18n/index.ts';
import {LogTable} from './LogTable.tsx';

export function LogPage(): ReactElement {
  const {t} = useWords();
  return (
    <Page title={t('nav.log.label')} intro={t('nav.log.hint')}>
      <Paged pages={usePages('auditLog', {})} empty={t('log.empty')}>
        {entries => <LogTable entries={entries} />}
      </Paged>
    </Page>
  );
}
