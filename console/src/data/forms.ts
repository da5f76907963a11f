import {
  useWriteForm,
  type FormOptions,
  type WriteForm,
  type WriteName,
} from '@steka/client';
import {useRef, type FormEventHandler} from 'react';
import type {
  FieldValues,
  Path,
  RegisterOptions,
  UseFormRegisterReturn,
} from 'react-hook-form';

export interface ApiForm<Values extends FieldValues> extends Omit<
  WriteForm<Values>,
  'submit'
> {
  submit: FormEventHandler;
  /** For a `LeaveGuard`. */
  unsaved: () => boolean;
  /** Spread it on a `TextField`, `ReasonField` or `Select`. */
  field: (
    name: Path<Values>,
    options?: RegisterOptions<Values>,
  ) => UseFormRegisterReturn & {error?: string};
}

/** For a number field that may be left empty. */
export const asNumber = {
  setValueAs: (typed: unknown): number | null =>
    typed === '' || typed === null ? null : Number(typed),
};

/** The client's form, bound to a page's inputs. */
export function useApiForm<Name extends WriteName, Values extends FieldValues>(
  name: Name,
  options: FormOptions<Name, Values>,
): ApiForm<Values> {
  const writeForm = useWriteForm(name, options);
  const {form, submit, errorAt, saved} = writeForm;
  // The guard may ask before it has been given this render's answer.
  const unsaved = useRef(false);
  unsaved.current = form.formState.isDirty && !saved;
  return {
    ...writeForm,
    submit(event) {
      event.preventDefault();
      submit();
    },
    unsaved: () => unsaved.current,
    field: (field, fieldOptions) => ({
      ...form.register(field, fieldOptions),
      error: errorAt(field),
    }),
  };
}
