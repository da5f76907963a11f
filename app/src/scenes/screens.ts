import {linkRoots} from '@steka/core';
import type {ComponentType} from 'react';
import {AppealResultScene} from './appealResult';
import {BlockedScene} from './blocked';
import {ChangeEmailScene} from './changeEmail';
import {ChangePasswordScene} from './changePassword';
import {ConfirmGamesScene} from './confirmGames';
import {ContestNoShowScene} from './contestNoShow';
import {DeleteAccountScene} from './deleteAccount';
import {DiscoverScene} from './discover';
import {DisputeResultScene} from './disputeResult';
import {EditProfileScene} from './editProfile';
import {ForgotPasswordScene} from './forgotPassword';
import {HallScene} from './hall';
import {InboxScene} from './inbox';
import {InviteScene} from './invite';
import {LogGameScene} from './logGame';
import {MailAnswerScene} from './mailAnswer';
import {MatchScene} from './match';
import {MatchesScene} from './matches';
import {MyInviteScene} from './myInvite';
import {MyRecordScene} from './myRecord';
import {NewSlotScene} from './newSlot';
import {OwnMatchScene} from './ownMatch';
import {PlayerScene} from './player';
import {PlayerSearchScene} from './playerSearch';
import {PostGameScene} from './postGame';
import {ProfileScene} from './profile';
import {RankingsScene} from './rankings';
import {RateScene} from './rate';
import {RecordEntryScene} from './recordEntry';
import {ReportPlayerScene} from './reportPlayer';
import {ReportResultScene} from './reportResult';
import {ResetPasswordScene} from './resetPassword';
import {RivalsScene} from './rivals';
import {SavedSearchesScene} from './savedSearches';
import {ScanScene} from './scan';
import {ScoreboardScene} from './scoreboard';
import {SettingsScene} from './settings';
import {SignInScene} from './signIn';
import {SignUpScene} from './signUp';
import {SlotsScene} from './slots';
import {SuggestCorrectionScene} from './suggestCorrection';
import {SuggestHallScene} from './suggestHall';
import {UnsubscribeScene} from './unsubscribe';
import {VenuesScene} from './venues';
import {VerifyEmailScene} from './verifyEmail';
import {WelcomeScene} from './welcome';

interface Screen<Params> {
  /** Its link. A `:name` is a parameter, and the other parameters go in the query. */
  path: string;
  /** Takes no props: it reads its parameters with `useParams`. */
  Scene: ComponentType;
  /** A guest is asked to sign in, in place of a screen that is for players. */
  audience: 'anyone' | 'players';
  /** Never set: it only carries the type. */
  params?: Params;
}

function screen<Params extends object | undefined = undefined>(
  path: string,
  Scene: ComponentType,
  audience: Screen<Params>['audience'] = 'players',
): Screen<Params> {
  return {path, Scene, audience};
}

type Section = {section?: 'upcoming' | 'requests' | 'history'};
type Prefilled = {
  editId?: string;
  againId?: string;
  challengedId?: string;
  hallId?: string;
};

const {match, hall, invite, reset} = linkRoots;

export const tabs = {
  Discover: screen('', DiscoverScene, 'anyone'),
  Matches: screen<Section | undefined>('matches', MatchesScene, 'anyone'),
  Venues: screen<{view?: 'list' | 'map'} | undefined>(
    'venues',
    VenuesScene,
    'anyone',
  ),
  Profile: screen('profile', ProfileScene, 'anyone'),
};

