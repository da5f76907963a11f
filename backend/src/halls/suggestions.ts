import {randomUUID} from 'node:crypto';
// "My hall is missing": from the player's word to a listed hall.
import {api, days, nameKey, Refused, toIso} from '@steka/core';
import {and, eq} from 'drizzle-orm';
import {omit} from 'es-toolkit';
import {logStaffCall, type StaffCall} from '../audit/log.ts';
import {sendNotices} from '../notices/send.ts';
import {
  read,
  spend,
  write,
  type Allowance,
  type Route,
} from '../platform/index.ts';
import {timeKeyset, toTimePage} from '../platform/timeKeyset.ts';
import {hallSuggestions, players} from '../tables/index.ts';
import {createHall, findSameHall, requireCity} from './editor.ts';
import {toHall} from './views.ts';

const allowance: Allowance = {name: 'hallSuggestion', max: 10, per: days(1)};
const isOpen = eq(hallSuggestions.state, 'open');

/** With a hall it is accepted, and with none rejected. Of two moderators, the second is refused. */
async function answer(
  call: StaffCall,
  id: string,
  hallId: string | null,
): Promise<void> {
  const {tx} = call;
  const isThis = eq(hallSuggestions.id, id);
  const [closed] = await tx.db
    .update(hallSuggestions)
    .set({state: hallId ? 'applied' : 'rejected', position: null})
    .where(and(isThis, isOpen))
    .returning();
  if (!closed) {
    const exists = await tx.db.$count(hallSuggestions, isThis);
    throw new Refused(exists ? 'correctionClosed' : 'notFound');
  }
  const kind = hallId ? 'hallListed' : 'hallNotListed';
  sendNotices(tx, [{playerId: closed.playerId, kind, detail: hallId}]);
  const action = hallId ? 'suggestionAccepted' : 'suggestionRejected';
  await logStaffCall(call, action, {hallId});
}

export const suggestionRoutes: Route[] = [
  write(api.suggestHall, async ({tx, caller, body: {replaces, ...body}}) => {
    requireCity(body);
    await spend(tx, allowance, caller.id);
    const waiting = await tx.db
      .select()
      .from(hallSuggestions)
      .where(and(eq(hallSuggestions.playerId, caller.id), isOpen));
    // Told again, it keeps its place in the queue.
    const earlier = waiting.find(
      ({id, name, cityId}) =>
        id === replaces ||
        (cityId === body.cityId && nameKey(name) === nameKey(body.name)),
    );
    const id = earlier?.id ?? randomUUID();
    await tx.db
      .insert(hallSuggestions)
      .values({...body, id, playerId: caller.id, createdAt: tx.now})
      .onConflictDoUpdate({
        target: hallSuggestions.id,
        set: body,
        setWhere: isOpen,
      });
    return {id};
  }),

  read(api.hallSuggestions, async ({db, query}) => {
    const {id, name, cityId, address, position, createdAt} = hallSuggestions;
    const page = timeKeyset('oldest', [createdAt, id], query.cursor);
    const rows = await db
      .select({
        id,
        name,
        cityId,
        address,
        position,
        createdAt,
        playerName: players.displayName,
      })
      .from(hallSuggestions)
      .innerJoin(players, eq(players.id, hallSuggestions.playerId))
      .where(and(isOpen, page.beyond))
      .orderBy(...page.order)
      .limit(page.limit);
    return toTimePage(
      rows.map(row => ({...row, createdAt: toIso(row.createdAt)})),
      item => item.createdAt,
    );
  }),

  write(api.acceptHallSuggestion, async call => {
    const {tx, params, body} = call;
    const entry = omit(body, ['reason']);
    // Several players may have told of one hall.
    const same = await findSameHall(tx, entry);
    const hall = same && !same.retired ? same : await createHall(tx, entry);
    await answer(call, params.id, hall.id);
    return toHall(hall);
  }),

  write(api.rejectHallSuggestion, async call => {
    await answer(call, call.params.id, null);
  }),
];
