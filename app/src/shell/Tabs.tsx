import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {TabParams} from 'navigation/routes';
import type {ReactNode} from 'react';
import {tabs} from 'scenes/screens';
import {TabBar, tabNames} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const drawTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{headerShown: false}}>
      {tabNames.map(name => (
        <Tab.Screen key={name} name={name} component={tabs[name].Scene} />
      ))}
    </Tab.Navigator>
  );
}
