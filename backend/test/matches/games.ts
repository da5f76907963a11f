import {days, minutes} from '@steka/core';

/** Posts and plays games through the API, in a hall of their own. */
export async function gamesOn(server, hallFacts = {}) {
  const hall = await server.hall(hallFacts);
  const terms = (rest = {}) => ({
    game: '9ball',
    targetKind: 'race',
    targetValue: 5,
    hallId: hall.id,
    mode: 'pick',
    startAt: server.in(days(1)),
    ...rest,
  });
  const post = (host, rest = {}) => host.call('postMatch', terms(rest));
  const seat = async (host, joiner, rest = {}) => {
    const {id} = await post(host, {mode: 'open', ...rest});
    return joiner.call('claimMatch', {id});
  };
  return {
    hall,
    terms,
    post,
    seat,
    players: count =>
      Promise.all(Array.from({length: count}, () => server.player())),
    /** A match that started 20 minutes ago. */
    async started(host, joiner, rest = {}) {
      const match = await seat(host, joiner, {
        startAt: server.in(minutes(20)),
        ...rest,
      });
      await server.advance(minutes(40));
      return match;
    },
  };
}

export const win = (winner, scoreHost = 5, scoreOpp = 3) => ({
  winnerId: winner.id,
  scoreHost,
  scoreOpp,
});
export const ids = page => page.items.map(item => item.id);

/** Oldest first. */
export async function told(player, matchId) {
  const {items} = await player.call('myNotices');
  return items
    .filter(notice => notice.matchId === matchId)
    .map(({kind}) => kind)
    .reverse();
}
