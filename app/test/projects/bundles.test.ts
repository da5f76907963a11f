import {beforeAll, describe, expect, test} from '@jest/globals';
import {account} from 'i18n/el/account';
import {statSync} from 'node:fs';
import path from 'node:path';
import {setTimeout as wait} from 'node:timers/promises';
import {startBundle} from '../support/barePhone';
import {
  inApp,
  inModules,
  read,
  run,
  runNode,
  scratchFolder,
  withoutComments,
} from '../support/tools';

const folder = scratchFolder();
const hermesc = inModules(
  `hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

/** What Hermes and React Native do not have. The compiler catches unknown syntax and patterns, but not these. */
const missingOnPhones = [
  /\bIntl\.(?!Collator|NumberFormat|DateTimeFormat)\w+/,
  /\.toSorted\(|\bArray\.fromAsync|\bIterator\.|\.(to|from)Base64\(|\bTemporal\./,
  /\.((keys|values|entries)\(\)|matchAll\([^)]*\))\s*\.(map|filter|find|some|every|reduce|take|drop|flatMap|forEach|toArray)\(/,
  /\bURL\.(canParse|parse)\b/,
  /\b(crypto|document|localStorage|navigator|window)\.[a-z]\w+[.(]/,
];

// One is built with crash reports and one without.
describe.each([
  ['ios', 'https://key@sentry.example/1'],
  ['android', ''],
])('the release bundle for %s', (platform, sentryDsn) => {
  const bundle = path.join(folder, `${platform}.js`);
  let sources: string[];
  let ownSources: string[];

  beforeAll(async () => {
    await runNode(
      [
        inModules('react-native/cli.js'),
        ...`bundle --platform ${platform} --entry-file index.js --dev false --minify false`.split(
          ' ',
        ),
        ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
      ],
      {STEKA_SERVER_URL: 'https://steka.example/', STEKA_SENTRY_DSN: sentryDsn},
    );
    sources = JSON.parse(read(`${bundle}.map`)).sections.flatMap(
      (section: {map: {sources: string[]}}) => section.map.sources,
    );
    ownSources = sources.filter(
      file =>
        file.startsWith(inApp('src')) || file.startsWith(inApp('../core/src')),
    );
  }, 300_000);

  test('compiles to Hermes bytecode', async () => {
    await run(hermesc, [
      '-w',
      '-O0',
      '-emit-binary',
      '-out',
      `${bundle}.hbc`,
      bundle,
    ]);
    expect(statSync(`${bundle}.hbc`).size).toBeGreaterThan(1_000_000);
  });

  test('holds the server’s address and no console call', () => {
    const code = read(bundle);
    expect(code.includes('serverUrl: "https://steka.example"')).toBe(true);
    expect(
      code.match(/process\.env\.STEKA\w+|^\s*console\.log\(.*/gm),
    ).toBeNull();
  });

  test('does its background work and hears a tap with no screen, and then draws one', async () => {
    const stored = new Map([['steka.backgroundTask', 'yes']]);
    const phone = startBundle(read(bundle), 'el', stored);
    const until = async (holds: () => boolean) => {
      const end = Date.now() + 60_000;
      while (!holds() && phone.faults.length === 0 && Date.now() < end) {
        await wait(20);
      }
      expect(phone.faults).toEqual([]);
    };
    const tap = {type: 1, detail: {notification: {id: 'early tap'}}};
    const tapEvent = 'app.notifee.notification-event';
    try {
      if (platform === 'android') {
        phone.appRegistry.startHeadlessTask(1, tapEvent, tap);
        phone.appRegistry.startHeadlessTask(2, 'BackgroundFetch', {
          taskId: 'fetch',
        });
      } else {
        phone.emit(`${tapEvent}-background`, tap);
      }
      await until(() => phone.calls.length > 0);
      expect(phone.calls[0]).toBe(
        platform === 'android' ? 'finish' : 'configure',
      );
      expect(phone.texts()).toEqual([]);

      phone.appRegistry.runApplication('Steka', {
        rootTag: 11,
        initialProps: {},
      });
      await until(() => phone.texts().includes(account.tabs.Discover));
      expect(phone.texts()).toContain(account.tabs.Discover);
      await until(() => stored.has('steka.openedTaps'));
      expect(stored.get('steka.openedTaps')).toContain('early tap');
    } finally {
      phone.stop();
    }
  });

  test('holds nothing meant for the browser or the other phone', () => {
    expect(
      sources.filter(file =>
        /\.web\.tsx?$|\/(react-native-web|react-dom|d3-\w+)\//.test(file),
      ),
    ).toEqual([]);
    expect(sources.some(file => file.includes('barcode-scanner'))).toBe(
      platform === 'android',
    );
  });

  test('holds Sentry once, and only with a DSN', () => {
    const copies = new Set(
      sources.flatMap(file => file.match(/.*@sentry\/core\//) ?? []),
    );
    expect(copies.size).toBe(sentryDsn ? 1 : 0);
  });

  test('uses nothing that a phone’s JavaScript lacks', () => {
    expect(ownSources.length).toBeGreaterThan(100);
    const uses = ownSources.flatMap(file =>
      missingOnPhones.flatMap(
        pattern =>
          withoutComments(read(file))
            .match(pattern)
            ?.slice(0, 1)
            .map(use => `${file}: ${use}`) ?? [],
      ),
    );
    expect(uses).toEqual([]);
  });
});
