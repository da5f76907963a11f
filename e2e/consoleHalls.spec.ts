import {readFile} from 'node:fs/promises';
import {fileURLToPath} from 'node:url';
import type {Page} from '@playwright/test';
import {deskWidth, signInToConsole} from './support/console.ts';
import {
  test as base,
  button,
  expect,
  radio,
  sampleHallId,
  text,
} from './support/index.ts';
import {ownServer} from './support/ownServer.ts';

const greekExcel = fileURLToPath(
  new URL('../backend/test/halls/files/greek-excel.csv', import.meta.url),
);
const link = (page: Page, name: string) =>
  page.getByRole('link', {name, exact: true});

const test = base.extend<{desk: Page}>({
  async desk({server, open}, use) {
    const page = await open(null, '/staff/halls', {width: deskWidth});
    await signInToConsole(page, await server.moderator());
    await expect(link(page, 'Add hall')).toBeVisible();
    await use(page);
  },
});

/** An import retires the sample halls, which the other tests play in. */
const aloneTest = test.extend({server: ownServer});

aloneTest(
  'a file is previewed, mended, imported and exported',
  async ({server, desk}) => {
    await link(desk, 'Import halls').click();
    const chooser = desk.getByLabel('CSV or Overpass JSON file');
    const choose = (buffer: Buffer) =>
      chooser.setInputFiles({name: 'halls.csv', mimeType: 'text/csv', buffer});

    await choose(Buffer.from([0xc1, 0xe8, 0xde, 0xed, 0xe1]));
    await expect(text(desk, 'The file is not UTF-8')).toBeVisible();
    await choose(Buffer.from('name;city;lat;lng\nA;Atlantis;38;23'));
    await expect(text(desk, 'Row 2, City "Atlantis"')).toBeVisible();
    await expect(button(desk, 'Import')).toHaveCount(0);

    await chooser.setInputFiles(greekExcel);
    await expect(text(desk, 'Sample halls retired: 137')).toBeVisible();
    await expect(text(desk, 'Opening hours: Mo-Th 17:00-01:00')).toBeVisible();
    await desk.getByLabel('Reason').fill('The federation’s list');
    await button(desk, 'Import').click();
    await expect(text(desk, 'Imported. New: 2.')).toBeVisible();
    expect((await server.guest.call('halls')).items).toHaveLength(2);

    await link(desk, 'All halls').click();
    const download = desk.waitForEvent('download');
    await button(desk, 'Export CSV').click();
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(
      /^\ufeffid;name;.+\r\n.+;Δοκιμαστική Στέκα;athens;/,
    );
  },
);

test('a moderator adds a hall, and applies the correction that a player suggests for it', async ({
  server,
  open,
  desk,
}) => {
  await link(desk, 'Add hall').click();
  await desk.getByLabel('Name').fill('Red Ball');
  await desk.getByLabel('City').selectOption('Volos');
  await desk.getByLabel('Latitude').fill('39,36');
  await desk.getByLabel('Longitude').fill('25,94');
  await expect(text(desk, 'km from this city')).toBeVisible();
  await desk.getByLabel('Longitude').fill('22,94');
  await expect(text(desk, 'km from this city')).toHaveCount(0);
  await desk.getByLabel('Opening hours').fill('evenings');
  await desk.getByLabel('Wi-Fi').check();
  await desk.getByLabel('Reason').fill('Visited');
  await button(desk, 'Save hall').click();
  await expect(text(desk, 'Write hours like')).toBeVisible();
  await desk.getByLabel('Opening hours').fill('Δε-Κυ 18:00-02:00');
  await button(desk, 'Save hall').click();
  await expect(text(desk, 'Saved: Red Ball')).toBeVisible();

  const {items} = await server.guest.call('halls', {cityId: 'volos'});
  const {id} = items.find(hall => hall.name === 'Red Ball')!;
  const phone = await open(await server.player(), `/hall/${id}`);
  await button(phone, 'Suggest correction').click();
  await radio(phone, 'Carom tables').click();
  await phone.getByLabel('What should it say?').fill('There are <b>three</b>');
  await button(phone, 'Send').click();
  await expect(text(phone, 'A moderator will check it')).toBeVisible();

  await desk.getByRole('link', {name: /^Corrections/}).click();
  const card = desk
    .getByRole('article')
    .filter({hasText: 'There are <b>three</b>'});
  await card.getByRole('button', {name: 'Correct the hall'}).click();
  await card.getByLabel('Carom tables').fill('3');
  await card.getByLabel('Reason').fill('Rang the owner');
  await button(desk, 'Save and close').click();
  await expect(card).toHaveCount(0);
  expect(await server.guest.call('hall', {id})).toMatchObject({
    lat: 39.36,
    tablesPool: null,
    tablesCarom: 3,
    amenities: ['wifi'],
    hours: expect.arrayContaining([{day: 0, open: '18:00', close: '02:00'}]),
  });
});

