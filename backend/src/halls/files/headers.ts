import {
  hallColumnNames,
  hallColumns,
  locales,
  nameKey,
  type HallColumn,
} from '@steka/core';

export const fileColumns = ['id', ...hallColumns, 'source'] as const;
export type FileColumn = (typeof fileColumns)[number];

export const requiredColumns: HallColumn[] = ['name', 'city', 'lat', 'lng'];

/** What people call the columns, besides their own names and their labels in the console. */
const otherNames: Partial<Record<FileColumn, string[]>> = {
  name: ['hall', 'hall name', 'venue', 'ονομασία', 'επωνυμία', 'αίθουσα'],
  city: ['cityId', 'town'],
  address: ['street', 'οδός'],
  phone: [
    'tel',
    'telephone',
    'phone number',
    'τηλ',
    'τηλέφωνα',
    'τηλέφωνο επικοινωνίας',
  ],
  lat: ['πλάτος', 'γεωγρ. πλάτος'],
  lng: ['lon', 'long', 'μήκος', 'γεωγρ. μήκος'],
  tablesPool: ['pool', 'αμερικάνικο', 'αμερικάνικα', 'τραπέζια pool'],
  tablesCarom: ['carom', 'γαλλικό', 'γαλλικά', 'τραπέζια carom'],
  priceText: ['prices', 'τιμές'],
  hours: ['ώρες', 'ώρες λειτουργίας'],
  website: ['site', 'url', 'ιστότοπος'],
  source: ['πηγή'],
};

const columnByKey = new Map<string, FileColumn>(
  fileColumns.flatMap(column =>
    [
      column,
      ...(otherNames[column] ?? []),
      ...(column === 'id' || column === 'source'
        ? []
        : locales.map(locale => hallColumnNames[locale][column])),
    ].map(name => [nameKey(name), column] as const),
  ),
);

/** A remark in brackets, as in "Price (€)", is no part of the name. But "Hours (weekends)" are not the week's. */
export function columnNamed(header: string): FileColumn | undefined {
  const [name = '', remark] = header.split('(');
  const column = columnByKey.get(nameKey(name));
  return column === 'hours' && remark ? undefined : column;
}
