// What each device adapter promises. The phone's version and the browser's twin are both held to these.
import type {Instant, Locale, Notice, Position} from '@steka/core';

export type Outcome = 'done' | 'failed';
/** The outcome of something that needs the player's permission. */
export type GuardedOutcome = Outcome | 'denied';
export type Unsubscribe = () => void;

export interface BuildInfo {
  /** With no slash at the end. */
  serverUrl: string;
  /** Such as "ios 0.1.0 (1)". */
  appVersion: string;
}

export interface TokenStore {
  /** Null when signed out, or when the store cannot be read. */
  read(): Promise<string | null>;
  save(token: string): Promise<Outcome>;
  clear(): Promise<Outcome>;
}

/** The shape that redux-persist asks for, which also handles its rejections. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Calls back with the present state, then at each change. */
export type WatchNetwork = (listener: (online: boolean) => void) => Unsubscribe;

export type DeviceLocale = () => Locale;

export type PushPermission = 'granted' | 'denied' | 'undecided';

export interface PushMessage {
  /** A message replaces an earlier one with the same id, shown or scheduled. */
  id: string;
  kind: Notice['kind'];
  title: string;
  body: string;
  locale: Locale;
  /** The address in the app that a tap opens. */
  path: string;
}

export type PushTarget = Pick<PushMessage, 'path'>;

export interface PushGateway {
  permission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** The address of this device. With no push vendor to use it, it is never sent to the server. */
  registerToken(): Promise<string>;
  /** Shows a message now. */
  receiveMessage(message: PushMessage): Promise<GuardedOutcome>;
  /** Shows a message at a later time: on a phone, even if the app is closed. */
  schedule(message: PushMessage, at: Instant): Promise<GuardedOutcome>;
  /** False where Android may show a scheduled message up to an hour late. */
  isPunctual(): Promise<boolean>;
  /** Opens the phone's setting that makes it punctual. */
  askForPunctuality(): Promise<Outcome>;
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<Outcome>;
  cancelAll(): Promise<Outcome>;
  /** Hears of taps, including one that came before this call, such as the tap that started the app. */
  onOpenTarget(listener: (target: PushTarget) => void): Unsubscribe;
}

/** Says whether the phone should be woken for it any more. */
export type BackgroundWork = () => Promise<'again' | 'stop'>;

export interface BackgroundTask {
  /** Must be called as the bundle starts, since the phone may have started it for this alone. */
  define(work: BackgroundWork): void;
  /** Has the phone do the work as often as it allows, also after a restart. Fails where it allows none. */
  start(): Promise<Outcome>;
  stop(): Promise<Outcome>;
}

export interface Fix extends Position {
  /** How far off it may be, in metres. */
  accuracy: number;
}

export type PositionOutcome =
  {status: 'granted'; position: Fix} | {status: 'denied' | 'failed'};

export type CurrentPosition = () => Promise<PositionOutcome>;

export interface CalendarEntry {
  title: string;
  startAt: Instant;
  endAt: Instant;
  location: string;
  /** An earlier entry with the same address is replaced. */
  url: string;
  /** Tells a calendar that opens a file which of two such entries is the newer. */
  revision: number;
}

export type AddToCalendar = (entry: CalendarEntry) => Promise<GuardedOutcome>;

/** A browser with no share sheet copies the link instead. */
export type ShareOutcome = 'shared' | 'copied' | 'dismissed' | 'failed';

export type ShareLink = (link: {
  message: string;
  url: string;
  /** Where there is no share sheet the link is copied, and with this the message too. */
  copyMessage?: boolean;
}) => Promise<ShareOutcome>;

/** A phone offers the file in its share sheet, and a browser downloads it. */
export type SaveFile = (file: {
  name: string;
  type: string;
  text: string;
}) => Promise<Outcome>;

/** Gives the chosen theme to what the phone draws itself, such as its dialogs and bars. */
export type FollowTheme = (theme: 'system' | 'dark' | 'light') => void;

export type CopyText = (text: string) => Promise<Outcome>;

export type Feedback = 'tick' | 'thud' | 'success' | 'error';
export type Haptic = (feedback: Feedback) => void;

/** Keeps the screen on until the function that it gives is called. */
export type KeepAwake = () => Unsubscribe;

export type OpenDirections = (
  place: Position & {name: string},
) => Promise<Outcome>;

/** Null where the app cannot open its own settings. */
export type OpenAppSettings = (() => Promise<Outcome>) | null;

export interface CrashReports {
  start(): void;
  report(error: unknown): void;
}

export interface LocationGrant {
  /** Whether a position can be had without a question. */
  isGiven: () => Promise<boolean>;
  remember: (given: boolean) => Promise<void>;
}
