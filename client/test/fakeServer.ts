import type {ServerEvent} from '@steka/core';
import axios from 'axios';
import {onTestFinished, vi} from 'vitest';
import {startPhone} from './phone.ts';

type Answering = (path: string, query: {cursor?: string}) => unknown;

/** A phone with a stopped clock, whose requests the test answers. */
export async function phoneOnFakeServer(
  answer: Answering,
  {ready = true} = {},
) {
  vi.useFakeTimers();
  const paths: string[] = [];
  axios.defaults.adapter = async ({url, params}) => {
    paths.push(url);
    return {status: 200, data: await answer(url, params ?? {})} as never;
  };
  const line = {sent: [] as string[], socket: undefined};
  vi.stubGlobal(
    'WebSocket',
    class {
      static OPEN = 1;
      readyState = 1;
      constructor() {
        line.socket = this;
      }
      send = (text: string) => line.sent.push(text);
      close() {}
    },
  );
  const phone = startPhone('http://steka.test', 'token');
  onTestFinished(() => {
    phone.stop();
    vi.useRealTimers();
  });
  /** Gives the paths that were asked for since the last call. */
  async function settle(ms = 10) {
    await vi.advanceTimersByTimeAsync(ms);
    return paths.splice(0);
  }
  const tell = (event: ServerEvent) =>
    line.socket.onmessage({data: JSON.stringify(event)});
  if (ready) {
    tell({type: 'ready'});
  }
  await settle();
  return {...phone, settle, tell, sent: line.sent};
}
