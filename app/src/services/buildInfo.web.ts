import {version} from '../../package.json';
import type {BuildInfo} from './types';

export const buildInfo: BuildInfo = {
  serverUrl: window.location.origin,
  appVersion: `web ${version}`,
};
