import fs from 'node:fs';
import {basename, join} from 'node:path';
import manifest from '../../package.json' with {type: 'json'};
import {root} from '../runtime.js';
import {runStep} from './step.ts';

/**
 * `npm install --global GIT_URL` builds in a temporary clone, with a second npm that inherits --global.
 * That one puts a link to the clone where the package and its dependencies belong, and the clone is then deleted.
 */
export function mendGlobalInstall(): void {
  const {
    npm_config_global_prefix: prefix = '',
    _PACOTE_NO_PREPARE_: inSecondNpm,
  } = process.env;
  const target = join(prefix, 'lib/node_modules', manifest.name);
  const isLinkToClone =
    basename(root).startsWith('git-clone') &&
    fs.existsSync(target) &&
    fs.realpathSync(target) === fs.realpathSync(root);
  if (isLinkToClone && !inSecondNpm) {
    fs.unlinkSync(target);
    fs.mkdirSync(target);
    fs.writeFileSync(
      join(target, 'package.json'),
      JSON.stringify({dependencies: manifest.dependencies}),
    );
    runStep('Installing the server’s dependencies', [
      'npm',
      'install',
      '--global=false',
      '--no-package-lock',
      `--prefix=${target}`,
    ]);
  }
}
