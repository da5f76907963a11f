import {Button, type ButtonProps} from 'components/Button';
import {useConfirm} from 'components/Confirm';
import {useToldWrite} from 'parts/SeatActions/useToldWrite';
import type {ReactNode} from 'react';

interface Props extends Pick<ButtonProps, 'label' | 'variant'> {
  id: string;
  write: 'withdrawResult' | 'withdrawNoShow' | 'cancelMatch';
  question: {title: string; text: string; confirmLabel: string};
}

/** A button that undoes a report, after asking. */
export function TakeBack({id, write, question, ...button}: Props): ReactNode {
  const ask = useConfirm();
  const {run, busy} = useToldWrite(write);

  async function askFirst(): Promise<void> {
    if (await ask({...question, danger: true})) {
      run({id});
    }
  }

  return <Button {...button} busy={busy} onPress={askFirst} />;
}
