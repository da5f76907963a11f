import {execFile} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {afterAll} from '@jest/globals';

export const inApp = (...parts: string[]) =>
  path.resolve(__dirname, '../..', ...parts);
export const inModules = (name: string) => inApp('../node_modules', name);
export const read = (file: string) => readFileSync(inApp(file), 'utf8');

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]!);

/** Runs a program in the app's folder as a build would: with none of Jest's own settings. */
export function run(
  program: string,
  args: string[],
  settings: Record<string, string> = {},
) {
  return promisify(execFile)(program, args, {
    cwd: inApp(),
    env: {...process.env, NODE_ENV: undefined, ...settings},
    maxBuffer: 2 ** 26,
  });
}

export const runNode = (args: string[], settings?: Record<string, string>) =>
  run(process.execPath, args, settings);

/** A folder that is removed after the file's tests. */
export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'steka-app-'));
  afterAll(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

export const withoutComments = (code: string) =>
  code.replace(/\/\*[^]*?\*\/|^\s*\/\/.*/gm, '');
