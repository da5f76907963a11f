// Imports nothing, so that the browser tests can be typed by it without React Native's globals.

export type MatchesSection = 'upcoming' | 'requests' | 'history';

export type TabParams = {
  Discover: undefined;
  Matches: {section?: MatchesSection} | undefined;
  Venues: undefined;
  Profile: undefined;
};

export type SceneParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  Match: {id: string};
  PostGame:
    | {
        editId?: string;
        againId?: string;
        challengedId?: string;
        hallId?: string;
      }
    | undefined;
  Inbox: undefined;
  PlayerSearch: undefined;

  ReportResult: {id: string};
  DisputeResult: {id: string};
  LogGame: undefined;
  Rate: {id: string};
  ContestNoShow: {id: string};
  Player: {id: string};
  MyRecord: undefined;
  Rivals: undefined;

  Hall: {id: string};
  SuggestCorrection: {id: string};
  Scan: undefined;

  Settings: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  ForgotPassword: undefined;
  ResetPassword: {token: string};
  DeleteAccount: undefined;
  Blocked: undefined;
  ReportPlayer: {id: string; context: string};
  SavedSearches: undefined;
  Slots: undefined;
  NewSlot: undefined;
  MyInvite: undefined;
  Invite: {code: string};
  Rankings: undefined;
};
