// An installed app meets newer servers, and opens what older releases stored. Neither may break a screen.
import type * as z from 'zod';

/** Stands for a value that this release has no word for. */
const unknown = Symbol('unknown');

const blanks: Record<string, unknown> = {
  nullable: null,
  array: [],
  record: {},
  boolean: false,
  number: 0,
};

function entriesOf(
  entries: [string, unknown][],
): Record<string, unknown> | typeof unknown {
  return entries.some(([, value]) => value === unknown)
    ? unknown
    : Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function read(schema: z.core.$ZodType, value: unknown): unknown {
  const {def} = (schema as z.core.$ZodTypes)._zod;
  if (value === undefined || value === null) {
    return value === null ? null : blanks[def.type];
  }
  switch (def.type) {
    case 'enum': {
      const known: unknown[] = Object.values(def.entries);
      return [value, 'other'].find(word => known.includes(word)) ?? unknown;
    }
    case 'nullable':
    case 'optional': {
      const inner = read(def.innerType, value);
      return inner === unknown ? blanks[def.type] : inner;
    }
    case 'array':
      return (value as unknown[])
        .map(item => read(def.element, item))
        .filter(item => item !== unknown);
    case 'record':
      return entriesOf(
        Object.entries(value)
          .filter(([key]) => read(def.keyType, key) === key)
          .map(([key, item]) => [key, read(def.valueType, item)]),
      );
    case 'object':
      return entriesOf(
        Object.entries(def.shape).map(([key, field]) => [
          key,
          read(field, (value as Record<string, unknown>)[key]),
        ]),
      );
    default:
      return value;
  }
}

/**
 * Reads a value as far as this release's schema goes. A missing field is blank. An unknown word becomes `other` where
 * its kind has that; otherwise it takes out the nearest thing that may be absent. Undefined where that is the whole.
 */
export function understand<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> | undefined {
  const understood = read(schema, value);
  return understood === unknown ? undefined : (understood as z.output<Schema>);
}
