import {
  serverEvents,
  socketClose,
  socketPath,
  type ClientEvent,
  type ServerEvent,
} from '@steka/core';
import {waitAfter} from './backoff.ts';
import {understand} from './understand.ts';

interface SocketUser {
  serverUrl: string;
  token: string | null;
  topics: () => string[];
  onEvent: (event: ServerEvent) => void;
  /** The line broke, or the server ended the session. */
  onBreak: () => void;
}

export interface LiveSocket {
  /** Tells the server that the topics have changed. */
  watch: () => void;
  close: () => void;
}

/** The longest step of the backoff, for a server that has asked for a pause. */
const manyFailures = 10;
const knockEvery = 30_000;

/** Keeps a socket open for one session, until it is closed or the session ends. */
export function openSocket(user: SocketUser): LiveSocket {
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function send(event: ClientEvent): void {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(event));
    }
  }

  function watch(): void {
    send({type: 'watch', topics: user.topics()});
  }

  function connect(): void {
    socket = new WebSocket(user.serverUrl.replace(/^http/, 'ws') + socketPath);
    socket.onopen = () => {
      send({type: 'hello', token: user.token ?? undefined});
      watch();
    };
    socket.onmessage = ({data}) => {
      failures = 0;
      const sent = JSON.parse(data) as ServerEvent;
      const event =
        sent.type in serverEvents && understand(serverEvents[sent.type], sent);
      if (event) {
        user.onEvent(event);
      }
    };
    socket.onclose = ({code}) => {
      if (code === socketClose.overLimit || code === socketClose.badMessage) {
        failures = manyFailures;
      }
      if (code !== socketClose.signedOut) {
        retry = setTimeout(connect, waitAfter(failures++));
      }
      user.onBreak();
    };
  }

  connect();
  // A line that died while there was no signal closes only once something is sent on it.
  const knocking = setInterval(watch, knockEvery);
  return {
    watch,
    close() {
      clearTimeout(retry);
      clearInterval(knocking);
      socket.onclose = null;
      socket.onmessage = null;
      if (socket.readyState === WebSocket.CONNECTING) {
        // Closing a socket that is still connecting is reported as an error.
        socket.onopen = () => socket.close();
      } else {
        socket.close();
      }
    },
  };
}
