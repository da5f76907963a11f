import type {ReactNode} from 'react';

const fill = {position: 'absolute', inset: 0} as const;

export function HeroFill({colors}: {colors: string[]}): ReactNode {
  return (
    <div
      style={{...fill, background: `linear-gradient(135deg, ${colors.join()})`}}
    />
  );
}
