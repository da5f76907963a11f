import NetInfo from '@react-native-community/netinfo';
import type {WatchNetwork} from './types';

// The library's own probe would call a third party every minute.
NetInfo.configure({reachabilityShouldRun: () => false});

export const watchNetwork: WatchNetwork = listener =>
  NetInfo.addEventListener(({isConnected}) => listener(isConnected !== false));
