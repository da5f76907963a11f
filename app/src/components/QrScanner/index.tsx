import {lazyPart} from 'components/LazyPart';
import {StateView} from 'components/StateView';
import {useT} from 'i18n';
import {
  Suspense,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {AppState, View} from 'react-native';
import {openAppSettings} from 'services/appSettings';
import {makeStyles} from 'theme';
import type {CameraProblem} from './types';

const Viewfinder = lazyPart(
  async () => (await import('./Viewfinder')).Viewfinder,
);

interface Props {
  /** The camera is off while this is false. */
  active: boolean;
  /** Called once for a code, however long it stays in view. */
  onScan: (text: string) => void;
}

export function QrScanner({active, onScan}: Props): ReactNode {
  const styles = useStyles();
  return active ? <Scanning onScan={onScan} /> : <View style={styles.lens} />;
}

function Scanning({onScan}: Pick<Props, 'onScan'>): ReactNode {
  const styles = useStyles();
  const t = useT();
  const [problem, setProblem] = useState<CameraProblem | null>(null);
  const lastCode = useRef<string | null>(null);
  const listener = useRef(onScan);
  useEffect(() => {
    listener.current = onScan;
  });

  const onCode = useCallback((text: string) => {
    if (text !== lastCode.current) {
      lastCode.current = text;
      listener.current(text);
    }
  }, []);

  if (problem) {
    const denied = problem === 'denied';
    const retry = (): void => setProblem(null);
    const visitSettings = (): void => {
      const watch = AppState.addEventListener('change', state => {
        if (state === 'active') {
          watch.remove();
          retry();
        }
      });
      openAppSettings?.();
    };
    const action =
      denied && openAppSettings
        ? {label: t('device.openSettings'), onPress: visitSettings}
        : {label: t('common.retry'), onPress: retry};
    return (
      <StateView
        empty={{
          icon: 'camera',
          title: t(denied ? 'device.cameraDenied' : 'device.cameraFailed'),
          text: t(
            denied ? 'device.cameraDeniedHint' : 'device.cameraFailedHint',
          ),
          action: {...action, online: false},
        }}
      />
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('device.camera')}
      style={styles.lens}>
      <Suspense>
        <Viewfinder onCode={onCode} onProblem={setProblem} />
      </Suspense>
      <View style={styles.sight} />
    </View>
  );
}

const useStyles = makeStyles(({colors, radius}) => ({
  lens: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.ink,
  },
  sight: {
    position: 'absolute',
    pointerEvents: 'none',
    width: 200,
    height: 200,
    borderWidth: 3,
    borderRadius: radius.xl,
    borderColor: colors.heroLabel,
  },
}));
