import {signUpWords} from '@steka/core';

export const account = {
  appName: 'Steka',
  crashed: 'Something went wrong on this screen.',
  tabs: {
    Discover: 'Discover',
    Matches: 'Matches',
    Venues: 'Venues',
    Profile: 'Profile',
  },
  waiting: '{{label}}, {{count}} waiting',
  checkFields: 'Check above: {{faulty}}',
  leave: {
    title: 'Discard what you wrote?',
    text: 'It has not been sent.',
    mayHaveArrived:
      'What you already sent may have arrived. Discarding does not take it back.',
    discard: 'Discard',
    stay: 'Keep writing',
  },
  arrived: {
    postMatch: 'Your earlier game was posted',
    logGame: 'Your earlier game was logged',
    createSlot: 'Your weekly slot was saved',
    text: 'There is no need to send it again.',
    show: 'Show it',
  },
  tagline: 'Find a game tonight',
  promise: {
    post: 'Post a pool or carom game, or join one in your city',
    trust: 'See who turns up before you say yes',
    record: 'Keep results that you both agree on',
  },
  language: 'Language',
  lookAround: 'Look around first',
  signIn: 'Sign in',
  signInTitle: 'Sign in to play',
  signInText: 'Post games, ask to join and keep your results.',
  expired: 'You were signed out',
  expiredText:
    'This happens when the password is changed or reset, or the account is deleted. If you did not do that, reset your password.',
  welcomeBack: 'Welcome back',
  newHere: 'New here?',
  forgot: 'Forgot your password?',
  ...signUpWords.en,
} as const;
