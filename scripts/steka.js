#!/usr/bin/env node
// The installed `steka`. Node does not run TypeScript below node_modules, so the package holds a bundle.
import {requireCurrentNode} from './runtime.js';

await requireCurrentNode();
await import(new URL('../backend/dist/cli.js', import.meta.url).href);