/** Every screen that opens over the tabs. A line here gives it its link, its parameters and its guard. */
export const screens = {
  // The way in
  Welcome: screen('welcome', WelcomeScene, 'anyone'),
  SignIn: screen<{after?: 'expiry'} | undefined>(
    'sign-in',
    SignInScene,
    'anyone',
  ),
  SignUp: screen('sign-up', SignUpScene, 'anyone'),
  ForgotPassword: screen('forgot-password', ForgotPasswordScene, 'anyone'),
  ResetPassword: screen<{token: string}>(
    `${reset}/:token`,
    ResetPasswordScene,
    'anyone',
  ),

  // Links in mails
  VerifyEmail: screen<{token: string}>(
    'verify/:token',
    VerifyEmailScene,
    'anyone',
  ),
  MailAnswer: screen<{token: string; choice?: 'yes' | 'no'}>(
    'answer/:token',
    MailAnswerScene,
    'anyone',
  ),
  Unsubscribe: screen<{token: string}>(
    'unsubscribe/:token',
    UnsubscribeScene,
    'anyone',
  ),
  OwnMatch: screen<{id: string}>(`${match}/:id/mine`, OwnMatchScene),

  // Finding a game
  Match: screen<{id: string}>(`${match}/:id`, MatchScene, 'anyone'),
  PostGame: screen<Prefilled | undefined>('post', PostGameScene),
  Inbox: screen('inbox', InboxScene),
  SavedSearches: screen('searches', SavedSearchesScene),
  Slots: screen('slots', SlotsScene),
  NewSlot: screen<{editId?: string} | undefined>('slots/new', NewSlotScene),

  // Results
  ReportResult: screen<{id: string}>(`${match}/:id/result`, ReportResultScene),
  DisputeResult: screen<{id: string}>(
    `${match}/:id/dispute`,
    DisputeResultScene,
  ),
  AppealResult: screen<{id: string}>(`${match}/:id/appeal`, AppealResultScene),
  ContestNoShow: screen<{id: string}>(
    `${match}/:id/contest`,
    ContestNoShowScene,
  ),
  Scoreboard: screen<{id: string}>('scoreboard/:id', ScoreboardScene),
  LogGame: screen<{opponentId?: string} | undefined>('log-game', LogGameScene),
  ConfirmGames: screen('confirm-games', ConfirmGamesScene),
  Rate: screen<{id: string}>(`${match}/:id/rate`, RateScene),

  // Players
  Player: screen<{id: string}>('player/:id', PlayerScene, 'anyone'),
  PlayerSearch: screen('players', PlayerSearchScene),
  ReportPlayer: screen<{id: string; context: string; name?: string}>(
    'player/:id/report',
    ReportPlayerScene,
  ),
  MyRecord: screen('record', MyRecordScene),
  RecordEntry: screen<{id: string}>('record/:id', RecordEntryScene),
  Rivals: screen('rivals', RivalsScene),
  Rankings: screen('rankings', RankingsScene, 'anyone'),
  MyInvite: screen('my-invite', MyInviteScene),
  Invite: screen<{code: string}>(`${invite}/:code`, InviteScene, 'anyone'),

  // Halls
  Hall: screen<{id: string}>(`${hall}/:id`, HallScene, 'anyone'),
  SuggestCorrection: screen<{id: string}>(
    `${hall}/:id/correction`,
    SuggestCorrectionScene,
  ),
  SuggestHall: screen<{name?: string}>('missing-hall', SuggestHallScene),
  Scan: screen('scan', ScanScene, 'anyone'),

  // Settings
  Settings: screen('settings', SettingsScene, 'anyone'),
  EditProfile: screen('settings/profile', EditProfileScene),
  ChangeEmail: screen('settings/email', ChangeEmailScene),
  ChangePassword: screen('settings/password', ChangePasswordScene),
  Blocked: screen('blocked', BlockedScene),
  DeleteAccount: screen('settings/delete', DeleteAccountScene),
};

type ParamsOf<List> = {
  [Name in keyof List]: List[Name] extends Screen<infer Params>
    ? Params
    : never;
};

// The scenes navigate by these types, and could not import them from here without a circle.
declare global {
  interface ListedParams {
    tabs: ParamsOf<typeof tabs>;
    screens: ParamsOf<typeof screens>;
  }
}
