import {gameNames, hallName, orderedRange, rangeName} from '@steka/core';
import {useCities} from 'data/cities';
import {useLocale, useT} from 'i18n';
import {useDates} from 'parts/Dates';
import {useHall} from 'parts/HallPicker/useHall';
import type {Filter} from './useDiscover';

export const chipNames = [
  'cityId',
  'date',
  'game',
  'hallId',
  'category',
] as const;
export type ChipName = (typeof chipNames)[number];

/** A chip says what is chosen, or else what it chooses. */
export function useChipLabels(
  filter: Filter,
): (name: ChipName) => {label: string; selected: boolean} {
  const t = useT();
  const {shortDayOf} = useDates();
  const locale = useLocale();
  const {cityName} = useCities();
  const {cityId, date, game, hallId, catMin, catMax} = filter;
  const hall = useHall(hallId);
  const chosen: Record<ChipName, string | undefined> = {
    cityId: cityName(cityId),
    date: date && shortDayOf(date),
    game: game && gameNames[locale][game],
    hallId: hall && hallName(hall, locale),
    category:
      catMin &&
      t('common.category', {category: rangeName(orderedRange(catMin, catMax))}),
  };
  return name => ({
    label: chosen[name] || t(`finding.chips.${name}`),
    selected: Boolean(filter[name === 'category' ? 'catMin' : name]),
  });
}
