import {connection} from '@steka/client';
import {ConfirmProvider} from 'components/Confirm';
import {ErrorBoundary} from 'components/ErrorBoundary';
import {OfflineContext} from 'components/Offline';
import {SpotGuardProvider} from 'components/TapGuard/SpotGuard';
import {ToastProvider} from 'components/Toast';
import {useAppSelector} from 'data/hooks';
import {localeOf, useSettings} from 'data/settings';
import {store, storeReady} from 'data/store';
import {useAccountSync} from 'data/useAccountSync';
import {i18n} from 'i18n';
import {useEffect, useLayoutEffect, useState, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {followTheme} from 'services/appearance';
import {crashReports} from 'services/crashReports';
import {GestureRoot} from 'services/GestureRoot';
import {followLook} from 'services/pageLook';
import {Navigator} from 'shell/Navigator';
import {ThemeProvider} from 'theme';

/** A component of its own, so that what it reads redraws nothing else. */
function AccountSync(): null {
  useAccountSync();
  return null;
}

interface Props {
  /** On iOS, the link that opened the app. */
  firstLink?: string;
}

function Shell({firstLink}: Props): ReactNode {
  const {locale, theme} = useSettings();
  const offline = useAppSelector(connection.selectors.offline);
  const deviceScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? deviceScheme : theme;

  useLayoutEffect(() => {
    i18n.changeLanguage(locale);
    followLook(locale, scheme);
  }, [locale, scheme]);
  useLayoutEffect(() => followTheme(theme), [theme]);

  return (
    <ThemeProvider scheme={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <OfflineContext value={offline}>
        <ErrorBoundary onError={crashReports.report}>
          <ToastProvider>
            <SpotGuardProvider>
              <ConfirmProvider>
                <AccountSync />
                <Navigator firstLink={firstLink} />
              </ConfirmProvider>
            </SpotGuardProvider>
          </ToastProvider>
        </ErrorBoundary>
      </OfflineContext>
    </ThemeProvider>
  );
}

export function App(props: Props): ReactNode {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    storeReady.then(() => {
      // What is drawn first is not yet listening for a change of language.
      i18n.changeLanguage(localeOf(store.getState()));
      setReady(true);
    });
  }, []);
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <Provider store={store}>{ready && <Shell {...props} />}</Provider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
