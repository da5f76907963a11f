import {useRead} from '@steka/client';
import {gameNames, hallName} from '@steka/core';
import {useCities} from 'data/cities';
import {useLocale, useT} from 'i18n';
import type {Filter} from './useDiscover';

export const chipNames = ['cityId', 'game', 'hallId', 'category'] as const;
export type ChipName = (typeof chipNames)[number];

/** A chip says what is chosen, or else what it chooses. */
export function useChipLabels({
  cityId,
  game,
  hallId,
  category,
}: Filter): (name: ChipName) => string {
  const t = useT();
  const locale = useLocale();
  const {cityName} = useCities();
  const hall = useRead('halls', {}).data?.items.find(({id}) => id === hallId);
  const chosen: Record<ChipName, string | undefined> = {
    cityId: cityName(cityId),
    game: game && gameNames[locale][game],
    hallId: hall && hallName(hall, locale),
    category: category && t('common.category', {category}),
  };
  return name => chosen[name] || t(`play.discover.chips.${name}`);
}
