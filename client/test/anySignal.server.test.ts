import {setTimeout as wait} from 'node:timers/promises';
import {hours, matchCard, type Match} from '@steka/core';
import * as fc from 'fast-check';
import {expect, test, vi} from 'vitest';
import {gamesOn} from '../../backend/test/support/games.ts';
import {useServer} from '../../backend/test/support/useServer.ts';
import {sendFor} from '../src/intent.ts';
import {fetchMore} from '../src/reads.ts';
import {writes} from '../src/writes.ts';
import {BadNetwork} from './badNetwork.ts';
import {startPhone} from './phone.ts';

vi.mock('../src/backoff.ts', () => ({waitAfter: () => 1}));

const server = useServer();
const games = gamesOn(server);
const cityFeed = {name: 'feed', input: {cityId: 'athens'}} as const;

async function setScene() {
  const [me, rival, third] = await games.players(3);
  const hallId = (await server.hall({cityId: 'patras'})).id;
  const network = new BadNetwork();
  const screens = [
    cityFeed,
    {name: 'feed', input: {hallId, game: '9ball'}},
    {name: 'myMatches', input: {section: 'upcoming'}},
    {name: 'myRequests', input: {}},
    {name: 'mySummary', input: {}},
    {name: 'myNotices', input: {}},
  ];
  let phone = startPhone(server.url, me.token);
  screens.forEach(phone.open);
  const ids: string[] = [];
  const newForm = () => ({intent: {form: true}, busy: false, sent: undefined});
  const forms = [newForm()];
  let buttons = {};

  const terms = (pick: number) =>
    games.terms({
      hallId: pick % 2 ? hallId : athensHallId,
      game: pick % 3 ? '9ball' : '8ball',
      mode: pick % 5 < 3 ? 'pick' : 'open',
      startAt: server.in(hours(24 + pick * 3)),
    });
  const anyId = (pick: number) => ids[pick % ids.length] ?? hallId;
  const other = (pick: number) => (pick % 4 ? rival : third);
  const tap = (name: string, input: object) => {
    const intent = (buttons[name + JSON.stringify(input)] ??= {form: false});
    phone.dispatch(sendFor(intent, {name, input}));
  };
  const act = (name: string) => (pick: number) =>
    other(pick).attempt(name, {id: anyId(pick), code: 'onMyWay'});
  /** The form is empty again, and the player still wants the same game. */
  const reopenForm = () => Object.assign(forms.at(-1), newForm());

  const steps = {
    async sendForm(pick: number) {
      if (writes.selectors.lateArrival(phone.getState())) {
        phone.dispatch(writes.actions.seen('postMatch'));
        forms.push(newForm());
      }
      const form = forms.at(-1);
      const direct = pick % 7 === 0 && {mode: 'direct', challengedId: rival.id};
      const note = `Form ${forms.length}, try ${pick}`;
      const input = {...(await terms(pick)), ...direct, note};
      if (!form.busy) {
        form.busy = true;
        const call = {name: 'postMatch', input};
        phone.dispatch(sendFor(form.intent, call)).then(({data}) => {
          form.busy = false;
          if (data) {
            phone.dispatch(writes.actions.seen('postMatch'));
            form.sent = note;
            ids.push(data.id);
            forms.push(newForm());
          }
        });
      }
    },
    leaveForm() {
      if (!forms.at(-1).busy) {
        phone.dispatch(writes.actions.formLeft('postMatch'));
        reopenForm();
      }
    },
    ask: pick => tap('askToJoin', {id: anyId(pick)}),
    claim: pick => tap('claimMatch', {id: anyId(pick)}),
    cancel: pick => tap('cancelMatch', {id: anyId(pick)}),
    withdraw(pick: number) {
      const match = phone.shown({name: 'match', input: {id: anyId(pick)}});
      return (
        match?.myRequest && tap('withdrawRequest', {id: match.myRequest.id})
      );
    },
    openMatch(pick: number) {
      screens.push({name: 'match', input: {id: anyId(pick)}});
      phone.open(screens.at(-1));
    },
    scroll: () => void phone.dispatch(fetchMore(cityFeed)),
    async otherPosts(pick: number) {
      const {body} = await other(pick).attempt('postMatch', await terms(pick));
      ids.push(...(body.id ? [body.id] : []));
    },
    otherEdits: async pick =>
      other(pick).attempt('editMatch', {
        ...(await terms(pick)),
        id: anyId(pick),
      }),
    otherAsks: act('askToJoin'),
    otherClaims: act('claimMatch'),
    otherCancels: act('cancelMatch'),
    otherWrites: act('sendMessage'),
    async otherAccepts() {
      const [asked] = (await rival.call('myRequests')).incoming;
      return asked && rival.attempt('acceptRequest', asked.requests[0]);
    },
    advance: pick => network.advance(pick),
    deliver: pick => network.socket.deliver(pick),
    timeOut: pick => network.lose(pick),
    cutOff: pick => network.lose(pick, 'ERR_NETWORK'),
    straggle: () => network.straggle(),
    breakSocket: () => network.socket.break(),
    reload() {
      const stored = phone.stop();
      network.stragglers.push(
        ...network.trips
          .splice(0)
          .flatMap(trip => (trip.answer ? [] : trip.config)),
      );
      reopenForm();
      buttons = {};
      phone = startPhone(server.url, me.token, stored);
      screens.forEach(phone.open);
    },
    /** The signal is good for a while. */
    async settle() {
      for (let quiet = 0; quiet < 3;) {
        await wait(2);
        await server.settle();
        const open = await network.socket.flush();
        const busy = network.trips.length + network.socket.held.length;
        quiet = open && !busy ? quiet + 1 : 0;
        while (network.socket.held.length > 0) {
          network.socket.deliver(0);
        }
        while (network.trips.length > 0) {
          await network.advance(0);
        }
      }
    },
  };
  return {me, steps, screens, forms, phone: () => phone};
}

