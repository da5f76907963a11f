import type {Transaction} from '../platform/index.ts';
import {staffActions} from '../tables/index.ts';

export type NewEntry = Omit<typeof staffActions.$inferInsert, 'id' | 'at'> & {
  moderatorId: string | null;
};

/** Call it in the transaction of the action itself, so that neither is stored without the other. */
export async function logStaffAction(
  tx: Transaction,
  entry: NewEntry,
): Promise<void> {
  await tx.db.insert(staffActions).values({...entry, at: tx.now});
}

/** A moderator's write, with the reason that they gave. */
export interface StaffCall {
  tx: Transaction;
  caller: {id: string};
  body: {reason: string};
}

export const logStaffCall = (
  {tx, caller, body}: StaffCall,
  action: NewEntry['action'],
  about: Pick<NewEntry, 'playerId' | 'matchId' | 'hallId'>,
): Promise<void> =>
  logStaffAction(tx, {
    moderatorId: caller.id,
    reason: body.reason,
    action,
    ...about,
  });
