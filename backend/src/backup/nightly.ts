import {existsSync, globSync, mkdirSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {hours, minutes, toHallTime} from '@steka/core';
import {reportUnlessAway} from '../platform/log.ts';
import type {Store} from '../platform/store.ts';
import {writeBackup} from './write.ts';
import {daysKept} from '../platform/retention.ts';

const kept = daysKept.nightlyBackups;
/** Hall time. The last tables have closed by then. */
const dayBeginsAt = hours(5);

/** A server that is off at night takes the day's backup when it is next on. */
export async function backUpIfDue(store: Store): Promise<void> {
  const {engine, settings, clock} = store;
  const folder = join(settings.DATA_DIR, 'backups');
  const {date} = toHallTime(clock() - dayBeginsAt);
  const file = join(folder, `nightly-${date}.jsonl.gz`);
  if (!existsSync(file)) {
    engine.requireRoom?.();
    mkdirSync(folder, {recursive: true, mode: 0o700});
    await writeBackup(engine, file, clock());
    const outdated = [
      ...globSync('nightly-*.jsonl.gz', {cwd: folder}).sort().slice(0, -kept),
      ...globSync('nightly-*.partial', {cwd: folder}),
    ];
    outdated.forEach(name => rmSync(join(folder, name)));
  }
}

/** For the embedded database, which has nobody else to look after it. Gives the way to stop. */
export function startNightlyBackups(store: Store): () => Promise<void> {
  let latest = Promise.resolve();
  const interval = setInterval(() => {
    latest = backUpIfDue(store).catch(error =>
      reportUnlessAway(error, 'nightly backup'),
    );
  }, minutes(10));
  return () => {
    clearInterval(interval);
    return latest;
  };
}
