import {useNavigation} from '@react-navigation/native';
import {
  useWriteForm,
  type FormOptions,
  type WriteForm,
  type WriteName,
} from '@steka/client';
import {useToast} from 'components/Toast';
import {
  get,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import {haptic} from 'services/haptics';
import {useLeaveGuard} from './useLeaveGuard';

interface TextBinding {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

interface ChoiceBinding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

export interface ApiForm<Values extends FieldValues> extends WriteForm<Values> {
  /** The props of a text field. */
  field: (field: Path<Values>) => TextBinding;
  /** The props of a picker, a switch or a row of chips. */
  choice: <Field extends Path<Values>>(
    field: Field,
  ) => ChoiceBinding<PathValue<Values, Field>>;
}

/** The client's form, bound to a scene and its fields. */
export function useApiForm<Name extends WriteName, Values extends FieldValues>(
  name: Name,
  options: FormOptions<Name, Values> & {
    /** Asks before changed text is left behind. A function says which values count as typed text. */
    guard?: boolean | ((values: Values) => boolean);
    /** In place of `onDone`: once the server has taken the form, says this and goes back. */
    sent?: string;
  },
): ApiForm<Values> {
  const {guard, sent} = options;
  const toast = useToast();
  const navigation = useNavigation();
  function leave(message: string): void {
    haptic('success');
    toast(message);
    navigation.goBack();
  }
  const form = useWriteForm(
    name,
    sent ? {...options, onDone: () => leave(sent)} : options,
  );
  const {values, saved} = form;
  const {isDirty} = form.form.formState;
  const typed = typeof guard === 'function' ? guard(values) : guard && isDirty;
  useLeaveGuard(Boolean(typed) && !saved, form.mayHaveArrived);

  return {
    ...form,
    field: field => ({
      value: get(values, field) ?? '',
      onChangeText: text =>
        form.change(field, text as PathValue<Values, never>),
      error: form.errorAt(field),
    }),
    choice: field => ({
      value: get(values, field),
      onChange: value => form.change(field, value),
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
