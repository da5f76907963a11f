import {categories, gameNames, gamesOf, type FeedFilter} from '@steka/core';
import type {ChoiceProps} from 'components/Chip';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useLocale, useT} from 'i18n';
import {CitySheet} from 'parts/CityPicker';
import {HallSheet} from 'parts/HallPicker';
import type {ReactNode} from 'react';
import type {ChipName} from './useChipLabels';
import type {Filter} from './useDiscover';

function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & {onClose: () => void}): ReactNode {
  return (
    <Sheet visible title={label} onClose={onClose}>
      {options.map(option => (
        <ListRow
          key={option.label}
          title={option.label}
          selected={option.value === value}
          onPress={() => {
            onChange(option.value);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}

interface Props {
  open: ChipName | undefined;
  filter: Filter;
  narrow: (chips: Pick<FeedFilter, ChipName>) => void;
  onClose: () => void;
}

/** The choices behind a chip. It must stand outside the feed: a list inside another list does not scroll. */
export function FilterSheet({open, filter, narrow, onClose}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {discipline, cityId, game, hallId, category} = filter;
  return (
    <>
      {open === 'cityId' && (
        <CitySheet
          value={cityId}
          onChange={id => narrow({cityId: id, hallId: undefined})}
          onClear={() => narrow({cityId: undefined, hallId: undefined})}
          onClose={onClose}
        />
      )}
      {open === 'hallId' && (
        <HallSheet
          cityId={cityId}
          value={hallId}
          onChange={id => narrow({hallId: id})}
          onClear={() => narrow({hallId: undefined})}
          onClose={onClose}
        />
      )}
      {open === 'game' && (
        <OptionSheet
          label={t('play.pick.game')}
          options={[
            {value: undefined, label: t('play.discover.allGames')},
            ...gamesOf(discipline).map(value => ({
              value,
              label: gameNames[locale][value],
            })),
          ]}
          value={game}
          onChange={value => narrow({game: value})}
          onClose={onClose}
        />
      )}
      {open === 'category' && (
        <OptionSheet
          label={t('play.discover.hostCategory')}
          options={[
            {value: undefined, label: t('play.discover.allCategories')},
            ...categories.map(value => ({
              value,
              label: t('common.category', {category: value}),
            })),
          ]}
          value={category}
          onChange={value => narrow({category: value})}
          onClose={onClose}
        />
      )}
    </>
  );
}
