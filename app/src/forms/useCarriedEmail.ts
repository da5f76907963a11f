import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

/** Not a scene's parameter, which would stand in the browser's address and history. */
let carried = '';

export function forgetCarriedEmail(): void {
  carried = '';
}

/** Gives a form the email that was typed last in another one that uses this. */
export function useCarriedEmail({
  value,
  onChangeText,
}: {
  value: string;
  onChangeText: (email: string) => void;
}): void {
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && carried && carried !== value) {
      onChangeText(carried);
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [focused]);
  useEffect(() => {
    carried = value;
  }, [value]);
}
