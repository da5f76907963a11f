import {disciplines, type Discipline} from '@steka/core';
import {useAppSelector} from 'data/hooks';
import {useMyCard} from './useMyCard';

/** What the player looks for in Discover, unless they have only ever played the other. */
export function useUsualDiscipline(): Discipline {
  const browsed = useAppSelector(state => state.settings.discipline);
  const stats = useMyCard().data?.stats;
  return (
    [browsed, ...disciplines].find(each => stats?.[each].played) ?? browsed
  );
}
