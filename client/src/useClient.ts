import {refusalMessage, type Refusal} from '@steka/core';
import {useDispatch, useSelector} from 'react-redux';
import type {ClientState, Dispatch, Host} from './state.ts';

export const useClientDispatch = useDispatch.withTypes<Dispatch>();
export const useClientSelector = useSelector.withTypes<ClientState>();

export function useHost(): Host {
  return useClientDispatch()((_dispatch, _getState, host) => host);
}

/** Puts a refusal into the reader's language. */
export function useRefusalText(): (refusal: Refusal) => string {
  const locale = useClientSelector(useHost().localeOf);
  return refusal => refusalMessage(refusal, locale);
}
