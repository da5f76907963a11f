import {usePages} from '@steka/client';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Paged} from '../../components/Loaded.tsx';
import {Page} from '../../components/Page.tsx';
import {LogTable} from './LogTable.tsx';

export function LogPage(): ReactElement {
  const {t} = useTranslation();
  return (
    <Page title={t('nav.log.label')} intro={t('nav.log.hint')}>
      <Paged pages={usePages('auditLog', {})} empty={t('log.empty')}>
        {entries => <LogTable entries={entries} />}
      </Paged>
    </Page>
  );
}
