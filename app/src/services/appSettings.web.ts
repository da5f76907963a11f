import type {OpenAppSettings} from './types';

export const openAppSettings: OpenAppSettings = null;
