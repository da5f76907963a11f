import {ErrorBoundary} from 'components/ErrorBoundary';
import {Screen} from 'components/Screen';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import type {StackRoute} from 'navigation/routes';
import {SignInPrompt} from 'parts/SignInPrompt';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {screens} from 'scenes/screens';
import {crashReports} from 'services/crashReports';
import {makeStyles} from 'theme';

interface Props {
  route: StackRoute;
  children: ReactNode;
}

/** Stands round each scene of the stack: it catches a failure, and asks a guest to sign in where that is needed. */
export function SceneFrame({route, children}: Props): ReactNode {
  const styles = useStyles();
  const t = useT();
  const visitor = useMe()?.id;
  const allowed = screens[route].audience === 'anyone' ? 'anyone' : visitor;
  // A scene stays mounted when its session expires, so what was typed there outlives signing in again.
  // For another player it starts afresh.
  const [admitted, setAdmitted] = useState(allowed);
  if (allowed && allowed !== admitted) {
    setAdmitted(allowed);
  }
  // Meanwhile it is out of sight, but for a game in progress, which needs no server.
  const shown = allowed || (admitted && route === 'Scoreboard');
  return (
    <>
      {admitted && (
        <View style={shown ? styles.scene : styles.hidden}>
          <ErrorBoundary key={admitted} onError={crashReports.report}>
            {children}
          </ErrorBoundary>
        </View>
      )}
      {!shown && (
        <Screen title={t('account.appName')}>
          <SignInPrompt />
        </Screen>
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({
  scene: {flex: 1},
  hidden: {display: 'none'},
}));
