import {categories, gameNames, gamesOf, type FeedFilter} from '@steka/core';
import {Chip, ChipRow, type ChoiceProps} from 'components/Chip';
import {Row, Stack} from 'components/Layout';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useLocale, useT} from 'i18n';
import {CitySheet} from 'parts/CityPicker';
import {HallSheet} from 'parts/HallPicker';
import {useState, type ReactNode} from 'react';
import {chipNames, useChipLabels, type ChipName} from './useChipLabels';
import type {Filter} from './useDiscover';
import {useSavedSearch} from './useSavedSearch';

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
  filter: Filter;
  narrow: (chips: Pick<FeedFilter, ChipName>) => void;
}

export function FilterChips({filter, narrow}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const labelOf = useChipLabels(filter);
  const bookmark = useSavedSearch(filter);
  const [open, setOpen] = useState<ChipName>();
  const {discipline, cityId, game, hallId, category} = filter;
  const onClose = (): void => setOpen(undefined);
  return (
    <Row>
      <Stack grow>
        <ChipRow scroll label={t('play.discover.filters')}>
          {chipNames.map(name => (
            <Chip
              key={name}
              label={labelOf(name)}
              selected={Boolean(filter[name])}
              onPress={() => setOpen(name)}
            />
          ))}
        </ChipRow>
      </Stack>
      <Chip
        iconOnly
        icon={bookmark.saved ? 'bookmark-check' : 'bookmark'}
        label={t(
          `play.discover.${bookmark.saved ? 'removeSearch' : 'saveSearch'}`,
        )}
        selected={bookmark.saved}
        disabled={bookmark.disabled}
        onPress={bookmark.toggle}
      />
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
    </Row>
  );
}
