import type {Rival} from '@steka/core';
import {Card} from 'components/Card';
import {Divider} from 'components/Layout';
import {PagedList} from 'components/PagedList';
import {PlayerLine} from 'components/PlayerLine';
import {RivalAverages} from 'components/RivalAverages';
import {Screen} from 'components/Screen';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {Tally} from './Tally';
import {useRivals} from './useRivals';

export function RivalsScene(): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const rivals = useRivals();

  function renderRival({
    player,
    wins,
    draws,
    losses,
    averages,
  }: Rival): ReactNode {
    return (
      <Card
        onPress={
          player.former
            ? undefined
            : () => navigation.navigate('Player', {id: player.id})
        }>
        <PlayerLine player={player} />
        <Divider />
        <Tally wins={wins} draws={draws} losses={losses} />
        <RivalAverages averages={averages} />
      </Card>
    );
  }

  return (
    <Screen fixed title={t('players.links.Rivals')}>
      <PagedList
        {...rivals}
        keyOf={rival => rival.player.id}
        renderItem={renderRival}
        empty={{
          icon: 'swords',
          title: t('players.rivals.empty'),
          text: t('players.rivals.emptyHint'),
          action: {
            label: t('players.findGame'),
            online: false,
            onPress: () =>
              navigation.navigate('Tabs', {screen: 'Discover'}, {pop: true}),
          },
        }}
      />
    </Screen>
  );
}
