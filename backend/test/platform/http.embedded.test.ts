import {once} from 'node:events';
import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {get} from 'node:http';
import {dirname, join} from 'node:path';
import {brotliCompressSync} from 'node:zlib';
import {api, apiBase, type Endpoint} from '@steka/core';
import {afterAll, describe, expect, test} from 'vitest';
import {paths} from '../../src/paths.ts';
import {encodeCursor} from '../../src/platform/index.ts';
import {features} from '../../src/features.ts';
import {newProfile, temporaryFolder} from '../support/index.ts';
import {useServer} from '../support/useServer.ts';

const built = temporaryFolder();
afterAll(() => rmSync(built, {recursive: true}));
Object.assign(paths, {
  app: join(built, 'app'),
  console: join(built, 'console'),
});
for (const [name, content] of Object.entries({
  'secret.txt': 'outside both sites',
  'app/index.html': 'the app',
  'app/assets/main-abc.js': 'plain',
  'app/assets/main-abc.js.br': brotliCompressSync('compressed'),
  'console/index.html': 'the console',
})) {
  mkdirSync(dirname(join(built, name)), {recursive: true});
  writeFileSync(join(built, name), content);
}

const fingerprint = Array(32).fill('AB').join(':');
const server = useServer({
  settings: {
    IOS_APP_ID: 'ABCDE12345.gr.steka.app',
    ANDROID_PACKAGE: 'gr.steka.app',
    ANDROID_CERT_SHA256: fingerprint,
  },
});
const open = (path: string, headers = {}) =>
  fetch(server.url + path, {headers});

describe('the contract', () => {
  test('has exactly one route for each endpoint', () => {
    const label = ({method, path}: Endpoint) => `${method} ${path}`;
    const served = features.flatMap(({routes}) =>
      routes.map(({endpoint}) => label(endpoint)),
    );
    expect(served.sort()).toEqual(Object.values(api).map(label).sort());
  });

  test('is published as OpenAPI, with every reference in it', async () => {
    const text = await (await open(`${apiBase}/openapi.json`)).text();
    const {paths: described, components} = JSON.parse(text);
    expect(text.match(/"operationId"/g)).toHaveLength(Object.keys(api).length);
    expect(
      described['/accounts'].post.requestBody.content['application/json'].schema
        .required,
    ).toContain('email');
    expect(described['/feed'].get.parameters).toContainEqual(
      expect.objectContaining({name: 'cityId', in: 'query', required: false}),
    );
    const references = [...text.matchAll(/"\$ref":"([^"]*)"/g)].map(
      ([, target]) => target,
    );
    expect(references).toContain('#/components/schemas/Match');
    expect(
      Object.keys(components.schemas).map(
        name => `#/components/schemas/${name}`,
      ),
    ).toEqual(expect.arrayContaining(references));
  });
});

describe('errors', () => {
  test.each([
    [undefined, 'password: Use at least 8 characters'],
    ['fr-FR', 'password: Use at least 8 characters'],
    ['fr, el-GR;q=0.8, en;q=0.5', 'password: Γράψε τουλάχιστον 8 χαρακτήρες'],
  ])('name the field, in the language of %s', async (language, message) => {
    expect(
      await server.guest.refusal(
        'signUp',
        newProfile({password: 'short'}),
        language ? {'Accept-Language': language} : {},
      ),
    ).toEqual({
      status: 422,
      code: 'tooShort',
      field: 'password',
      params: {min: 8},
      message,
    });
  });

  test.each([
    ['cut short', '{"email":', 400, 'badJson'],
    ['not an object', '[]', 422, 'invalid'],
    ['empty', '', 422, 'required'],
    ['too deep', '['.repeat(20_000) + ']'.repeat(20_000), 400, 'tooDeep'],
    [
      'too large',
      JSON.stringify({email: 'a'.repeat(70_000)}),
      413,
      'bodyTooLarge',
    ],
  ])('refuse a body that is %s', async (_, body, status, code) => {
    expect(await server.guest.send('POST', '/accounts', body)).toMatchObject({
      status,
      body: {code},
    });
  });

  test.each([
    '/nothing',
    '/matches/7',
    '/matches/%00',
    '/matches/%E0%A4',
    '/invites/%00',
  ])('%s is not found', async path => {
    expect(await server.guest.send('GET', path)).toMatchObject({
      status: 404,
      body: {code: 'notFound'},
    });
  });

  test.each(['nonsense', encodeCursor([1e30, 'x']), encodeCursor([])])(
    'refuse the forged cursor %s',
    async cursor => {
      expect(await server.guest.refusal('feed', {cursor})).toMatchObject({
        status: 422,
        field: 'cursor',
      });
    },
  );

  test('do not come from filters left empty, or from an offer of HTTP/2', async () => {
    const headers = {Connection: 'Upgrade', Upgrade: 'h2c'};
    const [response] = await once(
      get(`${server.url}${apiBase}/feed?game=&cityId=&cursor=`, {headers}),
      'response',
    );
    expect(response.resume().statusCode).toBe(200);
  });
});

test('without a mail server, a reset is left to the moderators', async () => {
  expect(
    await server.guest.call('askPasswordReset', {email: 'ana@example.com'}),
  ).toEqual({byMail: false});
});

describe('pages', () => {
  test.each([
    ['/', 'the app'],
    ['/match/123?from=chat', 'the app'],
    ['/staffing', 'the app'],
    ['/staff', 'the console'],
    ['/staff/cases/1', 'the console'],
  ])('%s is %s', async (path, text) => {
    const response = await open(path);
    expect([
      await response.text(),
      response.headers.get('Cache-Control'),
    ]).toEqual([text, 'no-cache']);
  });

  test('assets come compressed where they can, to be kept', async () => {
    const response = await open('/assets/main-abc.js', {
      'Accept-Encoding': 'gzip, br',
    });
    expect(await response.text()).toBe('compressed');
    expect(response.headers.get('Content-Type')).toMatch(/javascript/);
    expect(response.headers.get('Cache-Control')).toMatch(/immutable/);
    expect(
      await (
        await open('/assets/main-abc.js', {'Accept-Encoding': 'identity'})
      ).text(),
    ).toBe('plain');
  });

  test.each([
    '/assets/old.js',
    '/staff/assets/main-abc.js',
    '/..%2Fsecret.txt',
    '/.well-known/other',
    '/api/v2',
  ])('%s is not found', async path => {
    expect((await open(path)).status).toBe(404);
  });

  test('run only their own scripts and styles, and also work over plain http', async () => {
    for (const path of ['/', '/staff']) {
      const {headers} = await open(path);
      expect(headers.get('Content-Security-Policy')).toContain(
        "script-src 'self';",
      );
      expect(headers.get('Content-Security-Policy')).not.toMatch(
        /unsafe|upgrade-insecure/,
      );
      expect(headers.get('Strict-Transport-Security')).toBeNull();
    }
  });

  test('both phones learn which links open the app', async () => {
    expect(
      await (await open('/.well-known/apple-app-site-association')).json(),
    ).toMatchObject({
      applinks: {
        details: [
          {
            appIDs: ['ABCDE12345.gr.steka.app'],
            components: expect.arrayContaining([{'/': '/match/*'}]),
          },
        ],
      },
    });
    expect(
      await (await open('/.well-known/assetlinks.json')).json(),
    ).toMatchObject([
      {
        target: {
          package_name: 'gr.steka.app',
          sha256_cert_fingerprints: [fingerprint],
        },
      },
    ]);
  });
});
