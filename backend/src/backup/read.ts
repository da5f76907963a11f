import {createReadStream} from 'node:fs';
import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {rootCause} from '../platform/database/errors.ts';
import {OperatorError} from '../platform/operatorError.ts';
import {formatVersion, header, type Header} from './format.ts';

export const damaged = (): OperatorError =>
  new OperatorError('The file is cut off, damaged or not a Steka backup.');

export async function* linesOf(file: string): AsyncGenerator<string> {
  // Both streams' errors reach the loop below, through the last of them.
  const input = pipeline(createReadStream(file), createGunzip(), () => {});
  try {
    yield* createInterface({input});
  } catch (error) {
    throw rootCause(error).code?.startsWith('Z_') ? damaged() : error;
  } finally {
    input.destroy();
  }
}

export function parseLine<Value>(
  line: string,
  schema: {parse(value: unknown): Value},
): Value {
  try {
    return schema.parse(JSON.parse(line));
  } catch {
    throw damaged();
  }
}

export async function readHeader(
  lines: AsyncGenerator<string>,
  highestLevel: number,
): Promise<Header> {
  const heading = parseLine((await lines.next()).value, header);
  if (heading.version > formatVersion || heading.level > highestLevel) {
    throw new OperatorError(
      'The backup was made by a newer version of Steka. Upgrade this one first.',
    );
  }
  return heading;
}
