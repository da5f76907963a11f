import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {putFirstOnPath, root} from '../runtime.js';
import {runStep} from './step.ts';

export type Packages = Record<string, {version?: string; optional?: boolean}>;

function packagesIn(lockFile: string): Packages {
  const path = join(root, lockFile);
  return existsSync(path)
    ? JSON.parse(readFileSync(path, 'utf8')).packages
    : {};
}

/** An optional package may be absent: most are for another system. */
export function matchesLock(wanted: Packages, installed: Packages): boolean {
  return Object.entries(wanted)
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, {version, optional}]) =>
      installed[path] ? installed[path].version === version : optional,
    );
}

export function installDependencies(): void {
  const wanted = packagesIn('package-lock.json');
  if (!matchesLock(wanted, packagesIn('node_modules/.package-lock.json'))) {
    runStep('Installing the dependencies, which takes a minute or two', [
      'npm',
      'ci',
      // The npm that started this one hands down its own options.
      '--include=dev',
      '--global=false',
      '--dry-run=false',
      '--loglevel=error',
    ]);
  }
  putFirstOnPath(join(root, 'node_modules/.bin'));
}
