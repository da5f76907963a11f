import {tablePayerNames} from '@steka/core';

export const finding = {
  chips: {
    cityId: 'City',
    date: 'Day',
    game: 'Game',
    hallId: 'Venue',
    category: 'Category',
  },
  anyDay: 'Any day',
  rangeHint: 'Tap one category, or two for the range between them.',
  showGames: 'Show games',
  saveSearch: 'Save search',
  searchIsSaved: 'Saved',
  savedForAnyDay: 'Search saved. You’ll hear of new games on any day.',
  deadSearch: 'This hall is no longer listed, so no game can fit',
  table: {
    whoPays: 'Who pays for the table',
    choices: {split: 'We split it', loser: 'The loser', host: 'I do'},
    pays: tablePayerNames.en,
    price: 'Table: {{price}}',
    beginners: 'Beginners welcome',
  },
  slots: {
    edit: 'Edit',
    editTitle: 'Edit slot',
    posted: {
      open: 'Posted, and waiting for an opponent',
      onHold: 'On hold: you have another match near that time',
      taken: 'You have an opponent',
    },
    after: 'After that: {{when}}',
    postedStays: 'The game that is already posted stays as it is.',
    stillPosted: 'Pausing does not take back a game that is already posted.',
    cancelGame: 'Cancel this game',
    gone: 'This slot has been deleted',
  },
  rankings: {
    matches_one: 'match',
    matches_other: 'matches',
    yours: 'Your place',
    unranked: 'Complete a match to get a place',
  },
} as const;
