import {Banner} from 'components/Banner';
import {Button, ButtonRow} from 'components/Button';
import {RivalAverages} from 'components/RivalAverages';
import {Screen} from 'components/Screen';
import {StateScreen} from 'components/Screen/StateScreen';
import {Section} from 'components/Section';
import {useT} from 'i18n';
import {useAppNavigation} from 'navigation/hooks';
import {HistoryCard} from 'parts/HistoryList/HistoryCard';
import {PlayerMenu} from 'parts/PlayerMenu';
import {PlayerRecord} from 'parts/PlayerRecord';
import type {ReactNode} from 'react';
import {usePlayer} from './usePlayer';

export function PlayerScene(): ReactNode {
  const t = useT();
  const {goBack} = useAppNavigation();
  const {card, own, meetings, challenge, logGame, follow} = usePlayer();
  const player = card.data;
  if (!player) {
    return <StateScreen title={t('players.player')} {...card} />;
  }
  const {
    wins = 0,
    draws = 0,
    losses = 0,
    averages = [],
  } = player.headToHead ?? {};
  return (
    <Screen
      title={t('players.player')}
      actions={<PlayerMenu player={player} context="card" onBlocked={goBack} />}
      footer={
        !own && (
          <>
            <Banner tone="error" text={follow.error} />
            <ButtonRow>
              <Button
                label={t(
                  player.following
                    ? 'players.unfollow'
                    : 'community.menu.follow',
                )}
                busy={follow.busy}
                disabled={follow.disabled}
                onPress={follow.toggle}
              />
              <Button
                variant="hero"
                label={t('players.challenge')}
                onPress={challenge}
              />
            </ButtonRow>
          </>
        )
      }>
      <PlayerRecord player={player}>
        {!own && (
          <Button
            icon="plus"
            online={false}
            label={t('results.log.title')}
            onPress={logGame}
          />
        )}
        {wins + draws + losses > 0 && (
          <Section
            title={t('players.headToHead', {
              name: player.displayName,
              wins,
              losses,
            })}
            aside={draws > 0 && t('players.stats.drawCount', {count: draws})}>
            <RivalAverages averages={averages} />
            {meetings.map(match => (
              <HistoryCard key={match.id} match={match} />
            ))}
          </Section>
        )}
      </PlayerRecord>
    </Screen>
  );
}
