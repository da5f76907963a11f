import {dataCredits, osmCopyrightUrl} from '@steka/core';
import type {ReactNode} from 'react';
import {useWords} from '../../i18n/index.ts';

/** The address is written out, because the poster is read on paper. */
export function OsmCredit({shown}: {shown: boolean}): ReactNode {
  const {locale} = useWords();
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
