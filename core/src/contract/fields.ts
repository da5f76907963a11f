import {splitGraphemes} from 'unicode-segmenter/grapheme';
import * as z from 'zod';
import {
  refusalCodes,
  type Refusal,
  type RefusalCode,
} from '../refusals/index.ts';
import {categories} from '../terms/categories.ts';

const maxCodePointsInCharacter = 32;
/** Control characters other than tab and line breaks, lone surrogates, and overrides of the writing direction. */
const unshowable = /[^\P{Cc}\t\n\r]|[\p{Cs}\u202d\u202e]/u;

export function countCharacters(text: string): number {
  return [...splitGraphemes(text)].length;
}

function textRefusal(text: string, max: number): Refusal | null {
  if (unshowable.test(text)) {
    return {code: 'badCharacter'};
  }
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if ([...character].length > maxCodePointsInCharacter) {
      return {code: 'badCharacter'};
    }
    if (++count > max) {
      return {code: 'tooLong', params: {max}};
    }
  }
  return null;
}

/** Hands a rule's refusal to zod; `check` takes it out again. */
export function addRefusal(
  context: z.RefinementCtx,
  refusal: Refusal | null | undefined,
): void {
  if (refusal) {
    context.addIssue({
      code: 'custom',
      message: refusal.code,
      params: refusal.params,
      path: refusal.field?.split('.'),
    });
  }
}

function reasonOf(issue: z.core.$ZodIssue): Refusal {
  if (refusalCodes.includes(issue.message as RefusalCode)) {
    return {
      code: issue.message as RefusalCode,
      params: issue.code === 'custom' ? issue.params : undefined,
    };
  }
  if (issue.code === 'too_big') {
    return {
      code: issue.origin === 'string' ? 'tooLong' : 'tooLarge',
      params: {max: Number(issue.maximum)},
    };
  }
  if (issue.code === 'too_small') {
    return {
      code: issue.origin === 'string' ? 'tooShort' : 'tooSmall',
      params: {min: Number(issue.minimum)},
    };
  }
  return {code: 'invalid'};
}

export type Checked<Value> =
  {value: Value; refusals?: undefined} | {refusals: [Refusal, ...Refusal[]]};

/** Checks input against a schema, for a form and for the server alike. */
export function check<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): Checked<z.output<Schema>> {
  const parsed = schema.safeParse(input, {
    error: issue =>
      issue.input === undefined || issue.input === '' ? 'required' : undefined,
  });
  if (parsed.success) {
    return {value: parsed.data};
  }
  const refusals = parsed.error.issues.map(issue => ({
    ...reasonOf(issue),
    field: issue.path.join('.') || 'body',
  }));
  return {refusals: refusals as Refusal[] as [Refusal, ...Refusal[]]};
}

/** What a person typed, trimmed, of at most `max` characters as they would count them. */
export function userText(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((text, context) => addRefusal(context, textRefusal(text, max)))
    .describe(`At most ${max} characters`);
}

export const requiredText = (max: number): z.ZodString =>
  userText(max).min(1, 'required');

export const id = z.guid().toLowerCase();
export const cityId = z.string().regex(/^[a-z]{1,40}$/);
export const category = z.enum(categories);
export const instant = z.iso.datetime({offset: true});
/** A caller may leave the seconds out. */
export const givenInstant = z.union([
  instant,
  z.iso.datetime({offset: true, precision: z.TimePrecision.Minute}),
]);
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
export const weekday = z.int().min(0).max(6);
export const count = z.int().min(0);
export const nothing = z.object({});

/** What a player has told the moderators. Sent again with `replaces`, it is changed for as long as it waits. */
export const filed = z.object({id});
export const replaces = id
  .optional()
  .describe(
    'The id of the caller’s earlier one, which this replaces if it is still open',
  );

/** The `next` of the page before. */
export const cursor = z.string().max(200).optional();
export const pageQuery = z.object({cursor});

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function page<Item extends z.ZodType>(
  item: Item,
): z.ZodType<Page<z.output<Item>>> {
  return z.object({
    items: z.array(item),
    next: z.string().nullable(),
  }) as z.ZodType<Page<z.output<Item>>>;
}

export const errorBody = z
  .object({
    code: z.enum(refusalCodes),
    message: z.string(),
    field: z.string().optional(),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  })
  .meta({id: 'Error'});
export type ErrorBody = z.output<typeof errorBody>;

/** The last part of a mailed link. */
export const linkToken = z.string().min(1).max(200);
