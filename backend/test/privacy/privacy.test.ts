import {hash} from 'node:crypto';
import {aboutLinkTo, aboutPages, hours, locales} from '@steka/core';
import {getTableName, is} from 'drizzle-orm';
import {getTableConfig, PgTable} from 'drizzle-orm/pg-core';
import {expect, test} from 'vitest';
import {readSettings} from '../../src/platform/settings.ts';
import {
  copiedRows,
  leftOutTables,
  viewedTables,
} from '../../src/privacy/ownTables.ts';
import {aboutPage} from '../../src/privacy/page.ts';
import * as tables from '../../src/tables/index.ts';
import {gamesOn} from '../support/games.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({
  settings: {
    OPERATOR_NAME: 'Cue & <Chalk>',
    CONTACT_EMAIL: 'hello@steka.example',
  },
});
const games = gamesOn(server);

test('each table that holds a player’s id is exported, or left out for a reason', () => {
  const personal = Object.values<unknown>(tables)
    .filter(table => is(table, PgTable))
    .filter(table => {
      const {foreignKeys, columns} = getTableConfig(table);
      return (
        table === tables.players ||
        foreignKeys.some(
          key => key.reference().foreignTable === tables.players,
        ) ||
        columns.some(({name}) => /player_?id$/i.test(name))
      );
    });
  const listed = new Set([
    ...Object.values(copiedRows).map(({owner}) => owner.table),
    ...viewedTables,
    ...leftOutTables.keys(),
  ]);
  expect(personal.length).toBeGreaterThan(20);
  // A table named here needs a line in src/privacy/ownTables.ts, and perhaps one in the privacy notice.
  expect(
    personal.filter(table => !listed.has(table)).map(getTableName),
  ).toEqual([]);
});

test('a player’s file holds what is theirs, and no secret or hidden word of anyone else', async () => {
  const [anna, rival] = await games.pair();
  const [stranger, moderator] = [
    await server.player(),
    await server.moderator(),
  ];
  const hallId = await games.hallId();
  const played = await games.play(anna, rival);
  await anna.call('rateOpponent', {
    id: played,
    stars: 4,
    tags: ['punctual'],
    comment: 'Lovely safety play',
  });
  const other = await games.play(anna, rival);
  await rival.call('rateOpponent', {
    id: other,
    stars: 1,
    tags: [],
    comment: 'Not yet revealed',
  });
  const disputed = await games.dispute(anna, rival);
  await games.decide(moderator, disputed, {outcome: 'keep'});
  const report = {
    reason: 'other',
    context: 'profile',
    appVersion: '1',
  } as const;
  await anna.call('reportPlayer', {
    id: rival.id,
    ...report,
    text: 'Sent by Anna',
  });
  await stranger.call('reportPlayer', {
    id: anna.id,
    ...report,
    text: 'Sent by a stranger',
  });
  await stranger.call('block', {id: anna.id});
  const {lat, lng} = await anna.call('hall', {id: hallId});
  const checkIn = await anna.call('checkIn', {id: hallId, lat, lng});
  await anna.call('registerPushToken', {pushToken: 'made-up-push-token'});

  const {fileName, contents} = await anna.call('myData');
  expect(fileName).toMatch(/^steka-\d{4}-\d\d-\d\d\.json$/);
  expect(contents).toMatchObject({
    account: {
      id: anna.id,
      email: anna.email,
      createdAt: expect.stringMatching(/Z$/),
    },
    card: {id: anna.id},
    checkIns: [{hallId, at: checkIn.at}],
    halls: [{id: hallId, name: 'Test Hall'}],
    ratingsGiven: [{matchId: played, stars: 4, comment: 'Lovely safety play'}],
    reportsSent: [{text: 'Sent by Anna'}],
    matches: [played, other, disputed].map(id => ({
      id,
      result: {scoreHost: 5},
    })),
    notices: expect.arrayContaining([
      expect.objectContaining({matchId: played}),
    ]),
  });
  const file = JSON.stringify(contents);
  const hidden = [
    rival.email,
    stranger.id,
    moderator.id,
    'Not yet revealed',
    'Sent by a stranger',
    'I won the last frame',
    'made-up-push-token',
    'argon2',
    'Hash',
  ];
  expect(hidden.filter(secret => file.includes(secret))).toEqual([]);
  expect(JSON.stringify(await rival.call('myData'))).toContain(
    'I won the last frame',
  );
});

test('the file does not tell who wrote a reported comment, or more than the app shows', async () => {
  const [anna, author] = await games.pair();
  const id = await games.play(anna, author);
  const comment = 'Talks on every shot';
  await author.call('rateOpponent', {id, stars: 1, comment});
  await server.advance(hours(72));
  await anna.call('reportComment', {comment, appVersion: '1'});
  await author.call('block', {id: anna.id});

  const {contents} = await anna.call('myData');
  expect(contents.reportsSent).toEqual([
    expect.objectContaining({context: 'comment', targetId: null}),
  ]);
  expect(JSON.stringify(contents)).not.toContain('closedAt');
  expect(contents.card).toEqual(await anna.call('player', {id: anna.id}));
  expect(contents.matches).toEqual([
    {...(await anna.call('match', {id})), myDisputeReason: null},
  ]);
});

test.each(
  aboutPages.flatMap(page => locales.map(locale => [page, locale] as const)),
)(
  'the %s page stands alone in %s, and names the operator as text',
  async (name, locale) => {
    const response = await fetch(aboutLinkTo(server.url, name, locale));
    const page = await response.text();
    expect(page).toContain(`<html lang="${locale}">`);
    expect(page).toMatch(locale === 'el' ? /<h1>[Α-Ω]/ : /<h1>[A-Z]/);
    expect(page).toContain('Cue &amp; &lt;Chalk&gt;');
    expect(page).toContain('href="mailto:hello@steka.example"');
    expect(page).not.toMatch(/<script|undefined|false/);
    const style = /<style>(.*)<\/style>/s.exec(page)![1]!;
    expect(response.headers.get('Content-Security-Policy')).toContain(
      hash('sha256', style, 'base64'),
    );
  },
);

test('the notice tells of this installation, with the same figures in both languages', async () => {
  const notice = async (locale: 'en' | 'el', environment = {}) => {
    const input = {locale, settings: readSettings(environment)};
    return (await aboutPage('privacy').write(input as never)).body;
  };
  const plain = await notice('en');
  expect(plain).toContain('its last 7 daily backups');
  expect(plain).toContain('No address to write to');
  expect(plain).not.toContain('mail provider');
  const hosted = await notice('en', {
    DATABASE_URL: 'postgres://localhost/steka',
    SMTP_URL: 'smtp://mail.example',
  });
  expect(hosted).toContain('mail provider');
  expect(hosted).not.toContain('daily backups');
  expect((await notice('el')).match(/\d+/g)).toEqual(plain.match(/\d+/g));
});
