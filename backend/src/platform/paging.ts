import {Refused, type Page} from '@steka/core';
import type * as z from 'zod';

type CursorValues = readonly (string | number | boolean | null)[];

export const encodeCursor = (values: CursorValues): string =>
  Buffer.from(JSON.stringify(values)).toString('base64url');

export function decodeCursor<Shape extends z.ZodType>(
  cursor: string | undefined,
  shape: Shape,
): z.output<Shape> | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refused({code: 'invalid', field: 'cursor'});
  }
}

/** Takes up to `size + 1` rows: the extra one only shows that another page follows. */
export function toPage<Row>(
  rows: Row[],
  size: number,
  cursorOf: (row: Row) => CursorValues,
): Page<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    items: rows.slice(0, size),
    next: last === undefined ? null : encodeCursor(cursorOf(last)),
  };
}
