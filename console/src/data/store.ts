import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {
  clientMiddleware,
  clientReducers,
  forgetUnshownAnswers,
  type Host,
} from '@steka/client';
import {api} from '@steka/core';
import {useDispatch, useSelector} from 'react-redux';
import {showIn} from '../i18n/index.ts';
import {
  preferences,
  recall,
  remember,
  type Preferences,
} from './preferences.ts';

interface ConsoleState {
  preferences: Preferences;
  session: {token: string | null};
}

const host: Host = {
  serverUrl: '',
  endpoints: api,
  // Long enough for the import of a large hall file.
  timeout: 60_000,
  localeOf: state => (state as typeof state & ConsoleState).preferences.locale,
};

// No socket tells the console of a colleague's change, so every page starts from what the server has now.
forgetUnshownAnswers();

const listener = createListenerMiddleware<ConsoleState>();

export const store = configureStore({
  reducer: {...clientReducers, preferences: preferences.reducer},
  preloadedState: {session: {token: recall('token')}},
  middleware: defaults =>
    defaults({thunk: {extraArgument: host}})
      .prepend(listener.middleware)
      .concat(clientMiddleware),
});

function applyLook(): void {
  const {locale, theme} = store.getState().preferences;
  document.documentElement.dataset.theme = theme;
  showIn(locale);
}
applyLook();

listener.startListening({
  actionCreator: preferences.actions.chosen,
  effect: ({payload}) => {
    remember(payload);
    applyLook();
  },
});
listener.startListening({
  predicate: (_, now, before) => now.session.token !== before.session.token,
  effect: (_, {getState}) => remember(getState().session),
});

export function useSignedIn(): boolean {
  return useSelector((state: ConsoleState) => state.session.token !== null);
}

export function usePreferences(): Preferences & {
  choose: (choices: Partial<Preferences>) => void;
} {
  const dispatch = useDispatch();
  return {
    ...useSelector((state: ConsoleState) => state.preferences),
    choose: choices => dispatch(preferences.actions.chosen(choices)),
  };
}
