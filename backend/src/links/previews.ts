import {
  api,
  apiBase,
  cityName,
  dataCredits,
  fullDayAndTime,
  hallName,
  joining,
  matchTitle,
  playerName,
  rangeName,
  scoreLine,
  tablePayerNames,
  toHttpRequest,
  type Game,
  type HallSummary,
  type Instant,
  type Locale,
  type Match,
  type Page,
  type PlayerSummary,
  type WrittenJoin,
} from '@steka/core';
import {loadInvite} from '../community/invites.ts';
import {cityList} from '../halls/cityList.ts';
import {hallById} from '../halls/store.ts';
import {toHall} from '../halls/views.ts';
import {loadFeed} from '../matches/feed.ts';
import {loadVisibleMatch} from '../matches/load.ts';
import {toMatch} from '../matches/views.ts';
import type {PageInput} from '../platform/index.ts';
import {findPlayer} from '../players/load.ts';
import {words} from './words.ts';

/** What a link says of itself, all of it plain text from what the API shows a guest. */
export interface Preview {
  locale: Locale;
  title: string;
  /** The lines under the title, which are also the description in a chat. */
  facts: string[];
  picture: Game | 'steka';
  note?: string | null;
  player?: {name: string; record: string};
  games?: {id: string; title: string; when: string}[];
  credit?: string;
  /** What the button does, for which a guest signs up. Without one, it leads to the feed. */
  step?: {label: string; cityId?: string; join?: WrittenJoin};
}

const gamesListed = 5;

/** A chat's robot names no language, and a player's friends are likely to read the player's own. */
async function localeFor(
  {db, locale}: PageInput,
  authorId: string,
): Promise<Locale> {
  return locale ?? (await findPlayer(db, authorId))?.locale ?? 'en';
}

function placeOf(hall: HallSummary, locale: Locale): string {
  const city = cityList.find(({id}) => id === hall.cityId);
  return [hallName(hall, locale), city && cityName(city, locale)]
    .filter(Boolean)
    .join(', ');
}

/** The day is spelled out, since a chat keeps the preview for days. */
function whenOf(match: Match, now: Instant, locale: Locale): string {
  const startAt = Date.parse(match.startAt);
  const start = fullDayAndTime(startAt, now, locale);
  return match.live && match.state === 'open' && startAt <= now
    ? `${words[locale].now} (${start})`
    : start;
}

function introduce(player: PlayerSummary, locale: Locale): Preview['player'] {
  const {percent, completed, noShows} = player.reliability;
  const {category, reliable} = words[locale];
  const record = [
    category(player.category),
    ...(percent === null ? [] : [reliable(percent, completed + noShows)]),
  ];
  return player.former
    ? undefined
    : {name: player.displayName, record: record.join(' · ')};
}

/** The page's button commits its reader to these, so they stand above it. */
function termsOf(match: Match, locale: Locale): string[] {
  return [
    match.mode === 'open' && words[locale].forCategories(rangeName(match)),
    match.tablePayer && tablePayerNames[locale][match.tablePayer],
  ].filter(term => typeof term === 'string');
}

function joinStep(match: Match, locale: Locale): Preview['step'] {
  const action = match.mode === 'pick' ? 'request' : 'claim';
  const endpoint = {request: api.askToJoin, claim: api.claimMatch}[action];
  return {
    label: words[locale][action],
    cityId: match.hall.cityId,
    join: {
      action,
      readUrl: apiBase + toHttpRequest(api.match, match).url,
      writeUrl: apiBase + toHttpRequest(endpoint, match).url,
      seen: joining(match).seen,
      done: words[locale].done[action],
    },
  };
}

export async function previewMatch(input: PageInput): Promise<Preview> {
  const {db, now, params} = input;
  const match = toMatch(
    await loadVisibleMatch(db, params.id ?? '', null),
    null,
  );
  const locale = await localeFor(input, match.hostId);
  const say = words[locale];
  const game = matchTitle(match, locale);
  const score = scoreLine(match, locale);
  const facts = [whenOf(match, now, locale), placeOf(match.hall, locale)];
  const common = {locale, picture: match.game};
  if (score) {
    return {...common, title: score, facts: [game, ...facts]};
  }
  const open = match.state === 'open' && !match.hostBooked;
  const host = playerName(match.host, locale);
  return {
    ...common,
    title: game,
    facts: open
      ? [...facts, say.looking(host), ...termsOf(match, locale)]
      : [...facts, say.states[match.state]],
    note: match.note,
    player: introduce(match.host, locale),
    step: open ? joinStep(match, locale) : undefined,
  };
}

export async function previewHall({
  db,
  now,
  params,
  locale = 'en',
}: PageInput): Promise<Preview> {
  const hall = toHall(await hallById(db, params.id ?? ''));
  const feed = await loadFeed(db, now, null, {hallId: hall.id});
  const {items} = JSON.parse(feed.json.toString()) as Page<Match>;
  const say = words[locale];
  const facts = [
    hall.retired && say.retired,
    hall.address,
    hall.tablesPool && say.poolTables(hall.tablesPool),
    hall.tablesCarom && say.caromTables(hall.tablesCarom),
    hall.priceText,
  ].filter(fact => typeof fact === 'string');
  return {
    locale,
    title: placeOf(hall, locale),
    facts,
    picture: 'steka',
    games: items.slice(0, gamesListed).map(match => ({
      id: match.id,
      title: matchTitle(match, locale),
      when: whenOf(match, now, locale),
    })),
    credit: hall.source === 'osm' ? dataCredits[locale].osm : undefined,
  };
}

export async function previewInvite(input: PageInput): Promise<Preview> {
  const {invite} = await loadInvite(input.db, null, input.params.code ?? '');
  const locale = await localeFor(input, invite.inviter.id);
  const say = words[locale];
  return {
    locale,
    title: say.invites(playerName(invite.inviter, locale)),
    facts: invite.used ? [] : [say.followEachOther],
    picture: 'steka',
    player: introduce(invite.inviter, locale),
    step: invite.used ? undefined : {label: say.accept},
  };
}
