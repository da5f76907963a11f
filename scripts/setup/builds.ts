import {createHash} from 'node:crypto';
import {existsSync, globSync, readFileSync, writeFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {root} from '../runtime.js';
import {runStep} from './step.ts';

/** A hash of the names and contents of the matching files, so neither a clock nor a checkout can mislead it. */
export function fingerprint(folder: string, patterns: string[]): string {
  const hash = createHash('sha256');
  const files = globSync(patterns, {cwd: folder, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
  for (const file of files.sort()) {
    hash.update(`${relative(folder, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function buildIfStale(
  workspace: string,
  command: [string, ...string[]] = ['vite', 'build', '--logLevel', 'warn'],
): void {
  const stamp = join(root, workspace, 'dist/.built-from');
  const sources = fingerprint(root, [
    'package-lock.json',
    '{core,client}/src/**',
    'scripts/setup/bundle.ts',
    `${workspace}/*`,
    `${workspace}/{src,web,public}/**`,
  ]);
  if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== sources) {
    runStep(`Building the ${workspace}`, command, join(root, workspace));
    writeFileSync(stamp, sources);
  }
}

/** Builds the browser version of the app and the staff console, where missing or stale. */
export function buildPages(): void {
  buildIfStale('app');
  buildIfStale('console');
}

/** The bundle needs no TypeScript compiler in memory, and starts sooner. */
export function buildServer(): void {
  buildIfStale('backend', [
    process.execPath,
    join(root, 'scripts/setup/bundle.ts'),
  ]);
}
