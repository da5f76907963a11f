import {lazyPart} from 'components/LazyPart';
import {StateView} from 'components/StateView';
import {Suspense, type ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles} from 'theme';
import {mapAvailable} from './available';
import type {HallMapProps} from './types';

export {mapAvailable};

const Surface = lazyPart(async () => (await import('./Surface')).Surface);

export function HallMap(props: HallMapProps): ReactNode {
  const styles = useStyles();
  return (
    mapAvailable && (
      <View style={styles.frame}>
        <Suspense fallback={<StateView loading />}>
          <Surface {...props} />
        </Suspense>
      </View>
    )
  );
}

const useStyles = makeStyles(({frames}) => ({
  frame: {...frames.card, flex: 1, minHeight: 240, overflow: 'hidden'},
}));
