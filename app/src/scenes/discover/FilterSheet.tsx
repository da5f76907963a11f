import {
  addDays,
  days,
  fromHallTime,
  gameNames,
  gamesOf,
  toHallTime,
  windows,
} from '@steka/core';
import type {ChoiceProps} from 'components/Chip';
import {DateTimeField} from 'components/DateTimeField';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useLocale, useT} from 'i18n';
import {CitySheet} from 'parts/CityPicker';
import {useDates} from 'parts/Dates';
import {HallSheet} from 'parts/HallPicker';
import type {ReactNode} from 'react';
import {CategorySheet} from './CategorySheet';
import type {ChipName} from './useChipLabels';
import type {Filter, Narrow} from './useDiscover';

function OptionSheet<Value>({
  label,
  options,
  labelOf = String,
  value,
  onChange,
  onClose,
  children,
}: ChoiceProps<Value> & {onClose: () => void}): ReactNode {
  return (
    <Sheet title={label} onClose={onClose}>
      {options.map(option => (
        <ListRow
          key={String(option)}
          title={labelOf(option)}
          selected={option === value}
          onPress={() => {
            onChange(option);
            onClose();
          }}
        />
      ))}
      {children}
    </Sheet>
  );
}

interface Props {
  open: ChipName | undefined;
  filter: Filter;
  narrow: Narrow;
  onClose: () => void;
}

function DaySheet({
  filter: {date},
  narrow,
  onClose,
}: Omit<Props, 'open'>): ReactNode {
  const t = useT();
  const {now, dayOf} = useDates();
  const today = toHallTime(now).date;
  const week = [0, 1, 2, 3, 4, 5, 6].map(offset => addDays(today, offset));
  const choose = (day: string | undefined): void =>
    narrow({date: day || undefined});
  return (
    <OptionSheet
      label={t('finding.chips.date')}
      options={[undefined, ...week]}
      labelOf={day =>
        day ? dayOf(fromHallTime(day, '12:00')) : t('finding.anyDay')
      }
      value={date}
      onChange={choose}
      onClose={onClose}>
      <DateTimeField
        mode="date"
        label={t('times.otherDay')}
        value={date && !week.includes(date) ? date : ''}
        min={today}
        max={addDays(today, windows.latestStart / days(1))}
        onChange={choose}
      />
    </OptionSheet>
  );
}

/** The choices behind a chip. It must stand outside the feed: a list inside another list does not scroll. */
export function FilterSheet({open, filter, narrow, onClose}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {discipline, cityId, game, hallId} = filter;
  return (
    <>
      {open === 'cityId' && (
        <CitySheet
          value={cityId}
          onChange={id => narrow({cityId: id})}
          onClear={() => narrow({cityId: undefined})}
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
          options={[undefined, ...gamesOf(discipline)]}
          labelOf={each =>
            each ? gameNames[locale][each] : t('play.discover.allGames')
          }
          value={game}
          onChange={value => narrow({game: value})}
          onClose={onClose}
        />
      )}
      {open === 'date' && <DaySheet {...{filter, narrow, onClose}} />}
      {open === 'category' && <CategorySheet {...{filter, narrow, onClose}} />}
    </>
  );
}
