import {StateView} from 'components/StateView';
import {useT} from 'i18n';
import {lazy, type ComponentType, type ReactNode} from 'react';
import {View} from 'react-native';
import {reloadPage} from 'services/reloadPage';
import {makeStyles} from 'theme';

function Missing(): ReactNode {
  const t = useT();
  const styles = useStyles();
  return (
    <View style={styles.missing}>
      <StateView error={t('device.partMissing')} onRetry={reloadPage} />
    </View>
  );
}

/** A component whose script is fetched when it is first drawn. If that fails, the rest of the screen stays. */
export function lazyPart<Props>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => ({
    default: await load().catch(() => Missing),
  })) as ComponentType<Props>;
}

const useStyles = makeStyles(({colors, radius}) => ({
  missing: {
    flexGrow: 1,
    alignSelf: 'stretch',
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));
