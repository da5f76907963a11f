import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useMe} from 'data/account';
import type {TabParams} from 'navigation/routes';
import {useDeferredValue, useState, type ReactNode} from 'react';
import {tabs} from 'scenes/screens';
import {TabBar, tabNames} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const drawTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

export function Tabs(): ReactNode {
  // The feeds and the halls would hold up what a link names. So beneath one, a player's come second and a guest's wait.
  const signedIn = useDeferredValue(useMe() !== null, false);
  const wanted = useIsFocused() || signedIn;
  const [drawn, setDrawn] = useState(wanted);
  if (wanted && !drawn) {
    setDrawn(true);
  }
  return (
    drawn && (
      <Tab.Navigator tabBar={drawTabBar} screenOptions={{headerShown: false}}>
        {tabNames.map(name => (
          <Tab.Screen key={name} name={name} component={tabs[name].Scene} />
        ))}
      </Tab.Navigator>
    )
  );
}
