import {existsSync} from 'node:fs';
import {toIso} from '@steka/core';
import type {Command} from 'commander';
import {restoreBackup} from '../backup/restore.ts';
import {writeBackup} from '../backup/write.ts';
import type {Engine} from '../platform/database/engine.ts';
import {OperatorError} from '../platform/operatorError.ts';
import {readSettings} from '../platform/settings.ts';
import {openEngine} from '../platform/store.ts';

/** Opens the database as it is: a backup made before an upgrade must not migrate it. */
async function withEngine<Value>(
  options: {shared: boolean},
  run: (engine: Engine) => Promise<Value>,
): Promise<Value> {
  const engine = await openEngine(readSettings(), options);
  try {
    return await run(engine);
  } finally {
    await engine.close();
  }
}

async function backup(name: string | undefined): Promise<void> {
  const {DATABASE_URL, DATA_DIR} = readSettings();
  if (!DATABASE_URL && !existsSync(DATA_DIR)) {
    throw new OperatorError(
      `There is no data in ${DATA_DIR}. Give this command the same DATA_DIR or DATABASE_URL as the server.`,
    );
  }
  const now = Date.now();
  const file =
    name ?? `steka-${toIso(now).replace(/[-:]|\.\d+/g, '')}.jsonl.gz`;
  const rows = await withEngine({shared: true}, engine =>
    writeBackup(engine, file, now),
  );
  console.log(`Wrote ${rows} rows to ${file}.`);
}

async function restore(
  file: string,
  {replace}: {replace?: boolean},
): Promise<void> {
  if (!existsSync(file)) {
    throw new OperatorError(`There is no file named ${file}.`);
  }
  const {rows, createdAt} = await withEngine({shared: false}, engine =>
    restoreBackup(engine, file, {replace}),
  );
  console.log(`Restored ${rows} rows, as they were at ${createdAt}.`);
}

export function addBackupCommand(program: Command): void {
  program
    .command('backup')
    .argument('[file]', 'a new file (default: steka-TIME.jsonl.gz)')
    .description(
      'write the whole database to one file, which either engine can restore',
    )
    .action(backup);
  program
    .command('restore')
    .argument('<file>')
    .option('--replace', 'delete all that the database holds first')
    .description('fill a new database from a backup')
    .action(restore);
}
