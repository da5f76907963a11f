import {Button} from 'components/Button';
import {Text} from 'components/Text';
import type {ReactNode} from 'react';

interface Props {
  label: string;
  onPress: () => void;
  busy: boolean;
  /** Why it cannot be sent yet. It disables the button. */
  blocked?: string;
  /** Why the last try failed. */
  error?: string;
  /** What sending will do. */
  hint?: string;
}

/** A form's hero button, with one line beside it. */
export function SubmitBar({
  label,
  onPress,
  busy,
  blocked,
  error,
  hint,
}: Props): ReactNode {
  const problem = busy ? undefined : (blocked ?? error);
  const line = problem ?? hint;
  return (
    <>
      {line && (
        <Text
          role="status"
          aria-live="polite"
          variant="small"
          weight={problem ? 'bold' : 'medium'}
          tone={problem ? 'accentText' : 'muted'}
          center
          maxScale={1.5}>
          {line}
        </Text>
      )}
      <Button
        variant="hero"
        label={label}
        onPress={onPress}
        busy={busy}
        disabled={!!blocked}
      />
    </>
  );
}
