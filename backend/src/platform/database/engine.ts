import {randomUUID} from 'node:crypto';
import type {PgDatabase, PgQueryResultHKT} from 'drizzle-orm/pg-core';

interface Result<Row> {
  rows: Row[];
}

interface Rows extends PgQueryResultHKT {
  type: Result<this['row']>;
}

/** The database, or a transaction on it. */
export interface Db extends PgDatabase<Rows> {
  /** Hands a finished statement to the driver. Drizzle can name only the queries that its builders make. */
  send(statement: {
    name: string;
    text: string;
    values: unknown[];
    /** Outside a transaction, it may share a connection with others of its kind, which then wait for it. */
    quick?: boolean;
  }): Promise<Result<unknown>>;
}
export type EngineName = 'embedded' | 'postgres';

export const dialectOptions = {casing: 'snake_case'} as const;

export const newProcessName = (): string => `steka-${randomUUID()}`;

export interface Listener {
  onMessage(message: string): void;
  /** Messages sent while it was not hearing are lost. */
  onHearing(hearing: boolean): void;
}

export interface Urgency {
  /** It takes the next free connection, ahead of all that wait. */
  urgent?: boolean;
}

export interface Engine {
  name: EngineName;
  /** Tells this process from the others on the same database. */
  processName: string;
  db: Db;
  transaction<Value>(
    run: (db: Db) => Promise<Value>,
    urgency?: Urgency,
  ): Promise<Value>;
  /** Throws where the disk is too full to write to. */
  requireRoom?(): void;
  /** Sends an ASCII message to the other processes, if and when the transaction commits. */
  broadcast(transaction: Db, message: string): Promise<void>;
  /** For a process that serves, and so hears the others and waits for no statement without end. */
  listen(listener: Listener): Promise<void>;
  close(): Promise<void>;
}
