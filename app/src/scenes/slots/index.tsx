import {
  dayAndTime,
  hallName,
  targetOf,
  weekdayNames,
  type RecurringSlot,
} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {Card} from 'components/Card';
import {MatchHeading} from 'components/MatchHeading';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useT, useLocale} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {useSlots} from './useSlots';

export function SlotsScene(): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {goBack, navigate} = useAppNavigation();
  const {now, list, disabled, error, togglePause, remove} = useSlots();

  function statusOf({paused, nextStartAt}: RecurringSlot): string {
    return nextStartAt
      ? t('community.slots.next', {
          when: dayAndTime(Date.parse(nextStartAt), now, locale),
        })
      : t(paused ? 'community.slots.paused' : 'community.slots.hallGone');
  }

  return (
    <Screen
      fixed
      title={t('community.slots.title')}
      onBack={goBack}
      footer={
        <>
          <Banner tone="error" text={error} />
          <Button
            variant="hero"
            icon="plus"
            label={t('community.slots.add')}
            onPress={() => navigate('NewSlot')}
          />
        </>
      }>
      <PagedList
        {...list}
        keyOf={slot => slot.id}
        empty={{
          icon: 'repeat',
          title: t('community.slots.empty'),
          text: t('community.slots.intro'),
        }}
        renderItem={slot => (
          <Card>
            <MatchHeading
              match={{game: slot.template.game, ...targetOf(slot.template)}}
              lines={[
                `${weekdayNames[locale][slot.weekday]} ${slot.time}`,
                hallName(slot.hall, locale),
              ]}
            />
            <Text variant="small" tone={slot.nextStartAt ? 'text' : 'gold'}>
              {statusOf(slot)}
            </Text>
            <ButtonRow>
              <Button
                variant="outline"
                icon={slot.paused ? 'play' : 'pause'}
                label={t(
                  slot.paused
                    ? 'community.slots.resume'
                    : 'community.slots.pause',
                )}
                disabled={disabled}
                onPress={() => togglePause(slot)}
              />
              <Button
                variant="danger"
                label={t('community.delete')}
                disabled={disabled}
                onPress={() => remove(slot)}
              />
            </ButtonRow>
          </Card>
        )}
      />
    </Screen>
  );
}
