import type {IncomingMessage} from 'node:http';
import type {Duplex} from 'node:stream';
import {socketClose, type ClientEvent, type ServerEvent} from '@steka/core';
import type PQueue from 'p-queue';
import {WebSocketServer, type ServerOptions, type WebSocket} from 'ws';
import {addressOf} from '../http/address.ts';
import {reportUnlessAway} from '../log.ts';
import type {Callers} from '../sessions.ts';
import type {Signal} from '../signals.ts';
import type {Store} from '../store.ts';
import {Connection} from './connection.ts';
import {Groups, type Hub, type Tell} from './hub.ts';
import {inSlices} from './inSlices.ts';
import {SocketPlaces} from './places.ts';
import {LastNews, RecentNews} from './recent.ts';

const maxPerPlayer = 20;
/** Mobile networks put many phones behind one address. */
const maxGuestsPerAddress = 1000;
const maxMessageBytes = 4096;
const helloWithin = 10_000;
const beatEvery = 30_000;

const goingAway = 1001;
const tryAgainLater = 1013;

export class SocketServer implements Hub {
  readonly places: SocketPlaces;
  readonly #store: Store;
  readonly #callers: Callers;
  readonly #background: PQueue;
  readonly #server = new WebSocketServer({
    noServer: true,
    maxPayload: maxMessageBytes,
    // A client that never answers a close must not hold up a stop. The typings lack this option.
    closeTimeout: 2000,
  } as ServerOptions);
  readonly #all = new Set<Connection>();
  readonly #beforeHello = new Groups<string, Connection>();
  readonly #byPlayer = new Groups<string, Connection>();
  readonly #byTopic = new Groups<string, Connection>();
  #recent = new RecentNews();
  readonly #lastNews = new LastNews();
  readonly #heartbeat = setInterval(
    () =>
      inSlices(this.#all, some =>
        some.forEach(connection => connection.beat()),
      ),
    beatEvery,
  ).unref();

  constructor(store: Store, callers: Callers, background: PQueue) {
    this.#store = store;
    this.#callers = callers;
    this.#background = background;
    this.places = new SocketPlaces(store);
    store.on('signal', signal => this.#onSignal(signal));
    store.on('hearing', hearing => hearing && this.#catchUp());
  }

  toPlayer(playerId: string, event: ServerEvent): void {
    this.#lastNews.markTold([playerId]);
    this.#byPlayer.get(playerId)?.forEach(connection => connection.tell(event));
  }

  announce(topics: string[], playerIds: string[], tell: Tell): Promise<void> {
    this.#recent.keep(topics, tell);
    this.#lastNews.markTold(playerIds);
    const watchers = new Set([
      ...playerIds.flatMap(id => this.#byPlayer.of(id)),
      ...topics.flatMap(topic => this.#byTopic.of(topic)),
    ]);
    return inSlices(watchers, tell);
  }

  hasPlayer(playerId: string): boolean {
    return this.#byPlayer.has(playerId);
  }

  upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    const address = addressOf(request, this.#store.settings.TRUST_PROXY);
    this.#server.handleUpgrade(request, stream, head, socket =>
      this.#accept(socket, new Connection(socket, address)),
    );
  }

  #accept(socket: WebSocket, connection: Connection): void {
    const waiting = this.#beforeHello.get(connection.address)?.size ?? 0;
    if (waiting >= maxGuestsPerAddress) {
      return connection.close(socketClose.overLimit);
    }
    this.#all.add(connection);
    this.#beforeHello.join(connection.address, connection);
    const deadline = setTimeout(
      () => connection.close(socketClose.badMessage),
      helloWithin,
    );
    // A client need not wait for `ready`, so each step waits for the one before.
    let steps = Promise.resolve();
    const enqueue = (step: () => Promise<void>): void => {
      const before = steps;
      steps = this.#guarded(connection, () => before.then(step));
    };
    socket.on('message', data => {
      clearTimeout(deadline);
      const event = connection.read(data);
      if (event) {
        enqueue(() => this.#onEvent(connection, event));
      }
    });
    socket.on('close', () => {
      clearTimeout(deadline);
      enqueue(() => this.#remove(connection));
    });
  }

  /** A socket whose step fails is closed, and its client tries again. */
  #guarded(connection: Connection, step: () => Promise<void>): Promise<void> {
    return this.#background.add(step).catch(error => {
      connection.close(tryAgainLater);
      reportUnlessAway(error, 'socket');
    });
  }

  async #onEvent(connection: Connection, event: ClientEvent): Promise<void> {
    if (!connection.open) {
      return;
    }
    const isFirst = this.#beforeHello.get(connection.address)?.has(connection);
    if (event.type === 'hello' && isFirst) {
      await this.#greet(connection, event.token);
    } else if (event.type === 'watch' && !isFirst) {
      await this.#watch(connection, event.topics);
    } else {
      connection.close(socketClose.badMessage);
    }
  }

  async #watch(connection: Connection, topics: string[]): Promise<void> {
    const added = topics.filter(topic => !connection.topics.includes(topic));
    connection.topics.forEach(topic => this.#byTopic.leave(topic, connection));
    connection.topics = topics;
    topics.forEach(topic => this.#byTopic.join(topic, connection));
    for (const tell of this.#recent.on(added)) {
      await tell([connection]);
    }
  }

  async #greet(connection: Connection, token?: string): Promise<void> {
    const caller = token ? await this.#callers.find(token) : undefined;
    if (caller === null) {
      return connection.close(socketClose.signedOut);
    }
    const hasPlace = await (caller
      ? this.places.take(connection.id, caller.id, maxPerPlayer)
      : this.places.take(
          connection.id,
          connection.address,
          maxGuestsPerAddress,
        ));
    if (!hasPlace) {
      return connection.close(socketClose.overLimit);
    }
    this.#beforeHello.leave(connection.address, connection);
    if (caller) {
      connection.playerId = caller.id;
      connection.token = token;
      this.#byPlayer.join(caller.id, connection);
      // A sign-out during the steps above found no socket to close.
      await this.#closeIfSignedOut(connection);
    }
    const quietFor = this.#lastNews.quietFor(connection.playerId);
    connection.tell({type: 'ready', quietFor});
  }

  async #closeIfSignedOut(connection: Connection): Promise<void> {
    if (connection.token && !(await this.#callers.find(connection.token))) {
      connection.close(socketClose.signedOut);
    }
  }

  async #remove(connection: Connection): Promise<void> {
    this.#all.delete(connection);
    this.#beforeHello.leave(connection.address, connection);
    await this.#watch(connection, []);
    if (connection.playerId) {
      this.#byPlayer.leave(connection.playerId, connection);
    }
    await this.places.giveBack(connection.id);
  }

  #onSignal(signal: Signal): void {
    if (signal.kind === 'refresh' || signal.kind === 'profile') {
      // It was read before this change, which may be a block or a new name.
      this.#recent = new RecentNews();
      this.#lastNews.markTold(null);
    }
    if (signal.kind === 'refresh') {
      const readers =
        signal.playerIds?.flatMap(id => this.#byPlayer.of(id)) ?? this.#all;
      readers.forEach(connection => connection.tell({type: 'refresh'}));
    } else if (signal.kind === 'written') {
      this.toPlayer(signal.playerId, {type: 'written', name: signal.name});
    } else if (signal.kind === 'notices') {
      this.#lastNews.markTold(signal.playerIds);
    } else if (signal.kind === 'account') {
      for (const connection of this.#byPlayer.of(signal.playerId)) {
        this.#guarded(connection, () => this.#closeIfSignedOut(connection));
      }
    }
  }

  /** Signals were missed: any session may have ended, and any screen may be stale. */
  #catchUp(): void {
    this.#lastNews.markTold(null);
    for (const connection of this.#all) {
      this.#guarded(connection, async () => {
        await this.#closeIfSignedOut(connection);
        if (!this.#beforeHello.get(connection.address)?.has(connection)) {
          connection.tell({type: 'refresh'});
        }
      });
    }
  }

  close(): Promise<void> {
    clearInterval(this.#heartbeat);
    this.places.abandon();
    this.#all.forEach(connection => connection.close(goingAway));
    return new Promise(done => this.#server.close(() => done()));
  }
}
