import {hash} from 'node:crypto';
import {fileURLToPath} from 'node:url';
import {games as allGames, hours} from '@steka/core';
import {expect, test} from 'vitest';
import {paths} from '../../src/paths.ts';
import {gamesOn, win} from '../support/games.ts';
import {useServer} from '../support/useServer.ts';

const web = fileURLToPath(new URL('../../../app/web', import.meta.url));
paths.app = web;

const server = useServer({
  frozen: true,
  now: '2027-03-10T10:00:00Z',
  settings: {PUBLIC_URL: 'https://steka.example'},
});
const games = gamesOn(server);

async function visit(path: string, language = 'en-GB') {
  const response = await fetch(server.url + path, {
    headers: {'Accept-Language': language},
  });
  const page = await response.text();
  const tags = page.matchAll(/property="og:(.+?)" content="(.*?)"/gs);
  return {
    response,
    page,
    body: page.slice(page.indexOf('<body>')),
    og: Object.fromEntries([...tags].map(([, name, text]) => [name, text])),
  };
}

test('a match’s link carries the game, in its preview and in the page, in the reader’s language', async () => {
  const host = await server.player({displayName: 'Anna', locale: 'el'});
  const {id} = await games.post(host, {note: 'Table 4'});
  const path = `/match/${id}`;
  const {response, page, body, og} = await visit(path);
  expect(og).toMatchObject({
    title: '9-Ball · Race to 5',
    description:
      'Thursday 11 March, 12:00 · Test Hall, Athens · Anna is looking for an opponent',
    image: 'https://steka.example/previews/9ball.png',
    url: `https://steka.example${path}`,
  });
  expect(page.match(/<title>/g)).toHaveLength(1);
  expect(body).toMatch(
    /Race to 5.+Test Hall, Athens.+Table 4.+Ask to join.+id="root"/s,
  );
  const style = /<style>(.*)<\/style>/s.exec(page)![1]!;
  expect(response.headers.get('Content-Security-Policy')).toContain(
    hash('sha256', style, 'base64'),
  );
  expect(response.headers.get('Vary')).toContain('Accept-Language');

  // A browser set to Greek, the page's own switch, and a robot that leaves it to the host's language.
  for (const greek of [
    await visit(path, 'fr, el-GR;q=0.8, en;q=0.5'),
    await visit(`${path}?lang=el`),
    await visit(path, '*'),
  ]) {
    expect(greek.og.title).toBe('9-Ball · Στις 5 νίκες');
    expect(greek.page).toContain('<html lang="el">');
  }
});

test('an open challenge’s link says whom it is for and who pays', async () => {
  const {id} = await games.post(await server.player({category: 'B'}), {
    mode: 'open',
    catMin: 'B',
    catMax: 'C',
    tablePayer: 'loser',
  });
  const {body} = await visit(`/match/${id}`);
  expect(body).toMatch(/For category B–C.+Loser pays.+Claim the seat/s);
});

test('what users wrote stays text', async () => {
  const nasty = `"><b id='x'>$'$&`;
  const host = await server.player({displayName: nasty});
  const hall = await server.hall({name: nasty, address: nasty});
  const {id} = await games.post(host, {
    hallId: hall.id,
    note: `<!-- written page -->${nasty}`,
    targetKind: 'custom',
    targetValue: undefined,
    targetText: nasty,
  });
  const {code} = await host.call('createInvite');
  for (const path of [`/match/${id}`, `/hall/${hall.id}`, `/invite/${code}`]) {
    const {page, og} = await visit(path);
    expect(og.title).toContain(
      '&quot;&gt;&lt;b id=&#39;x&#39;&gt;$&#39;$&amp;',
    );
    expect(page).not.toMatch(/<b |<!--/);
    expect(page.match(/id="root"/g)).toHaveLength(1);
  }
});

test('who took the seat and the score show only once the result counts', async () => {
  const host = await server.player({displayName: 'Anna'});
  const joiner = await server.player({displayName: 'Babis'});
  const {id} = await games.seat(host, joiner, {startAt: server.in(hours(1))});
  const hidden = new RegExp(`Babis|${joiner.id}|5–3|@example`);
  const taken = await visit(`/match/${id}`);
  expect(taken.og.description).toContain('The seat is taken');
  expect(taken.page).not.toMatch(hidden);

  await server.advance(hours(2));
  const {version} = await host.call('reportResult', {id, ...win(host)});
  expect((await visit(`/match/${id}`)).page).not.toMatch(hidden);
  await joiner.call('confirmResult', {id, version});
  expect((await visit(`/match/${id}`)).og.title).toBe('Anna 5–3 Babis');
});

test('a post whose host has been booked for that time offers no seat', async () => {
  const [host, rival] = await games.pair();
  const {id} = await games.post(host);
  await games.seat(host, rival);
  const {og, body} = await visit(`/match/${id}`);
  expect(og.description).toContain('only at another time');
  expect(body).not.toContain('Ask to join');
});

test('a link that a guest may not see is the same plain page as one that names nothing', async () => {
  const [host, rival] = await games.pair();
  const {id} = await games.post(host, {mode: 'direct', challengedId: rival.id});
  const {page} = await visit('/');
  for (const path of [
    `/match/${id}`,
    `/match/${crypto.randomUUID()}`,
    '/match/%00',
    `/hall/${id}`,
    '/invite/abc',
  ]) {
    expect((await visit(path)).page, path).toBe(page);
  }
});

test('a hall’s link lists its open games, and an invite’s names the inviter', async () => {
  const [host, rival] = await games.pair();
  const {id: hallId} = await server.hall({name: 'Red Ball', tablesCarom: 3});
  const open = await games.post(host, {hallId});
  await games.post(host, {hallId, mode: 'direct', challengedId: rival.id});
  const {og, body} = await visit(`/hall/${hallId}`);
  expect(og).toMatchObject({
    title: 'Red Ball, Athens',
    description: 'Carom tables: 3',
  });
  expect(body.match(/\/match\/[\w-]+/g)).toEqual([`/match/${open.id}`]);

  const {code} = await host.call('createInvite');
  const fresh = await visit(`/invite/${code}`);
  expect(fresh.og.title).toBe('Test Player invites you to play');
  expect(fresh.body).toContain('Accept invite');
  await rival.call('acceptInvite', {code});
  expect((await visit(`/invite/${code}`)).body).not.toContain('Accept');
});

test.each([...allGames, 'steka'])('the picture for %s is a PNG', async name => {
  const response = await fetch(`${server.url}/public/previews/${name}.png`);
  const bytes = Buffer.from(await response.arrayBuffer());
  expect([
    bytes.toString('latin1', 1, 4),
    bytes.readUInt32BE(16),
    bytes.readUInt32BE(20),
  ]).toEqual(['PNG', 1200, 630]);
});
