// A backup is gzipped JSON lines: a header; for each table a heading and then its rows; an ending.
// A row is an array of its values in PostgreSQL's text form, which both engines write and read alike.
import * as z from 'zod';

export const formatName = 'steka-backup';
export const formatVersion = 1;

/** Every version of the format starts with these. */
export const header = z.object({
  format: z.literal(formatName),
  version: z.int().min(1),
  /** How many migrations the database had. */
  level: z.int().min(1),
  createdAt: z.string(),
});
export type Header = z.output<typeof header>;

const heading = z.object({table: z.string(), columns: z.array(z.string())});
const ending = z.object({
  rows: z.int(),
  sequences: z.array(z.object({name: z.string(), value: z.string()})),
});
export type Ending = z.output<typeof ending>;

export const marker = z.union([heading, ending]);
export type Marker = z.output<typeof marker>;

/** How many rows are in memory at a time. */
export const batchSize = 1000;
