import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type {ReactNode} from 'react';
import type {TabParams} from './routes';
import {scenes} from './scenes';
import {TabBar, tabNames} from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

const drawTabBar = (props: BottomTabBarProps): ReactNode => (
  <TabBar {...props} />
);

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator tabBar={drawTabBar} screenOptions={{headerShown: false}}>
      {tabNames.map(name => (
        <Tab.Screen key={name} name={name} component={scenes[name]} />
      ))}
    </Tab.Navigator>
  );
}
