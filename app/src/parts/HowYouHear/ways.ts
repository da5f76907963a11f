import {hearsByMail, type Me} from '@steka/core';
import type {PushPermission} from 'services/types';

export interface Device {
  permission: PushPermission;
  /** The device lets the closed app look for news. */
  looksWhenClosed: boolean;
  isPhone: boolean;
}

export interface Ways {
  notification:
    | 'whenClosed'
    | 'whileAppIsOpen'
    | 'whilePageIsOpen'
    | 'undecided'
    | 'denied';
  /** Null where the server sends no mail. */
  mail: 'on' | 'unverified' | 'muted' | null;
  reachedWhenClosed: boolean;
}

/** How this player, on this device, will hear of a request or of its answer. */
export function waysToHear(
  me: Me,
  {permission, looksWhenClosed, isPhone}: Device,
): Ways {
  const whileOpen = isPhone ? 'whileAppIsOpen' : 'whilePageIsOpen';
  const allowed = looksWhenClosed ? 'whenClosed' : whileOpen;
  const notification = permission === 'granted' ? allowed : permission;
  const mailed = hearsByMail(me, 'requests');
  const whyNot = me.emailVerified ? 'muted' : 'unverified';
  const mail = mailed ? 'on' : whyNot;
  return {
    notification,
    mail: me.canMail ? mail : null,
    reachedWhenClosed: mailed || notification === 'whenClosed',
  };
}
