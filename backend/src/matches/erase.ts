import {sql} from 'drizzle-orm';
import type {Transaction} from '../platform/index.ts';

/** Removes what a deleted player wrote in their matches. The matches stay, for their opponents' sake. */
export async function eraseFromMatches(
  {db}: Transaction,
  playerId: string,
): Promise<void> {
  const theirs = sql`select match_id from match_sides where player_id = ${playerId}`;
  await db.execute(sql`update matches set note = null, target_text = case when target_text is not null then '…' end
    where host_id = ${playerId} and id in (${theirs}) and (note is not null or target_text is not null)`);
  await db.execute(sql`update results set dispute_reason = null
    where match_id in (${theirs}) and reporter_id <> ${playerId} and dispute_reason is not null`);
  await db.execute(
    sql`update no_show_reports set contest_text = null where accused_id = ${playerId}`,
  );
}
