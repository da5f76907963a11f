import {once} from 'node:events';
import {
  socketPath,
  topics,
  type ClientEvent,
  type ServerEvent,
} from '@steka/core';
import {WebSocket} from 'ws';
import {until} from './until.ts';

type EventOf<Type> = Extract<ServerEvent, {type: Type}>;

/** A socket that has not said hello yet. */
export async function openSocket(
  url: string,
  headers: Record<string, string> = {},
) {
  const raw = new WebSocket(url.replace('http', 'ws') + socketPath, {headers});
  /** What has arrived and `next` has not taken. */
  const events: ServerEvent[] = [];
  let closeCode: number | undefined;
  raw.on('message', data => events.push(JSON.parse(String(data))));
  raw.on('close', code => (closeCode = code));
  await once(raw, 'open');
  raw.on('error', () => {});

  const send = (event: ClientEvent) => raw.send(JSON.stringify(event));
  /** Ends once the server has read all that was sent, and all that it had sent by then is in `events`. */
  async function flush() {
    raw.ping();
    await once(raw, 'pong');
  }

  return {
    raw,
    events,
    send,
    flush,
    async watch(cityId: string | null) {
      send({
        type: 'watch',
        topics: [cityId ? topics.city(cityId) : topics.everyPost],
      });
      await flush();
    },
    /** Takes the first such event, waiting for it if need be. */
    next<Type extends ServerEvent['type']>(
      type: Type,
      fits: (event: EventOf<Type>) => unknown = () => true,
    ) {
      return until(
        () => {
          const at = events.findIndex(
            event => event.type === type && fits(event as EventOf<Type>),
          );
          if (at < 0 && closeCode) {
            throw new Error(`The socket closed with ${closeCode}`);
          }
          return at < 0 ? null : (events.splice(at, 1)[0] as EventOf<Type>);
        },
        `a "${type}" event`,
        15_000,
      );
    },
    /** Gives the close code. */
    closed: () => until(() => closeCode, 'the socket to close', 15_000),
    close: () => raw.close(),
  };
}

export type TestSocket = Awaited<ReturnType<typeof openSocket>>;
