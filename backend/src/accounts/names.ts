import {enforce, isReservedName} from '@steka/core';
import {screen} from '../screening/index.ts';

/** For a name that a player takes. The operator may give a moderator a reserved one. */
export function screenName(displayName: string): void {
  screen({displayName});
  enforce(
    isReservedName(displayName)
      ? {code: 'nameReserved', field: 'displayName'}
      : null,
  );
}
