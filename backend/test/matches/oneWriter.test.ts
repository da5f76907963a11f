import {expect, test} from 'vitest';
import {gamesOn} from '../support/games.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer();
const games = gamesOn(server);

test('a hall that moves, a removed comment and a deleted account each reach open screens as a newer revision', async () => {
  const [host, joiner] = await games.pair();
  const moderator = await server.moderator();
  const played = await games.play(host, joiner, {}, {note: 'Bring chalk'});
  await joiner.call('rateOpponent', {
    id: played,
    stars: 4,
    comment: 'Good game',
  });
  const {id: ahead, hallId} = await games.seat(host, joiner);
  const {hall} = await moderator.call('hallPoster', {id: hallId});
  const socket = await joiner.socket();

  async function heardAfter(id: string, change: () => Promise<unknown>) {
    const {revision} = await joiner.call('match', {id});
    await change();
    const newer = event => event.matchId === id && event.revision > revision;
    return (await socket.next('match', newer)).match;
  }
  const reason = 'A made-up reason';
  expect(
    await heardAfter(ahead, () =>
      moderator.call('editHall', {...hall, cityId: 'volos', reason}),
    ),
  ).toMatchObject({hall: {cityId: 'volos'}});
  expect(
    await heardAfter(played, () =>
      moderator.call('removeComment', {id: played, raterId: joiner.id, reason}),
    ),
  ).toMatchObject({myRating: {stars: 4, comment: null}});
  expect(
    await heardAfter(played, () =>
      host.call('deleteAccount', {password: host.password}),
    ),
  ).toMatchObject({note: null});
});
