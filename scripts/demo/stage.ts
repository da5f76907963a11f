import {
  addDays,
  disciplineOf,
  fromHallTime,
  listedTargets,
  minutes,
  toHallTime,
  toIso,
  type Api,
  type Game,
  type Hall,
  type InputOf,
  type Instant,
  type MatchDetail,
} from '@steka/core';
import {setRole} from '../../backend/src/accounts/moderators.ts';
import type {RunningServer} from '../../backend/src/platform/serve.ts';
import {readSettings} from '../../backend/src/platform/settings.ts';
import {startServer} from '../../backend/src/server.ts';
import {ApiClient} from '../client.ts';
import {cast, emailOf, password, type Name} from './cast.ts';

export type Actor = ApiClient & {id: string; cityId: string};
type PostInput = InputOf<Api['postMatch']>;

/** A game, its target, and which of the city's halls. */
export type Table = [game: Game, target: number | string, hall?: number];

/** A real server on a clock that the story moves, and the made-up players who use its API. */
export interface Stage {
  server: RunningServer;
  players: Record<Name, Actor>;
  /** The moment that the story leads up to. */
  present: Instant;
  /** A hall time, some days from the present. */
  at(day: number, time: string): Instant;
  /** Moves the clock on, and runs what falls due. */
  reach(moment: Instant): Promise<void>;
  hall(cityId: string, index?: number): Hall;
  terms(host: Actor, table: Table): PostInput;
  post(
    host: Actor,
    table: Table,
    startAt: Instant,
    more?: Partial<PostInput>,
  ): Promise<MatchDetail>;
}

async function signUp(origin: string, name: Name): Promise<[Name, Actor]> {
  const [displayName, cityId, category, locale] = cast[name];
  const {token, player} = await new ApiClient(origin).call('signUp', {
    email: emailOf(name),
    password,
    displayName: `${displayName} (demo)`,
    cityId,
    category,
    locale,
  });
  return [
    name,
    Object.assign(new ApiClient(origin, token), {id: player.id, cityId}),
  ];
}

export async function openStage(
  dataDir: string,
  firstDay: number,
): Promise<Stage> {
  const present = Math.floor(Date.now() / minutes(1)) * minutes(1);
  const at: Stage['at'] = (day, time) =>
    fromHallTime(addDays(toHallTime(present).date, day), time);
  let now = at(firstDay, '12:00');

  const server = await startServer({
    settings: readSettings({DATA_DIR: dataDir, PORT: '0', LOG_LEVEL: 'warn'}),
    clock: () => now,
  });
  // The data is thrown away, so it need not wait for the disk.
  await server.store.db.execute('set synchronous_commit = off');
  const players = Object.fromEntries(
    await Promise.all(
      (Object.keys(cast) as Name[]).map(name => signUp(server.url, name)),
    ),
  ) as Stage['players'];
  await server.store.transaction(tx =>
    setRole(tx, emailOf('moderator'), 'moderator'),
  );

  const halls = (await new ApiClient(server.url).call('halls')).items
    .filter(({tablesPool, tablesCarom}) => tablesPool && tablesCarom)
    .sort((one, other) => one.id.localeCompare(other.id));
  const hall: Stage['hall'] = (cityId, index = 0) => {
    const inCity = halls.filter(each => each.cityId === cityId);
    return inCity[index % inCity.length] as Hall;
  };
  const terms: Stage['terms'] = (host, [game, target, index]) => ({
    game,
    hallId: hall(host.cityId, index).id,
    mode: 'pick',
    ...(typeof target === 'string'
      ? {targetKind: 'custom', targetText: target}
      : {
          targetKind: listedTargets[disciplineOf(game)].kind,
          targetValue: target,
        }),
  });

  return {
    server,
    players,
    present,
    at,
    hall,
    terms,
    async reach(moment) {
      now = Math.max(now, moment);
      await server.runDueWork();
    },
    post: (host, table, startAt, more) =>
      host.call('postMatch', {
        ...terms(host, table),
        startAt: toIso(startAt),
        ...more,
      }),
  };
}

/** Posts a game and fills its seat, shortly enough before the start that no still-on check is due. */
export async function meet(
  stage: Stage,
  [host, joiner]: [Actor, Actor],
  table: Table,
  startAt: Instant,
  more?: Partial<PostInput>,
): Promise<string> {
  await stage.reach(startAt - minutes(100));
  const {id} = await stage.post(host, table, startAt, {mode: 'open', ...more});
  await joiner.call('claimMatch', {id});
  return id;
}
