import {unreadable, type HallFile} from './hallFile.ts';
import {readCsv} from './readCsv.ts';
import {readOverpass} from './readOverpass.ts';

/** The one reader behind the console and the operator's command. */
export function readHallFile(bytes: Uint8Array): HallFile {
  let text: string;
  try {
    text = new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    return unreadable({code: 'fileNotUtf8'});
  }
  return /^\s*\{/.test(text) ? readOverpass(text) : readCsv(text);
}
