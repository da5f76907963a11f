import {toIso, type Instant} from '@steka/core';
import {setRole} from '../../src/accounts/moderators.ts';
import {readSettings} from '../../src/platform/settings.ts';
import type {RunningServer} from '../../src/platform/serve.ts';
import {startServer} from '../../src/server.ts';
import {halls} from '../../src/tables/index.ts';
import {Client, signUp, type Profile} from './client.ts';
import {newDatabase} from './databases.ts';

export interface ServerOptions {
  /** By their names in the environment. */
  settings?: Record<string, string>;
  /** Where the clock starts, if not at the real time. */
  now?: Instant | string;
  /** The clock moves only when the test moves it. */
  frozen?: boolean;
}

/** A server inside this process, with a database of its own and a clock that the test moves. */
export class TestServer {
  /** The settings that name its database. */
  environment: Record<string, string> = {};
  #options: ServerOptions;
  #offset = 0;
  #running?: RunningServer;
  #removeDatabase?: () => Promise<void>;

  constructor(options: ServerOptions = {}) {
    this.#options = options;
    this.#offset = new Date(options.now ?? Date.now()).getTime() - this.now();
  }

  get url() {
    return this.#running!.url;
  }

  get store() {
    return this.#running!.store;
  }

  get db() {
    return this.store.db;
  }

  get guest() {
    return new Client(this.url);
  }

  now(): Instant {
    return this.#offset + (this.#options.frozen ? 0 : Date.now());
  }

  /** The moment `ms` from now, as the API takes it. */
  in(ms: number) {
    return toIso(this.now() + ms);
  }

  /** Moves the clock, and leaves the server to notice. */
  jump(ms: number) {
    this.#offset += ms;
  }

  /** Moves the clock in one jump, and ends once the work that fell due is done and pushed. */
  async advance(ms: number) {
    this.jump(ms);
    await this.settle();
  }

  advanceTo(moment: Instant | string) {
    return this.advance(new Date(moment).getTime() - this.now());
  }

  /** Ends once the timers that are due have run and all signals have been sent to the sockets. */
  settle() {
    return this.#running!.runDueWork();
  }

  player(profile?: Profile) {
    return signUp(this.url, profile);
  }

  async moderator(profile?: Profile) {
    const player = await this.player({
      displayName: 'Test Moderator',
      ...profile,
    });
    await this.store.transaction(tx => setRole(tx, player.email, 'moderator'));
    return player;
  }

  /** Only the embedded engine starts with sample halls, so a test that runs on both makes its own. */
  async hall(facts: Partial<typeof halls.$inferInsert> = {}) {
    const [hall] = await this.db
      .insert(halls)
      .values({
        name: 'Test Hall',
        cityId: 'athens',
        lat: 37.98,
        lng: 23.73,
        source: 'staff',
        ...facts,
      })
      .returning();
    return hall!;
  }

  async start() {
    const database = await newDatabase();
    this.environment = database.environment;
    this.#removeDatabase = database.remove;
    await this.#listen('0');
    return this;
  }

  async #listen(PORT: string) {
    const settings = readSettings({
      PORT,
      ...this.environment,
      ...this.#options.settings,
    });
    this.#running = await startServer({settings, clock: () => this.now()});
  }

  /** Stops, lets `outage` milliseconds pass, and starts again on the same port and data. */
  async restart(outage = 0) {
    const {port} = new URL(this.url);
    await this.#running!.close();
    this.#offset += outage;
    await this.#listen(port);
    await this.settle();
  }

  async close() {
    await this.#running?.close();
    await this.#removeDatabase?.();
  }
}

export const startTestServer = (options?: ServerOptions) =>
  new TestServer(options).start();
