import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {signedOut, signInWanted} from '@steka/client';
import {SpotGuard} from 'components/TapGuard/SpotGuard';
import {useAppSelector} from 'data/hooks';
import {listen} from 'data/listeners';
import {
  leaveAccountScenes,
  openSignIn,
  root,
  expectNewcomer,
} from 'navigation/root';
import type {StackParams, StackRoute} from 'navigation/routes';
import {useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {screens} from 'scenes/screens';
import {makeStyles, useTheme, widest} from 'theme';
import {LateArrival} from './LateArrival';
import {linking, stackRoutes} from './linking';
import {NotificationTaps} from './NotificationTaps';
import {SceneFrame} from './SceneFrame';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

listen({actionCreator: signInWanted, effect: () => openSignIn()});
listen({
  actionCreator: signedOut,
  effect: ({payload}) => leaveAccountScenes(payload.expired),
});

const frame = ({
  route,
  children,
}: {
  route: {name: string; params?: object};
  children: ReactNode;
}): ReactElement => (
  // A link or a notice may give the open scene another subject, and it then starts afresh.
  <SceneFrame
    key={JSON.stringify(route.params)}
    route={route.name as StackRoute}>
    {children}
  </SceneFrame>
);

const guarded = ({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactElement => (
  <>
    {children}
    <SpotGuard key={state.routes[state.index]?.key} />
  </>
);

export function Navigator({firstLink}: {firstLink?: string}): ReactNode {
  const styles = useStyles();
  const {scheme, colors} = useTheme();
  const firstRun = useAppSelector(state => state.settings.locale === null);
  const [ready, setReady] = useState(false);
  const [wide, setWide] = useState(false);
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.screen}};
  }, [scheme, colors]);

  // The scoreboard is read from across the table, so it alone takes the whole window.
  const fitWidth = (): void =>
    setWide(root.getCurrentRoute()?.name === 'Scoreboard');

  function start(): void {
    expectNewcomer(firstRun);
    // A link goes straight to what it names, even on the first run.
    if (firstRun && root.getCurrentRoute()?.name === 'Discover') {
      root.navigate('Welcome');
    }
    fitWidth();
    setReady(true);
  }

  return (
    <View style={styles.page}>
      <View style={[styles.column, !wide && styles.narrow]}>
        <NavigationContainer
          ref={root}
          theme={theme}
          linking={
            firstLink ? {...linking, getInitialURL: () => firstLink} : linking
          }
          documentTitle={{enabled: false}}
          onStateChange={fitWidth}
          onReady={start}>
          <Stack.Navigator
            layout={guarded}
            screenOptions={{headerShown: false}}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {stackRoutes.map(name => (
              <Stack.Screen
                key={name}
                name={name}
                component={screens[name].Scene}
                layout={frame}
                options={name === 'Welcome' ? {animation: 'none'} : {}}
              />
            ))}
          </Stack.Navigator>
          {ready && <NotificationTaps />}
          {ready && <LateArrival />}
        </NavigationContainer>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  page: {flex: 1, alignItems: 'center', backgroundColor: colors.screen},
  column: {flex: 1, width: '100%'},
  narrow: {maxWidth: widest},
}));
