import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import {showIn} from '../i18n/index.ts';
import {preferences, remember, type Preferences} from './preferences.ts';
import {server} from './server.ts';

const listener = createListenerMiddleware();

export const store = configureStore({
  reducer: {preferences: preferences.reducer, api: server.reducer},
  middleware: defaults =>
    defaults().prepend(listener.middleware).concat(server.middleware),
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
    if (payload.token === null) {
      store.dispatch(server.util.resetApiState());
    }
  },
});

export function usePreferences(): Preferences & {
  choose: (choices: Partial<Preferences>) => void;
} {
  const dispatch = useDispatch();
  const current = useSelector(
    (state: {preferences: Preferences}) => state.preferences,
  );
  return {
    ...current,
    choose: choices => dispatch(preferences.actions.chosen(choices)),
  };
}
