import type {Amenity, CorrectionField, LinkKind} from '../terms/halls.ts';
import type {Locale} from '../terms/players.ts';
import {byLocale} from '../wording/byLocale.ts';

export const amenityNames = /* @__PURE__ */ byLocale<Amenity>({
  bar: ['Bar', 'Μπαρ'],
  food: ['Food', 'Φαγητό'],
  wifi: ['Wi-Fi', 'Wi-Fi'],
  parking: ['Parking', 'Πάρκινγκ'],
  airConditioning: ['Air conditioning', 'Κλιματισμός'],
  wheelchair: ['Wheelchair access', 'Πρόσβαση ΑμεΑ'],
  lessons: ['Lessons', 'Μαθήματα'],
  cueHire: ['Cue hire', 'Ενοικίαση στέκας'],
});

export const linkKindNames: Record<Locale, Record<LinkKind, string>> = {
  en: {website: 'Website', facebook: 'Facebook', instagram: 'Instagram'},
  el: {website: 'Ιστοσελίδα', facebook: 'Facebook', instagram: 'Instagram'},
};

export const correctionFieldNames = /* @__PURE__ */ byLocale<CorrectionField>({
  name: ['Name', 'Όνομα'],
  location: ['Location', 'Τοποθεσία'],
  phone: ['Phone', 'Τηλέφωνο'],
  tablesPool: ['Pool tables', 'Τραπέζια αμερικάνικου'],
  tablesCarom: ['Carom tables', 'Τραπέζια γαλλικού'],
  priceText: ['Price', 'Τιμή'],
  hours: ['Opening hours', 'Ωράριο'],
  amenities: ['Amenities', 'Παροχές'],
  links: ['Links', 'Σύνδεσμοι'],
  closed: ['It has closed', 'Έχει κλείσει'],
});

export const osmCopyrightUrl = 'https://www.openstreetmap.org/copyright';

/** The licences ask for these wherever the data is shown. */
export const dataCredits: Record<Locale, Record<'osm' | 'geoNames', string>> = {
  en: {
    osm: 'Hall data © OpenStreetMap contributors, ODbL',
    geoNames: 'City positions: GeoNames, CC BY 4.0',
  },
  el: {
    osm: 'Στοιχεία αιθουσών © συνεισφέροντες του OpenStreetMap, ODbL',
    geoNames: 'Θέσεις πόλεων: GeoNames, CC BY 4.0',
  },
};
