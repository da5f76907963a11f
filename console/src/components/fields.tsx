import {
  useId,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  type ElementType,
} from 'react';
import {useWords} from '../i18n/index.ts';

interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

export function ErrorText({children}: {children?: string}): ReactNode {
  return (
    children && (
      <p className="error" role="alert">
        {children}
      </p>
    )
  );
}

/** Puts a label over a control, and its error and hint under it. */
function labelled<Tag extends 'input' | 'textarea' | 'select'>(
  tag: Tag,
): (props: Labelled & ComponentProps<Tag>) => ReactElement {
  const Control = tag as ElementType;
  return function Field({label, hint, error, ...control}) {
    const id = useId();
    const notes = `${id}-notes`;
    return (
      <div className="field">
        <label htmlFor={id}>{label}</label>
        <Control
          id={id}
          aria-invalid={!!error}
          aria-describedby={notes}
          {...control}
        />
        <div id={notes}>
          <ErrorText>{error}</ErrorText>
          {hint && <p className="muted small">{hint}</p>}
        </div>
      </div>
    );
  };
}

export const TextField = labelled('input');
export const Select = labelled('select');
const TextArea = labelled('textarea');

/** Every staff action asks why. */
export function ReasonField(
  props: Partial<Labelled> & ComponentProps<'textarea'>,
): ReactElement {
  const {t} = useWords();
  return (
    <TextArea
      rows={3}
      label={t('common.reason')}
      hint={t('common.reasonHint')}
      {...props}
    />
  );
}

/** A radio button or a checkbox. Its group shows the error. */
export function Choice({
  label,
  hint,
  ...rest
}: Omit<Labelled, 'error'> & ComponentProps<'input'>): ReactElement {
  return (
    <label className="choice">
      <input {...rest} />
      <span>
        <strong>{label}</strong>
        {hint && <span className="muted small block">{hint}</span>}
      </span>
    </label>
  );
}
