import type {PlayerSummary} from '@steka/core';
import {Banner} from 'components/Banner';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useT} from 'i18n';
import type {ReactNode} from 'react';
import {usePlayerMenu} from './usePlayerMenu';

interface Props {
  player: PlayerSummary;
  /** Where the player was seen, for moderators: `match:ID`, `card`, `rankings`. */
  context: string;
  /** For a scene that the block leaves with nothing to show. */
  onBlocked?: () => void;
}

/** A button that offers Follow, Report and Block. */
export function PlayerMenu({player, context, onBlocked}: Props): ReactNode {
  const t = useT();
  const menu = usePlayerMenu(player, context, onBlocked);
  const {following, disabled} = menu;
  if (!menu.offered) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t('community.menu.open', {name: player.displayName})}
        onPress={menu.show}
      />
      <Sheet
        visible={menu.open}
        title={player.displayName}
        onClose={menu.close}>
        <Banner tone="error" text={menu.error} />
        <ListRow
          icon={following ? 'user-check' : 'user-plus'}
          title={t(`community.menu.${following ? 'unfollow' : 'follow'}`)}
          detail={t('community.menu.followHint')}
          disabled={disabled || following === undefined}
          onPress={menu.toggleFollow}
        />
        <ListRow
          icon="flag"
          title={t('community.menu.report')}
          detail={t('community.menu.reportHint')}
          disabled={disabled}
          onPress={menu.report}
        />
        <ListRow
          danger
          icon="ban"
          title={t('community.menu.block')}
          disabled={disabled}
          onPress={menu.block}
        />
      </Sheet>
    </>
  );
}
