import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {availableParallelism} from 'node:os';
import {join} from 'node:path';
import {settingNames} from '../../backend/src/platform/settings.ts';
import {runJobs, type Job} from '../jobs.ts';
import {fail, root} from '../runtime.js';
import {buildPages} from '../setup/builds.ts';
import {
  provideBrowser,
  provideNginx,
  providePostgres,
} from '../setup/programs.ts';
import {totalsOf} from '../totals.ts';

const cores = availableParallelism();
const lanes = Math.min(3, Math.ceil(cores / 2));
const workers = Math.ceil(cores / lanes);

const reports = join(root, '.cache/reports');
const reportOf = (name: string): string => join(reports, `${name}.json`);

const suites: Job[] = [
  {
    name: 'browser',
    folder: 'e2e',
    command: [
      'playwright',
      'test',
      `--workers=${workers}`,
      '--reporter=dot,json',
    ],
    env: {PLAYWRIGHT_JSON_OUTPUT_FILE: reportOf('browser')},
  },
  {
    name: 'phone',
    folder: 'app',
    command: [
      'jest',
      `--maxWorkers=${workers}`,
      '--json',
      `--outputFile=${reportOf('phone')}`,
    ],
  },
  {
    name: 'server',
    command: [
      'vitest',
      'run',
      // The longest suite, and the last to start, so it must be able to use the cores that the others leave.
      `--maxWorkers=${Math.min(cores, 2 * workers)}`,
      '--reporter=dot',
      '--reporter=json',
      `--outputFile=${reportOf('server')}`,
    ],
  },
];

const names = suites.map(suite => suite.name);
const asked = process.argv.slice(2);
if (!asked.every(name => names.includes(name))) {
  fail(`Name no suite to run them all, or some of: ${names.join(', ')}.`);
}
const chosen = suites.filter(({name}) => !asked.length || asked.includes(name));

// No test may reach the data or the services of a real server.
for (const setting of settingNames) {
  delete process.env[setting];
}
provideBrowser();
providePostgres();
provideNginx();
buildPages();
rmSync(reports, {recursive: true, force: true});
mkdirSync(reports, {recursive: true});

const broken = await runJobs(chosen, lanes);
let passed = 0;
let failed = 0;
for (const suite of chosen) {
  const file = reportOf(suite.name);
  const totals = totalsOf(
    existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null,
    !broken.includes(suite),
  );
  console.log(
    `[${suite.name}] passed ${totals.passed}, failed ${totals.failed}`,
  );
  passed += totals.passed;
  failed += totals.failed;
}
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed ? 1 : 0;
