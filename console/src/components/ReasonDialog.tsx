import type {Answer, Input, WriteName} from '@steka/client';
import {
  createContext,
  use,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useLocation} from 'react-router';
import {useApiForm} from '../data/forms.ts';
import {useWords} from '../i18n/index.ts';
import {Button} from './Button.tsx';
import {Dialog} from './Dialog.tsx';
import {ErrorText, ReasonField} from './fields.tsx';

/** A staff action that needs a reason. */
interface Action<N extends WriteName = WriteName> {
  write: N;
  input: Omit<Input<N>, 'reason'>;
  label: string;
  title?: string;
  /** What will happen. */
  hint: string;
  onDone?(answer: Answer<N>): void;
}

const AskReason = createContext<
  <N extends WriteName>(action: Action<N>) => void
>(() => {});

function ReasonDialog({
  action: {write, input, label, title = label, hint, onDone},
  drafts,
  onClose,
}: {
  action: Action;
  drafts: Map<string, string>;
  onClose: () => void;
}): ReactElement {
  const {t} = useWords();
  const draftKey = JSON.stringify([write, input]);
  const {form, submit, busy, error, field} = useApiForm(write, {
    defaultValues: {reason: drafts.get(draftKey) ?? ''},
    toInput: values => ({...input, ...values}) as Input<WriteName>,
    onDone: answer => {
      drafts.delete(draftKey);
      onClose();
      onDone?.(answer);
    },
  });
  const cancel = (): void => {
    drafts.set(draftKey, form.getValues('reason'));
    onClose();
  };
  return (
    <Dialog title={title} onClose={cancel}>
      <form className="stack" onSubmit={submit} noValidate>
        <p>{hint}</p>
        <ReasonField {...field('reason')} />
        <ErrorText>{error}</ErrorText>
        <div className="row end">
          <Button onClick={cancel}>{t('common.cancel')}</Button>
          <Button type="submit" tone="primary" busy={busy}>
            {label}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}

/**
 * The dialog stands above the pages and keeps the action that it was opened with, since a colleague's
 * work can change or remove the button beneath it. A reason typed and cancelled is there on reopening.
 */
export function ReasonDialogs({children}: {children: ReactNode}): ReactElement {
  const [action, setAction] = useState<Action>();
  const [drafts] = useState(() => new Map<string, string>());
  const {pathname} = useLocation();
  useEffect(() => setAction(undefined), [pathname]);
  return (
    <AskReason value={asked => setAction(asked as unknown as Action)}>
      {children}
      {action && (
        <ReasonDialog
          action={action}
          drafts={drafts}
          onClose={() =>
            setAction(open => (open === action ? undefined : open))
          }
        />
      )}
    </AskReason>
  );
}

/** A staff action that asks for its reason first. */
export function ReasonButton<N extends WriteName>({
  tone,
  ...action
}: Action<N> & {tone?: 'plain' | 'danger'}): ReactElement {
  const askReason = use(AskReason);
  return (
    <Button tone={tone} onClick={() => askReason(action)}>
      {action.label}
    </Button>
  );
}
