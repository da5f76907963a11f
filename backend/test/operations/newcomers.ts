// A part of the fault test's load: each round signs a player up, who then plays with the one before.
import {days, hours, minutes, toIso, type StoryKind} from '@steka/core';
import {expect} from 'vitest';
import {handicap, sheet, win} from '../support/games.ts';
import {newProfile, until} from '../support/index.ts';
import type {Caller, FaultyCluster} from './faultyCluster.ts';

type Member = Caller & {id: string};

export function newcomersOn(
  {mustDo, query, mails}: FaultyCluster,
  game: {hallId: string},
  promise: (id: string, state: string, opponent: string) => void,
) {
  const emails: string[] = [];
  /** What each match must show, and the step that its story must tell just once. */
  const games: {id: string; host: Member; shows: object; once: StoryKind}[] =
    [];
  let latest: Member | undefined;

  async function logWithSheet(host: Member, guest: Member) {
    const {
      body: {id},
    } = await mustDo(host, 'logGame', {
      ...handicap,
      ...win(guest, 5, 4),
      sheet,
      hallId: game.hallId,
      opponentId: guest.id,
      startAt: toIso(Date.now() - days(1)),
    });
    await mustDo(guest, 'confirmResult', {id, version: 1});
    promise(id, 'completed', guest.id);
    games.push({
      id,
      host,
      shows: {...handicap, result: {sheet}},
      once: 'confirmed',
    });
  }

  async function askAndMove(host: Member, guest: Member) {
    // Each player has two such games, on different days.
    const day = Date.now() + days(2 + (emails.length % 2));
    const [posted, asked, moved] = [0, 1, 4].map(hour =>
      toIso(day + hours(hour)),
    );
    const {
      body: {id},
    } = await mustDo(host, 'postMatch', {
      ...game,
      mode: 'pick',
      startAt: posted,
    });
    const request = await mustDo(guest, 'askToJoin', {id, startAt: asked});
    await mustDo(host, 'acceptRequest', {id: request.body.id, startAt: asked});
    await mustDo(guest, 'proposeMove', {id, startAt: moved});
    await mustDo(host, 'acceptMove', {id, startAt: moved});
    promise(id, 'confirmed', guest.id);
    games.push({id, host, shows: {startAt: moved}, once: 'moved'});
  }

  /** The server keeps real time, so the match and its deadline are moved into the past. */
  async function keepSilentAndAppeal(host: Member, guest: Member) {
    const startAt = toIso(Date.now() + days(5));
    const {
      body: {id},
    } = await mustDo(host, 'postMatch', {...game, mode: 'open', startAt});
    await mustDo(guest, 'claimMatch', {id});
    const began = Date.now() - hours(3);
    await query(
      `update matches set start_at = ${began}, seated_at = ${began - minutes(10)} where id = '${id}'`,
    );
    await mustDo(host, 'reportResult', {id, ...win(host)});
    await query(
      `update results set due_at = reported_at where match_id = '${id}'`,
    );
    await mustDo(guest, 'appealResult', {id, reason: 'I won'});
    promise(id, 'completed', guest.id);
    games.push({
      id,
      host,
      shows: {result: {winnerId: host.id}},
      once: 'resultAppealed',
    });
  }

  return {
    async round() {
      const profile = newProfile();
      const {body} = await mustDo({}, 'signUp', profile);
      emails.push(profile.email);
      const [host, guest] = [latest, {id: body.player.id, token: body.token}];
      latest = guest;
      if (host) {
        await logWithSheet(host, guest);
        await askAndMove(host, guest);
        await keepSilentAndAppeal(host, guest);
      }
    },

    /** Gives how many have joined. */
    async check() {
      for (const {id, host, shows, once} of games) {
        const {body} = await mustDo(host, 'match', {id});
        expect(body).toMatchObject(shows);
        expect(body.story.filter(({kind}) => kind === once)).toHaveLength(1);
      }
      await until(
        () =>
          emails.every(email =>
            mails.received.some(({recipient}) => recipient === email),
          ),
        'each newcomer’s mail',
        minutes(1),
      );
      return emails.length;
    },
  };
}
