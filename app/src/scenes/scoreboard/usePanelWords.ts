import {useT} from 'i18n';
import type {scoreboard} from 'i18n/en/scoreboard';
import {useMemo} from 'react';

/** Looked up once for each language, and not at every tap. */
export function usePanelWords(): typeof scoreboard.panel {
  const t = useT();
  return useMemo(() => t('scoreboard.panel', {returnObjects: true}), [t]);
}
