import type {StaffPlayer} from '@steka/core';
import type {ReactElement} from 'react';
import {StateBadge} from '../../components/StateBadge.tsx';
import {useWords} from '../../i18n/index.ts';

export function AccountBadges({player}: {player: StaffPlayer}): ReactElement {
  const {t} = useWords();
  return (
    <>
      {player.suspended && (
        <StateBadge tone="red">{t('players.suspended')}</StateBadge>
      )}
      {player.role === 'moderator' && (
        <StateBadge tone="gold">{t('players.moderator')}</StateBadge>
      )}
    </>
  );
}
