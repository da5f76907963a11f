import {appApi, refusalMessage, refusalStatus, type Refusal} from '@steka/core';
import {openSignIn} from 'navigation/root';
import {useRef, useState} from 'react';
import {randomId} from 'services/randomId';
import {api} from './api';
import type {Answer, Call, Input, WriteName} from './endpoints';
import {useAppDispatch, useAppSelector} from './hooks';
import {staleAfter} from './refreshes';
import {localeOf} from './settings';
import {connection, justTapped} from './state';
import type {AppThunk} from './store';

export interface Write<Name extends WriteName> {
  /** Gives the answer, or undefined where it was refused or not sent. It never throws. */
  run: (input: Input<Name>) => Promise<Answer<Name> | undefined>;
  busy: boolean;
  /** Busy or offline, or another write was sent a moment ago: its answer may have moved this button under the finger. */
  disabled: boolean;
  /** The last refusal, in the reader's language. */
  error: string | undefined;
  refusal: Refusal | undefined;
  reset: () => void;
}

type Outcome = {data?: unknown; error?: Refusal};

export const sendWrite =
  (call: Call<WriteName>): AppThunk<Promise<Outcome>> =>
  async dispatch => {
    const outcome = await dispatch(
      api.endpoints.write.initiate(call, {track: false}),
    );
    if (staleAfter[call.name].includes('match')) {
      // Stay busy until the match is fresh, or the button just used would flash back.
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    }
    return outcome as Outcome;
  };

const isGuest: AppThunk<boolean> = (_, getState) => getState().token === null;

const doubleTapTime = 500;
let tapTimer: ReturnType<typeof setTimeout> | undefined;

const noteTap: AppThunk<void> = dispatch => {
  dispatch(justTapped.actions.changed(true));
  clearTimeout(tapTimer);
  tapTimer = setTimeout(
    () => dispatch(justTapped.actions.changed(false)),
    doubleTapTime,
  );
};

/** Sends a write of the API. A guest is asked to sign in first. */
export function useWrite<Name extends WriteName>(
  name: Name,
  onRefused?: (message: string) => void,
): Write<Name> {
  const dispatch = useAppDispatch();
  const locale = useAppSelector(localeOf);
  const offline = useAppSelector(connection.selectors.offline);
  const settling = useAppSelector(state => state.justTapped);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal>();
  const sending = useRef(false);
  // The key of a write whose fate is unknown is used again, so that a retry cannot do it twice.
  const unanswered = useRef(new Map<string, string>());

  async function run(input: Input<Name>): Promise<Answer<Name> | undefined> {
    if (appApi[name].access !== 'anyone' && dispatch(isGuest)) {
      openSignIn();
      return undefined;
    }
    if (sending.current) {
      return undefined;
    }
    const fingerprint = name + JSON.stringify(input);
    const idempotencyKey = unanswered.current.get(fingerprint) ?? randomId();
    unanswered.current.set(fingerprint, idempotencyKey);
    sending.current = true;
    dispatch(noteTap);
    setBusy(true);
    setRefusal(undefined);
    const {data, error} = await dispatch(
      sendWrite({name, input, idempotencyKey}),
    );
    if (!error || refusalStatus(error.code) < 500) {
      unanswered.current.delete(fingerprint);
    }
    sending.current = false;
    setBusy(false);
    setRefusal(error);
    if (error) {
      onRefused?.(refusalMessage(error, locale));
    }
    return data as Answer<Name> | undefined;
  }

  return {
    run,
    busy,
    disabled: busy || offline || settling,
    error: refusal && refusalMessage(refusal, locale),
    refusal,
    reset: () => setRefusal(undefined),
  };
}
