import {check, toHttpRequest, type Refusal} from '@steka/core';
import equal from 'fast-deep-equal';
import {useEffect, useRef, useState} from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
  type UseFormReturn,
} from 'react-hook-form';
import type {Answer, Input, WriteName} from './calls.ts';
import {canBeRedone} from './intent.ts';
import {endpointOf} from './request.ts';
import {useClientDispatch, useHost, useRefusalText} from './useClient.ts';
import {useWrite, type Write} from './useWrite.ts';
import {writes} from './writes.ts';

export interface FormOptions<
  Name extends WriteName,
  Values extends FieldValues,
> {
  /** A refusal is shown at a field only if the field is named here. */
  defaultValues: Values;
  /** Needed where the values are not yet the endpoint's input. */
  toInput?: (values: Values) => Input<Name>;
  /** A check beyond the endpoint's schema, such as one that needs the time. It also sees input that the schema refuses. */
  rule?: (input: Input<Name>, values: Values) => Refusal | null;
  /** A check of the values themselves. They are not made into input until it passes. */
  readable?: (values: Values) => Refusal[] | undefined;
  onDone?: (answer: Answer<Name>, input: Input<Name>) => void;
}

export interface WriteForm<Values extends FieldValues> extends Omit<
  Write<WriteName>,
  'run' | 'reset'
> {
  form: UseFormReturn<Values>;
  values: Values;
  /** Sets a field as the player would: its error follows. */
  change: <Field extends Path<Values>>(
    field: Field,
    value: PathValue<Values, Field>,
  ) => void;
  changeAll: (values: Partial<Values>) => void;
  errorAt: (field: Path<Values>) => string | undefined;
  /** A refusal that belongs to no field. */
  error: string | undefined;
  submit: () => void;
  /** The values on show are those that were saved. */
  saved: boolean;
}

/** Where a refusal goes that names no field of the form. */
const wholeForm = 'wholeForm';

/** A form for one write, checked by the same schema and rules as on the server. The app and the console bind its fields. */
export function useWriteForm<
  Name extends WriteName,
  Values extends FieldValues,
>(name: Name, options: FormOptions<Name, Values>): WriteForm<Values> {
  const {defaultValues, rule, onDone} = options;
  const toInput =
    options.toInput ?? ((values: Values) => values as unknown as Input<Name>);
  const dispatch = useClientDispatch();
  const textOf = useRefusalText();
  const endpoint = endpointOf(useHost(), name);
  const {run, reset, ...write} = useWrite(name, undefined, {form: true});
  const [done, setDone] = useState<[Answer<Name>, Input<Name>, Values]>();

  function placeOf({field}: Refusal): string {
    return field && get(defaultValues, field) !== undefined ? field : wholeForm;
  }

  function refusalsOf(values: Values): (Refusal | null | undefined)[] {
    const input = toInput(values);
    const {data} = toHttpRequest(endpoint, input);
    return [
      ...((endpoint.body && check(endpoint.body, data).refusals) ?? []),
      rule?.(input, values),
    ];
  }

  function resolver(values: Values): {
    values: Values;
    errors: FieldErrors<Values>;
  } {
    const refusals = options.readable?.(values) ?? refusalsOf(values);
    const errors = {};
    for (const refusal of refusals) {
      if (refusal && !get(errors, placeOf(refusal))) {
        const message = textOf(refusal);
        set(errors, placeOf(refusal), {type: refusal.code, message});
      }
    }
    return {values, errors};
  }

  const form = useForm<Values>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: resolver as never,
  });
  const values = form.watch();
  const {errors, isSubmitted} = form.formState;

  // After a render, so that a guard against leaving is down before `onDone` leaves.
  useEffect(() => {
    if (done) {
      dispatch(writes.actions.seen(name));
      onDone?.(done[0], done[1]);
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [done]);
  useEffect(
    () => () => {
      dispatch(writes.actions.formLeft(name));
    },
    [dispatch, name],
  );

  const lastTry = useRef<{input: Input<Name>; typed: string}>(undefined);
  async function send(input: Input<Name>): Promise<void> {
    lastTry.current = {input, typed: JSON.stringify(form.getValues())};
    const answer = await run(input);
    if (answer) {
      setDone([answer, input, form.getValues()]);
    }
  }

  // It is too late to change such a write, and its arrival may have closed the form. Repeating it gives its answer.
  const finishes =
    write.refusal?.code === 'arrivedAfterAll' &&
    !canBeRedone(name) &&
    lastTry.current?.typed === JSON.stringify(values);
  useEffect(() => {
    if (finishes && lastTry.current) {
      send(lastTry.current.input);
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [finishes]);

  function errorAt(field: string): string | undefined {
    const refused = write.refusal && placeOf(write.refusal) === field;
    const invalid = get(errors, field) as FieldError | undefined;
    return invalid?.message ?? (refused ? write.error : undefined);
  }

  const change: WriteForm<Values>['change'] = (field, value) => {
    form.setValue(field, value, {shouldDirty: true});
    reset();
    if (isSubmitted) {
      form.trigger();
    }
  };

  return {
    ...write,
    form,
    values,
    change,
    changeAll: changes =>
      Object.entries(changes).forEach(([field, value]) =>
        change(field as Path<Values>, value),
      ),
    errorAt,
    error: errorAt(wholeForm),
    submit: form.handleSubmit(checked => send(toInput(checked))),
    saved: done !== undefined && equal(done[2], values),
  };
}
