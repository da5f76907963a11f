import {days, hours, minutes} from '@steka/core';
import {issueResetLink} from '../../src/accounts/resetLinks.ts';
import {issueMailLink} from '../../src/mail/links.ts';
import {plainPost} from '../support/games.ts';
import {type TestServer} from '../support/index.ts';

/** Players, and a match or record in each state that some route acts on. The clock must be frozen. */
export async function setScene(server: TestServer) {
  const [host, joiner, stranger, blocked, suspended] = await Promise.all(
    ['Host', 'Joiner', 'Stranger', 'Blocked', 'Suspended'].map(displayName =>
      server.player({displayName}),
    ),
  );
  const moderator = await server.moderator();
  const hall = await server.hall();
  const post = (change = {}) =>
    host.call('postMatch', {...plainPost(server, hall.id), ...change});
  const seated = async (change = {}) =>
    joiner.call('claimMatch', {id: (await post(change)).id});
  const score = {winnerId: host.id, scoreHost: 5, scoreOpp: 3};
  const counter = {...score, scoreOpp: 4};
  const reason = 'A made-up reason';

  const unanswered = (await seated({startAt: server.in(minutes(30))})).id;
  await server.advance(hours(1));
  await host.call('reportResult', {id: unanswered, ...score});
  await server.advance(hours(72));

  const past = [];
  for (let count = 0; count < 6; count++) {
    past.push((await seated({startAt: server.in(minutes(30))})).id);
    await server.advance(hours(2));
  }
  const [started, accused, reported, disputed, completed, rated] = past;
  await host.call('reportNoShow', {id: accused});
  for (const id of [reported, disputed, completed, rated]) {
    await host.call('reportResult', {id, ...score});
  }
  const {version} = (await host.call('match', {id: reported})).result!;
  await joiner.call('disputeResult', {id: disputed, version, reason, counter});
  await joiner.call('confirmResult', {id: completed, version});
  await joiner.call('confirmResult', {id: rated, version});
  await joiner.call('rateOpponent', {
    id: rated,
    stars: 4,
    comment: 'Good game',
  });
  await host.call('rateOpponent', {id: rated, stars: 4});
  const asking = await seated({startAt: server.in(hours(3))});
  await server.advance(hours(1));

  const pick = await post({mode: 'pick'});
  const newStart = server.in(days(7));
  const moving = await seated({startAt: server.in(days(6))});
  await host.call('proposeMove', {id: moving.id, startAt: newStart});
  const template = plainPost(server, hall.id);
  const hallEntry = {
    name: 'Another Hall',
    cityId: 'athens',
    lat: 37.9,
    lng: 23.7,
    address: 'Made-up Street 1',
    tablesPool: 4,
    tablesCarom: 1,
    priceText: '8 an hour',
    hours: [{day: 5, open: '18:00', close: '03:00'}],
    amenities: [],
    links: [{kind: 'website', url: 'https://hall.example'}],
    reason,
  };
  await host.call('suggestHall', {
    name: 'Missing Hall',
    cityId: 'athens',
    address: 'Made-up Street 3',
  });
  const complaint = {
    reason: 'spam',
    context: 'card',
    text: reason,
    appVersion: '1.0',
  } as const;
  await host.call('block', {id: blocked.id});
  await joiner.call('reportPlayer', {id: stranger.id, ...complaint});
  await joiner.call('suggestCorrection', {
    id: hall.id,
    field: 'name',
    proposed: 'New Name',
  });
  await moderator.call('suspendPlayer', {id: suspended.id, reason});

  const tokenOf = async (link: Parameters<typeof issueMailLink>[1]) =>
    (await server.store.transaction(tx => issueMailLink(tx, link)))
      .split('/')
      .at(-1);

  return {
    callers: {
      guest: server.guest,
      stranger,
      blocked,
      host,
      joiner,
      suspended,
      moderator,
    },
    template,
    score,
    counter,
    version,
    reason,
    hallEntry,
    complaint,
    unanswered,
    started,
    accused,
    reported,
    disputed,
    completed,
    rated,
    hallId: hall.id,
    asking: asking.id,
    moving: moving.id,
    newStart,
    pick: pick.id,
    open: (await post()).id,
    unasked: (await post({mode: 'pick'})).id,
    direct: (await post({mode: 'direct', challengedId: joiner.id})).id,
    seated: (await seated({startAt: server.in(days(5))})).id,
    requestId: (await joiner.call('askToJoin', {id: pick.id})).id,
    noticeId: (await host.call('myNotices')).items[0].id,
    searchId: (await host.call('saveSearch', {discipline: 'pool'})).id,
    slotId: (
      await host.call('createSlot', {weekday: 5, time: '21:00', template})
    ).id,
    code: (await host.call('createInvite')).code,
    reportId: (await moderator.call('staffReports')).items[0].id,
    suggestionId: (await moderator.call('hallSuggestions')).items[0].id,
    correctionId: (await moderator.call('hallCorrections')).items[0].id,
    caseVersion: (await moderator.call('staffCase', {id: disputed})).version,
    resetToken: (
      await server.store.transaction(tx => issueResetLink(tx, stranger.id))
    )
      .split('/')
      .at(-1),
    verifyToken: await tokenOf({
      purpose: 'verify',
      playerId: stranger.id,
      address: stranger.email,
    }),
    answerToken: await tokenOf({
      purpose: 'answer',
      playerId: joiner.id,
      matchId: asking.id,
      askedAt: server.now(),
    }),
    unsubscribeToken: await tokenOf({
      purpose: 'unsubscribe',
      playerId: host.id,
    }),
    yesterday: server.in(-days(1)),
  };
}

/** Until the function that it gives is called, every transaction is undone once it has its answer, so each call meets the same scene. */
export function undoEveryWrite({store: {engine}}: TestServer) {
  const {transaction} = engine;
  engine.transaction = async run => {
    const undo = new Error('undo');
    let value;
    await transaction(async db => {
      value = await run(db);
      throw undo;
    }).catch(error => (error === undo ? undefined : Promise.reject(error)));
    return value!;
  };
  return () => void Object.assign(engine, {transaction});
}
