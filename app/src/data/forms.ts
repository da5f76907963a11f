import {useNavigation} from '@react-navigation/native';
import {
  appApi,
  check,
  refusalMessage,
  type Endpoint,
  type Refusal,
} from '@steka/core';
import {useLeaveGuard} from 'navigation/useLeaveGuard';
import {useEffect, useState} from 'react';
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
import type {Answer, Input, WriteName} from './endpoints';
import {useSettings} from './settings';
import {useWrite} from './writes';

interface FormOptions<Name extends WriteName, Values extends FieldValues> {
  /** A refusal is shown at a field only if the field is named here. */
  defaultValues: Values;
  /** Needed where the values are not yet the endpoint's input. */
  toInput?: (values: Values) => Input<Name>;
  /** A check beyond the endpoint's schema, such as one that needs the time. It also sees input that the schema refuses. */
  rule?: (input: Input<Name>) => Refusal | null;
  onDone: (answer: Answer<Name>, input: Input<Name>) => void;
  /** Asks before changed text is left behind. A function says which values count as typed text. */
  guard?: boolean | ((values: Values) => boolean);
}

interface TextBinding {
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

export interface ApiForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  values: Values;
  /** Sets a field as the player would: its error follows. */
  change: <Field extends Path<Values>>(
    field: Field,
    value: PathValue<Values, Field>,
  ) => void;
  /** The props of a text field. */
  field: (field: Path<Values>) => TextBinding;
  errorAt: (field: Path<Values>) => string | undefined;
  /** A refusal that belongs to no field. */
  error: string | undefined;
  submit: () => void;
  busy: boolean;
  disabled: boolean;
}

/** Where a refusal goes that names no field of the form. */
const wholeForm = 'wholeForm';

/** A form for one write, checked by the same schema and rules as on the server. */
export function useApiForm<Name extends WriteName, Values extends FieldValues>(
  name: Name,
  options: FormOptions<Name, Values>,
): ApiForm<Values> {
  const {defaultValues, rule, onDone, guard} = options;
  const toInput =
    options.toInput ?? ((values: Values) => values as unknown as Input<Name>);
  const {locale} = useSettings();
  const navigation = useNavigation();
  const write = useWrite(name);
  const [done, setDone] = useState<[Answer<Name>, Input<Name>]>();

  function placeOf({field}: Refusal): string {
    return field && get(defaultValues, field) !== undefined ? field : wholeForm;
  }

  function resolver(values: Values): {
    values: Values;
    errors: FieldErrors<Values>;
  } {
    const input = toInput(values);
    const {body}: Endpoint = appApi[name];
    const refusals = [
      ...((body && check(body, input).refusals) ?? []),
      rule?.(input),
    ];
    const errors = {};
    for (const refusal of refusals) {
      if (refusal && !get(errors, placeOf(refusal))) {
        const message = refusalMessage(refusal, locale);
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
  const {errors, isDirty, isSubmitted} = form.formState;

  const typed = typeof guard === 'function' ? guard(values) : guard && isDirty;
  useLeaveGuard(Boolean(typed) && !done);

  // After a render, so that the guard is down before `onDone` leaves the scene.
  useEffect(() => {
    if (done) {
      onDone(...done);
    }
    // eslint-disable-next-line react-hooks/exhaustive-deps
  }, [done]);

  function errorAt(field: string): string | undefined {
    const refused = write.refusal && placeOf(write.refusal) === field;
    const found = get(errors, field) as FieldError | undefined;
    return found?.message ?? (refused ? write.error : undefined);
  }

  const change: ApiForm<Values>['change'] = (field, value) => {
    form.setValue(field, value, {shouldDirty: true});
    write.reset();
    if (isSubmitted) {
      form.trigger();
    }
  };

  const send = form.handleSubmit(async checked => {
    const input = toInput(checked);
    const answer = await write.run(input);
    if (answer) {
      setDone([answer, input]);
    }
  });

  return {
    form,
    values,
    change,
    field: field => ({
      value: get(values, field) ?? '',
      onChangeText: text => change(field, text as PathValue<Values, never>),
      error: errorAt(field),
    }),
    errorAt,
    error: errorAt(wholeForm),
    submit() {
      // A form that is sliding away after its save can still be tapped.
      if (navigation.isFocused()) {
        send();
      }
    },
    busy: write.busy,
    disabled: write.disabled,
  };
}
