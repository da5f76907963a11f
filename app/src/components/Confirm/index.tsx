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
  const [open, setOpen] = useState<
    (Question & {resolve: (agreed: boolean) => void}) | null
  >(null);
  const ask = useCallback<Ask>(question => {
    Keyboard.dismiss();
    return new Promise(resolve => setOpen({...question, resolve}));
  }, []);
  const answer = (agreed: boolean): void => {
    open?.resolve(agreed);
    setOpen(null);
  };
  return (
    <ConfirmContext value={ask}>
      {children}
      {open && (
        <Sheet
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
