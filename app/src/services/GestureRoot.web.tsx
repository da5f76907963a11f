import type {PropsWithChildren, ReactNode} from 'react';

/** The browser has gestures of its own, which keeps the library out of the page. */
export function GestureRoot({children}: PropsWithChildren): ReactNode {
  return children;
}
