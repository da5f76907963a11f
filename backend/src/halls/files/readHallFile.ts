import {unreadable, type HallFile} from './hallFile.ts';
import {readCsv} from './readCsv.ts';
import {readOverpass} from './readOverpass.ts';
import {readWorkbook} from './readWorkbook.ts';

const zipMark = 'PK\x03\x04';

/** The one reader behind the console and the operator's command. */
export async function readHallFile(
  bytes: Buffer,
  maxUnpackedBytes = Infinity,
): Promise<HallFile> {
  if (bytes.toString('latin1', 0, zipMark.length) === zipMark) {
    return readWorkbook(bytes, maxUnpackedBytes);
  }
  let text: string;
  try {
    text = new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    return unreadable({code: 'fileNotUtf8'});
  }
  return /^\s*\{/.test(text) ? readOverpass(text) : readCsv(text);
}
