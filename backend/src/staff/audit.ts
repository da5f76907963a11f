import type {Work} from '../platform/index.ts';
import {staffActions} from '../tables/index.ts';

type NewEntry = Omit<typeof staffActions.$inferInsert, 'id' | 'at'>;

/** Call it in the transaction of the action itself, so that neither is stored without the other. */
export async function logStaffAction(
  work: Work,
  entry: NewEntry,
): Promise<void> {
  await work.db.insert(staffActions).values({...entry, at: work.now});
}
