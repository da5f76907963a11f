import {jest} from '@jest/globals';
import {NativeModules} from 'react-native';
import {leaveOutWhatHermesLacks} from './hermes';
import {phone} from './phone';

Object.assign(NativeModules, phone);
// React Native sets this as it starts. Without it, React Navigation behaves as on a server and updates its callbacks late.
Object.defineProperty(globalThis, 'navigator', {
  value: {product: 'ReactNative'},
  configurable: true,
});

jest.mock('@sentry/react-native', () => ({
  init: jest.fn(),
  captureException: jest.fn(),
}));
jest.mock('react-native-gesture-handler', () => ({
  GestureHandlerRootView:
    jest.requireActual<typeof import('react-native')>('react-native').View,
}));
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{default: object}>(
      'react-native-safe-area-context/jest/mock',
    ).default,
);

leaveOutWhatHermesLacks(globalThis);
