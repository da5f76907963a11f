import {hours, minutes, tags, type ScoreInput} from '@steka/core';
import type {Name} from './cast.ts';
import {meet, type Stage, type Table} from './stage.ts';

/** The host, the joiner and their scores; in carom also the innings and both high runs. */
type Played = [Name, Name, Table, number[]];

const evenings: Record<number, Played[]> = {
  [-34]: [
    ['nikos', 'maria', ['9ball', 7], [5, 7]],
    ['eleni', 'christos', ['3cushion', 30], [30, 24, 38, 5, 4]],
  ],
  [-31]: [
    ['nikos', 'eleni', ['3cushion', 20], [14, 20, 31, 3, 5]],
    ['maria', 'stavros', ['8ball', 5], [5, 2]],
  ],
  [-29]: [
    ['nikos', 'stavros', ['8ball', 5], [5, 0]],
    ['petros', 'kostas', ['3cushion', 40], [40, 31, 29, 9, 6]],
  ],
  [-27]: [
    ['maria', 'nikos', ['9ball', 9, 1], [6, 9]],
    ['sofia', 'yannis', ['10ball', 7], [7, 5]],
  ],
  [-24]: [
    ['nikos', 'christos', ['1cushion', 40, 2], [40, 33, 19, 8, 7]],
    ['kostas', 'eleni', ['9ball', 9], [9, 7]],
  ],
  [-22]: [
    ['kostas', 'nikos', ['10ball', 7], [7, 3]],
    ['christos', 'maria', ['8ball', 7, 1], [4, 7]],
  ],
  [-20]: [
    ['nikos', 'eleni', ['3cushion', 30], [30, 30, 41, 6, 5]],
    ['yannis', 'sofia', ['9ball', 5, 1], [5, 4]],
  ],
  [-17]: [
    ['nikos', 'maria', ['8ball', 5, 3], [4, 5]],
    ['petros', 'eleni', ['3cushion', 40], [40, 22, 27, 11, 4]],
  ],
  [-15]: [
    ['nikos', 'stavros', ['9ball', 7], [7, 4]],
    ['manolis', 'kostas', ['3cushion', 30], [30, 27, 28, 7, 6]],
  ],
  [-13]: [
    ['christos', 'nikos', ['3cushion', 30, 2], [30, 26, 36, 5, 6]],
    ['dimitra', 'yannis', ['8ball', 3], [3, 1]],
  ],
  [-10]: [
    ['nikos', 'maria', ['9ball', 7], [7, 6]],
    ['eleni', 'kostas', ['3cushion', 30], [30, 28, 33, 6, 5]],
  ],
  [-8]: [
    ['yannis', 'nikos', ['10ball', 5], [2, 5]],
    ['petros', 'christos', ['1cushion', 40, 1], [40, 18, 8, 14, 6]],
  ],
  [-6]: [
    ['nikos', 'kostas', ['9ball', 9], [9, 8]],
    ['sofia', 'dimitra', ['9ball', 7], [7, 2]],
  ],
  [-4]: [
    ['nikos', 'eleni', ['3cushion', 30], [30, 25, 26, 7, 4]],
    ['maria', 'stavros', ['9ball', 5, 1], [5, 3]],
  ],
  [-3]: [
    ['maria', 'nikos', ['8ball', 7], [4, 7]],
    ['kostas', 'petros', ['10ball', 11, 2], [8, 11]],
  ],
};

const comments = ['Great game, see you again!', 'Ωραίο παιχνίδι, θέλω ρεβάνς.'];

export function scoreOf(
  hostId: string,
  joinerId: string,
  [scoreHost = 0, scoreOpp = 0, innings, highRunHost, highRunOpp]: number[],
): ScoreInput {
  const leader = scoreHost > scoreOpp ? hostId : joinerId;
  const winnerId = scoreHost === scoreOpp ? null : leader;
  return {winnerId, scoreHost, scoreOpp, innings, highRunHost, highRunOpp};
}

async function playEvening(
  stage: Stage,
  day: number,
  games: Played[],
): Promise<void> {
  const startAt = stage.at(day, '20:00');
  const matches = [];
  for (const [hostName, joinerName, table, figures] of games) {
    const [host, joiner] = [stage.players[hostName], stage.players[joinerName]];
    const id = await meet(stage, [host, joiner], table, startAt);
    matches.push({id, host, joiner, figures});
  }
  await stage.reach(startAt + hours(2));
  for (const {id, host, joiner, figures} of matches) {
    const {version} = await host.call('reportResult', {
      id,
      ...scoreOf(host.id, joiner.id, figures),
    });
    await joiner.call('confirmResult', {id, version});
    for (const [side, rater] of [host, joiner].entries()) {
      const mood = (figures[side] ?? 0) - day;
      await rater.call('rateOpponent', {
        id,
        stars: mood % 3 ? 5 : 4,
        tags: tags.filter(
          (_, at) => (mood + at) % (at + 2) < 1 || at === mood % 3,
        ),
        comment: comments[mood % 5],
      });
    }
  }
}

/** Stavros cancels one game late and misses another, so that one record is not spotless. */
async function letDown(stage: Stage, day: number): Promise<void> {
  const {stavros, christos} = stage.players;
  const lunch = stage.at(day, '14:00');
  await stage.reach(lunch - hours(3));
  const post = await stage.post(stavros, ['8ball', 5], lunch, {mode: 'open'});
  await christos.call('claimMatch', {id: post.id});
  await stage.reach(lunch - minutes(90));
  await stavros.call('cancelMatch', {id: post.id});

  const evening = stage.at(day, '19:00');
  const id = await meet(stage, [christos, stavros], ['9ball', 7], evening);
  await stage.reach(evening + minutes(40));
  await christos.call('reportNoShow', {id});
}

const letDownDay = -5;

export async function playHistory(
  stage: Stage,
  firstDay: number,
): Promise<void> {
  for (let day = firstDay; day < 0; day++) {
    const games = evenings[day];
    if (games) {
      await playEvening(stage, day, games);
    } else if (day === letDownDay) {
      await letDown(stage, day);
    }
  }
}
