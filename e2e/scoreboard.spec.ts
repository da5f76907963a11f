import type {Locator, Page} from '@playwright/test';
import {hours, minutes} from '@steka/core';
import type {Player} from '../backend/test/support/index.ts';
import {
  button,
  expect,
  radio,
  sampleHallId,
  tab,
  text,
} from './support/index.ts';
import {box} from './support/matches.ts';
import {keepScore, panel, send, test, typeRuns} from './support/scoreboard.ts';

const logGame = 'Καταχώριση παιχνιδιού';

/** Counts the taps that the page really gets from now on. */
async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const seen = {taps: 0};
    addEventListener('pointerup', () => seen.taps++, true);
    return seen;
  });
  return () => counter.evaluate(({taps}) => taps);
}

async function tapTimes(target: Locator, times: number) {
  for (let tap = 0; tap < times; tap++) {
    await target.tap();
  }
}

const historyOf = async (player: Player) =>
  (await player.call('myMatches', {section: 'history'})).items;

test('a 30 to 25 handicap in 40 innings outlives a reload and a cut network, and is sent, followed by another and confirmed', async ({
  server,
  open,
  post,
  advance,
  nikos,
  eleni,
}) => {
  const {id} = await post(eleni, {
    mode: 'open',
    startAt: server.in(hours(1)),
    game: '3cushion',
    targetKind: 'custom',
    targetValue: null,
    distanceHost: 25,
    distanceOpp: 30,
    inningsLimit: 40,
  });
  await nikos.call('claimMatch', {id});
  await advance(minutes(61));
  const his = await open(nikos, `/match/${id}`);
  await expect(text(his, 'Ο αγώνας ξεκίνησε')).toBeVisible();
  await expect(button(his, 'Έφτασα')).toBeInViewport();
  await expect(text(his, 'Πώς πήγε')).toHaveCount(0);
  await button(his, keepScore).tap();

  await test.step('the game', async () => {
    await tapTimes(panel(his, 'Νίκος'), 4);
    await button(his, 'Αναίρεση').tap();
    await tapTimes(panel(his, 'Ελένη'), 3);
    await his.reload();
    await expect(panel(his, 'Νίκος: 3 από 30. Μέσος όρος 3,000')).toBeVisible();
    await expect(panel(his, 'Ελένη: 2 από 25. Παίζει. Σερί 2')).toBeVisible();

    await his.context().setOffline(true);
    await his.setViewportSize({width: 800, height: 390});
    await button(his, 'Γράψε σερί').tap();
    await button(his, 'Πέρασε το σερί').tap();
    await expect(panel(his, 'Ελένη: 2 από 25. Μέσος όρος 2,000')).toBeVisible();
    await typeRuns(his, 12, 9, 12, 10);
    await button(his, 'Αλλαγή').click({clickCount: 2 * 36 + 1});
    await expect(text(his, 'Τελευταία στεκιά')).toBeVisible();
    await button(his, '+1 Πόντος').tap();
    const taps = await countTaps(his);
    await button(his, 'Αλλαγή').tap();
    await expect(text(his, 'Νίκη: Νίκος')).toBeVisible();
    await expect(text(his, 'Κρίθηκε στο ποσοστό')).toBeVisible();
    await button(his, send).tap();
    await expect(text(his, 'Θα σταλεί μόλις βρεις σήμα')).toBeVisible();
    expect(await taps()).toBe(2);

    await his.setViewportSize({width: 390, height: 800});
    await his.context().setOffline(false);
    await expect(text(his, 'Στάλθηκε.')).toBeVisible();
    expect((await eleni.call('match', {id})).result).toMatchObject({
      winnerId: nikos.id,
      scoreHost: 22,
      scoreOpp: 27,
      innings: 40,
      highRunHost: 10,
      highRunOpp: 12,
    });
  });

  await test.step('another one, whose first answer is lost', async () => {
    await button(his, 'Άλλο ένα').tap();
    await expect(panel(his, 'Ελένη: 0 από 25. Παίζει')).toBeVisible();
    await typeRuns(his, 25);
    await expect(text(his, 'Στεκιά ισοφάρισης')).toBeVisible();
    await typeRuns(his, 30);
    await button(his, 'Πέναλτι').tap();
    await typeRuns(his, 1, 0);
    await his.route('**/logged-games', async route => {
      await route.fetch();
      await route.abort();
    });
    const lost = his.waitForEvent('requestfailed');
    await button(his, send).tap();
    await lost;
    await his.unrouteAll({behavior: 'wait'});
    await his.reload();
    await expect(text(his, 'Στάλθηκε.')).toBeVisible();
    expect(await historyOf(nikos)).toMatchObject([
      {
        hallId: sampleHallId,
        distanceHost: 30,
        distanceOpp: 25,
        inningsLimit: 40,
        result: {winnerId: eleni.id, sheet: {host: [30], opp: [25]}},
      },
    ]);
  });

  await test.step('a third, logged with the terms remembered', async () => {
    await his.goto('/');
    const taps = await countTaps(his);
    await his.getByRole('tab', {name: /αγώνες/i}).tap();
    await button(his, logGame).tap();
    await radio(his, 'Ελένη').tap();
    await box(his, 'Το σκορ σου').fill('30');
    await box(his, 'Σκορ αντιπάλου').fill('19');
    await button(his, send).tap();
    await expect(button(his, 'Άλλο ένα')).toBeVisible();
    expect(await taps()).toBeLessThanOrEqual(5);
  });

  const hers = await open(eleni, '/matches');
  await button(hers, 'Δες και τα 3 σκορ μαζί').tap();
  await hers.getByRole('checkbox', {name: 'Σωστό'}).last().tap();
  await button(hers, 'Επιβεβαίωσε 2 παιχνίδια').tap();
  await expect(text(hers, 'Επιβεβαιώθηκαν 2 παιχνίδια')).toBeVisible();
  await hers.getByRole('checkbox', {name: 'Σωστό'}).tap();
  await button(hers, 'Επιβεβαίωσε 1 παιχνίδι').tap();
  await expect(tab(hers, 'Επόμενοι')).toBeVisible();
  expect((await historyOf(eleni)).map(({result}) => result?.state)).toEqual(
    Array(3).fill('confirmed'),
  );
});

