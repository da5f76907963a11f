import type {PlayerCard} from '@steka/core';
import {Section} from 'components/Section';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import type {ReactNode} from 'react';
import {Badges} from './Badges';
import {Identity} from './Identity';
import {ReliabilityCard} from './ReliabilityCard';
import {Sportsmanship} from './Sportsmanship';
import {Statistics} from './Statistics';

/** A player's card, the same on Profile as others see it. `children` stand before the statistics. */
export function PlayerRecord({
  player,
  children,
}: {
  player: PlayerCard;
  children?: ReactNode;
}): ReactNode {
  const t = useT();
  const navigation = useAppNavigation();
  const own = useMe()?.id === player.id;
  return (
    <>
      <Identity player={player} own={own} />
      <Section title={t('players.reliability.title')}>
        <ReliabilityCard
          player={player}
          onPress={own ? () => navigation.navigate('MyRecord') : undefined}
        />
      </Section>
      <Sportsmanship player={player} own={own} />
      {children}
      <Statistics player={player} />
      <Badges player={player} own={own} />
    </>
  );
}
