import {
  api,
  check,
  refusalMessage,
  toHttpRequest,
  type Endpoint,
  type Refusal,
} from '@steka/core';
import {useRef, useState, type FormEventHandler} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type RegisterOptions,
  type UseFormRegisterReturn,
  type UseFormReturn,
} from 'react-hook-form';
import {useRefusalText, useWrite} from './hooks.ts';
import type {Answer, Input, WriteName} from './server.ts';
import {usePreferences} from './store.ts';

interface Options<N extends WriteName, Values extends FieldValues> {
  defaultValues: Values;
  /** The call's input. A refusal shows at the form's field of the same name. */
  toInput: (values: Values) => Input<N>;
  /** A rule of core's that the schema cannot apply by itself. */
  rule?: (values: Values) => Refusal | null;
  onDone: (answer: Answer<N>) => void;
}

export interface ApiForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: FormEventHandler;
  busy: boolean;
  /** A refusal that belongs to no field. */
  error: string | undefined;
  /** For a `LeaveGuard`. */
  unsaved: () => boolean;
  /** Spread it on a `TextField`, `TextArea` or `Select`. */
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

/** A form that sends one write, checked first by the same schema as on the server. */
export function useApiForm<N extends WriteName, Values extends FieldValues>(
  name: N,
  {defaultValues, toInput, rule, onDone}: Options<N, Values>,
): ApiForm<Values> {
  const {locale} = usePreferences();
  const write = useWrite(name);
  const [unplaced, setUnplaced] = useState<Refusal>();
  const form = useForm({defaultValues: defaultValues as DefaultValues<Values>});
  const {formState} = form;
  const {isDirty} = formState;
  const sent = useRef('');
  const shown = new Set<string>();

  function show(refusal: Refusal, index = 0): void {
    if (refusal.field && shown.has(refusal.field)) {
      form.setError(
        refusal.field as Path<Values>,
        {message: refusalMessage(refusal, locale)},
        {shouldFocus: index === 0},
      );
    } else {
      setUnplaced(refusal);
    }
  }

  async function send(values: Values): Promise<void> {
    setUnplaced(undefined);
    const endpoint: Endpoint = api[name];
    const input = toInput(values);
    const refusals =
      (endpoint.body &&
        check(endpoint.body, toHttpRequest(endpoint, input).data).refusals) ??
      [rule?.(values) ?? []].flat();
    if (refusals.length > 0) {
      refusals.forEach(show);
      return;
    }
    const {data, error} = await write.run(input);
    if (error) {
      show(error);
    } else {
      sent.current = JSON.stringify(form.getValues());
      onDone(data as Answer<N>);
    }
  }

  return {
    form,
    submit: form.handleSubmit(send),
    busy: write.busy,
    error: useRefusalText(unplaced),
    unsaved: () => isDirty && sent.current !== JSON.stringify(form.getValues()),
    field: (fieldName, options) => {
      shown.add(fieldName);
      return {
        ...form.register(fieldName, options),
        error: form.getFieldState(fieldName, formState).error?.message,
      };
    },
  };
}
