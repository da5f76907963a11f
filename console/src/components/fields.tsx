import {
  useId,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';

interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

interface Wiring {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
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

function Field({
  label,
  hint,
  error,
  render,
}: Labelled & {render: (wiring: Wiring) => ReactNode}): ReactElement {
  const id = useId();
  const notes = `${id}-notes`;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {render({id, 'aria-invalid': !!error, 'aria-describedby': notes})}
      <div id={notes}>
        <ErrorText>{error}</ErrorText>
        {hint && <p className="muted small">{hint}</p>}
      </div>
    </div>
  );
}

export function TextField({
  label,
  hint,
  error,
  ...rest
}: Labelled & ComponentProps<'input'>): ReactElement {
  return (
    <Field
      {...{label, hint, error}}
      render={wiring => <input {...wiring} {...rest} />}
    />
  );
}

export function TextArea({
  label,
  hint,
  error,
  ...rest
}: Labelled & ComponentProps<'textarea'>): ReactElement {
  return (
    <Field
      {...{label, hint, error}}
      render={wiring => <textarea rows={3} {...wiring} {...rest} />}
    />
  );
}

export function Select({
  label,
  hint,
  error,
  ...rest
}: Labelled & ComponentProps<'select'>): ReactElement {
  return (
    <Field
      {...{label, hint, error}}
      render={wiring => <select {...wiring} {...rest} />}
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
