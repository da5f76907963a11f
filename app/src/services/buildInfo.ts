import {Platform} from 'react-native';
import {getBuildNumber, getVersion} from 'react-native-device-info';
import {buildSettings} from './buildSettings';
import type {BuildInfo} from './types';

export const buildInfo: BuildInfo = {
  serverUrl: buildSettings.serverUrl,
  appVersion: `${Platform.OS} ${getVersion()} (${getBuildNumber()})`,
};
