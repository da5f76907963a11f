import {hash, randomBytes} from 'node:crypto';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {readMigrationFiles} from 'drizzle-orm/migrator';
import {paths} from '../../src/paths.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {openStore} from '../../src/platform/store.ts';
import {runSql, startPostgres} from './postgres.ts';

/** Set by the `postgres` project: an empty, migrated database to copy. Without it, tests run on the embedded engine. */
const templateUrl = () => process.env.TEST_TEMPLATE_URL;

export const testEngine = () => (templateUrl() ? 'postgres' : 'embedded');

export const temporaryFolder = () =>
  fs.mkdtempSync(join(tmpdir(), 'steka-test-'));

const removeFolder = (folder: string) =>
  fs.rmSync(folder, {recursive: true, force: true});

async function migrateOnly(environment: Record<string, string>) {
  await (await openStore(readSettings(environment), [])).close();
}

/** Creating an embedded database takes seconds, so one is kept for as long as the migrations stay the same. */
export async function embeddedTemplate() {
  const migrations = readMigrationFiles({migrationsFolder: paths.migrations});
  const version = hash('sha256', JSON.stringify(migrations)).slice(0, 16);
  const folder = fileURLToPath(
    new URL(`../../../.cache/test-database/${version}`, import.meta.url),
  );
  if (!fs.existsSync(folder)) {
    const draft = `${folder}-${randomBytes(4).toString('hex')}`;
    await migrateOnly({DATA_DIR: draft});
    // Another worker may have been quicker.
    await fs.promises.rename(draft, folder).catch(() => removeFolder(draft));
  }
  return folder;
}

async function createDatabase(serverUrl: string, template: string) {
  const name = `steka_test_${randomBytes(6).toString('hex')}`;
  await runSql(serverUrl, `create database ${name} template ${template}`);
  return {
    url: Object.assign(new URL(serverUrl), {pathname: name}).href,
    remove: async () =>
      void (await runSql(serverUrl, `drop database ${name} with (force)`)),
  };
}

/** Gives the variables that make `newDatabase` use PostgreSQL: a throwaway server, or the one at TEST_DATABASE_URL. */
export async function preparePostgres() {
  const given = process.env.TEST_DATABASE_URL;
  const server = given
    ? {url: given, remove: async () => {}}
    : await startPostgres();
  const template = await createDatabase(server.url, 'template0');
  const remove = () => template.remove().finally(server.remove);
  await migrateOnly({DATABASE_URL: template.url}).catch(async error => {
    await remove();
    throw error;
  });
  return {
    environment: {TEST_SERVER_URL: server.url, TEST_TEMPLATE_URL: template.url},
    remove,
  };
}

/** A database of its own on the engine under test, as the settings that name it. An `empty` one has no tables yet. */
export async function newDatabase({empty = false} = {}): Promise<{
  environment: Record<string, string>;
  remove(): Promise<void>;
}> {
  const template = templateUrl();
  if (template) {
    const {url, remove} = await createDatabase(
      process.env.TEST_SERVER_URL!,
      empty ? 'template0' : new URL(template).pathname.slice(1),
    );
    return {environment: {DATABASE_URL: url}, remove};
  }
  const folder = temporaryFolder();
  if (!empty) {
    fs.cpSync(await embeddedTemplate(), folder, {recursive: true});
  }
  return {
    environment: {DATA_DIR: folder},
    remove: async () => removeFolder(folder),
  };
}
