import type {LinkingOptions} from '@react-navigation/native';
import {appScheme, linkRoots} from '@steka/core';
import {buildInfo} from 'services/buildInfo';
import type {StackParams, StackRoute} from './routes';

const {match, hall, invite, reset} = linkRoots;

const paths: Record<StackRoute, string> = {
  Welcome: 'welcome',
  SignIn: 'sign-in',
  SignUp: 'sign-up',
  Match: `${match}/:id`,
  PostGame: 'post',
  Inbox: 'inbox',
  PlayerSearch: 'players',
  ReportResult: `${match}/:id/result`,
  DisputeResult: `${match}/:id/dispute`,
  LogGame: 'log-game',
  Rate: `${match}/:id/rate`,
  ContestNoShow: `${match}/:id/contest`,
  Player: 'player/:id',
  MyRecord: 'record',
  Rivals: 'rivals',
  Hall: `${hall}/:id`,
  SuggestCorrection: `${hall}/:id/correction`,
  Scan: 'scan',
  Settings: 'settings',
  EditProfile: 'settings/profile',
  ChangePassword: 'settings/password',
  ForgotPassword: 'forgot-password',
  ResetPassword: `${reset}/:token`,
  DeleteAccount: 'settings/delete',
  Blocked: 'blocked',
  ReportPlayer: 'player/:id/report',
  SavedSearches: 'searches',
  Slots: 'slots',
  NewSlot: 'slots/new',
  MyInvite: 'my-invite',
  Invite: `${invite}/:code`,
  Rankings: 'rankings',
};

export const stackRoutes = Object.keys(paths) as StackRoute[];

export const linking: LinkingOptions<StackParams> = {
  prefixes: [appScheme, buildInfo.serverUrl],
  config: {
    // Puts the tabs beneath whatever a link opens, so Back leads into the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: '',
          Matches: 'matches',
          Venues: 'venues',
          Profile: 'profile',
        },
      },
      ...paths,
    },
  },
};
