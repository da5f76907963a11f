import {amenities, days, hours, minutes, tags} from '@steka/core';
import {caromTo30, gamesOn} from '../../backend/test/support/games.ts';
import type {Player, TestServer} from '../../backend/test/support/index.ts';

const note =
  'Το τραπέζι είναι κλεισμένο μέχρι τα μεσάνυχτα. Προετοιμασία για το πανελλήνιο πρωτάθλημα, με χρονόμετρο και διαιτητή. Φέρε δική σου στέκα!';

/** One Greek player with a match in every state, among made-up names and texts that are as long as they may be. */
export async function awkwardWorld(server: TestServer) {
  const player = (displayName: string) =>
    server.player({displayName, locale: 'el', cityId: 'alexandroupoli'});
  const me = await player('Κωνσταντίνος Παπαδημητρόπουλος');
  const rival = await player('Χρυσοβαλάντου Αναγνωστοπούλου');
  const other = await player('Αλέξανδρος Χατζηκωνσταντίνου');
  const blocked = await player('Παναγιώτης Τριανταφυλλόπουλος');
  const moderator = await server.moderator({locale: 'el'});
  const {id: hallId} = await server.hall({
    name: 'Δοκιμαστική Λέσχη Μπιλιάρδου Αλεξανδρούπολης «Η Χρυσή Καραμπόλα του Έβρου»',
    cityId: 'alexandroupoli',
    lat: 40.85,
    lng: 25.87,
    address: 'Λεωφόρος Δημοκρατίας 1234, ημιυπόγειο',
    tablesPool: 12,
    tablesCarom: 4,
    priceText: '8 € την ώρα τις καθημερινές, 12 € τα Σαββατοκύριακα',
    hours: [1, 2, 5].map(day => ({day, open: '17:00', close: '03:00'})),
    amenities: [...amenities],
    links: [{kind: 'website', url: 'https://example.com/'}],
  });
  const games = gamesOn(server);
  const carom = {...caromTo30, hallId};
  const score = {scoreHost: 30, scoreOpp: 24, innings: 26};
  const runs = {highRunHost: 6, highRunOpp: 4};
  const play = (host: Player, opponent: Player) =>
    games.play(host, opponent, {...score, ...runs}, carom);
  async function report(host: Player, opponent: Player) {
    const id = await games.start(host, opponent, {
      ...carom,
      targetKind: 'custom',
      distanceHost: 120,
      distanceOpp: 100,
      inningsLimit: 12,
    });
    await host.call('reportResult', {
      id,
      winnerId: host.id,
      scoreHost: 108,
      scoreOpp: 84,
      sheet: {host: Array(4).fill([0, 24, 3]).flat(), opp: Array(12).fill(7)},
    });
    return id;
  }
  async function post(host: Player, hoursAhead: number, terms = {}) {
    const {id} = await host.call('postMatch', {
      game: '9ball',
      targetKind: 'race',
      targetValue: 7,
      mode: 'pick',
      hallId,
      note,
      startAt: server.in(hours(hoursAhead)),
      ...terms,
    });
    return id;
  }

  const upheld = await games.accuse(other, me);
  const unanswered = await report(other, me);
  await server.advance(hours(72));
  const rated = await play(me, rival);
  for (const rater of [me, rival]) {
    await rater.call('rateOpponent', {
      id: rated,
      stars: 5,
      tags: [...tags],
      comment: note,
    });
  }
  await play(me, rival);
  await games.play(me, other, {}, {hallId});
  const completed = await play(rival, me);
  const decided = await games.dispute(other, me);
  await games.decide(moderator, decided, {outcome: 'void'}, note);
  const disputed = await games.dispute(me, rival);
  const toConfirm = await report(rival, me);
  const reported = await report(me, other);
  const accused = await games.accuse(rival, me);
  const started = await games.start(me, rival, carom);

  const stillOn = await games.arrange(rival, me, {
    hallId,
    startAt: server.in(hours(3)),
  });
  await server.advance(minutes(61));
  const confirmed = await games.arrange(me, rival, {
    ...carom,
    note,
    startAt: server.in(hours(30)),
  });
  await rival.call('sendMessage', {id: confirmed, code: 'running10'});
  await rival.call('proposeMove', {
    id: confirmed,
    startAt: server.in(days(11)),
  });

  await me.call('starHall', {id: hallId});
  const withRequests = await post(me, 50);
  await rival.call('askToJoin', {id: withRequests});
  await other.call('askToJoin', {
    id: withRequests,
    startAt: server.in(days(12)),
  });
  const asked = await post(other, 54);
  await me.call('askToJoin', {id: asked});
  const cancelled = await post(me, 58);
  await me.call('cancelMatch', {id: cancelled});
  const challenge = await post(rival, 62, {
    mode: 'direct',
    challengedId: me.id,
  });
  const clashing = await post(other, 31, {
    mode: 'open',
    targetKind: 'custom',
    targetValue: null,
    targetText: 'Χάντικαπ πέντε-εννιά',
  });
  await post(other, 0, {live: true, startAt: null});

  await me.call('follow', {id: rival.id});
  await me.call('block', {id: blocked.id});
  await me.call('saveSearch', {discipline: 'carom', hallId, catMin: 'A'});
  await me.call('createSlot', {
    weekday: 3,
    time: '21:00',
    template: {...carom, mode: 'pick', note},
  });
  await other.call('reportPlayer', {
    id: rival.id,
    reason: 'abuse',
    context: `match:${disputed}`,
    text: note,
    appVersion: '1',
  });
  await other.call('suggestCorrection', {
    id: hallId,
    field: 'hours',
    proposed: note,
  });
  const {code: inviteCode} = await rival.call('createInvite');
  await server.settle();

  return {
    me,
    rival,
    moderator,
    hallId,
    inviteCode,
    matches: {
      withRequests,
      asked,
      clashing,
      challenge,
      cancelled,
      confirmed,
      stillOn,
      started,
      reported,
      toConfirm,
      disputed,
      decided,
      accused,
      upheld,
      unanswered,
      completed,
      rated,
    },
  };
}

export type AwkwardWorld = Awaited<ReturnType<typeof awkwardWorld>>;
