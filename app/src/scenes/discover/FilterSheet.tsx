import {
  addDays,
  dayName,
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
import {HallSheet} from 'parts/HallPicker';
import type {ReactNode} from 'react';
import {CategorySheet} from './CategorySheet';
import type {ChipName} from './useChipLabels';
import type {Filter, Narrow} from './useDiscover';

function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
  children,
}: ChoiceProps<Value> & {
  onClose: () => void;
  children?: ReactNode;
}): ReactNode {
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
  const now = Date.now();
  const locale = useLocale();
  const today = toHallTime(now).date;
  const week = [0, 1, 2, 3, 4, 5, 6].map(offset => addDays(today, offset));
  const choose = (day: string | undefined): void =>
    narrow({date: day || undefined});
  return (
    <OptionSheet
      label={t('finding.chips.date')}
      options={[
        {value: undefined, label: t('finding.anyDay')},
        ...week.map(value => ({
          value,
          label: dayName(fromHallTime(value, '12:00'), now, locale),
        })),
      ]}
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
      {open === 'date' && <DaySheet {...{filter, narrow, onClose}} />}
      {open === 'category' && <CategorySheet {...{filter, narrow, onClose}} />}
    </>
  );
}
