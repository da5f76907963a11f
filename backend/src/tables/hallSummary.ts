import type {HallSummary} from '@steka/core';
import {halls} from './halls.ts';

export const hallSummaryColumns = {
  id: halls.id,
  name: halls.name,
  cityId: halls.cityId,
  source: halls.source,
};
export type HallSummaryRow = Pick<
  typeof halls.$inferSelect,
  keyof typeof hallSummaryColumns
>;

export function toHallSummary({
  id,
  name,
  cityId,
  source,
}: HallSummaryRow): HallSummary {
  return {id, name, cityId, sample: source === 'sample'};
}
