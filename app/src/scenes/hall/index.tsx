import {hallName} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {OpenPill} from 'components/OpenPill';
import {Screen} from 'components/Screen';
import {StateScreen} from 'components/Screen/StateScreen';
import {Text} from 'components/Text';
import {useLocale, useT} from 'i18n';
import {Newcomer} from 'parts/Newcomer';
import {OsmCredit} from 'parts/OsmCredit';
import type {ReactNode} from 'react';
import {CheckIn} from './CheckIn';
import {Facts} from './Facts';
import {OpenGames} from './OpenGames';
import {useHall} from './useHall';

export function HallScene(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const model = useHall();
  const {hall, starred, now} = model;
  const phone = hall?.phone;

  if (!hall) {
    return <StateScreen title={t('venues.hall.title')} {...model.loading} />;
  }
  return (
    <Screen
      title={t('venues.hall.title')}
      footer={
        !hall.retired && (
          <Button
            variant="hero"
            label={t('venues.hall.post')}
            onPress={model.postGame}
          />
        )
      }>
      <Newcomer />
      <Card accent>
        <Text role="heading" aria-level={2} variant="title">
          {hallName(hall, locale)}
        </Text>
        <Text tone="muted">{model.address}</Text>
        {!hall.retired && <OpenPill hours={hall.hours} now={now} />}
      </Card>
      {hall.retired && (
        <Banner tone="warning" text={t('venues.hall.retired')} />
      )}
      {hall.sample && (
        <Banner
          title={t('venues.hall.sampleTitle')}
          text={t('venues.hall.sample')}
        />
      )}
      <ButtonRow>
        {(starred || !hall.retired) && (
          <Button
            variant={starred ? 'primary' : 'outline'}
            icon="star"
            label={t(starred ? 'venues.hall.unstar' : 'venues.hall.star')}
            disabled={model.starDisabled}
            onPress={model.toggleStar}
          />
        )}
        <Button
          icon="navigation"
          label={t('venues.hall.directions')}
          online={false}
          onPress={model.showDirections}
        />
      </ButtonRow>
      <Banner tone="error" text={model.starError} />
      {!!phone && !hall.retired && (
        <Button
          icon="phone"
          label={t('venues.hall.call', {
            number: phone.replace(/(...)(...)/, '$1 $2 '),
          })}
          online={false}
          onPress={() => model.call(phone)}
        />
      )}
      {!hall.retired && (
        <CheckIn hallId={hall.id} checkedInAt={model.checkedInAt} />
      )}
      <OpenGames hallId={hall.id} retired={hall.retired} />
      <Facts hall={hall} now={now} onLink={model.openLink} />
      <ListRow
        icon="pencil"
        title={t('venues.correction.title')}
        onPress={model.suggestCorrection}
      />
      {hall.source === 'osm' && <OsmCredit />}
    </Screen>
  );
}
