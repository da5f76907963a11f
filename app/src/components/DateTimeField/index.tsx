import {ChipFace} from 'components/Chip';
import {FieldError} from 'components/Field';
import {Stack} from 'components/Layout';
import {Hint} from 'components/Text';
import type {ReactNode} from 'react';
import {Picker} from './Picker';
import type {DateTimeProps} from './types';

export function DateTimeField(props: DateTimeProps): ReactNode {
  return (
    <Stack gap="xs">
      <Hint aria-hidden>{props.label}</Hint>
      <Picker {...props} />
      <FieldError text={props.error} />
    </Stack>
  );
}

/** Opens the same picker from a row of chips, where another chip shows the value. */
export function DateTimeChip(props: DateTimeProps): ReactNode {
  const icon = props.mode === 'date' ? 'calendar' : 'clock';
  return (
    <Picker {...props} face={<ChipFace icon={icon} label={props.label} />} />
  );
}
