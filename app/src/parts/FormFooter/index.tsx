import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import type {ReactNode} from 'react';

interface Props {
  form: {error: string | undefined; busy: boolean; submit: () => void};
  label: string;
  danger?: boolean;
}

/** A form's button, under any refusal that belongs to no field. */
export function FormFooter({form, label, danger}: Props): ReactNode {
  return (
    <>
      <Banner tone="error" text={form.error} />
      <Button
        variant={danger ? 'danger' : 'hero'}
        label={label}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
