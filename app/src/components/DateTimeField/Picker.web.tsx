import type {ReactNode} from 'react';
import {typeStyle, useTheme} from 'theme';
import type {DateTimeProps} from './types';

export function Picker({
  mode,
  label,
  value,
  onChange,
  min,
  max,
  error,
}: DateTimeProps): ReactNode {
  const {scheme, colors, space, radius} = useTheme();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={!!error}
      value={value}
      min={min}
      max={max}
      onChange={event => onChange(event.target.value)}
      style={{
        ...typeStyle('body'),
        ...filling,
        padding: `${space.sm}px ${space.md}px`,
        border: `1px solid ${error ? colors.accentText : colors.outline}`,
        borderRadius: radius.md,
        background: colors.card,
        color: colors.text,
        colorScheme: scheme,
      }}
    />
  );
}

const filling = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: 48,
} as const;
