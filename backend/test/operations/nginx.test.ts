// Runs the site files of deploy/vps in a real nginx, changing only their addresses and folders.
import {execFileSync, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import http, {type IncomingMessage} from 'node:http';
import https from 'node:https';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {apiBase, hours, maxHallFileBytes, socketPath} from '@steka/core';
import {afterAll, beforeAll, expect, test} from 'vitest';
import {WebSocket} from 'ws';
import {freePort, temporaryFolder, until} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const server = useServer({settings: {TRUST_PROXY: '1'}});
const folder = temporaryFolder();
const inFolder = (name: string) => join(folder, name);
let nginx: ChildProcess;
let plain: string;
let secure: string;
let ca: Buffer;

async function send(
  url: string,
  options: https.RequestOptions = {},
  body = '',
) {
  const request = (url.startsWith('https') ? https : http).request(url, {
    ca,
    ...options,
  });
  const [response] = (await once(request.end(body), 'response')) as [
    IncomingMessage,
  ];
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await text(response),
  };
}

const post = (path: string, body: object, headers = {}) =>
  send(
    secure + apiBase + path,
    {method: 'POST', headers: {'Content-Type': 'application/json', ...headers}},
    JSON.stringify(body),
  );

beforeAll(async () => {
  const certify =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=steka -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', certify.split(' '), {cwd: folder, stdio: 'pipe'});
  ca = fs.readFileSync(inFolder('fullchain.pem'));

  const [plainAt, secureAt] = [
    `127.0.0.1:${await freePort()}`,
    `127.0.0.1:${await freePort()}`,
  ];
  [plain, secure] = [`http://${plainAt}`, `https://${secureAt}`];
  const sites = fs
    .globSync(join(import.meta.dirname, '../../../deploy/vps/nginx/*.conf'))
    .map(file => fs.readFileSync(file, 'utf8'))
    .join('')
    .replace(/listen \[::\].*/g, '')
    .replace('listen 80', `listen ${plainAt}`)
    .replace('listen 443', `listen ${secureAt}`)
    .replace(/\/etc\/letsencrypt\/live\/@DOMAIN@|\/var\/www\/certbot/g, folder)
    .replaceAll('@DOMAIN@', 'steka.example')
    .replace('@PORT@', new URL(server.url).port);
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map(name => `${name}_temp_path ${inFolder(name)};`)
    .join('');
  fs.writeFileSync(
    inFolder('nginx.conf'),
    `daemon off; pid ${inFolder('pid')}; events {} http {access_log off; ${temporaryPaths} ${sites}}`,
  );
  // Started by root, its workers become nobody.
  fs.chmodSync(folder, 0o755);
  nginx = spawn(
    process.env.NGINX_PATH ?? 'nginx',
    ['-e', 'stderr', '-c', inFolder('nginx.conf')],
    {stdio: ['ignore', 'ignore', 'inherit']},
  );
  await until(() => send(plain).catch(() => null), 'nginx to start');
});

afterAll(async () => {
  if (nginx?.kill()) {
    await once(nginx, 'exit');
  }
  fs.rmSync(folder, {recursive: true});
});

test('plain HTTP answers certbot and sends everyone else to HTTPS', async () => {
  fs.mkdirSync(inFolder('.well-known/acme-challenge'), {recursive: true});
  fs.writeFileSync(inFolder('.well-known/acme-challenge/token'), 'proof');
  expect(await send(`${plain}/.well-known/acme-challenge/token`)).toMatchObject(
    {body: 'proof'},
  );
  expect(await send(`${plain}/staff?page=2`)).toMatchObject({
    status: 308,
    headers: {location: 'https://steka.example/staff?page=2'},
  });
});

test('the API answers over TLS, compressed where it pays', async () => {
  expect(await send(`${secure}${apiBase}/health`)).toMatchObject({
    body: '{"status":"ok"}',
  });
  const cities = await send(`${secure}${apiBase}/cities`, {
    headers: {'Accept-Encoding': 'gzip'},
  });
  expect(cities.headers['content-encoding']).toBe('gzip');
});

test('a live update reaches a WebSocket', async () => {
  const [host, asker, hall] = await Promise.all([
    server.player(),
    server.player(),
    server.hall(),
  ]);
  const {id} = await host.call('postMatch', {
    game: '9ball',
    targetKind: 'race',
    targetValue: 5,
    hallId: hall.id,
    mode: 'pick',
    startAt: server.in(hours(5)),
  });
  const socket = new WebSocket(secure + socketPath, {ca});
  const events: unknown[] = [];
  socket.on('message', data => events.push(JSON.parse(String(data))));
  await once(socket, 'open');
  socket.send(JSON.stringify({type: 'hello', token: host.token}));
  await expect
    .poll(() => events, {timeout: 15_000})
    .toContainEqual({type: 'ready', quietFor: expect.any(Number)});

  await asker.call('askToJoin', {id});
  await expect
    .poll(() => events, {timeout: 15_000})
    .toContainEqual(expect.objectContaining({type: 'match', matchId: id}));
  socket.close();
});

test('a caller cannot slip a limit by naming another address', async () => {
  const {email} = await server.player();
  let status;
  for (let guess = 1; guess <= 20 && status !== 429; guess++) {
    const headers = {'X-Forwarded-For': `127.0.0.${guess + 1}`};
    ({status} = await post('/sessions', {email, password: 'wrong'}, headers));
  }
  expect(status).toBe(429);
});

test('the largest hall file gets past nginx', async () => {
  const {token} = await server.moderator();
  const file = Buffer.alloc(maxHallFileBytes).toString('base64');
  const answer = await post(
    '/staff/hall-imports/preview',
    {file},
    {Authorization: `Bearer ${token}`},
  );
  expect(answer.status).toBe(200);
});
