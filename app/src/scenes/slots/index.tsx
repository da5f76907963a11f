import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {PagedList} from 'components/PagedList';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {SlotCard} from './SlotCard';
import {useSlots} from './useSlots';

export function SlotsScene(): ReactNode {
  const t = useT();
  const {navigate} = useAppNavigation();
  const slots = useSlots();
  return (
    <Screen
      fixed
      title={t('players.links.Slots')}
      footer={
        <>
          <Banner tone="error" text={slots.error} />
          <Button
            variant="hero"
            icon="plus"
            label={t('community.slots.add')}
            onPress={() => navigate('NewSlot')}
          />
        </>
      }>
      <PagedList
        {...slots.list}
        keyOf={slot => slot.id}
        empty={{
          icon: 'repeat',
          title: t('community.slots.empty'),
          text: t('community.slots.intro'),
        }}
        renderItem={slot => <SlotCard slot={slot} slots={slots} />}
      />
    </Screen>
  );
}
