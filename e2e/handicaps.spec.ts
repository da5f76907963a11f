import {win} from '../backend/test/support/games.ts';
import {button, expect, radio, text} from './support/index.ts';
import {box, figure, test} from './support/matches.ts';

const handicap = {
  game: '3cushion',
  targetKind: 'custom',
  distanceHost: 30,
  distanceOpp: 25,
  inningsLimit: 40,
} as const;

const inningsOf = (pattern: number[]) =>
  Array.from({length: 4}, () => pattern).flat();
/** 28 of 30 against 24 of 25, in 40 innings. */
const sheet = {
  host: inningsOf([0, 2, 0, 0, 1, 0, 3, 0, 1, 0]),
  opp: inningsOf([1, 0, 0, 4, 0, 0, 0, 1, 0, 0]),
  opener: 'host' as const,
};

test('a handicap stopped at the limit is typed in, and the form proposes the winner', async ({
  open,
  anna,
  started,
}) => {
  const id = await started(handicap);
  const page = await open(anna, `/match/${id}/result`);
  await box(page, 'Your score').fill('27');
  await box(page, 'Their score').fill('23');
  await expect(text(page, 'the match goes on to 40 innings')).toBeVisible();
  await button(page, 'Stopped at 40 innings').tap();
  await expect(radio(page, 'They won')).toBeChecked();
  await button(page, 'Send result').tap();
  await expect
    .poll(async () => (await anna.call('match', {id})).result)
    .toMatchObject({scoreHost: 27, scoreOpp: 23, innings: 40});
});

test('the opponent reads the sheet in the colours of the table, confirms, and asks for a rematch at fair distances', async ({
  open,
  anna,
  babis,
  started,
}) => {
  const id = await started(handicap);
  await anna.call('reportResult', {id, ...win(babis, 28, 24), sheet});
  const page = await open(babis, '/matches');
  await button(page, 'See the scoresheet').tap();
  await expect(figure(page, 'Inning 4: Anna 0, You 4')).toBeVisible();
  await page.goto(`/match/${id}`);
  await expect(text(page, 'Anna to 30 · Babis to 25')).toBeVisible();
  await expect(
    figure(page, 'You 24 of 25, Winner, Avg 0.600, Run 4'),
  ).toHaveCSS('background-color', 'rgb(219, 202, 13)');
  await expect(
    page.getByRole('img', {name: 'The race over 40 innings'}),
  ).toBeVisible();
  await expect(figure(page, 'Inning 37: Anna 3, You 0')).toBeVisible();
  await button(page, 'Confirm').tap();
  await button(page, 'Not now').tap();

  await button(page, 'Rematch').tap();
  await expect(box(page, 'You play to')).toHaveValue('25');
  await expect(box(page, 'They play to')).toHaveValue('30');
  await box(page, 'They play to').fill('');
  await button(page, 'Send challenge').tap();
  await expect(text(page, 'Give each player a distance')).toBeVisible();
  await box(page, 'They play to').fill('30');
  await expect(
    text(page, 'You average 0.600 and they average 0.700'),
  ).toBeVisible();
  await button(page, 'Play 26 to 30').tap();
  await button(page, 'Send challenge').tap();
  await expect(text(page, 'Babis to 26 · Anna to 30')).toBeVisible();

  await page.goto(`/player/${anna.id}`);
  await expect(figure(page, 'Your 3-Cushion average: 0.600')).toBeVisible();
  await expect(figure(page, 'Their average: 0.700')).toBeVisible();
  await expect(
    page.getByRole('group', {name: /^Season average: 0\.700/}),
  ).toBeVisible();
  await expect(
    page.getByRole('group', {name: /^Best game: 0\.700, 28 in 40/}),
  ).toBeVisible();
});
