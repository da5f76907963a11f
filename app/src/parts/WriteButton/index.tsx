import type {Input, WriteName} from '@steka/client';
import {Button, type ButtonProps} from 'components/Button';
import {useConfirm, type Question} from 'components/Confirm';
import type {ReactNode} from 'react';
import {useWriteWithToast} from './useWriteWithToast';

interface Props<Name extends WriteName> extends Pick<
  ButtonProps,
  'label' | 'variant' | 'icon'
> {
  write: Name;
  input: Input<Name>;
  /** The toast once it is done. */
  done?: string;
  /** Asked first, where it takes something back. */
  question?: Question;
}

/** A button that sends one write, and tells its outcome in a toast. */
export function WriteButton<Name extends WriteName>({
  write,
  input,
  done,
  question,
  ...button
}: Props<Name>): ReactNode {
  const confirm = useConfirm();
  const {run, busy, disabled} = useWriteWithToast(write, done);
  async function send(): Promise<void> {
    if (!question || (await confirm({...question, danger: true}))) {
      await run(input);
    }
  }
  // The question itself catches a stray tap.
  return (
    <Button
      {...button}
      busy={busy}
      disabled={disabled && !question}
      onPress={send}
    />
  );
}
