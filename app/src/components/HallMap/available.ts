import {Platform} from 'react-native';
import {buildSettings} from 'services/buildSettings';

/** Android's map ends the app if it is drawn without a key. */
export const mapAvailable =
  Platform.OS !== 'android' || buildSettings.hasAndroidMapKey;
