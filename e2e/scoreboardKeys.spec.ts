import type {Page} from '@playwright/test';
import {button, expect} from './support/index.ts';
import {
  drum,
  keepScore,
  panel,
  send,
  test as base,
} from './support/scoreboard.ts';

const custom = {game: '3cushion', targetKind: 'custom', targetValue: null};

const test = base.extend<{
  openBoard: (terms?: object, phone?: object) => Promise<Page>;
}>({
  openBoard: ({open, nikos, eleni, post}, use) =>
    use(async (terms, phone) => {
      const {id} = await post(eleni, {mode: 'open', ...terms});
      await nikos.call('claimMatch', {id});
      const page = await open(nikos, `/match/${id}`, phone);
      await button(page, keepScore).tap();
      return page;
    }),
});

test('fast taps all count, but none lands on what has just come under the thumb', async ({
  openBoard,
}) => {
  const page = await openBoard({...custom, distanceHost: 5, distanceOpp: 6});
  const point = button(page, '+1 Πόντος');
  const shows = (start: string) => expect(panel(page, start)).toBeVisible();

  await drum(point, 2);
  await drum(button(page, 'Αναίρεση'), 3);
  await shows('Νίκος: 0 από 6. Παίζει');
  await drum(point, 7);
  await shows('Ελένη: 0 από 5. Παίζει');
  await drum(button(page, 'Αναίρεση'), 2);
  await shows('Νίκος: 4 από 6. Παίζει');

  await drum(button(page, 'Γράψε σερί'), 2);
  await expect(page.getByRole('dialog').getByRole('status')).toHaveText(/^4/);
  await button(page, '6').tap();
  await drum(button(page, 'Πέρασε το σερί'), 2);
  await shows('Ελένη: 0 από 5. Παίζει');
  await drum(point, 6);
  await drum(button(page, 'Πέναλτι'), 2);
  await shows('Νίκος: 6 από 6. Παίζει. Σερί 0');
  await drum(button(page, 'Γράψε σερί'), 1);
  await drum(button(page, 'Πέρασε το σερί'), 2);
  await shows('Ελένη: 5 από 5. Παίζει. Σερί 0');

  await drum(point, 7);
  await drum(button(page, send), 2);
  await drum(button(page, 'Άλλο ένα'), 2);
  await shows('Ελένη: 0 από 5. Παίζει');
});

test('two fingers, or a thumb that slides, press a key once', async ({
  openBoard,
}) => {
  const page = await openBoard({...custom, distanceHost: 5, distanceOpp: 6});
  const screen = await page.context().newCDPSession(page);
  /** Each step says how far each finger is from the key's left edge. */
  async function touch(name: string, ...steps: number[][]) {
    await button(page, name).tap({trial: true});
    const {x, y} = await button(page, name).boundingBox();
    for (const [index, fingers] of steps.entries()) {
      await screen.send('Input.dispatchTouchEvent', {
        type: index === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map((far, id) => ({id, x: x + far, y: y + 20})),
      });
    }
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  await touch('+1 Πόντος', [30, 70]);
  await expect(panel(page, 'Νίκος: 1 από 6')).toBeVisible();
  await touch('+1 Πόντος', [30], [50], [70]);
  await expect(panel(page, 'Νίκος: 2 από 6')).toBeVisible();
  await touch('Αναίρεση', [30], [50], [70]);
  await expect(panel(page, 'Νίκος: 1 από 6')).toBeVisible();
});

test('a small phone on its side, with large text, shows every key whole', async ({
  openBoard,
}) => {
  const page = await openBoard(
    {...custom, targetText: 'Μία ώρα'},
    {textScale: 2},
  );
  await page.setViewportSize({width: 568, height: 320});
  for (const name of [
    'Γράψε σερί',
    '6',
    'Πέρασε το σερί',
    '+1 Πόντος',
    'Τέλος παιχνιδιού',
    'Ισοπαλία',
    send,
    'Άλλο ένα',
  ]) {
    await expect(button(page, name)).toBeInViewport({ratio: 1});
    await drum(button(page, name), 1);
  }
});

test('a point or an undo is stored and shown before any timer or frame can run', async ({
  openBoard,
}) => {
  const page = await openBoard();
  const his = panel(page, 'Νίκος');
  await his.tap();
  await expect(panel(page, 'Νίκος: 1 από')).toBeVisible();

  const point = await his.boundingBox();
  const undo = await button(page, 'Αναίρεση').boundingBox();
  await page.evaluate(() => {
    const never = () => 0;
    Object.assign(window, {
      setTimeout: never,
      setInterval: never,
      requestAnimationFrame: never,
    });
  });
  for (const [{x, y, width, height}, score] of [
    [point, '2'],
    [undo, '1'],
    [point, '2'],
  ] as const) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(his.locator('..').locator('svg')).toHaveText(score);
  }
  await page.reload();
  await expect(panel(page, 'Νίκος: 2 από')).toBeVisible();
});
