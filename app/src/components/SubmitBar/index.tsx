import {Button, ButtonRow} from 'components/Button';
import {Text} from 'components/Text';
import {useVoiceOver} from 'components/Text/useVoiceOver';
import type {ReactNode} from 'react';

interface Props {
  label: string;
  submit: () => void;
  busy: boolean;
  /** Why it cannot be sent yet. It disables the button. */
  blocked?: string;
  /** Why the last try failed. */
  error?: string;
  /** What sending will do. */
  hint?: string;
  /** A lesser button, for another way on. */
  beside?: ReactNode;
}

/** A form's hero button, with one line beside it. Spread the form on it. */
export function SubmitBar({
  label,
  submit,
  busy,
  blocked,
  error,
  hint,
  beside,
}: Props): ReactNode {
  const problem = busy ? undefined : (blocked ?? error);
  // An unfinished form is no fault, so only a failed try is red.
  const failed = problem && !blocked;
  const line = problem ?? hint;
  useVoiceOver(failed && problem);
  return (
    <>
      {line && (
        <Text
          role="status"
          aria-live="polite"
          variant="small"
          weight={problem ? 'bold' : 'medium'}
          tone={failed ? 'accentText' : problem ? 'text' : 'muted'}
          center
          maxScale={1.5}>
          {line}
        </Text>
      )}
      <ButtonRow>
        {beside}
        <Button
          variant="hero"
          label={label}
          onPress={submit}
          busy={busy}
          disabled={!!blocked}
        />
      </ButtonRow>
    </>
  );
}
