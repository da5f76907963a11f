import {hours, matchesToVerify, windows, type PlayerCard} from '@steka/core';
import {Banner} from 'components/Banner';
import {Meter} from 'components/Meter';
import {Section} from 'components/Section';
import {Hint, Text} from 'components/Text';
import {useT} from 'i18n';
import {ReliabilityCard} from 'parts/PlayerRecord/ReliabilityCard';
import type {ReactNode} from 'react';

function VerifiedMark({player}: {player: PlayerCard}): ReactNode {
  const t = useT();
  const {completed, noShows} = player.reliability;
  if (player.verified) {
    return (
      <Banner
        tone="warning"
        icon="badge-check"
        text={t('players.record.verified')}
      />
    );
  }
  return noShows > 0 ? (
    <Banner icon="badge-check" text={t('players.record.barred')} />
  ) : (
    <Banner
      icon="badge-check"
      text={t('players.record.toVerify', {count: matchesToVerify - completed})}>
      <Meter tone="gold" share={completed / matchesToVerify} />
    </Banner>
  );
}

export function Explanation({player}: {player: PlayerCard}): ReactNode {
  const t = useT();
  const {percent, completed, noShows} = player.reliability;
  return (
    <>
      <ReliabilityCard player={player} />
      <VerifiedMark player={player} />
      <Section title={t('players.record.how')}>
        <Text variant="small">
          {t('players.record.formula')}
          {percent !== null &&
            ` ${t('players.record.sum', {completed, total: completed + noShows})}`}
        </Text>
        <Hint>
          {t('players.record.lateCancels', {
            hours: windows.lateCancel / hours(1),
          })}{' '}
          {t('players.record.privacy')}
        </Hint>
      </Section>
      <Section title={t('players.record.entries')} />
    </>
  );
}
