import type {ReactNode} from 'react';

export interface DateTimeProps {
  mode: 'date' | 'time';
  label: string;
  /** Hall time, as YYYY-MM-DD or HH:mm. Empty until one is chosen. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last date on offer. */
  min?: string;
  max?: string;
  error?: string;
}

export interface PickerProps extends DateTimeProps {
  /** Drawn in place of the field's box and value. */
  face?: ReactNode;
}
