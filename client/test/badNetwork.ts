import axios, {AxiosError, type InternalAxiosRequestConfig} from 'axios';
import {WebSocket as RealSocket} from 'ws';

const http = axios.getAdapter('http');

interface Trip {
  config: InternalAxiosRequestConfig;
  /** Hands over the server's answer. Set once the request has arrived. */
  answer?: () => void;
  resolve(response: unknown): void;
  reject(error: unknown): void;
}

/** Stands between a client and the real server, and moves nothing until the test says so. */
export class BadNetwork {
  trips: Trip[] = [];
  /** Requests that the client has given up on, and that can still arrive. */
  stragglers: InternalAxiosRequestConfig[] = [];
  socket?: HeldSocket;

  constructor() {
    axios.defaults.adapter = config =>
      new Promise<never>((resolve, reject) =>
        this.trips.push({config, resolve, reject}),
      );
    const opened = (socket: HeldSocket) => (this.socket = socket);
    globalThis.WebSocket = class extends HeldSocket {
      constructor(url: string) {
        super(url);
        opened(this);
      }
    } as never;
  }

  /** Takes one request to the server, or its answer back. */
  async advance(pick: number) {
    const trip = this.trips[pick % this.trips.length];
    if (trip?.answer) {
      this.trips.splice(this.trips.indexOf(trip), 1);
      trip.answer();
    } else if (trip) {
      trip.answer = await http(trip.config).then(
        response => () => trip.resolve(response),
        error => () => trip.reject(error),
      );
    }
  }

  lose(pick: number, code = AxiosError.ETIMEDOUT) {
    const [trip] = this.trips.splice(pick % this.trips.length, 1);
    trip?.reject(new AxiosError('lost', code));
    if (trip && !trip.answer) {
      this.stragglers.push(trip.config);
    }
  }

  async straggle() {
    for (const config of this.stragglers.splice(0)) {
      await http(config).catch(() => {});
    }
  }
}

class HeldSocket {
  static OPEN = RealSocket.OPEN;
  static CONNECTING = RealSocket.CONNECTING;
  onopen?: () => void;
  onmessage?: (message: {data: string}) => void;
  onclose?: (event: {code: number}) => void;
  held: string[] = [];
  #real: RealSocket;
  #greeted = false;

  constructor(url: string) {
    this.#real = new RealSocket(url)
      .on('error', () => {})
      .on('open', () => this.onopen?.())
      .on('message', data => {
        this.#greeted = true;
        this.held.push(String(data));
      });
  }

  get readyState() {
    return this.#real.readyState;
  }

  /** Ends once the server has read all that was sent, and all that it had sent is held here. */
  async flush() {
    if (!this.#greeted || this.readyState !== RealSocket.OPEN) {
      return false;
    }
    await new Promise(done => this.#real.once('pong', done).ping());
    return true;
  }

  send(text: string) {
    this.#real.send(text);
  }

  close() {
    this.held = [];
    this.#real.terminate();
  }

  /** The server reads each changed match by itself, so their events can overtake each other. */
  deliver(pick: number) {
    const other = this.held.findIndex(
      text => JSON.parse(text).type !== 'match',
    );
    const inReach = other < 0 ? this.held.length : other;
    const [data] = this.held.splice(inReach && pick % inReach, 1);
    if (data) {
      this.onmessage?.({data});
    }
  }

  break() {
    if (this.readyState === RealSocket.OPEN) {
      this.close();
      this.onclose?.({code: 1006});
    }
  }
}
