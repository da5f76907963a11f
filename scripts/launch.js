// Behind every npm command: `launch.js TASK [ARGUMENTS]` runs tasks/TASK.ts on Node 24, with the dependencies installed.
import {requireCurrentNode, stopWithParent} from './runtime.js';

stopWithParent();
await requireCurrentNode();

const {installDependencies} = await import('./setup/dependencies.ts');
installDependencies();

const [task] = process.argv.splice(2, 1);
await import(`./tasks/${task}.ts`);
