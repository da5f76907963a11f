import {buildPages} from '../setup/builds.ts';
import {bundleServer} from '../setup/bundle.ts';
import {mendGlobalInstall} from '../setup/globalInstall.ts';

buildPages();
// As deep as src/, so the paths to the migrations and the pages hold in both.
await bundleServer('backend/dist');
mendGlobalInstall();
