import {useCallback, useState} from 'react';

interface Held<Value> {
  value: Value;
  hold: () => void;
  release: () => void;
}

/** Follows what the server says until a moderator starts to work on it, and then stays what they saw. */
export function useHeld<Value>(latest: Value): Held<Value> {
  const [held, setHeld] = useState<{value: Value}>();
  return {
    value: held ? held.value : latest,
    hold: () => setHeld(earlier => earlier ?? {value: latest}),
    release: useCallback(() => setHeld(undefined), []),
  };
}
