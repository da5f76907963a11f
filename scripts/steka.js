#!/usr/bin/env node
// The installed `steka`. Node does not run TypeScript below node_modules, so the package holds a bundle.
import {becomeServer, requireCurrentNode} from './runtime.js';

await requireCurrentNode();
if (process.argv[2] === 'serve' && process.execArgv.length === 0) {
  becomeServer();
}
await import(new URL('../backend/dist/cli.js', import.meta.url).href);
