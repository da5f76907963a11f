import {Button, type ButtonProps} from 'components/Button';
import {useConfirm} from 'components/Confirm';
import {useWriteWithToast} from 'parts/SeatActions/useWriteWithToast';
import type {ReactNode} from 'react';

interface Props extends Pick<ButtonProps, 'label' | 'variant'> {
  id: string;
  write:
    'withdrawResult' | 'withdrawDispute' | 'withdrawNoShow' | 'cancelMatch';
  question: {title: string; text: string; confirmLabel: string};
}

/** A button that undoes a report, after asking. */
export function TakeBack({id, write, question, ...button}: Props): ReactNode {
  const ask = useConfirm();
  const {run, busy} = useWriteWithToast(write);

  async function askFirst(): Promise<void> {
    if (await ask({...question, danger: true})) {
      run({id});
    }
  }

  return <Button {...button} busy={busy} onPress={askFirst} />;
}
