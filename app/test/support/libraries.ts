import {existsSync} from 'node:fs';
import {dependencies} from '../../package.json';
import {inModules} from './tools';

export const nativeLibraries = Object.keys(dependencies)
  .filter(
    name => name !== 'react-native' && existsSync(inModules(`${name}/android`)),
  )
  .sort();

export const pods = nativeLibraries.filter(
  name => !name.endsWith('barcode-scanner'),
);
