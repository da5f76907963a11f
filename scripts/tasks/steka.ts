import {join} from 'node:path';
import {becomeServer, root} from '../runtime.js';
import {buildPages, buildServer} from '../setup/builds.ts';

// A checkout has one data folder, wherever in it the command is typed.
process.env.DATA_DIR ||= join(root, 'data');
// npm moves to the repository's root, but file names are meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
if (process.argv[2] === 'serve') {
  buildPages();
  buildServer();
  becomeServer();
}
await import('../../backend/src/cli.ts');
