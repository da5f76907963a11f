import {spawnSync} from 'node:child_process';
import {fail, root} from '../runtime.js';

/** Runs a set-up step, whose own output is shown only if it fails. Standard output may belong to a pipe. */
export function runStep(
  title: string,
  [program, ...args]: [string, ...string[]],
  cwd: string = root,
): void {
  console.error(`${title}...`);
  const {status, output} = spawnSync(program, args, {
    cwd,
    stdio: ['ignore', 'pipe', 'pipe'],
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    const said = output?.join('') ?? '';
    fail(`${said}\n${title} failed: ${program} ${args.join(' ')}`);
  }
}
