export const amenities = [
  'bar',
  'food',
  'wifi',
  'parking',
  'airConditioning',
  'wheelchair',
  'lessons',
  'cueHire',
] as const;
export type Amenity = (typeof amenities)[number];

export const linkKinds = ['website', 'facebook', 'instagram'] as const;
export type LinkKind = (typeof linkKinds)[number];

export const hallSources = ['sample', 'staff', 'osm'] as const;
export type HallSource = (typeof hallSources)[number];

export const correctionFields = [
  'name',
  'location',
  'phone',
  'tablesPool',
  'tablesCarom',
  'priceText',
  'hours',
  'amenities',
  'links',
  'closed',
] as const;
export type CorrectionField = (typeof correctionFields)[number];

export const correctionStates = ['open', 'applied', 'rejected'] as const;
export type CorrectionState = (typeof correctionStates)[number];

/** A hall's columns in a file, which are also the fields of the staff's editor. */
export const hallColumns = [
  'name',
  'city',
  'address',
  'phone',
  'lat',
  'lng',
  'tablesPool',
  'tablesCarom',
  'priceText',
  'hours',
  'amenities',
  'website',
  'facebook',
  'instagram',
  'retired',
] as const;
export type HallColumn = (typeof hallColumns)[number];
