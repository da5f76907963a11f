import {randomUUID} from 'node:crypto';
import {
  api,
  checkInLasts,
  checkInRefusal,
  days,
  enforce,
  Refused,
  toIso,
  toIsoOrNull,
  type Instant,
} from '@steka/core';
import {and, desc, eq, gt, ne, not} from 'drizzle-orm';
import {
  read,
  spend,
  write,
  type Allowance,
  type Db,
  type Route,
} from '../platform/index.ts';
import {checkIns, hallCorrections, halls, hallStars} from '../tables/index.ts';
import {cityList} from './cityList.ts';
import {hallById, inListOrder} from './store.ts';
import {toHall} from './views.ts';

const maxStars = 200;
const checkInAllowance: Allowance = {name: 'checkIn', max: 50, per: days(1)};
const correctionAllowance: Allowance = {
  name: 'correction',
  max: 50,
  per: days(1),
};

async function starredBy(db: Db, playerId?: string): Promise<Set<string>> {
  const stars = playerId
    ? await db
        .select({hallId: hallStars.hallId})
        .from(hallStars)
        .where(eq(hallStars.playerId, playerId))
    : [];
  return new Set(stars.map(star => star.hallId));
}

async function latestCheckIn(
  db: Db,
  playerId: string,
  hallId: string,
): Promise<Instant | null> {
  const [latest] = await db
    .select({at: checkIns.at, ended: checkIns.ended})
    .from(checkIns)
    .where(and(eq(checkIns.playerId, playerId), eq(checkIns.hallId, hallId)))
    .orderBy(desc(checkIns.at))
    .limit(1);
  return latest && !latest.ended ? latest.at : null;
}

export const routes: Route[] = [
  read(api.cities, async () => ({items: cityList, next: null})),

  read(api.halls, async ({db, caller, query: {cityId}}) => {
    const [rows, starred] = await Promise.all([
      db
        .select()
        .from(halls)
        .where(
          and(
            eq(halls.retired, false),
            cityId ? eq(halls.cityId, cityId) : undefined,
          ),
        ),
      starredBy(db, caller?.id),
    ]);
    return {
      items: inListOrder(rows).map(row => toHall(row, starred.has(row.id))),
      next: null,
    };
  }),

  read(api.hall, async ({db, caller, params}) => {
    const [hall, starred, checkedInAt] = await Promise.all([
      hallById(db, params.id),
      starredBy(db, caller?.id),
      caller && latestCheckIn(db, caller.id, params.id),
    ]);
    return {
      ...toHall(hall, starred.has(hall.id)),
      checkedInAt: toIsoOrNull(checkedInAt),
    };
  }),

  write(api.starHall, async ({tx: {db}, caller, params}) => {
    const hall = await hallById(db, params.id);
    const starred = await starredBy(db, caller.id);
    if (!starred.has(hall.id) && starred.size >= maxStars) {
      throw new Refused({code: 'tooManyStars', params: {max: maxStars}});
    }
    enforce(hall.retired ? 'hallRetired' : null);
    await db
      .insert(hallStars)
      .values({hallId: hall.id, playerId: caller.id})
      .onConflictDoNothing();
  }),

  write(api.unstarHall, async ({tx: {db}, caller, params}) => {
    const hall = await hallById(db, params.id);
    await db
      .delete(hallStars)
      .where(
        and(eq(hallStars.hallId, hall.id), eq(hallStars.playerId, caller.id)),
      );
  }),

  write(api.checkIn, async ({tx, caller, params, body}) => {
    const hall = await hallById(tx.db, params.id);
    enforce(checkInRefusal(hall, body));
    await spend(tx, checkInAllowance, caller.id);
    await tx.db
      .update(checkIns)
      .set({ended: true})
      .where(
        and(
          eq(checkIns.playerId, caller.id),
          ne(checkIns.hallId, hall.id),
          not(checkIns.ended),
        ),
      );
    await tx.db
      .insert(checkIns)
      .values({playerId: caller.id, hallId: hall.id, at: tx.now});
    return {at: toIso(tx.now)};
  }),

  write(api.undoCheckIn, async ({tx, caller, params}) => {
    const hall = await hallById(tx.db, params.id);
    await tx.db
      .delete(checkIns)
      .where(
        and(
          eq(checkIns.playerId, caller.id),
          eq(checkIns.hallId, hall.id),
          gt(checkIns.at, tx.now - checkInLasts),
        ),
      );
  }),

  write(api.suggestCorrection, async ({tx, caller, params, body}) => {
    const hall = await hallById(tx.db, params.id);
    await spend(tx, correctionAllowance, caller.id);
    const {replaces, ...correction} = body;
    const earlier =
      replaces &&
      and(
        eq(hallCorrections.id, replaces),
        eq(hallCorrections.playerId, caller.id),
        eq(hallCorrections.hallId, hall.id),
        eq(hallCorrections.state, 'open'),
      );
    const [replaced] = earlier
      ? await tx.db
          .update(hallCorrections)
          .set(correction)
          .where(earlier)
          .returning()
      : [];
    const id = replaced?.id ?? randomUUID();
    if (!replaced) {
      await tx.db.insert(hallCorrections).values({
        ...correction,
        id,
        hallId: hall.id,
        playerId: caller.id,
        createdAt: tx.now,
      });
    }
    return {id};
  }),
];
