import {Banner} from 'components/Banner';
import {QrScanner} from 'components/QrScanner';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {useStyles} from './styles';
import {useScan} from './useScan';

export function ScanScene(): ReactNode {
  const t = useT();
  const styles = useStyles();
  const {active, foreign, follow} = useScan();
  return (
    <Screen fixed title={t('venues.scan.title')}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <Banner
          tone={foreign ? 'error' : 'info'}
          text={t(foreign ? 'venues.scan.foreign' : 'venues.scan.hint')}
        />
        <QrScanner active={active} onScan={follow} />
      </ScrollView>
    </Screen>
  );
}
