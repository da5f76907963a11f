// Stores a small made-up database under the current version, for every later version's tests to open.
import {once} from 'node:events';
import {mkdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {socketPath} from '@steka/core';
import {listTables} from '../../backend/src/backup/catalog.ts';
import {writeBackup} from '../../backend/src/backup/write.ts';
import {issueMailLink} from '../../backend/src/mail/links.ts';
import {newGameMails} from '../../backend/src/tables/index.ts';
import manifest from '../../package.json' with {type: 'json'};
import {password} from '../demo/cast.ts';
import {buildWorld} from '../demo/world.ts';
import {fail, root} from '../runtime.js';
import {scratchFolder} from '../scratchFolder.ts';

const daysOfHistory = 5;
const folder = join(root, 'backend/test/fixtures');
const file = join(folder, `release-${manifest.version}.jsonl.gz`);

const {server, players, present} = await buildWorld(
  scratchFolder('fixture'),
  daysOfHistory,
  // Mail is only queued: this server sends none.
  'smtp://127.0.0.1',
);
const {db, engine} = server.store;

await players.moderator.call('issueResetLink', {
  id: players.alex.id,
  reason: 'Made up, so that the fixture has a staff action.',
});
await players.sofia.call('editProfile', {category: 'A'});
await players.sofia.call('suggestHall', {
  name: 'Made-up Hall',
  cityId: 'thessaloniki',
  address: 'Made-up Street 2',
});
await players.moderator.call('suspendPlayer', {
  id: players.manolis.id,
  reason: 'Made up, so that the fixture has a barred email.',
});
await players.manolis.call('deleteAccount', {password});
// What sending a mail would leave.
await server.store.transaction(async tx => {
  const playerId = players.nikos.id;
  await tx.db.insert(newGameMails).values({playerId, sentAt: present});
  await issueMailLink(tx, {
    purpose: 'unsubscribe',
    playerId,
    groups: ['newGames'],
  });
});
const socket = new WebSocket(server.url + socketPath);
await once(socket, 'open');
socket.send(JSON.stringify({type: 'hello'}));
await once(socket, 'message');

// One row shows this table's shape. The rest are sealed answers, which do not compress.
await db.execute(
  'delete from stored_answers where id <> (select id from stored_answers order by length(sealed) limit 1)',
);
for (const {name} of await listTables(db)) {
  if ((await db.execute(`select from ${name} limit 1`)).rows.length === 0) {
    fail(
      `The made-up world leaves ${name} empty. Give it a row in scripts/demo.`,
    );
  }
}

mkdirSync(folder, {recursive: true});
rmSync(file, {force: true});
console.log(
  `Wrote ${await writeBackup(engine, file, present)} rows to ${file}.`,
);
await server.close();
