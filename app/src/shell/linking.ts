import type {LinkingOptions} from '@react-navigation/native';
import {appScheme} from '@steka/core';
import type {StackParams, StackRoute} from 'navigation/routes';
import {screens, tabs} from 'scenes/screens';
import {buildInfo} from 'services/buildInfo';

export const stackRoutes = Object.keys(screens) as StackRoute[];

const pathsOf = (
  list: Record<string, {path: string}>,
): Record<string, string> =>
  Object.fromEntries(
    Object.entries(list).map(([name, {path}]) => [name, path]),
  );

export const linking: LinkingOptions<StackParams> = {
  prefixes: [appScheme, buildInfo.serverUrl],
  config: {
    // Puts the tabs beneath whatever a link opens, so Back leads into the app.
    initialRouteName: 'Tabs',
    screens: {Tabs: {screens: pathsOf(tabs)}, ...pathsOf(screens)},
  },
};
