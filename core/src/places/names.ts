import type {Amenity, CorrectionField, LinkKind} from '../terms/halls.ts';
import type {Locale} from '../terms/players.ts';

export const amenityNames: Record<Locale, Record<Amenity, string>> = {
  en: {
    bar: 'Bar',
    food: 'Food',
    wifi: 'Wi-Fi',
    parking: 'Parking',
    airConditioning: 'Air conditioning',
    wheelchair: 'Wheelchair access',
    lessons: 'Lessons',
    cueHire: 'Cue hire',
  },
  el: {
    bar: 'Μπαρ',
    food: 'Φαγητό',
    wifi: 'Wi-Fi',
    parking: 'Πάρκινγκ',
    airConditioning: 'Κλιματισμός',
    wheelchair: 'Πρόσβαση ΑμεΑ',
    lessons: 'Μαθήματα',
    cueHire: 'Ενοικίαση στέκας',
  },
};

export const linkKindNames: Record<Locale, Record<LinkKind, string>> = {
  en: {website: 'Website', facebook: 'Facebook', instagram: 'Instagram'},
  el: {website: 'Ιστοσελίδα', facebook: 'Facebook', instagram: 'Instagram'},
};

export const correctionFieldNames: Record<
  Locale,
  Record<CorrectionField, string>
> = {
  en: {
    name: 'Name',
    location: 'Location',
    phone: 'Phone',
    tablesPool: 'Pool tables',
    tablesCarom: 'Carom tables',
    priceText: 'Price',
    hours: 'Opening hours',
    amenities: 'Amenities',
    links: 'Links',
    closed: 'It has closed',
  },
  el: {
    name: 'Όνομα',
    location: 'Τοποθεσία',
    phone: 'Τηλέφωνο',
    tablesPool: 'Τραπέζια αμερικάνικου',
    tablesCarom: 'Τραπέζια γαλλικού',
    priceText: 'Τιμή',
    hours: 'Ωράριο',
    amenities: 'Παροχές',
    links: 'Σύνδεσμοι',
    closed: 'Έχει κλείσει',
  },
};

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
