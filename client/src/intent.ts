// A write belongs to what the player meant: however often a form is sent, and whatever is changed between tries,
// it makes one thing.
import {fields, type Refusal} from '@steka/core';
import equal from 'fast-deep-equal';
import type {Call, KeyedWrite, Outcome, WriteName} from './calls.ts';
import type {Host, Thunk} from './state.ts';
import {endpointOf} from './request.ts';
import {
  findOut,
  isLost,
  newKey,
  sendWrite,
  willPass,
  writes,
} from './writes.ts';

type Write = Call<WriteName>;

/** What one form or one button remembers between tries. */
export interface Intent {
  /** A form's next try is the same wish. A button's is a new one, once the screen has shown what became of the last. */
  form: boolean;
  /** The last try, if its answer was lost. */
  lost?: KeyedWrite;
  /** What an earlier try turned out to have made. */
  made?: {id: string; input: Call['input']};
  /** Set while that is being taken back. */
  undoing?: Intent;
}

/** How to take back what a form made, so that it can be made again with other values. */
const undoWith: Partial<Record<WriteName, WriteName>> = {
  postMatch: 'cancelMatch',
  logGame: 'withdrawResult',
  createSlot: 'deleteSlot',
};

/** How to bring what a form made to other values, and the values that no edit can change. */
const editWith: Partial<Record<WriteName, [WriteName, ...fixed: string[]]>> = {
  postMatch: ['editMatch', 'challengedId'],
  createHall: ['editHall'],
  signUp: ['editProfile', 'email', 'password', 'hearOfGames'],
};

/** It is changed by sending it again with the id of the first. */
const isReplaceable = (host: Host, name: WriteName): boolean =>
  endpointOf(host, name).answer === fields.filed;

export const canBeRedone = (name: WriteName): boolean =>
  name in undoWith || name in editWith;

function editFor(made: Call['input'], call: Write): WriteName | undefined {
  const [edit, ...fixed] = editWith[call.name] ?? [];
  return fixed.every(key => (made[key] ?? null) === (call.input[key] ?? null))
    ? edit
    : undefined;
}

const isSame = (one: Write, other: Write | undefined): boolean =>
  one.name === other?.name && equal(one.input, other.input);

const attempt =
  (intent: Intent, call: Write, key: string): Thunk<Promise<Outcome>> =>
  async (dispatch, getState, host) => {
    const keyed = {...call, idempotencyKey: key};
    const makes = call.name in undoWith;
    if (makes) {
      dispatch(writes.actions.tried(keyed));
    }
    const outcome = await dispatch(sendWrite(keyed));
    const fate = getState().writes.lost[key];
    // A repeat that is turned away at the door says nothing of the first try.
    const unanswered = intent.lost ? willPass : isLost;
    intent.lost = unanswered(outcome.error) ? keyed : undefined;
    if (!intent.lost && (fate === null || makes)) {
      dispatch(writes.actions.fateChanged({[key]: !outcome.error}));
    }
    // A guest cannot ask about a key, and can only repeat it.
    const askable = endpointOf(host, call.name).access !== 'anyone';
    if (intent.lost && askable && fate === undefined) {
      dispatch(writes.actions.fateChanged({[key]: null}));
    }
    return outcome;
  };

/** What is left to send, given what an earlier try has made. */
const remainder =
  (intent: Intent, call: Write): Thunk<Promise<Outcome<Write>>> =>
  async (dispatch, _, host) => {
    const {made} = intent;
    const edit = made && !intent.undoing && editFor(made.input, call);
    if (edit) {
      return {data: {name: edit, input: {...call.input, id: made.id}}};
    }
    if (made && isReplaceable(host, call.name)) {
      return {data: {...call, input: {...call.input, replaces: made.id}}};
    }
    const undo = undoWith[call.name];
    if (!made || !undo) {
      return {data: call};
    }
    dispatch(writes.actions.seen(call.name));
    intent.undoing ??= {form: true};
    const {error} = await dispatch(
      sendFor(intent.undoing, {name: undo, input: {id: made.id}}),
    );
    if (error) {
      return {error};
    }
    intent.made = intent.undoing = undefined;
    return {data: call};
  };

/** Only the player knows whether a new form means the same thing, so they hear of the first before a second is made. */
const settleLeftForm =
  (name: WriteName): Thunk<Promise<Refusal | undefined>> =>
  async (dispatch, getState) => {
    const {lost, unseen} = getState().writes;
    if (!unseen[name]?.left) {
      return undefined;
    }
    const key = unseen[name].call.idempotencyKey;
    dispatch(writes.actions.fateChanged({[key]: lost[key] ?? null}));
    const failure = await dispatch(findOut());
    return getState().writes.lost[key] ? {code: 'earlierArrived'} : failure;
  };

export const sendFor =
  (intent: Intent, call: Write): Thunk<Promise<Outcome>> =>
  async (dispatch, getState, host) => {
    const held = await dispatch(settleLeftForm(call.name));
    if (held) {
      return {error: held};
    }
    const {lost} = intent;
    if (lost) {
      const key = lost.idempotencyKey;
      const fate = (): boolean | null => getState().writes.lost[key] ?? null;
      if (isSame(call, lost) && (fate() === null || (fate() && intent.form))) {
        return dispatch(attempt(intent, lost, key));
      }
      const failure = await dispatch(findOut());
      if (failure) {
        return {error: failure};
      }
      // A guest cannot find out, so their first try is repeated if it can then be edited.
      const stands = fate() ?? editFor(lost.input, call);
      const changeable =
        canBeRedone(lost.name) || isReplaceable(host, lost.name);
      if (intent.form && stands && changeable) {
        // Repeating a write that was done gives its answer.
        const {data, error} = await dispatch(sendWrite(lost));
        if (error && (fate() || willPass(error))) {
          return {error};
        }
        intent.made = error
          ? undefined
          : {id: (data as {id: string}).id, input: lost.input};
      }
      intent.lost = undefined;
    }
    const next = await dispatch(remainder(intent, call));
    const outcome = next.error
      ? next
      : await dispatch(attempt(intent, next.data, newKey()));
    intent.made = outcome.error && intent.made;
    return outcome;
  };