test('a player whose hall is missing tells of it, and hears when a moderator has listed it', async ({
  server,
  open,
  desk,
}) => {
  const phone = await open(await server.player(), '/post', {
    position: {lat: 35.34, lng: 25.13},
  });
  await button(phone, /Choose a hall/).click();
  await phone.getByLabel('Search by hall, street or city').fill('Φάλτσο');
  await button(phone, 'My hall is missing').click();
  await expect(phone.getByLabel('Name of the hall')).toHaveValue('Φάλτσο');
  await button(phone, 'Send').click();
  await expect(text(phone, 'Write its address')).toBeVisible();
  await button(phone, /use my position/).click();
  await expect(button(phone, 'City: Heraklion')).toBeVisible();
  await button(phone, 'Send').click();
  await expect(button(phone, /Choose a hall/)).toBeVisible();

  await desk.getByRole('link', {name: /^Corrections/}).click();
  const card = desk.getByRole('article').filter({hasText: 'Φάλτσο'});
  await expect(card).toContainText('stood at 35.34000, 25.13000');
  await card.getByRole('button', {name: 'Make it a hall'}).click();
  await card.getByLabel('Opening hours').fill('Mo-Th 17:00-01:00');
  await button(desk, 'List it and tell the player').click();
  await expect(card).toHaveCount(0);

  await phone.goto('/inbox');
  await text(phone, 'The hall that you told us of is listed').click();
  await expect(phone.getByRole('heading', {name: 'Φάλτσο'})).toBeVisible();

  await desk.getByRole('link', {name: /^Halls/}).click();
  await desk.getByRole('searchbox').fill('faltso iraklio');
  await button(desk, 'Ελληνικά').click();
  await link(desk, 'Φάλτσο').click();
  await expect(desk.getByLabel('Ωράριο')).toHaveValue('Δε-Πε 17:00-01:00');
});

/** Gives the phone a camera that looks at this picture. */
function holdBeforeCamera(phone: Page, picture: Buffer) {
  return phone.evaluate(
    async bytes => {
      const image = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const canvas = Object.assign(document.createElement('canvas'), {
        width: 640,
        height: 640,
      });
      setInterval(
        () => canvas.getContext('2d')!.drawImage(image, 0, 0, 640, 640),
        100,
      );
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    },
    [...picture],
  );
}

test('a hall’s poster opens that hall in the app’s scanner, and another server’s does not', async ({
  open,
  desk,
}) => {
  const phone = await open(null, '/venues');
  const scanPoster = async () => {
    await desk.goto(`/staff/halls/${sampleHallId}/poster`);
    await holdBeforeCamera(
      phone,
      await desk.getByRole('img', {name: /QR code/}).screenshot(),
    );
    await button(phone, 'Scan QR code').click();
  };

  await scanPoster();
  await expect(
    phone.getByRole('heading', {name: 'Sample Hall 1'}),
  ).toBeVisible();
  await button(phone, 'Back').click();

  await desk.route('**/api/**/poster', async route => {
    const answer = await (await route.fetch()).json();
    await route.fulfill({
      json: {...answer, url: `https://example.org/hall/${sampleHallId}`},
    });
  });
  await scanPoster();
  await expect(text(phone, 'That is not a Steka code')).toBeVisible();
});

test('retiring a hall first says how many games it touches', async ({
  server,
  desk,
  post,
}) => {
  const {id} = await server.hall();
  await post(await server.player(), {hallId: id});
  await desk.goto(`/staff/halls/${id}`);
  await desk.getByLabel('Retired').check();
  await expect(
    text(desk, 'Open posts that will end: 1. Confirmed matches that stay: 0.'),
  ).toBeVisible();
});
