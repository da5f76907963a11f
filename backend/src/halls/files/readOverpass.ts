import {createHash} from 'node:crypto';
import {
  emptyCells,
  fromCells,
  metresBetween,
  nearestCity,
  type Amenity,
  type City,
  type HallCells,
  type Position,
} from '@steka/core';
import * as z from 'zod';
import {cityList, findCity} from '../cityList.ts';
import {cellOf, unreadable, type FileRow, type HallFile} from './hallFile.ts';
import {requiredColumns} from './headers.ts';

const cityReachKm = 60;

const element = z.object({
  type: z.string().regex(/^[a-z]{1,20}$/),
  id: z.number(),
  lat: z.number().optional(),
  lon: z.number().optional(),
  center: z.object({lat: z.number(), lon: z.number()}).optional(),
  bounds: z
    .object({
      minlat: z.number(),
      maxlat: z.number(),
      minlon: z.number(),
      maxlon: z.number(),
    })
    .optional(),
  nodes: z.array(z.number()).optional(),
  tags: z.record(z.string(), z.string()).optional(),
});
type Element = z.output<typeof element>;
type Tags = Partial<Record<string, string>>;

/** Overpass adds a remark when it gave up part of the way. */
const answer = z.object({
  elements: z.array(element),
  remark: z
    .string()
    .refine(remark => !remark.includes('error'))
    .optional(),
});

/** Each way of ending a query places a building differently: by its centre, its bounds or its corners. */
function positionOf(
  place: Element,
  nodes: Map<number, Element>,
): Position | undefined {
  const {bounds} = place;
  const {lat, lon} =
    place.center ??
    (bounds && {
      lat: (bounds.minlat + bounds.maxlat) / 2,
      lon: (bounds.minlon + bounds.maxlon) / 2,
    }) ??
    nodes.get(place.nodes?.[0] ?? NaN) ??
    place;
  return lat === undefined || lon === undefined ? undefined : {lat, lng: lon};
}

function cityInReach(position: Position): City | undefined {
  const city = nearestCity(position, cityList);
  return city && metresBetween(city, position) <= cityReachKm * 1000
    ? city
    : undefined;
}

/** The same element always gets the same id, so a hall renamed on the map is still the same hall here. */
function idOf(row: string): string {
  return createHash('sha256')
    .update(`openstreetmap ${row}`)
    .digest('hex')
    .replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** "yes" says that there are tables but not how many. */
function tableCount(tag?: string): string | undefined {
  return tag === 'yes' ? undefined : tag === 'no' ? '0' : tag;
}

function amenitiesOf(tags: Tags): string {
  const tagged: Partial<Record<Amenity, boolean>> = {
    bar: tags.bar === 'yes' || /^(bar|pub|cafe)$/.test(tags.amenity ?? ''),
    food: tags.food === 'yes',
    wifi: /^(wlan|yes)$/.test(tags.internet_access ?? ''),
    airConditioning: tags.air_conditioning === 'yes',
    wheelchair: tags.wheelchair === 'yes',
  };
  return Object.entries(tagged)
    .flatMap(([amenity, has]) => (has ? [amenity] : []))
    .join();
}

function cellsOf(tags: Tags): Partial<HallCells> {
  const street = tags['addr:street'];
  const cells: Partial<HallCells> = {
    name: tags.name ?? tags['name:el'] ?? tags['name:en'],
    address: street && `${street} ${tags['addr:housenumber'] ?? ''}`,
    phone: (tags.phone ?? tags['contact:phone'])?.split(';')[0],
    tablesPool: tableCount(tags['billiards:pool']),
    tablesCarom: tableCount(tags['billiards:carom']),
    priceText: tags.charge,
    hours: tags.opening_hours,
    amenities: amenitiesOf(tags),
    website: (tags.website ?? tags['contact:website'])?.replaceAll(';', ' '),
    facebook: tags['contact:facebook'] ?? tags.facebook,
    instagram: tags['contact:instagram'] ?? tags.instagram,
  };
  return Object.fromEntries(
    Object.entries(cells).filter(([, text]) => text?.trim()),
  );
}

/** Staff cannot mend the map's data in the file, so an unusable hall is noted and left out. */
function addRow(file: HallFile, fileRow: FileRow): void {
  const {refusals = []} = fromCells(
    {...emptyCells, ...fileRow.cells},
    findCity,
  );
  const fatal = refusals.find(({field}) => requiredColumns.includes(field));
  if (fatal) {
    const {code, params, field} = fatal;
    file.notes.push({...cellOf(fileRow, field), code, params});
  } else {
    file.rows.push(fileRow);
  }
}

function readElements(text: string): Element[] | undefined {
  try {
    return answer.parse(JSON.parse(text)).elements;
  } catch {
    return undefined;
  }
}

export function readOverpass(text: string): HallFile {
  const elements = readElements(text);
  if (!elements) {
    return unreadable({code: 'fileNotOverpass'});
  }
  const nodes = new Map(
    elements.filter(({type}) => type === 'node').map(node => [node.id, node]),
  );
  const file: HallFile = {
    format: 'overpass',
    rows: [],
    problems: [],
    notes: [],
  };
  for (const place of elements) {
    // An element without tags is only a corner of a building.
    if (!place.tags) {
      continue;
    }
    const row = `${place.type}/${place.id}`;
    const cells = cellsOf(place.tags);
    const fileRow = {row, id: idOf(row), osm: true, cells, someAmenities: true};
    const position = positionOf(place, nodes);
    const city = position && cityInReach(position);
    if (!cells.name) {
      file.notes.push({row, code: 'osmNoName'});
    } else if (!position) {
      file.notes.push({...cellOf(fileRow, 'name'), code: 'osmNoPosition'});
    } else if (!city) {
      file.notes.push({
        ...cellOf(fileRow, 'name'),
        code: 'osmNoCity',
        params: {km: cityReachKm},
      });
    } else {
      cells.city = city.id;
      cells.lat = position.lat.toFixed(7);
      cells.lng = position.lng.toFixed(7);
      addRow(file, fileRow);
    }
  }
  return file;
}
