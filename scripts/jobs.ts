import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {root} from './runtime.js';

export interface Job {
  name: string;
  command: [string, ...string[]];
  /** Below the repository's root. */
  folder?: string;
  env?: Record<string, string>;
}

async function runJob(job: Job, signal: AbortSignal): Promise<boolean> {
  const started = performance.now();
  const [program, ...args] = job.command;
  const child = spawn(program, args, {
    cwd: join(root, job.folder ?? '.'),
    env: {...process.env, ...job.env},
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
    // Test runners stop their servers and browsers on this one.
    killSignal: 'SIGINT',
  });
  const print = (line: string): void => console.log(`[${job.name}] ${line}`);
  createInterface(child.stdout).on('line', print);
  createInterface(child.stderr).on('line', print);
  const succeeded = await once(child, 'close').then(
    ([code]) => code === 0,
    (error: Error) => {
      print(error.message);
      return false;
    },
  );
  const seconds = Math.round((performance.now() - started) / 1000);
  print(`${succeeded ? 'ok' : 'FAILED'} (${seconds} s)`);
  return succeeded;
}

/** Runs the jobs in order, `lanes` at a time, and returns those that failed. */
export async function runJobs(jobs: Job[], lanes: number): Promise<Job[]> {
  const stop = new AbortController();
  process.on('SIGTERM', () => stop.abort());
  const waiting = jobs.values();
  const failed: Job[] = [];
  await Promise.all(
    Array.from({length: lanes}, async () => {
      for (const job of waiting) {
        if (stop.signal.aborted || !(await runJob(job, stop.signal))) {
          failed.push(job);
        }
      }
    }),
  );
  return failed;
}
