import type {Me} from '@steka/core';
import {useMe} from 'data/account';
import {useSettings} from 'data/settings';
import {useWriteWithToast} from 'parts/WriteButton/useWriteWithToast';
import {buildInfo} from 'services/buildInfo';

type SettingsScene = ReturnType<typeof useSettings> & {
  me: Me | null;
  version: string;
  signOut: () => void;
  /** Only the server can end a session, so signing out waits for a connection. */
  signOutDisabled: boolean;
};

export function useSettingsScene(): SettingsScene {
  const signOut = useWriteWithToast('signOut');
  return {
    ...useSettings(),
    me: useMe(),
    version: buildInfo.appVersion,
    signOut: () => signOut.run({}),
    signOutDisabled: signOut.disabled,
  };
}
