import type {Command} from 'commander';
import {flushReports, reportError} from '../platform/log.ts';
import {readSettings} from '../platform/settings.ts';
import {startServer} from '../server.ts';

async function crash(error: unknown): Promise<void> {
  reportError(error, 'crash');
  await flushReports();
  process.exit(1);
}

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API, the app at / and the console at /staff')
    .action(async () => {
      // Not `once`: under npm the same signal comes again, and must not cut the stop short.
      const askedToStop = new Promise(stop =>
        process.on('SIGTERM', stop).on('SIGINT', stop),
      );
      const server = await startServer({settings: readSettings()});
      process.on('uncaughtException', crash);
      console.log(`Steka is running at ${server.url}`);
      await askedToStop;
      await server.close();
      await flushReports();
    });
}
