import {Banner} from 'components/Banner';
import {QrScanner} from 'components/QrScanner';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {useScan} from './useScan';

export function ScanScene(): ReactNode {
  const t = useT();
  const {active, foreign, follow} = useScan();
  return (
    <Screen title={t('venues.scan.title')}>
      <Banner
        tone={foreign ? 'error' : 'info'}
        text={t(foreign ? 'venues.scan.foreign' : 'venues.scan.hint')}
      />
      <QrScanner active={active} onScan={follow} />
    </Screen>
  );
}
