import type {ReactElement, ReactNode} from 'react';

export type Tone = 'red' | 'gold' | 'green' | 'grey';

export function StateBadge({
  tone,
  children,
}: {
  tone: Tone;
  children: ReactNode;
}): ReactElement {
  return <span className={`badge ${tone}`}>{children}</span>;
}
