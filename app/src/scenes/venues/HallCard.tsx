import type {Instant} from '@steka/core';
import {Card} from 'components/Card';
import {Row} from 'components/Layout';
import {OpenPill} from 'components/OpenPill';
import {Pill} from 'components/Pill';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import type {HallChoice} from 'parts/HallPicker/useHallChoices';
import type {ReactNode} from 'react';

interface Props {
  choice: HallChoice;
  now: Instant;
  onPress: () => void;
}

export function HallCard({
  choice: {hall, title, detail},
  now,
  onPress,
}: Props): ReactNode {
  const t = useT();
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
      <Text variant="small" tone="muted">
        {detail}
      </Text>
    </Card>
  );
}
