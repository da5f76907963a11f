// Stores a small made-up database under the current version, for every later version's tests to open.
import {once} from 'node:events';
import {mkdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {socketPath} from '@steka/core';
import {listTables} from '../../backend/src/backup/catalog.ts';
import {writeBackup} from '../../backend/src/backup/write.ts';
import manifest from '../../package.json' with {type: 'json'};
import {buildWorld} from '../demo/world.ts';
import {fail, root} from '../runtime.js';
import {scratchFolder} from '../scratchFolder.ts';

const daysOfHistory = 5;
const folder = join(root, 'backend/test/fixtures');
const file = join(folder, `release-${manifest.version}.jsonl.gz`);

const {server, players, present} = await buildWorld(
  scratchFolder('fixture'),
  daysOfHistory,
);
const {db, engine} = server.store;

await players.moderator.call('issueResetLink', {
  id: players.alex.id,
  reason: 'Made up, so that the fixture has a staff action.',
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
