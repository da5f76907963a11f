import type {Refusal} from '@steka/core';
import {useRef, useState} from 'react';
import type {Answer, Input, WriteName} from './calls.ts';
import type {Thunk} from './state.ts';
import {sendFor, type Intent} from './intent.ts';
import {reads} from './reads.ts';
import {endpointOf} from './request.ts';
import {connection, signInWanted} from './session.ts';
import {
  useClientDispatch,
  useClientSelector,
  useHost,
  useRefusalText,
} from './useClient.ts';
import {writes} from './writes.ts';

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
  /** A try has had no answer, and is not known to have failed. */
  mayHaveArrived: boolean;
}

const doubleTapTime = 500;
let tapTimer: ReturnType<typeof setTimeout> | undefined;

const noteTap: Thunk<void> = dispatch => {
  dispatch(writes.actions.tapped(true));
  clearTimeout(tapTimer);
  tapTimer = setTimeout(
    () => dispatch(writes.actions.tapped(false)),
    doubleTapTime,
  );
};

const isGuest: Thunk<boolean> = (_, getState) => !getState().session.token;

/** These remove a card that is not part of the match. They stay busy until it is gone, or its buttons would flash back. */
const waitForReads: WriteName[] = ['acceptRequest', 'declineRequest'];

/** Sends a write of the API. A guest is asked to sign in first. */
export function useWrite<Name extends WriteName>(
  name: Name,
  onRefused?: (message: string, refusal: Refusal) => void,
  {form = false} = {},
): Write<Name> {
  const dispatch = useClientDispatch();
  const textOf = useRefusalText();
  const {access} = endpointOf(useHost(), name);
  const offline = useClientSelector(connection.selectors.offline);
  const justSent = useClientSelector(state => state.writes.justSent);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Refusal>();
  const sending = useRef(false);
  const [intent] = useState<Intent>({form});
  const arrived = useClientSelector(
    state => state.writes.lost[intent.lost?.idempotencyKey ?? ''],
  );

  async function run(input: Input<Name>): Promise<Answer<Name> | undefined> {
    if (access !== 'anyone' && dispatch(isGuest)) {
      dispatch(signInWanted());
      return undefined;
    }
    if (sending.current) {
      return undefined;
    }
    sending.current = true;
    dispatch(noteTap);
    setBusy(true);
    setFailure(undefined);
    const {data, error} = await dispatch(sendFor(intent, {name, input}));
    if (!error && waitForReads.includes(name)) {
      await Promise.all(dispatch(reads.util.getRunningQueriesThunk()));
    }
    sending.current = false;
    setBusy(false);
    setFailure(error);
    if (error) {
      onRefused?.(textOf(error), error);
    }
    return data as Answer<Name> | undefined;
  }

  // Beside a button, the screen itself now shows that the write was done.
  const afterAll = form ? ({code: 'arrivedAfterAll'} as const) : undefined;
  const refusal = failure && arrived ? afterAll : failure;
  return {
    run,
    busy,
    disabled: busy || offline || justSent,
    error: refusal && textOf(refusal),
    refusal,
    reset: () => setFailure(undefined),
    mayHaveArrived:
      busy || !!intent.made || (!!intent.lost && arrived !== false),
  };
}
