import type {Hall} from '@steka/core';
import type {StoredHall} from './store.ts';

export function toHall(row: StoredHall, starred = false): Hall {
  return {
    id: row.id,
    name: row.name,
    cityId: row.cityId,
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    phone: row.phone ?? null,
    tablesPool: row.tablesPool,
    tablesCarom: row.tablesCarom,
    priceText: row.priceText,
    hours: row.hours,
    amenities: row.amenities,
    links: row.links,
    source: row.source,
    sample: row.source === 'sample',
    retired: row.retired,
    starred,
  };
}
