import * as z from 'zod';
import {
  amenities,
  correctionFields,
  hallSources,
  linkKinds,
} from '../terms/halls.ts';
import {maxLength} from '../terms/limits.ts';
import {anyone, player} from './endpoint.ts';
import {
  cityId,
  clockTime,
  filed,
  id,
  instant,
  page,
  replaces,
  requiredText,
  userText,
  weekday,
} from './fields.ts';

const position = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Position = z.output<typeof position>;

const city = position
  .extend({id: cityId, nameEn: z.string(), nameEl: z.string()})
  .meta({id: 'City'});
export type City = z.output<typeof city>;

/** `sample` marks a made-up hall, which must say so wherever it appears. */
export const hallSummary = z
  .object({id, name: z.string(), cityId, sample: z.boolean()})
  .meta({id: 'HallSummary'});
export type HallSummary = z.output<typeof hallSummary>;

/** A `close` at or before `open` lies on the next day. */
const openingHours = z.object({
  day: weekday,
  open: clockTime,
  close: clockTime,
});
export type OpeningHours = z.output<typeof openingHours>;

const tableCount = z.int().min(0).max(200).nullable();

/** Line breaks and no-break spaces come along when a text is pasted. */
const oneLine = (text: z.ZodString): z.ZodString =>
  text.overwrite(value => value.replace(/\s+/g, ' '));

/** The ten digits of a Greek number, however they were grouped, without the country's code. */
export const phone = z
  .string()
  .overwrite(text =>
    text.replace(/[\s().\p{Pd}]/gu, '').replace(/^(\+|00)?30(?=\d{10}$)/, ''),
  )
  .regex(/^[2-8]\d{9}$/, 'badPhone')
  .nullable();

const degreesWithin = (min: number, max: number): z.ZodNumber =>
  z.number().min(min, 'outsideGreece').max(max, 'outsideGreece');

/** The box around Greece catches swapped coordinates and lost decimal points. */
export const positionInGreece = z.object({
  lat: degreesWithin(34.5, 42),
  lng: degreesWithin(19, 30),
});

/** What staff and imports may set. Null and an empty list mean unknown. */
export const hallFacts = position.extend({
  name: oneLine(requiredText(maxLength.hallName)),
  cityId,
  address: oneLine(userText(maxLength.priceText)).nullable(),
  tablesPool: tableCount,
  tablesCarom: tableCount,
  priceText: oneLine(userText(maxLength.priceText)).nullable(),
  hours: z.array(openingHours).max(28),
  amenities: z.array(z.enum(amenities)).max(amenities.length),
  links: z
    .array(
      z.object({
        kind: z.enum(linkKinds),
        url: z
          .url({protocol: /^https?$/})
          .max(500)
          .regex(/^[^\s\p{Cc}\p{Cs}]*$/u),
      }),
    )
    .max(6),
});
export type HallFacts = z.output<typeof hallFacts>;

export const hall = hallFacts
  .extend({
    id,
    phone,
    source: z.enum(hallSources),
    sample: z.boolean(),
    retired: z.boolean(),
    starred: z.boolean(),
  })
  .meta({id: 'Hall'});
export type Hall = z.output<typeof hall>;

const hallDetail = hall.extend({checkedInAt: instant.nullable()});

/** What a player knows of a hall that is not listed. */
export const missingHall = z.object({
  name: hallFacts.shape.name,
  cityId,
  address: hallFacts.shape.address.default(null),
  position: positionInGreece.nullable().default(null),
});

export const hallApi = {
  cities: anyone.get('/cities', {
    summary: 'All cities, in one page',
    answer: page(city),
  }),
  halls: anyone.get('/halls', {
    summary: 'All halls, or a city’s, in one page',
    query: z.object({cityId: cityId.optional()}),
    answer: page(hall),
  }),
  hall: anyone.get('/halls/:id', {
    summary:
      'A hall, with the caller’s latest check-in, unless they have checked in elsewhere since',
    answer: hallDetail,
  }),
  starHall: player.put('/halls/:id/star', {
    summary: 'Hear of games posted here',
  }),
  unstarHall: player.delete('/halls/:id/star', {
    summary: 'Remove the star',
  }),
  checkIn: player.post('/halls/:id/check-ins', {
    summary: 'Check in within 200 m; the position is not stored',
    body: position.extend({
      /** In metres: how far off the position may be. It changes only what a refusal says. */
      accuracy: z.number().min(0).optional(),
    }),
    answer: z.object({at: instant}),
  }),
  undoCheckIn: player.delete('/halls/:id/check-ins', {
    summary: 'Erase this visit’s check-in',
  }),
  suggestHall: player.post('/hall-suggestions', {
    summary:
      'Tell the moderators of a missing hall, with its position or its address',
    body: missingHall
      .extend({replaces})
      .refine(({address, position: at}) => address || at, {
        message: 'hallNeedsPlace',
        path: ['address'],
      }),
    answer: filed,
  }),
  suggestCorrection: player.post('/halls/:id/corrections', {
    summary: 'Tell the moderators what is wrong',
    body: z.object({
      field: z.enum(correctionFields),
      proposed: requiredText(maxLength.statement),
      replaces,
    }),
    answer: filed,
  }),
};
