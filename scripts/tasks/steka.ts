import {buildPages} from '../setup/builds.ts';

if (process.argv[2] === 'serve') {
  buildPages();
}
// npm moves to the repository's root, but file names are meant from where the command was typed.
process.chdir(process.env.INIT_CWD ?? '.');
await import('../../backend/src/cli.ts');
