// What someone did on a link's page before the app could answer it. Only a browser has such a page.
import type {Input} from '@steka/client';
import type {SeenPost} from '@steka/core';

export interface EarlyTap {
  /** A guest has gone on to sign up or to sign in. A player's request or claim has arrived, or is not known to have. */
  step: 'signUp' | 'signIn' | 'sent' | 'tryAgain';
  /** The match as that page showed it. */
  seen?: SeenPost;
}

type EarlySignUp = Partial<Input<'signUp'>>;

let waiting: (EarlyTap & {path: string}) | undefined;
let offer: (() => void) | undefined;
let typed: EarlySignUp | undefined;
let submitted = false;

export function leaveEarlyTap(path: string, tap: EarlyTap): void {
  waiting = {...tap, path};
  offer?.();
}

/** Tells the scene that the link opened, once. A scene with another subject must not carry the tap out. */
export function onEarlyTap(
  path: string,
  listener: (tap: EarlyTap) => void,
): () => void {
  offer = () => {
    const tap = waiting;
    if (tap && path.startsWith(tap.path)) {
      waiting = undefined;
      submitted = tap.step === 'signUp';
      listener(tap);
    }
  };
  offer();
  return () => (offer = undefined);
}

export function leaveEarlySignUp(values: EarlySignUp): void {
  typed = values;
}

export function takeEarlySignUp(): {typed?: EarlySignUp; submitted: boolean} {
  const taken = {typed, submitted};
  [typed, submitted] = [undefined, false];
  return taken;
}
