import type {ComponentProps, ReactElement} from 'react';

interface Props extends ComponentProps<'button'> {
  tone?: 'primary' | 'plain' | 'danger';
  /** Ignores presses but keeps the focus, which `disabled` would lose. */
  busy?: boolean;
}

export function Button({
  tone = 'plain',
  busy,
  onClick,
  ...rest
}: Props): ReactElement {
  return (
    <button
      type="button"
      className={`button ${tone}`}
      aria-disabled={busy}
      onClick={busy ? event => event.preventDefault() : onClick}
      {...rest}
    />
  );
}
