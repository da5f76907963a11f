#!/usr/bin/env node
import {program} from 'commander';
import {addBackupCommand} from './commands/backup.ts';
import {addHallsCommand} from './commands/halls.ts';
import {screenCommand} from './commands/screen.ts';
import {addServeCommand} from './commands/serve.ts';
import {addStaffCommand} from './commands/staff.ts';
import {OperatorError, reportError} from './platform/index.ts';

program
  .name('steka')
  .description(
    'Runs and looks after a Steka server. Settings come from the environment.',
  );
addServeCommand(program);
addStaffCommand(program);
addHallsCommand(program);
addBackupCommand(program);
program.addCommand(screenCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof OperatorError) {
    console.error(error.message);
  } else {
    reportError(error, 'command');
  }
  process.exitCode = 1;
}
// In a cluster, the channel to the supervisor would keep a stopped or failed server alive.
process.channel?.unref();
