import {
  formerPlayer,
  isVerified,
  reliabilityOf,
  type PlayerSummary,
} from '@steka/core';
import {sql} from 'drizzle-orm';
import {pick} from 'es-toolkit';
import type {players} from '../tables/index.ts';

const fields = [
  'id',
  'displayName',
  'category',
  'completedCount',
  'noShowCount',
  'lateCancelCount',
  'deleted',
] as const;
type Field = (typeof fields)[number];
export type SummaryRow = Pick<typeof players.$inferSelect, Field>;

/** Takes `players` or an alias of it. */
export function summaryColumns<Table extends Record<Field, unknown>>(
  table: Table,
): Pick<Table, Field> {
  return pick(table, fields);
}

/** The same columns for SQL written by hand, in which `players` is called `p`. */
export const summarySql = sql`p.id, p.display_name as "displayName", p.category, p.deleted,
  p.completed_count as "completedCount", p.no_show_count as "noShowCount", p.late_cancel_count as "lateCancelCount"`;

/** A player hidden by a block reads the same as a deleted one, so the block gives itself away to nobody. */
export function toPlayerSummary(
  row: SummaryRow,
  hidden = false,
): PlayerSummary {
  if (row.deleted || hidden) {
    return {
      id: row.id,
      displayName: formerPlayer.en,
      category: 'E',
      verified: false,
      reliability: reliabilityOf(0, 0, 0),
      former: true,
    };
  }
  return {
    id: row.id,
    displayName: row.displayName,
    category: row.category,
    verified: isVerified(row.completedCount, row.noShowCount),
    reliability: reliabilityOf(
      row.completedCount,
      row.noShowCount,
      row.lateCancelCount,
    ),
    former: false,
  };
}
