import {decimal, type Instant} from '@steka/core';
import {Card} from 'components/Card';
import {Row} from 'components/Layout';
import {OpenPill} from 'components/OpenPill';
import {Pill} from 'components/Pill';
import {Hint, Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import type {ReactNode} from 'react';
import type {FoundHall} from './useVenues';

interface Props {
  choice: FoundHall;
  now: Instant;
  onPress: () => void;
}

export function HallCard({
  choice: {hall, title, detail, metres},
  now,
  onPress,
}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const far = (length: number): string =>
    length < 950
      ? t('venues.metres', {distance: Math.round(length / 50) * 50 || 50})
      : t('venues.kilometres', {
          distance: decimal(
            (length / 1000).toFixed(length < 9950 ? 1 : 0),
            locale,
          ),
        });
  return (
    <Card onPress={onPress}>
      <Row wrap spread>
        <Text variant="label" weight="black">
          {title}
        </Text>
        <Row wrap>
          {hall.starred && (
            <Pill tone="gold" icon="star" label={t('venues.starred')} />
          )}
          <OpenPill hours={hall.hours} now={now} />
        </Row>
      </Row>
      <Hint>
        {metres === undefined ? detail : `${far(metres)} · ${detail}`}
      </Hint>
    </Card>
  );
}
