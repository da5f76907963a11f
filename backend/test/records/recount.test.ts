import {hours} from '@steka/core';
import * as fc from 'fast-check';
import {expect, test} from 'vitest';
import type {Player} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';
import {caromTo30, gamesOn} from '../support/games.ts';
import {recount, type Ledger, type Played} from './recount.ts';

const server = useServer({frozen: true});
const {accuse, arrange, card, decide, start} = gamesOn(server);

const resultFates = [
  'confirmed',
  'autoConfirmed',
  'countered',
  'keep',
  'correct',
  'void',
] as const;
const noShowFates = [
  'silence',
  'uphold',
  'overturn',
  'appealLost',
  'appealWon',
] as const;

const steps = fc.record({
  kind: fc.constantFrom(
    'result',
    'result',
    'result',
    'result',
    'result',
    'revision',
    'noShow',
    'lateCancel',
  ),
  resultFate: fc.constantFrom('confirmed', 'confirmed', ...resultFates),
  noShowFate: fc.constantFrom(...noShowFates),
  seats: fc.constantFrom(
    [0, 1],
    [0, 1],
    [1, 0],
    [0, 2],
    [2, 0],
    [1, 2],
    [2, 1],
  ),
  hall: fc.constantFrom(0, 0, 0, 0, 1, 2, 3, 4),
  carom: fc.boolean(),
  hostWins: fc.constantFrom(true, true, false),
  margin: fc.integer({min: 0, max: 5}),
  innings: fc.constantFrom(null, 28, 45),
  tagged: fc.boolean(),
  /** Which earlier match a revision picks. */
  pick: fc.nat(50),
});
type Step = typeof steps extends fc.Arbitrary<infer Value> ? Value : never;

interface World extends Ledger {
  moderator: Player;
  hallIds: string[];
}

function scoresOf({hostWins, margin}: Step, carom: boolean): Played['scores'] {
  const [top, low] = carom ? [30, 30 - margin] : [5, 5 - Math.max(margin, 1)];
  return hostWins ? [top, low] : [low, top];
}

function toScore({players, scores: [scoreHost, scoreOpp], innings}: Played) {
  const winnerId =
    scoreHost === scoreOpp ? null : players[scoreHost > scoreOpp ? 0 : 1].id;
  return {winnerId, scoreHost, scoreOpp, innings};
}

async function playOut(world: World, step: Step, players: Played['players']) {
  const [host, opponent] = players;
  const {carom, resultFate: fate, tagged} = step;
  const hallId = world.hallIds[step.hall]!;
  const startAt = server.now();
  const id = await start(host, opponent, {hallId, ...(carom && caromTo30)});
  const innings = carom ? step.innings : null;
  const reported: Played = {
    id,
    startAt,
    players,
    hallId,
    carom,
    innings,
    tagged,
    scores: scoresOf(step, carom),
  };
  const other: Played = {
    ...reported,
    scores: carom ? [17, 30] : step.hostWins ? [4, 5] : [5, 4],
  };
  const {version} = await host.call('reportResult', {id, ...toScore(reported)});

  if (fate === 'confirmed') {
    await opponent.call('confirmResult', {id, version});
  } else if (fate === 'autoConfirmed') {
    await server.advance(hours(72));
  } else {
    await opponent.call('disputeResult', {
      id,
      version,
      reason: 'Wrong score',
      counter: toScore(other),
    });
    await (fate === 'countered'
      ? host.call('acceptCounterScore', {id})
      : decide(world.moderator, id, {
          outcome: fate,
          score: fate === 'correct' ? toScore(other) : undefined,
        }));
  }
  if (fate !== 'void') {
    world.matches.push(
      fate === 'countered' || fate === 'correct' ? other : reported,
    );
    if (tagged) {
      await host.call('rateOpponent', {id, stars: 4, tags: ['friendly']});
    }
  }
}

/** A moderator corrects or voids a match that already counts. */
async function revise(world: World, step: Step) {
  const match = world.matches[step.pick % world.matches.length];
  if (match && step.tagged) {
    world.matches.splice(world.matches.indexOf(match), 1);
    await decide(world.moderator, match.id, {outcome: 'void'});
  } else if (match) {
    match.scores = scoresOf(step, match.carom);
    await decide(world.moderator, match.id, {
      outcome: 'correct',
      score: toScore(match),
    });
  }
}

async function stayAway(
  world: World,
  {noShowFate: fate}: Step,
  [host, opponent]: Played['players'],
) {
  const id = await accuse(host, opponent);
  const cleared = fate === 'overturn' || fate === 'appealWon';
  if (fate !== 'uphold' && fate !== 'overturn') {
    await server.advance(hours(72));
  }
  if (fate !== 'silence') {
    await opponent.call('contestNoShow', {id, contestText: 'I was there'});
    await decide(world.moderator, id, {
      outcome: cleared ? 'overturn' : 'uphold',
    });
  }
  if (!cleared) {
    world.noShows.push(opponent);
  }
}

async function cancelLate(
  world: World,
  _: Step,
  [host, opponent]: Played['players'],
) {
  const id = await arrange(host, opponent, {startAt: server.in(hours(3))});
  await server.advance(hours(1.5));
  await host.call('cancelMatch', {id});
  world.lateCancels.push(host);
}

const moves = {
  result: playOut,
  revision: revise,
  noShow: stayAway,
  lateCancel: cancelLate,
};

async function expectRecount(world: World, player: Player) {
  const expected = recount(world, player);
  const shown = await card(player);
  expect(shown).toMatchObject(expected.card);
  expect(shown.tags).toEqual(expected.tags);
  const {items} = await player.call('myRivals');
  expect(
    Object.fromEntries(
      items.map(({player: rival, ...tally}) => [rival.id, tally]),
    ),
  ).toEqual(expected.rivals);
}

test(
  'after any results, disputes, voids, corrections and no-shows, every card equals a plain recount',
  {timeout: 180_000},
  async () => {
    const moderator = await server.moderator();
    const halls = await Promise.all(
      Array.from({length: 5}, () => server.hall()),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(steps, {minLength: 45, maxLength: 45}),
        async sequence => {
          const players = await Promise.all(
            (['D', 'B', 'C'] as const).map(category =>
              server.player({category}),
            ),
          );
          const world: World = {
            moderator,
            hallIds: halls.map(hall => hall.id),
            matches: [],
            noShows: [],
            lateCancels: [],
          };
          for (const step of sequence) {
            await moves[step.kind](world, step, [
              players[step.seats[0]]!,
              players[step.seats[1]]!,
            ]);
            for (const player of players) {
              await expectRecount(world, player);
            }
          }
        },
      ),
      {seed: 2027, numRuns: 3, endOnFailure: true},
    );
  },
);
