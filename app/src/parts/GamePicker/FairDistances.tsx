import {useRead} from '@steka/client';
import {
  decimal,
  fairDistances,
  gameFacts,
  type Game,
  type Handicap,
  type PlayerCard,
} from '@steka/core';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {useLocale, useT} from 'i18n';
import {useMyCard} from 'parts/PlayerRecord/useMyCard';
import type {ReactNode} from 'react';

interface Props {
  value: Handicap & {game: Game};
  opponentId: string;
  onChange: (changes: Partial<Handicap>) => void;
}

/** Offered where both players have an average at this game. */
export function FairDistances({value, opponentId, onChange}: Props): ReactNode {
  const t = useT();
  const locale = useLocale();
  const {game, distanceHost, distanceOpp} = value;
  const averageOf = (card: PlayerCard | undefined): string | null | undefined =>
    card?.stats.carom.averages.find(figures => figures.game === game)
      ?.generalAverage;
  const mine = averageOf(useMyCard().data);
  const theirs = averageOf(useRead('player', {id: opponentId}).data);
  if (!mine || !theirs) {
    return null;
  }
  const longest =
    Math.max(distanceHost ?? 0, distanceOpp ?? 0) ||
    gameFacts[game].defaultTarget;
  const {host, opp} = fairDistances(Number(mine), Number(theirs), longest);
  const taken = host === distanceHost && opp === distanceOpp;
  return (
    <Banner
      icon="handshake"
      text={t('play.pick.fair.reason', {
        mine: decimal(mine, locale),
        theirs: decimal(theirs, locale),
        host,
        opp,
      })}>
      {!taken && (
        <Button
          online={false}
          label={t('play.pick.fair.use', {host, opp})}
          onPress={() => onChange({distanceHost: host, distanceOpp: opp})}
        />
      )}
    </Banner>
  );
}
