import {useRead, useWrite} from '@steka/client';
import type {PlayerSummary} from '@steka/core';
import {useConfirm} from 'components/Confirm';
import {useToast} from 'components/Toast';
import {useMe} from 'data/account';
import {useT} from 'i18n';
import {useAppNavigation, useSignedIn} from 'navigation/hooks';
import {useState} from 'react';

interface PlayerMenuState {
  /** Nobody follows, reports or blocks themselves or a former player. */
  offered: boolean;
  open: boolean;
  show: () => void;
  close: () => void;
  /** Undefined until it is known, and where a block hides the player's card. */
  following: boolean | undefined;
  disabled: boolean;
  error: string | undefined;
  toggleFollow: () => void;
  report: () => void;
  block: () => void;
}

export function usePlayerMenu(
  player: PlayerSummary,
  context: string,
  onBlocked?: () => void,
): PlayerMenuState {
  const {id, displayName: name} = player;
  const t = useT();
  const toast = useToast();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const me = useMe();
  const [open, setOpen] = useState(false);
  const following = useRead('player', {id}, {skip: !open}).data?.following;
  const follow = useWrite(following ? 'unfollow' : 'follow');
  const block = useWrite('block');

  return {
    offered: !player.former && me?.id !== id,
    open,
    show: () => signedIn(() => setOpen(true)),
    close() {
      setOpen(false);
      follow.reset();
      block.reset();
    },
    following,
    disabled: follow.disabled || block.disabled,
    error: follow.error ?? block.error,
    async toggleFollow() {
      if (await follow.run({id})) {
        setOpen(false);
        toast(
          t(`community.menu.${following ? 'unfollowed' : 'followed'}`, {name}),
        );
      }
    },
    report() {
      setOpen(false);
      navigation.navigate('ReportPlayer', {id, context, name});
    },
    async block() {
      setOpen(false);
      const agreed = await confirm({
        title: t('community.menu.blockTitle', {name}),
        text: t('community.menu.blockText'),
        confirmLabel: t('community.menu.block'),
        danger: true,
      });
      if (!agreed) {
        return;
      }
      if (await block.run({id})) {
        toast(t('community.menu.blocked', {name}));
        onBlocked?.();
      } else {
        // The menu shows why it failed.
        setOpen(true);
      }
    },
  };
}
