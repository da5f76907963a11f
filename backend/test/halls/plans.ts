import {readFileSync} from 'node:fs';
import type {ImportIssue} from '@steka/core';
import {planImport} from '../../src/halls/files/planImport.ts';
import {readHallFile} from '../../src/halls/files/readHallFile.ts';
import type {StoredHall} from '../../src/halls/store.ts';

export const fixture = (name: string) =>
  readFileSync(new URL(`files/${name}`, import.meta.url));
export const plan = async (file: string | Buffer, stored: StoredHall[] = []) =>
  planImport(await readHallFile(Buffer.from(file)), stored);
export const csv = (...rows: string[]) =>
  ['name;city;lat;lng;address', ...rows].join('\n');
export const brief = (issues: ImportIssue[]) =>
  issues.map(({row, column, code}) =>
    [row, column, code].filter(Boolean).join(' '),
  );
