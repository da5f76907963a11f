import {FieldError} from 'components/Field';
import {Section} from 'components/Section';
import type {ReactNode} from 'react';
import {ChipChoice, type ChoiceProps} from '.';

/** A row of chips under its label as a title. */
export function ChoiceSection<Value>({
  error,
  ...choice
}: ChoiceProps<Value> & {error?: string}): ReactNode {
  return (
    <Section title={choice.label}>
      <ChipChoice {...choice} />
      <FieldError text={error} />
    </Section>
  );
}
