import type {Refusal} from '@steka/core';
import {useState} from 'react';
import type {Answer, Input, ReadName} from './calls.ts';
import {request} from './request.ts';
import {useClientDispatch, useRefusalText} from './useClient.ts';

interface Fetch<Name extends ReadName> {
  run: (input: Input<Name>) => Promise<Answer<Name> | undefined>;
  busy: boolean;
  error: string | undefined;
}

/** A read on a tap, such as a download, whose answer is not kept. */
export function useFetch<Name extends ReadName>(name: Name): Fetch<Name> {
  const dispatch = useClientDispatch();
  const textOf = useRefusalText();
  const [state, setState] = useState<{busy?: true; error?: Refusal}>({});
  return {
    async run(input) {
      setState({busy: true});
      const {data, error} = await dispatch(request({name, input}));
      setState({error});
      return data as Answer<Name> | undefined;
    },
    busy: Boolean(state.busy),
    error: state.error && textOf(state.error),
  };
}
