// While the server holds the folder, the operator's commands reach its database through a socket in that folder.
// Each connection is one transaction, in lines of JSON.
import {once} from 'node:events';
import {chmodSync, rmSync} from 'node:fs';
import {connect, createServer, type Server, type Socket} from 'node:net';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import type pg from 'pg';
import {newProcessName, type Db, type Engine} from '../engine.ts';
import {rootCause} from '../errors.ts';
import {dbOver, type Query} from '../pool.ts';

type Order = Parameters<Db['send']>[0] | {commit: string[]};
type Reply = pg.QueryResult & {error?: {message: string; code?: string}};

/** Every request waits while a command holds the database. */
const longestSilence = 10_000;

const socketIn = (dataDir: string): string => join(dataDir, 'commands.sock');
const say = (socket: Socket, value: object): boolean =>
  socket.write(`${JSON.stringify(value)}\n`);

async function serveOrders(socket: Socket, db: Db): Promise<string[]> {
  socket.setTimeout(longestSilence, () => socket.destroy());
  const lines = createInterface(socket);
  socket.once('close', () => lines.close());
  for await (const line of socket.destroyed ? [] : lines) {
    const order = JSON.parse(line) as Order;
    if ('commit' in order) {
      return order.commit;
    }
    await db.send(order).then(
      ({rows}) => say(socket, {rows}),
      error => {
        const {message, code} = rootCause(error);
        say(socket, {error: {message, code}});
      },
    );
  }
  throw new Error('The command did not commit');
}

export async function serveCommands(
  dataDir: string,
  engine: Pick<Engine, 'transaction'>,
  onMessage: (message: string) => void,
): Promise<Server> {
  const path = socketIn(dataDir);
  rmSync(path, {force: true});
  const server = createServer(socket => {
    socket.on('error', () => {});
    engine
      .transaction(db => serveOrders(socket, db))
      .then(
        messages => {
          messages.forEach(onMessage);
          socket.end('{}\n');
        },
        () => socket.destroy(),
      );
  });
  // Set before this thread can accept anyone.
  server.listen(path, () => chmodSync(path, 0o600));
  await once(server, 'listening');
  return server;
}

/** Throws where no server answers in this folder. */
export async function reachServer(dataDir: string): Promise<Engine> {
  const messagesOf = new WeakMap<Db, string[]>();

  async function transaction<Value>(
    run: (db: Db) => Promise<Value>,
  ): Promise<Value> {
    const socket = connect(socketIn(dataDir));
    await once(socket, 'connect');
    const replies = createInterface(socket)[Symbol.asyncIterator]();
    async function ask(order: object): Promise<Reply> {
      say(socket, order);
      const {value = '{"error":{"message":"The server has stopped"}}'} =
        await replies.next();
      const reply = JSON.parse(value) as Reply;
      if (reply.error) {
        throw Object.assign(new Error(), reply.error);
      }
      return reply;
    }
    const db = dbOver(({text, values, ...rest}, given = values) =>
      ask({
        text,
        values: given,
        rowMode: (rest as pg.QueryArrayConfig).rowMode,
      }),
    );
    const messages: string[] = [];
    messagesOf.set(db, messages);
    try {
      const value = await run(db);
      await ask({commit: messages});
      return value;
    } finally {
      socket.destroy();
    }
  }

  const query: Query = (statement, values = statement.values) =>
    transaction(db => db.send({...statement, values} as never)) as never;
  await query({text: 'select'});
  return {
    name: 'embedded',
    processName: newProcessName(),
    db: dbOver(query),
    transaction,
    broadcast: async (db, message) => void messagesOf.get(db)?.push(message),
    listen: async () => {},
    close: async () => {},
  };
}
