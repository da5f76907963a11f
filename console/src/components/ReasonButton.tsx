import type {WriteName} from '@steka/client';
import {use, type ReactElement} from 'react';
import {Button} from './Button.tsx';
import {AskReason, type Action} from './ReasonDialog.tsx';

/** A staff action that asks for its reason first. */
export function ReasonButton<N extends WriteName>({
  tone,
  ...action
}: Action<N> & {tone?: 'plain' | 'danger'}): ReactElement {
  const askReason = use(AskReason);
  return (
    <Button tone={tone} onClick={() => askReason(action)}>
      {action.label}
    </Button>
  );
}
