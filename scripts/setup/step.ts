import {spawnSync} from 'node:child_process';
import {fail, root} from '../runtime.js';

/** Runs a set-up step. It leaves standard input and output alone, since they may belong to a pipe. */
export function runStep(
  title: string,
  [program, ...args]: [string, ...string[]],
  cwd: string = root,
): void {
  console.error(`${title}...`);
  const {status} = spawnSync(program, args, {cwd, stdio: ['ignore', 2, 2]});
  if (status !== 0) {
    fail(`${title} failed: ${program} ${args.join(' ')}`);
  }
}