test('a pool race is kept from a player’s card, and waits for its own player through an expired session', async ({
  server,
  open,
  nikos,
  eleni,
}) => {
  await eleni.call('logGame', {
    game: '9ball',
    targetKind: 'race',
    targetValue: 3,
    hallId: sampleHallId,
    opponentId: nikos.id,
    startAt: server.in(-hours(20)),
    winnerId: eleni.id,
    scoreHost: 3,
    scoreOpp: 0,
  });
  const page = await open(nikos, `/player/${eleni.id}`);
  await button(page, logGame).tap();
  await expect(radio(page, '9-Ball')).toBeChecked();
  await button(page, keepScore).tap();

  await panel(page, 'Νίκος: 0 από 3. Σπάει').tap();
  await expect(panel(page, 'Ελένη: 0 από 3. Σπάει')).toBeVisible();
  await button(page, 'Επιλογές παιχνιδιού').tap();
  await radio(page, 'Σπάει ο νικητής').tap();
  await page.keyboard.press('Escape');
  await expect(panel(page, 'Νίκος: 1 από 3. Σπάει')).toBeVisible();
  await tapTimes(panel(page, 'Ελένη'), 3);
  await button(page, 'Αναίρεση').tap();
  await tapTimes(panel(page, 'Νίκος'), 2);
  const boardAddress = page.url();
  await page.context().setOffline(true);
  await button(page, send).tap();
  await nikos.call('signOut');
  await page.context().setOffline(false);

  async function signIn({email, password}: Player) {
    await box(page, 'Email').fill(email);
    await box(page, 'Κωδικός').fill(password);
    await button(page, 'Σύνδεση').tap();
  }
  const stranger = await server.player({locale: 'el'});
  await signIn(stranger);
  await expect(text(page, 'δεν είναι σε αυτό το κινητό')).toBeVisible();
  await page.goto('/settings');
  await button(page, 'Αποσύνδεση').tap();
  await expect(button(page, 'Αποσύνδεση')).toHaveCount(0);
  expect(await historyOf(eleni)).toHaveLength(1);

  await page.goto(boardAddress);
  await button(page, 'Σύνδεση').tap();
  await signIn(nikos);
  await expect(text(page, 'Στάλθηκε.')).toBeVisible();
  expect(await historyOf(eleni)).toMatchObject([
    {hostId: nikos.id, result: {winnerId: nikos.id, scoreHost: 3, scoreOpp: 2}},
    {hostId: eleni.id},
  ]);
});

test('a game finished before its start waits for it, and can be logged if the seat goes to another player meanwhile', async ({
  server,
  open,
  post,
  advance,
  nikos,
  eleni,
}) => {
  const {id} = await post(nikos, {
    mode: 'open',
    targetValue: 3,
    startAt: server.in(hours(3)),
  });
  await eleni.call('claimMatch', {id});
  const page = await open(nikos, `/match/${id}`);
  await expect(button(page, 'Στο ημερολόγιο')).toBeInViewport();
  await button(page, keepScore).tap();
  await tapTimes(panel(page, 'Νίκος'), 3);
  await button(page, send).tap();
  await expect(
    text(page, 'όταν αρχίσει ο αγώνας: Σήμερα, 13:00'),
  ).toBeVisible();

  await page.goto('/matches');
  await button(page, /Περιμένει να σταλεί.*3–0/).tap();
  await eleni.call('cancelMatch', {id});
  await advance(hours(2));
  await (await server.player()).call('claimMatch', {id});
  await advance(hours(1));
  await button(page, 'Πέρασέ το ως άλλο παιχνίδι').tap();
  await expect(text(page, 'Στάλθηκε.')).toBeVisible();
  expect(await historyOf(eleni)).toMatchObject([
    {source: 'logged', result: {winnerId: nikos.id}},
  ]);
  expect((await nikos.call('match', {id})).result).toBeNull();
});

test('a rival whose score still waits is remembered, and a second copy of that game is refused and discarded', async ({
  server,
  open,
  post,
  advance,
  nikos,
  eleni,
}) => {
  const {id} = await post(eleni, {
    mode: 'open',
    targetValue: 3,
    startAt: server.in(hours(1)),
  });
  await nikos.call('claimMatch', {id});
  await advance(minutes(90));
  await eleni.call('reportResult', {
    id,
    winnerId: eleni.id,
    scoreHost: 3,
    scoreOpp: 0,
  });
  const page = await open(nikos, `/player/${eleni.id}`);
  await button(page, logGame).tap();
  await expect(radio(page, '9-Ball')).toBeChecked();
  await button(page, keepScore).tap();
  await tapTimes(panel(page, 'Ελένη'), 3);
  await button(page, send).tap();
  await expect(text(page, 'Έχετε ήδη αυτό το παιχνίδι')).toBeVisible();
  await button(page, 'Διαγραφή παιχνιδιού').tap();
  await button(page.getByRole('dialog'), 'Διαγραφή παιχνιδιού').tap();
  await expect(button(page, logGame)).toBeVisible();
  await page.goto('/matches');
  await expect(button(page, /9-Ball/)).toHaveCount(1);
  expect(await historyOf(nikos)).toEqual([]);
});
