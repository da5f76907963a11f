import {hours, minutes, toHallTime} from '@steka/core';
import type {Name} from './cast.ts';
import {scoreOf} from './history.ts';
import {meet, type Stage, type Table} from './stage.ts';

/** A dispute and a contested no-show for the moderator, and a result for Nikos to confirm. */
async function leaveUnsettled(stage: Stage): Promise<void> {
  const {nikos, eleni, kostas, maria, christos, stavros} = stage.players;
  const startAt = stage.at(-2, '21:00');
  const disputed = await meet(stage, [kostas, eleni], ['9ball', 9], startAt);
  const missed = await meet(stage, [maria, stavros], ['8ball', 5], startAt);
  await stage.reach(startAt - minutes(5));
  const {id, lat, lng} = stage.hall(maria.cityId);
  await maria.call('checkIn', {id, lat, lng});
  await maria.call('sendMessage', {id: missed, code: 'arrived'});
  await stavros.call('sendMessage', {id: missed, code: 'running10'});
  await stage.reach(startAt + minutes(35));
  await maria.call('reportNoShow', {id: missed});
  await stage.reach(startAt + hours(2));
  await stavros.call('contestNoShow', {
    id: missed,
    contestText: 'Ήρθα στις 21:20 και περίμενα στον επάνω όροφο. Δεν τη βρήκα.',
  });
  const {version} = await kostas.call('reportResult', {
    id: disputed,
    ...scoreOf(kostas.id, eleni.id, [9, 5]),
  });
  await eleni.call('disputeResult', {
    id: disputed,
    version,
    reason: 'Τελείωσε 9-7. Πήρα και τα δύο προτελευταία παιχνίδια.',
    counter: scoreOf(kostas.id, eleni.id, [9, 7]),
  });

  const lastNight = stage.at(-1, '19:00');
  const played = await meet(
    stage,
    [christos, nikos],
    ['3cushion', 30],
    lastNight,
  );
  await stage.reach(lastNight + hours(2));
  await christos.call('reportResult', {
    id: played,
    ...scoreOf(christos.id, nikos.id, [27, 30, 34, 5, 6]),
  });
}

async function makeHabits(stage: Stage): Promise<void> {
  const {nikos, eleni, maria, stavros, alex, yannis, dimitra} = stage.players;
  await nikos.call('starHall', {id: stage.hall('athens').id});
  await nikos.call('follow', {id: eleni.id});
  await nikos.call('saveSearch', {
    discipline: 'carom',
    games: ['3cushion'],
    cityId: 'athens',
  });
  await nikos.call('createSlot', {
    weekday: toHallTime(stage.at(4, '21:00')).weekday,
    time: '21:00',
    template: stage.terms(nikos, ['9ball', 9]),
  });
  await alex.call('acceptInvite', await nikos.call('createInvite'));
  await dimitra.call('block', {id: stavros.id});
  await maria.call('reportPlayer', {
    id: stavros.id,
    reason: 'other',
    context: 'card',
    text: 'Second time that he books a table and does not turn up.',
    appVersion: 'demo',
  });
  await yannis.call('suggestCorrection', {
    id: stage.hall('thessaloniki').id,
    field: 'tablesCarom',
    proposed: 'There are 6 carom tables now.',
  });
}

/** Nikos has requests to choose from, a challenge, a request of his own and a game that is on. */
async function keepNikosBusy(stage: Stage): Promise<void> {
  const {nikos, eleni, kostas, maria, christos, stavros, alex} = stage.players;
  const own = await stage.post(nikos, ['9ball', 7], stage.at(2, '20:30'), {
    note: 'Friendly race, we split the table.',
  });
  for (const asker of [maria, stavros, alex]) {
    await asker.call('askToJoin', {id: own.id});
  }
  await stage.post(kostas, ['10ball', 9], stage.at(3, '21:00'), {
    mode: 'direct',
    challengedId: nikos.id,
    note: 'Ρεβάνς;',
  });
  const wanted = await stage.post(
    christos,
    ['1cushion', 40, 2],
    stage.at(5, '19:00'),
  );
  await nikos.call('askToJoin', {id: wanted.id});
  const agreed = await stage.post(
    eleni,
    ['3cushion', 30],
    stage.at(1, '20:00'),
  );
  await eleni.call('acceptRequest', {
    id: (await nikos.call('askToJoin', {id: agreed.id})).id,
  });
}

const posts: [Name, Table, day: number, time: string, note?: string][] = [
  ['maria', ['8ball', 5, 1], 1, '18:30', 'After work, all levels welcome.'],
  ['stavros', ['9ball', 7, 2], 1, '21:00'],
  ['kostas', ['10ball', 9], 1, '22:00', 'Προπόνηση για το τουρνουά.'],
  ['alex', ['8ball', 3, 3], 2, '17:00', 'New in town and still learning 🎱'],
  ['petros', ['9ball', 'Race to 9, I give 3', 1], 3, '20:00'],
  ['eleni', ['9ball', 9, 4], 4, '19:30'],
  ['petros', ['3cushion', 40], 1, '19:00', 'Στο θερμαινόμενο τραπέζι.'],
  ['christos', ['3cushion', 30, 2], 2, '21:00'],
  ['kostas', ['1cushion', '100 points', 1], 4, '18:00'],
  ['sofia', ['9ball', 7], 1, '20:00', 'Όποιος χάσει κερνάει καφέ.'],
  ['yannis', ['8ball', 5, 1], 2, '19:00'],
  ['sofia', ['3cushion', 20, 1], 3, '18:30'],
  ['dimitra', ['8ball', 5], 1, '19:30'],
  ['dimitra', ['9ball', 5, 1], 6, '20:00'],
  ['manolis', ['3cushion', 40], 2, '20:30', 'Ψάχνω δυνατό αντίπαλο.'],
  ['manolis', ['10ball', 7], 3, '21:30'],
];

const livePosts: [Name, Table, note?: string][] = [
  ['maria', ['9ball', 5], 'At table 4, come over.'],
  ['christos', ['3cushion', 20, 1], 'Είμαι ήδη στην αίθουσα.'],
  ['yannis', ['8ball', 3]],
];

async function fillFeed(stage: Stage): Promise<void> {
  const {players, present} = stage;
  for (const [at, [name, table, day, time, note]] of posts.entries()) {
    await stage.post(players[name], table, stage.at(day, time), {
      note,
      ...(at % 3 === 1 && {mode: 'open', catMin: 'B', catMax: 'D'}),
    });
  }
  await stage.reach(present);
  for (const [name, table, note] of livePosts) {
    await stage.post(players[name], table, present, {live: true, note});
  }
}

/** A handicap that has just started when the demo opens, for Nikos or Eleni to keep on the scoreboard. */
async function sitDownToPlay(stage: Stage): Promise<void> {
  const {nikos, eleni} = stage.players;
  await meet(
    stage,
    [eleni, nikos],
    ['3cushion', 30],
    stage.present - minutes(1),
    {
      targetKind: 'custom',
      targetValue: null,
      distanceHost: 30,
      distanceOpp: 25,
      inningsLimit: 40,
    },
  );
}

export async function setThePresent(stage: Stage): Promise<void> {
  await leaveUnsettled(stage);
  await sitDownToPlay(stage);
  await stage.reach(stage.present - minutes(40));
  await makeHabits(stage);
  const [latest] = (await stage.players.nikos.call('myNotices')).items.slice(2);
  await stage.players.nikos.call('readNotices', {upToId: latest?.id ?? ''});
  await fillFeed(stage);
  await keepNikosBusy(stage);
}
