// A hall as the texts that a person types, in a spreadsheet or in the editor, and back.
import {check} from '../contract/fields.ts';
import {hallEntry, type HallEntry} from '../contract/staffHalls.ts';
import type {Refusal, RefusalCode} from '../refusals/index.ts';
import {
  amenities,
  hallColumns,
  linkKinds,
  type Amenity,
  type HallColumn,
} from '../terms/halls.ts';
import {locales} from '../terms/players.ts';
import {plainLetters} from '../text/index.ts';
import type {CityFinder} from './cityFinder.ts';
import {nameKey} from './columns.ts';
import {readHours, writeHours} from './hoursText.ts';
import {readLinks} from './linkCells.ts';
import {amenityNames} from './names.ts';

export type HallCells = Record<HallColumn, string>;
export type CellRefusal = Refusal & {field: HallColumn};

export const emptyCells = Object.fromEntries(
  hallColumns.map(column => [column, '']),
) as HallCells;

const unknown = /^(|[-–—?]|n\/a)$/i;
const yes = ['yes', 'true', '1', 'ναι', 'αληθεσ'];
const no = ['', 'no', 'false', '0', 'οχι', 'ψευδεσ'];

const otherAmenityNames: Partial<Record<Amenity, string[]>> = {
  bar: ['cafe bar', 'καφέ μπαρ'],
  wifi: ['free Wi-Fi', 'δωρεάν Wi-Fi'],
  parking: ['στάθμευση', 'χώρος στάθμευσης'],
  airConditioning: ['A/C', 'air condition', 'κλιματιστικό'],
  wheelchair: ['ΑμεΑ'],
};

const amenityByKey = new Map<string, Amenity>(
  amenities.flatMap(amenity =>
    [
      amenity,
      ...locales.map(locale => amenityNames[locale][amenity]),
      ...(otherAmenityNames[amenity] ?? []),
    ].map(name => [nameKey(name), amenity] as const),
  ),
);

export function toCells(hall: HallEntry): HallCells {
  const urls = (kind: string): string =>
    hall.links
      .filter(link => link.kind === kind)
      .map(link => link.url)
      .join(' ');
  return {
    name: hall.name,
    city: hall.cityId,
    address: hall.address ?? '',
    phone: hall.phone ?? '',
    lat: String(hall.lat),
    lng: String(hall.lng),
    tablesPool: String(hall.tablesPool ?? ''),
    tablesCarom: String(hall.tablesCarom ?? ''),
    priceText: hall.priceText ?? '',
    hours: writeHours(hall.hours),
    amenities: amenities
      .filter(name => hall.amenities.includes(name))
      .join(', '),
    website: urls('website'),
    facebook: urls('facebook'),
    instagram: urls('instagram'),
    retired: hall.retired ? 'yes' : 'no',
  };
}

function readDegrees(text: string): number | undefined {
  const digits = /^([+-]?\d+(?:[.,]\d+)?(?:E\+\d+)?) ?°?$/.exec(text)?.[1];
  return digits === undefined ? undefined : Number(digits.replace(',', '.'));
}

/** "8,00" is eight, but "8.000" could be thousands. */
function readCount(text: string): number | undefined {
  return /^\d+([.,]00?)?$/.test(text) ? parseInt(text, 10) : undefined;
}

/** "Χωρίς πάρκινγκ και Wi-Fi" and "Parking - no" name what a hall lacks. */
const denial = /(?<!\p{L})(?:no|not|without|οχι|χωρισ|δεν)(?!\p{L})/u;

/** The amenities that a cell names, and its words that name none. */
export function sortAmenities(text: string): {
  known: Amenity[];
  others: string[];
} {
  const names = text
    .split(/[,;|\n]/)
    .flatMap(part =>
      denial.test(plainLetters(part))
        ? part
        : part.split(/&| (?:και|and|[/+-]) /),
    )
    .map(name => name.trim())
    .filter(nameKey);
  const named = names.map(name => amenityByKey.get(nameKey(name)));
  return {
    known: amenities.filter(amenity => named.includes(amenity)),
    others: names.filter((_, at) => !named[at]),
  };
}

function readAmenities(text: string): Amenity[] | undefined {
  const {known, others} = sortAmenities(text);
  return others.length === 0 ? known : undefined;
}

function readYesOrNo(text: string): boolean | undefined {
  const word = nameKey(text);
  return [...yes, ...no].includes(word) ? yes.includes(word) : undefined;
}

/** The column behind a refusal of the hall's schema. */
function inColumn(refusal: Refusal, links: HallEntry['links']): CellRefusal {
  const [name, index] = refusal.field?.split('.') ?? [];
  if (name !== 'links') {
    return {
      ...refusal,
      field: (name === 'cityId' ? 'city' : name) as HallColumn,
    };
  }
  const link = links[Number(index)];
  return link
    ? {code: 'badLink', field: link.kind}
    : {...refusal, field: 'website'};
}

export function fromCells(
  cells: HallCells,
  findCity: CityFinder,
):
  | {hall: HallEntry; refusals?: undefined}
  | {hall?: undefined; refusals: CellRefusal[]} {
  const refusals: CellRefusal[] = [];

  function read<Value>(
    field: HallColumn,
    reader: (text: string) => Value | undefined,
    code: RefusalCode,
  ): Value | null | undefined {
    const text = cells[field].trim();
    const value = unknown.test(text) ? null : reader(text);
    if (value === undefined) {
      refusals.push({code, field});
    }
    return value;
  }

  const links = linkKinds.flatMap(kind =>
    (read(kind, text => readLinks(kind, text), 'badLink') ?? []).map(url => ({
      kind,
      url,
    })),
  );
  const checked = check(hallEntry, {
    name: cells.name,
    cityId: read('city', findCity, 'unknownHallCity') ?? undefined,
    address: cells.address.trim() || null,
    phone: read('phone', text => text, 'badPhone'),
    lat: read('lat', readDegrees, 'badDegrees') ?? undefined,
    lng: read('lng', readDegrees, 'badDegrees') ?? undefined,
    tablesPool: read('tablesPool', readCount, 'badTableCount'),
    tablesCarom: read('tablesCarom', readCount, 'badTableCount'),
    priceText: cells.priceText.trim() || null,
    hours:
      read('hours', text => readHours(text) ?? undefined, 'badHours') ?? [],
    amenities: read('amenities', readAmenities, 'unknownAmenity') ?? [],
    links,
    retired: read('retired', readYesOrNo, 'badYesOrNo') ?? false,
  });
  for (const refusal of checked.refusals ?? []) {
    const placed = inColumn(refusal, links);
    if (!refusals.some(({field}) => field === placed.field)) {
      refusals.push(placed);
    }
  }
  return checked.refusals || refusals.length > 0
    ? {refusals}
    : {hall: checked.value};
}
