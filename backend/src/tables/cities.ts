import {doublePrecision, pgTable, text} from 'drizzle-orm/pg-core';

export const cities = pgTable('cities', {
  id: text().primaryKey(),
  nameEn: text().notNull(),
  nameEl: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
});
