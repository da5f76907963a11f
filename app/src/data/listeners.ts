import {createListenerMiddleware} from '@reduxjs/toolkit';
import type {AppDispatch, AppState} from './store';

export const listeners = createListenerMiddleware();
export const listen = listeners.startListening.withTypes<
  AppState,
  AppDispatch
>();
