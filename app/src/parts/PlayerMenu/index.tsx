import {useRead, useWrite} from '@steka/client';
import type {PlayerSummary} from '@steka/core';
import {Banner} from 'components/Banner';
import {useConfirm} from 'components/Confirm';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {Sheet} from 'components/Sheet';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {useAppNavigation, useSignedIn} from 'navigation/hooks';
import {useState, type ReactNode} from 'react';

interface Props {
  player: PlayerSummary;
  /** Where the player was seen, for moderators: `match:ID`, `card`, `rankings`. */
  context: string;
  /** For a scene that the block leaves with nothing to show. */
  onBlocked?: () => void;
}

/** A button that offers Follow, Report and Block. */
export function PlayerMenu({player, context, onBlocked}: Props): ReactNode {
  const {id, displayName: name} = player;
  const t = useT();
  const toast = useToast();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const me = useMe();
  const [open, setOpen] = useState(false);
  // Undefined until it is known, and where a block hides the player's card.
  const following = useRead('player', {id}, {skip: !open}).data?.following;
  const follow = useWrite(following ? 'unfollow' : 'follow');
  const block = useWrite('block');
  const disabled = follow.disabled || block.disabled;
  if (player.former || me?.id === id) {
    return null;
  }

  function close(): void {
    setOpen(false);
    follow.reset();
    block.reset();
  }

  async function toggleFollow(): Promise<void> {
    if (await follow.run({id})) {
      setOpen(false);
      toast(
        t(`community.menu.${following ? 'unfollowed' : 'followed'}`, {name}),
      );
    }
  }

  function report(): void {
    setOpen(false);
    navigation.navigate('ReportPlayer', {id, context, name});
  }

  async function askAndBlock(): Promise<void> {
    setOpen(false);
    const agreed = await confirm({
      title: t('community.menu.blockTitle', {name}),
      text: t('community.menu.blockText'),
      confirmLabel: t('community.menu.block'),
      danger: true,
    });
    if (agreed && (await block.run({id}))) {
      toast(t('community.menu.blocked', {name}));
      onBlocked?.();
    } else if (agreed) {
      // The menu shows why it failed.
      setOpen(true);
    }
  }

  return (
    <>
      <IconButton
        icon="ellipsis"
        label={t('community.menu.open', {name})}
        onPress={() => signedIn(() => setOpen(true))}
      />
      <Sheet visible={open} title={name} onClose={close}>
        <Banner tone="error" text={follow.error ?? block.error} />
        <ListRow
          icon={following ? 'user-check' : 'user-plus'}
          title={t(`community.menu.${following ? 'unfollow' : 'follow'}`)}
          detail={t('community.menu.followHint')}
          disabled={disabled || following === undefined}
          onPress={toggleFollow}
        />
        <ListRow
          icon="flag"
          title={t('community.menu.report')}
          detail={t('community.menu.reportHint')}
          disabled={disabled}
          onPress={report}
        />
        <ListRow
          danger
          icon="ban"
          title={t('community.menu.block')}
          disabled={disabled}
          onPress={askAndBlock}
        />
      </Sheet>
    </>
  );
}
