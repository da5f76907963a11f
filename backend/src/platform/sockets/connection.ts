import {randomUUID} from 'node:crypto';
import {
  clientEvent,
  socketClose,
  type ClientEvent,
  type ServerEvent,
} from '@steka/core';
import type {RawData, WebSocket} from 'ws';
import type {Watcher} from './hub.ts';

const maxUnsentBytes = 256 * 1024;
const maxMessagesPerBeat = 120;

/** One socket, and the limits that keep it from costing the server more than its share. */
export class Connection implements Watcher {
  readonly id = randomUUID();
  readonly address: string;
  playerId: string | null = null;
  token: string | undefined;
  topics: string[] = [];
  readonly #socket: WebSocket;
  #answered = true;
  #messages = 0;

  constructor(socket: WebSocket, address: string) {
    this.#socket = socket;
    this.address = address;
    // After an error, such as a message over the size limit, `ws` closes the socket itself.
    socket.on('error', () => {});
    socket.on('pong', () => (this.#answered = true));
    socket.on('ping', () => this.#count());
  }

  get open(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  #count(): void {
    if (++this.#messages > maxMessagesPerBeat) {
      this.close(socketClose.overLimit);
    }
  }

  /** Null, with the socket closed, for a message that is bad or one too many. */
  read(data: RawData): ClientEvent | null {
    this.#count();
    try {
      return this.open ? clientEvent.parse(JSON.parse(String(data))) : null;
    } catch {
      this.close(socketClose.badMessage);
      return null;
    }
  }

  /** A reader who falls behind is dropped, and fetches afresh when it reconnects. */
  send(json: string): void {
    if (this.#socket.bufferedAmount > maxUnsentBytes) {
      this.#socket.terminate();
    } else if (this.open) {
      this.#socket.send(json);
    }
  }

  tell(event: ServerEvent): void {
    this.send(JSON.stringify(event));
  }

  beat(): void {
    if (this.#answered) {
      this.#answered = false;
      this.#messages = 0;
      this.#socket.ping();
    } else {
      this.#socket.terminate();
    }
  }

  close(code: number): void {
    this.#socket.close(code);
  }
}
