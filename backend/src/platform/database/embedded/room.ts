import fs from 'node:fs';

/** PostgreSQL cannot go on once its log does not fit, so writing stops while this much is still free. */
export const reservedMb = 100;

export function hasRoom(folder: string): boolean {
  const {bavail, bsize} = fs.statfsSync(folder);
  return bavail * bsize > reservedMb * 1e6;
}
