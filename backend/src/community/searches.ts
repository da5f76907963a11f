import {randomUUID} from 'node:crypto';
import {isDeepStrictEqual} from 'node:util';
import {
  api,
  disciplines,
  enforce,
  gamesOf,
  limits,
  orderedRange,
  type BodyOf,
  type SavedSearch,
} from '@steka/core';
import {and, asc, eq} from 'drizzle-orm';
import {hallSummaryColumns, toHallSummary} from '../tables/hallSummary.ts';
import {read, write, type Db, type Transaction} from '../platform/index.ts';
import {cities, halls, savedSearches} from '../tables/index.ts';
import {listedHall} from './listedHall.ts';
import {lockMembers} from './members.ts';

type Terms = Required<Omit<SavedSearch, 'id' | 'hall' | 'hallRetired'>>;

/** One form for each search, so that saving it twice keeps one. A hall makes the city needless. */
function termsOf(body: BodyOf<typeof api.saveSearch>): Terms {
  const offered = gamesOf(body.discipline);
  enforce(
    body.games.every(game => offered.includes(game))
      ? null
      : {code: 'invalid', field: 'games'},
  );
  return {
    discipline: body.discipline,
    games: offered.filter(game => body.games.includes(game)),
    cityId: body.hallId ? null : (body.cityId ?? null),
    hallId: body.hallId ?? null,
    ...(body.catMin || body.catMax
      ? orderedRange(body.catMin ?? undefined, body.catMax ?? undefined)
      : {catMin: null, catMax: null}),
  };
}

async function searchesOf(db: Db, playerId: string): Promise<SavedSearch[]> {
  const {id, discipline, games, cityId, hallId, catMin, catMax} = savedSearches;
  const rows = await db
    .select({
      id,
      discipline,
      games,
      cityId,
      hallId,
      catMin,
      catMax,
      hall: hallSummaryColumns,
      hallRetired: halls.retired,
    })
    .from(savedSearches)
    .leftJoin(halls, eq(halls.id, hallId))
    .where(eq(savedSearches.playerId, playerId))
    .orderBy(asc(savedSearches.createdAt), asc(id));
  return rows.map(row => ({
    ...row,
    hall: row.hall && toHallSummary(row.hall),
    hallRetired: row.hallRetired ?? false,
  }));
}

/** For a new player, who has no searches yet. */
export async function saveCitySearches(
  {db, now}: Transaction,
  playerId: string,
  cityId: string,
): Promise<void> {
  await db.insert(savedSearches).values(
    disciplines.map(discipline => ({
      ...termsOf({discipline, games: [], cityId}),
      playerId,
      createdAt: now,
    })),
  );
}

export const searchRoutes = [
  read(api.mySearches, async ({db, caller}) => ({
    items: await searchesOf(db, caller.id),
    next: null,
  })),

  write(api.saveSearch, async ({tx, caller, body}) => {
    const terms = termsOf(body);
    const hall = terms.hallId
      ? await listedHall(tx.db, terms.hallId, 'hallId')
      : null;
    if (terms.cityId) {
      const known = await tx.db.$count(cities, eq(cities.id, terms.cityId));
      enforce(known ? null : {code: 'unknownCity', field: 'cityId'});
    }
    await lockMembers(tx, caller.id);
    const saved = await searchesOf(tx.db, caller.id);
    const same = saved.find(search =>
      isDeepStrictEqual(search, {...search, ...terms}),
    );
    if (same) {
      return same;
    }
    const max = limits.savedSearches;
    enforce(
      saved.length < max ? null : {code: 'tooManySearches', params: {max}},
    );
    const id = randomUUID();
    await tx.db
      .insert(savedSearches)
      .values({...terms, id, playerId: caller.id, createdAt: tx.now});
    return {...terms, id, hall, hallRetired: false};
  }),

  write(api.deleteSearch, async ({tx, caller, params}) => {
    const deleted = await tx.db
      .delete(savedSearches)
      .where(
        and(
          eq(savedSearches.id, params.id),
          eq(savedSearches.playerId, caller.id),
        ),
      )
      .returning();
    enforce(deleted.length > 0 ? null : 'notFound');
  }),
];
