export * from './client.ts';
export * from './databases.ts';
export * from './postgres.ts';
export * from './processes.ts';
export * from './server.ts';
export * from './socket.ts';
export * from './until.ts';
