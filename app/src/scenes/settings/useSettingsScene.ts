import type {Me} from '@steka/core';
import {useMe, useSignOut} from 'data/account';
import {useSettings} from 'data/settings';
import {openSignIn} from 'navigation/root';
import {buildInfo} from 'services/buildInfo';

type SettingsScene = ReturnType<typeof useSettings> & {
  me: Me | null;
  version: string;
  signIn: () => void;
  signOut: () => void;
};

export function useSettingsScene(): SettingsScene {
  return {
    ...useSettings(),
    me: useMe(),
    version: buildInfo.appVersion,
    signIn: () => openSignIn(),
    signOut: useSignOut(),
  };
}
