import {
  amenityNames,
  hallColumnNames,
  hoursOn,
  linkKindNames,
  toHallTime,
  weekdayNames,
  weekFromMonday,
  type Hall,
  type Instant,
} from '@steka/core';
import {Row} from 'components/Layout';
import {ListRow} from 'components/ListRow';
import {Pill} from 'components/Pill';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';

function Fact({
  name,
  value,
  marked,
}: {
  name: string;
  value: string | null;
  marked?: boolean;
}): ReactNode {
  const t = useT();
  return (
    <Row accessible wrap spread>
      <Text tone={marked ? 'gold' : 'muted'}>{name}</Text>
      <Text
        weight={value === null ? 'medium' : 'bold'}
        tone={value === null ? 'muted' : marked ? 'gold' : 'text'}>
        {value ?? t('venues.hall.unknown')}
      </Text>
    </Row>
  );
}

interface Props {
  hall: Hall;
  now: Instant;
  onLink: (url: string) => void;
}

export function Facts({hall, now, onLink}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const names = hallColumnNames[locale];
  const tables = (count: number | null): string | null =>
    count === 0 ? t('venues.hall.none') : (count?.toString() ?? null);
  const periods = (day: number): string =>
    hoursOn(hall.hours, day)
      .map(({open, close}) =>
        open === '00:00' && close === open
          ? t('venues.hall.allDay')
          : `${open}–${close}`,
      )
      .join(', ') || t('venues.hall.shut');

  return (
    <>
      <Section title={t('venues.hall.details')}>
        <Fact name={names.tablesPool} value={tables(hall.tablesPool)} />
        <Fact name={names.tablesCarom} value={tables(hall.tablesCarom)} />
        <Fact name={names.priceText} value={hall.priceText || null} />
      </Section>
      <Section title={names.hours}>
        {hall.hours.length === 0 ? (
          <Text tone="muted">{t('venues.hall.unknown')}</Text>
        ) : (
          weekFromMonday.map(day => (
            <Fact
              key={day}
              name={weekdayNames[locale][day] ?? ''}
              value={periods(day)}
              marked={day === toHallTime(now).weekday}
            />
          ))
        )}
      </Section>
      {hall.amenities.length > 0 && (
        <Section title={names.amenities}>
          <Row wrap>
            {hall.amenities.map(amenity => (
              <Pill key={amenity} label={amenityNames[locale][amenity]} />
            ))}
          </Row>
        </Section>
      )}
      {hall.links.length > 0 && (
        <Section title={t('venues.hall.links')}>
          {hall.links.map(({kind, url}, index) => (
            <ListRow
              key={index}
              icon="external-link"
              title={linkKindNames[locale][kind]}
              detail={url.replace(/^https?:\/\/(www\.)?/i, '')}
              onPress={() => onLink(url)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
