import {openState, type Instant, type OpeningHours} from '@steka/core';
import {Pill} from 'components/Pill';
import {useT} from 'i18n';
import type {ReactNode} from 'react';

/** Says nothing of a hall whose hours are unknown. */
export function OpenPill({
  hours,
  now,
}: {
  hours: OpeningHours[];
  now: Instant;
}): ReactNode {
  const t = useT();
  const state = openState(hours, now);
  return (
    state !== 'unknown' && (
      <Pill
        tone={state === 'open' ? 'win' : 'plain'}
        label={t(`venues.${state}`)}
      />
    )
  );
}
