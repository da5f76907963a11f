import {Banner} from 'components/Banner';
import {ListRow} from 'components/ListRow';
import {useOffline} from 'components/Offline';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {useDataDownload} from './useDataDownload';

export function DataDownload(): ReactNode {
  const t = useT();
  const offline = useOffline();
  const {download, busy, error} = useDataDownload();
  return (
    <>
      <ListRow
        icon="download"
        title={t('settings.download.title')}
        detail={t(`settings.download.${busy ? 'busy' : 'detail'}`)}
        disabled={busy || offline}
        onPress={download}
      />
      <Banner tone="error" text={error} />
    </>
  );
}
