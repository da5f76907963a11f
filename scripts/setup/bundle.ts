import {build} from 'esbuild';
import manifest from '../../package.json' with {type: 'json'};
import {root} from '../runtime.js';

/**
 * Bundles the server with its libraries, at their locked versions. Only those that
 * bring native code or WebAssembly stay out, as the package's dependencies.
 */
export async function bundleServer(outdir: string): Promise<void> {
  await build({
    absWorkingDir: root,
    entryPoints: {
      cli: 'backend/src/cli.ts',
      worker: 'backend/src/platform/database/embedded/worker.ts',
    },
    outdir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node24',
    external: [...Object.keys(manifest.dependencies), 'pg-native'],
    banner: {
      js: "import {createRequire as requireFrom} from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

if (import.meta.main) {
  // As deep as src/, so the paths to the migrations and the pages hold in both.
  await bundleServer('backend/dist');
}
