import type {Me} from '@steka/core';
import {expect, test} from 'vitest';
import {waysToHear, type Device} from '../../src/parts/HowYouHear/ways';

const verified = {canMail: true, emailVerified: true, mutedGroups: []};
const phone: Device = {
  permission: 'granted',
  looksWhenClosed: true,
  isPhone: true,
};
const browser = {looksWhenClosed: false, isPhone: false};

test.each<[Partial<Me>, Partial<Device>, string, string | null, boolean]>([
  [{}, {}, 'whenClosed', 'on', true],
  [{canMail: false}, {}, 'whenClosed', null, true],
  [{canMail: false}, {looksWhenClosed: false}, 'whileAppIsOpen', null, false],
  [{mutedGroups: ['newGames']}, browser, 'whilePageIsOpen', 'on', true],
  [{mutedGroups: ['requests']}, browser, 'whilePageIsOpen', 'muted', false],
  [
    {emailVerified: false},
    {permission: 'denied'},
    'denied',
    'unverified',
    false,
  ],
  [{}, {permission: 'undecided'}, 'undecided', 'on', true],
])(
  'a player with %j on a device with %j is promised only what will come',
  (me, device, notification, mail, reachedWhenClosed) => {
    expect(
      waysToHear({...verified, ...me} as Me, {...phone, ...device}),
    ).toEqual({notification, mail, reachedWhenClosed});
  },
);
