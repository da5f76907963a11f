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
