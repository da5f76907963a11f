import {Button, ButtonRow} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactNode,
} from 'react';
import {Keyboard} from 'react-native';

export interface Question {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

type Ask = (question: Question) => Promise<boolean>;

const ConfirmContext = createContext<Ask>(() => Promise.resolve(false));

/** Asks in a sheet, and resolves to true if the player agrees. */
export function useConfirm(): Ask {
  return useContext(ConfirmContext);
}

export function ConfirmProvider({children}: {children: ReactNode}): ReactNode {
  const t = useT();
  // A second question waits its turn, so that it cannot take the answer meant for the first.
  const [[open, ...waiting], setAsked] = useState<
    (Question & {resolve: (agreed: boolean) => void})[]
  >([]);
  const ask = useCallback<Ask>(question => {
    Keyboard.dismiss();
    return new Promise(resolve =>
      setAsked(asked => [
        ...asked.filter(({title}) => title !== question.title),
        {...question, resolve},
      ]),
    );
  }, []);
  const answer = (agreed: boolean): void => {
    open?.resolve(agreed);
    setAsked(waiting);
  };
  return (
    <ConfirmContext value={ask}>
      {children}
      {open && (
        <Sheet
          key={open.title}
          overSheets
          title={open.title}
          onClose={() => answer(false)}
          footer={
            <ButtonRow>
              <Button
                online={false}
                label={open.cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
              />
              <Button
                variant={open.danger ? 'danger' : 'primary'}
                online={false}
                label={open.confirmLabel}
                onPress={() => answer(true)}
              />
            </ButtonRow>
          }>
          {!!open.text && <Text tone="muted">{open.text}</Text>}
        </Sheet>
      )}
    </ConfirmContext>
  );
}
