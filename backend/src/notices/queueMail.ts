import {mailRules, mailWaits, type Instant} from '@steka/core';
import {and, eq, sql, type SQL} from 'drizzle-orm';
import {prepared, type Transaction} from '../platform/index.ts';
import {deliveries, notices, players} from '../tables/index.ts';

type Rule = NonNullable<(typeof mailRules)[keyof typeof mailRules]>;

/** One column of core's table, looked up by the notice's kind. Null for a kind that is never mailed. */
function ofKind(pick: (rule: Rule) => string | number): SQL {
  const column = Object.entries(mailRules).flatMap(([kind, rule]) =>
    rule ? [[kind, pick(rule)]] : [],
  );
  return sql`(${JSON.stringify(Object.fromEntries(column))}::text::jsonb ->> ${notices.kind})`;
}

const pace = ofKind(rule => rule.pace);
const group = ofKind(rule => rule.group);
const wait = ofKind(rule => mailWaits[rule.pace]);

const insertDeliveries = prepared<{now: Instant; batchId: string}, never>(
  'queueNoticeMail',
  db =>
    db.insert(deliveries).select(
      db
        .select({
          id: notices.id,
          playerId: notices.playerId,
          kind: pace.as('kind'),
          noticeSerial: notices.serial,
          address: sql`null`.as('address'),
          createdAt: notices.createdAt,
          runAt: sql`${notices.createdAt} + ${wait}::bigint`.as('run_at'),
          failures: sql`0`.as('failures'),
          claimedBy: sql`null`.as('claimed_by'),
        })
        .from(notices)
        .innerJoin(players, eq(players.id, notices.playerId))
        .where(
          and(
            eq(notices.createdAt, sql.placeholder('now')),
            eq(notices.batchId, sql.placeholder('batchId')),
            eq(players.emailVerified, true),
            // Null, and so not true, where there is no group.
            sql`not jsonb_exists(${players.mutedGroups}, ${group})`,
          ),
        ),
    ),
);

/** In the transaction that stores the notices, so that their mail is neither lost nor sent for what was rolled back. */
export function queueNoticeMail(
  {db, now, canMail, meanwhile}: Transaction,
  batchId: string,
): void {
  if (canMail) {
    meanwhile(insertDeliveries(db, {now, batchId}));
  }
}