const often = (weight: number, ...names: string[]) =>
  names.map(name => ({weight, arbitrary: fc.constant(name)}));
const step = fc.tuple(
  fc.oneof(
    ...often(30, 'advance'),
    ...often(8, 'deliver', 'sendForm', 'otherPosts', 'timeOut'),
    ...often(3, 'ask', 'claim', 'cancel', 'withdraw', 'openMatch', 'settle'),
    ...often(3, 'otherEdits', 'otherAsks', 'otherClaims', 'otherCancels'),
    ...often(2, 'otherAccepts', 'otherWrites', 'scroll', 'straggle'),
    ...often(1, 'cutOff', 'breakSocket'),
    ...often(3, 'reload', 'leaveForm'),
  ),
  fc.nat(99),
);

const asCard = (match: Match) => matchCard.parse(match);
let athensHallId: string;

test('after any writes, losses, delays and reloads, each screen equals the server and nothing was done twice', async () => {
  athensHallId = await games.hallId();
  // Enough for a second page.
  for (const [index, host] of (await games.players(5)).entries()) {
    for (let day = 1; day <= 5; day++) {
      await games.post(host, {startAt: server.in(hours(24 * day + index))});
    }
  }
  const journeys = fc.array(step, {minLength: 70, maxLength: 90});
  const property = fc.asyncProperty(journeys, async journey => {
    const {me, steps, screens, forms, phone} = await setScene();
    try {
      for (const [name, pick] of journey) {
        await steps[name](pick);
        await wait(0);
      }
      await steps.settle();
      await steps.straggle();
      await steps.settle();

      for (const call of screens) {
        const shown = phone().shown(call);
        const {status, body} = await me.attempt(call.name, call.input);
        if (call.name !== 'feed') {
          expect(shown, call.name).toEqual(status === 200 ? body : undefined);
          continue;
        }
        while (
          body.next &&
          (!shown.next || body.items.length < shown.items.length)
        ) {
          const page = await me.call('feed', {
            ...call.input,
            cursor: body.next,
          });
          Object.assign(body, page, {items: [...body.items, ...page.items]});
        }
        expect(shown.items.map(asCard)).toEqual(
          body.items.slice(0, shown.next ? shown.items.length : undefined),
        );
      }
      const notes = (await me.call('myMatches')).items.map(({note}) => note);
      for (const [index, {sent}] of forms.entries()) {
        const made = notes.filter(note =>
          note?.startsWith(`Form ${index + 1},`),
        );
        expect([[], [sent ?? made[0]]]).toContainEqual(made);
      }
    } finally {
      phone().stop();
    }
  });
  await fc.assert(property, {seed: 2027, numRuns: 12, endOnFailure: true});
});
