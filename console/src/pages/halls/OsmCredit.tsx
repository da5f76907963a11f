import {dataCredits, osmCopyrightUrl} from '@steka/core';
import type {ReactNode} from 'react';
import {usePreferences} from '../../data/store.ts';

/** The address is written out, because the poster is read on paper. */
export function OsmCredit({shown}: {shown: boolean}): ReactNode {
  const {locale} = usePreferences();
  return (
    shown && (
      <p className="small">
        {dataCredits[locale].osm}:{' '}
        <a href={osmCopyrightUrl} target="_blank" rel="noreferrer">
          {osmCopyrightUrl}
        </a>
      </p>
    )
  );
}
