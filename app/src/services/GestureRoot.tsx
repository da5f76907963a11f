import type {PropsWithChildren, ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

export function GestureRoot({children}: PropsWithChildren): ReactElement {
  return <GestureHandlerRootView>{children}</GestureHandlerRootView>;
}
