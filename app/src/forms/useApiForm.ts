import {useNavigation} from '@react-navigation/native';
import {
  useWriteForm,
  type FormOptions,
  type WriteForm,
  type WriteName,
} from '@steka/client';
import {
  get,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import {useLeaveGuard} from './useLeaveGuard';

interface TextBinding {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

export interface ApiForm<Values extends FieldValues> extends WriteForm<Values> {
  /** The props of a text field. */
  field: (field: Path<Values>) => TextBinding;
}

/** The client's form, bound to a scene and its text fields. */
export function useApiForm<Name extends WriteName, Values extends FieldValues>(
  name: Name,
  options: FormOptions<Name, Values> & {
    /** Asks before changed text is left behind. A function says which values count as typed text. */
    guard?: boolean | ((values: Values) => boolean);
  },
): ApiForm<Values> {
  const {guard} = options;
  const navigation = useNavigation();
  const form = useWriteForm(name, options);
  const {values, saved} = form;
  const {isDirty} = form.form.formState;
  const typed = typeof guard === 'function' ? guard(values) : guard && isDirty;
  useLeaveGuard(Boolean(typed) && !saved);

  return {
    ...form,
    field: field => ({
      value: get(values, field) ?? '',
      onChangeText: text =>
        form.change(field, text as PathValue<Values, never>),
      error: form.errorAt(field),
    }),
    submit() {
      // A form that is sliding away after its save can still be tapped.
      if (navigation.isFocused()) {
        form.submit();
      }
    },
  };
}
