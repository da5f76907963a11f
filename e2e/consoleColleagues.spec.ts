import type {Page} from '@playwright/test';
import {hallEntry} from '@steka/core';
import {gamesOn} from '../backend/test/support/games.ts';
import type {Player} from '../backend/test/support/index.ts';
import {deskWidth, signInToConsole} from './support/console.ts';
import {test as base, button, expect, text} from './support/index.ts';

const test = base.extend<{desk: Page; colleague: Player}>({
  async desk({server, open}, use) {
    const page = await open(null, '/staff', {width: deskWidth});
    await signInToConsole(page, await server.moderator());
    await expect(page.getByRole('heading', {name: 'Cases'})).toBeVisible();
    await use(page);
  },
  colleague: async ({server}, use) => use(await server.moderator()),
});

const reason = 'A colleague’s reason';
const typed = 'What I took ten minutes to write';

async function expectRefusal(desk: Page, words: string) {
  await expect(desk.getByRole('alert')).toContainText(words);
  await expect(desk.getByLabel('Reason')).toHaveValue(typed);
}

test('a colleague decides first: the decision is refused, its reason stays, and nothing is overruled', async ({
  server,
  desk,
  colleague,
}) => {
  const games = gamesOn(server);
  async function voidTooLate(outcome: 'void' | 'keep') {
    const id = await games.dispute(...(await games.pair()));
    await desk.goto(`/staff/cases/${id}`);
    await desk.getByRole('radio', {name: /Void/}).check();
    await desk.getByLabel('Reason').fill(typed);
    await games.decide(colleague, id, {outcome}, reason);
    await button(desk, 'Send decision').click();
    await expect(text(desk, reason)).toBeVisible();
    await expectRefusal(desk, 'The case has changed');
    return id;
  }
  desk.on('dialog', leaving => leaving.accept());

  await voidTooLate('void');
  await expect(text(desk, 'settled while you were writing')).toBeVisible();
  await expect(button(desk, 'Send decision')).toBeHidden();

  const id = await voidTooLate('keep');
  await button(desk, 'Send decision').click();
  await expect(text(desk, 'Choose an outcome')).toBeVisible();
  expect((await colleague.call('staffCase', {id})).state).toBe('completed');
});

test('a colleague closes a report or suspends first: the dialog keeps its meaning and its reason', async ({
  server,
  desk,
  colleague,
}) => {
  const [reporter, {id}] = await gamesOn(server).pair();
  await reporter.call('reportPlayer', {
    id,
    reason: 'other',
    context: 'card',
    text: 'Hid the chalk',
    appVersion: 'test',
  });
  const dialog = desk.getByRole('dialog');
  const report = desk.locator('article', {hasText: 'Hid the chalk'});
  await desk.getByRole('link', {name: /^Reports/}).click();
  await report.getByRole('button', {name: 'Close report'}).click();
  await dialog.getByLabel('Reason').fill(typed);
  const {reports} = await colleague.call('staffPlayer', {id});
  await colleague.call('closeReport', {id: reports[0]!.id, reason});
  await dialog.getByRole('button', {name: 'Close report'}).click();
  await expect(report).toHaveCount(0);
  await expectRefusal(desk, 'already been done');

  await desk.goto(`/staff/players/${id}`);
  await button(desk, 'Suspend').click();
  await dialog.getByLabel('Reason').fill(typed);
  await colleague.call('suspendPlayer', {id, reason});
  await dialog.getByRole('button', {name: 'Suspend'}).click();
  await expect(desk.getByText('Suspended', {exact: true})).toBeAttached();
  await expectRefusal(desk, 'already been done');
  await Promise.all([
    desk.waitForResponse(/\/suspend$/),
    desk.keyboard.press('Enter'),
  ]);
  await expectRefusal(desk, 'already been done');
  expect((await colleague.call('staffPlayer', {id})).suspended).toBe(true);
});

test('a colleague changes a hall or its correction first: their values show, and are never undone', async ({
  server,
  desk,
  colleague,
}) => {
  const {id} = await server.hall({name: 'Two Desks', tablesPool: 4});
  const stored = () => colleague.call('hall', {id});
  const change = async (facts: object) =>
    colleague.call('editHall', {
      ...hallEntry.parse(await stored()),
      ...facts,
      id,
      reason,
    });
  const openHall = async () => {
    await desk.getByRole('link', {name: /^Halls/}).click();
    await desk.getByRole('searchbox').fill('Two Desks');
    await desk.getByRole('link', {name: 'Two Desks', exact: true}).click();
  };
  await openHall();
  await expect(desk.getByLabel('Pool tables')).toHaveValue('4');
  await change({tablesPool: 6});
  await openHall();
  await expect(desk.getByLabel('Pool tables')).toHaveValue('6');

  await desk.getByLabel('Carom tables').fill('2');
  await desk.getByLabel('Reason').fill(typed);
  await change({tablesPool: 8, tablesCarom: 3});
  await button(desk, 'Save hall').click();
  await expectRefusal(desk, 'Someone has just changed this to “3”');
  await desk.getByLabel('Carom tables').fill('3');
  await desk.getByLabel('Address').fill('1 Cue Street');
  await button(desk, 'Save hall').click();
  await expect(text(desk, 'Saved: Two Desks')).toBeVisible();
  expect(await stored()).toMatchObject({
    tablesPool: 8,
    address: '1 Cue Street',
  });

  const player = await server.player();
  await player.call('suggestCorrection', {
    id,
    field: 'tablesCarom',
    proposed: 'Five',
  });
  await desk.getByRole('link', {name: /^Corrections/}).click();
  const card = desk.getByRole('article').filter({hasText: 'Two Desks'});
  await card.getByRole('button', {name: 'Correct the hall'}).click();
  await card.getByLabel('Reason').fill(typed);
  const {items} = await colleague.call('hallCorrections');
  const correction = items.find(({hall}) => hall.id === id)!;
  await colleague.call('rejectCorrection', {id: correction.id, reason});
  await Promise.all([
    desk.waitForResponse(/\/staff\/corrections(\?|$)/),
    button(desk, 'Save and close').click(),
  ]);
  await expectRefusal(desk, 'already dealt with this correction');
  await button(desk, 'Cancel').click();
  await expect(card).toHaveCount(0);
});
