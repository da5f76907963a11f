import {
  caseKindOf,
  limits,
  plays,
  targetOf,
  toIso,
  type Instant,
  type Page,
  type StaffMatch,
} from '@steka/core';
import {loadMatches, type LoadedMatch} from '../matches/load.ts';
import {toStaffMatchDetail} from '../matches/views.ts';
import {idsOf, toPage, type Caller, type Db} from '../platform/index.ts';

export function toStaffMatch(
  loaded: LoadedMatch,
  moderatorId: string,
  now: Instant,
): StaffMatch {
  const {match} = loaded;
  const kind = caseKindOf(loaded);
  const own = plays(match, moderatorId);
  const detail = toStaffMatchDetail(loaded, now);
  return {
    id: match.id,
    discipline: match.discipline,
    game: match.game,
    ...targetOf(match),
    state: match.state,
    ending: match.ending,
    startAt: detail.startAt,
    hall: detail.hall,
    host: detail.host,
    opponent: detail.opponent,
    // It would carry the reason for a dispute, which the other player may not read.
    result: own ? null : detail.result,
    openCase:
      kind && match.caseOpenedAt
        ? {kind, openedAt: toIso(match.caseOpenedAt)}
        : null,
    own,
  };
}

/** Takes the rows of a `timeKeyset` query over matches. */
export async function loadMatchPage(
  {db, now, caller}: {db: Db; now: Instant; caller: Caller},
  rows: {id: string; at: Instant | null}[],
): Promise<Page<StaffMatch>> {
  const {items, next} = toPage(rows, limits.pageSize, ({at, id}) => [at, id]);
  const loaded = await loadMatches(db, idsOf(items));
  return {
    items: loaded.map(whole => toStaffMatch(whole, caller.id, now)),
    next,
  };
}
