import {playerName, type PlayerSummary} from '@steka/core';
import {BadgeCheck} from 'lucide-react';
import type {ReactElement} from 'react';
import {Link} from 'react-router';
import {useWords} from '../i18n/index.ts';

export function PlayerLink({player}: {player: PlayerSummary}): ReactElement {
  const {t, locale} = useWords();
  if (player.former) {
    return <span className="muted">{playerName(player, locale)}</span>;
  }
  return (
    <span className="player">
      <span
        className="category"
        role="img"
        aria-label={t('common.category', {category: player.category})}>
        {player.category}
      </span>
      <Link to={`/players/${player.id}`}>{player.displayName}</Link>
      {player.verified && (
        <BadgeCheck
          className="mark"
          size={16}
          role="img"
          aria-label={t('common.verified')}
        />
      )}
    </span>
  );
}
