import {buildPages, buildServer} from '../setup/builds.ts';
import {mendGlobalInstall} from '../setup/globalInstall.ts';

buildPages();
buildServer();
mendGlobalInstall();
