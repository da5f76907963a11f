import type {HallFacts} from '@steka/core';

export const reason = 'The owner rang';

export const facts = (name: string): HallFacts & {reason: string} => ({
  name,
  cityId: 'volos',
  lat: 39.36,
  lng: 22.94,
  address: null,
  tablesPool: 4,
  tablesCarom: null,
  priceText: null,
  hours: [],
  amenities: [],
  links: [],
  reason,
});
