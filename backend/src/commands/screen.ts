import {createInterface} from 'node:readline';
import {pipeline} from 'node:stream/promises';
import {Command} from 'commander';
import {readSettings} from '../platform/settings.ts';
import {addOperatorWords, isOffensive} from '../screening/index.ts';

async function* verdicts(lines: AsyncIterable<string>): AsyncGenerator<string> {
  for await (const line of lines) {
    yield isOffensive(line) ? 'refused\n' : 'ok\n';
  }
}

export const screenCommand = new Command('screen')
  .description('print "ok" or "refused" for each line of standard input')
  .action(async () => {
    addOperatorWords(readSettings().DATA_DIR);
    await pipeline(
      verdicts(createInterface({input: process.stdin, crlfDelay: Infinity})),
      process.stdout,
    );
  });
