import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useApiForm} from '../data/forms.ts';
import type {Answer, Input, WriteName} from '../data/server.ts';
import {Button} from './Button.tsx';
import {Dialog, DialogButtons} from './Dialog.tsx';
import {ErrorText, TextArea} from './fields.tsx';

interface Props<N extends WriteName> {
  write: N;
  input: Omit<Input<N>, 'reason'>;
  label: string;
  title?: string;
  /** What will happen. */
  hint: string;
  tone?: 'plain' | 'danger';
  onDone?: (answer: Answer<N>) => void;
}

/** A staff action that asks for its reason first. A reason typed and cancelled is still there on reopening. */
export function ReasonButton<N extends WriteName>({
  write,
  input,
  label,
  title = label,
  hint,
  tone,
  onDone,
}: Props<N>): ReactElement {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const {form, submit, busy, error, field} = useApiForm(write, {
    defaultValues: {reason: ''},
    toInput: values => ({...input, ...values}) as unknown as Input<N>,
    onDone: answer => {
      close();
      form.reset();
      onDone?.(answer);
    },
  });
  return (
    <>
      <Button tone={tone} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {open && (
        <Dialog title={title} onClose={close}>
          <form className="stack" onSubmit={submit} noValidate>
            <p>{hint}</p>
            <TextArea
              label={t('common.reason')}
              hint={t('common.reasonHint')}
              {...field('reason')}
            />
            <ErrorText>{error}</ErrorText>
            <DialogButtons label={label} busy={busy} onCancel={close} />
          </form>
        </Dialog>
      )}
    </>
  );
}
