import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Field, FieldError} from 'components/Field';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {SubmitBar} from 'components/SubmitBar';
import {Text} from 'components/Text';
import {useT} from 'i18n';
import {CityPicker} from 'parts/CityPicker';
import type {ReactNode} from 'react';
import {useSuggestHall} from './useSuggestHall';

export function SuggestHallScene(): ReactNode {
  const t = useT();
  const {form, locating, positionError, takePosition} = useSuggestHall();
  return (
    <Screen
      title={t('venues.missing.title')}
      footer={<SubmitBar {...form} label={t('common.send')} />}>
      <Text tone="muted">{t('venues.missing.intro')}</Text>
      <Field
        label={t('venues.missing.name')}
        autoCorrect={false}
        {...form.field('name')}
      />
      <Section title={t('venues.missing.where')}>
        {form.values.position ? (
          <Banner tone="success" text={t('venues.missing.hereSet')}>
            <Button
              online={false}
              label={t('venues.missing.hereRemove')}
              onPress={() => form.change('position', null)}
            />
          </Banner>
        ) : (
          <Button
            icon="locate-fixed"
            online={false}
            label={t('venues.missing.here')}
            busy={locating}
            onPress={takePosition}
          />
        )}
        <FieldError text={positionError} />
        <Field
          label={t('venues.missing.address')}
          hint={t('venues.missing.addressHint')}
          {...form.field('address')}
        />
        <CityPicker label={t('play.pick.city')} {...form.choice('cityId')} />
      </Section>
    </Screen>
  );
}
