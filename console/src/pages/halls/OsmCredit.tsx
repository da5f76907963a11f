import {dataCredits} from '@steka/core';
import type {ReactNode} from 'react';
import {usePreferences} from '../../data/store.ts';

export function OsmCredit({shown}: {shown: boolean}): ReactNode {
  const {locale} = usePreferences();
  return shown && <p className="muted small">{dataCredits[locale].osm}</p>;
}
