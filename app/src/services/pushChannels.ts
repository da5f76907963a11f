import {type AndroidChannel, AndroidImportance} from '@notifee/react-native';
import type {Locale, Notice} from '@steka/core';

// Android lists these in its settings, where a player can silence each one.
const channels = {
  matches: {
    name: {en: 'Your matches', el: 'Οι αγώνες σου'},
    importance: AndroidImportance.HIGH,
  },
  messages: {
    name: {en: 'Quick messages', el: 'Γρήγορα μηνύματα'},
    importance: AndroidImportance.HIGH,
  },
  newGames: {
    name: {en: 'New games', el: 'Νέα παιχνίδια'},
    importance: AndroidImportance.DEFAULT,
  },
  profile: {
    name: {en: 'Badges and invites', el: 'Παράσημα και προσκλήσεις'},
    importance: AndroidImportance.LOW,
  },
};

const channelOfKind: Partial<Record<Notice['kind'], keyof typeof channels>> = {
  message: 'messages',
  postAtStarredHall: 'newGames',
  postByFollowed: 'newGames',
  postForSavedSearch: 'newGames',
  badgeEarned: 'profile',
  titleEarned: 'profile',
  verifiedEarned: 'profile',
  inviteUsed: 'profile',
};

export function channelFor(
  kind: Notice['kind'],
  locale: Locale,
): AndroidChannel {
  const id = channelOfKind[kind] ?? 'matches';
  const {name, importance} = channels[id];
  return {id, name: name[locale], importance, sound: 'default'};
}
