import {StateView} from 'components/StateView';
import type {ComponentProps, ReactNode} from 'react';
import {Screen} from '.';

/** Stands in for a scene whose subject is loading, has failed or is gone. */
export function StateScreen({
  title,
  ...state
}: ComponentProps<typeof StateView> & {title: string}): ReactNode {
  return (
    <Screen title={title}>
      <StateView {...state} />
    </Screen>
  );
}
