import type {StaffPlayer} from '@steka/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StateBadge} from '../../components/StateBadge.tsx';

export function AccountBadges({player}: {player: StaffPlayer}): ReactElement {
  const {t} = useTranslation();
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
