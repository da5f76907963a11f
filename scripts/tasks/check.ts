import {availableParallelism} from 'node:os';
import {runJobs, type Job} from '../jobs.ts';
import {fail} from '../runtime.js';

const job = (name: string, line: string): Job => ({
  name,
  command: line.split(' ') as Job['command'],
});

const typeChecks = [
  'app',
  'backend',
  'bench',
  'client',
  'console',
  'scripts',
  'core',
].map(project =>
  job(
    `types: ${project}`,
    `tsc -p ${project} --incremental --tsBuildInfoFile .cache/tsc/${project}.tsbuildinfo`,
  ),
);

const failed = await runJobs(
  [
    job(
      'lint',
      'eslint --max-warnings 0 --cache --cache-strategy content --cache-location .cache/eslint/',
    ),
    ...typeChecks,
    job(
      'format',
      'prettier --check . --log-level warn --cache --cache-location .cache/prettier',
    ),
    job(
      'imports',
      'depcruise core/src client/src backend/src app/src app/web console/src',
    ),
    job('unused', 'knip --no-progress --cache --cache-location .cache/knip'),
  ],
  availableParallelism(),
);
if (failed.length) {
  fail(`Failed: ${failed.map(({name}) => name).join('; ')}`);
}
