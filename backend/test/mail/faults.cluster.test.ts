import {randomInt, randomUUID} from 'node:crypto';
import {setTimeout as wait} from 'node:timers/promises';
import {afterAll, expect, onTestFinished, test} from 'vitest';
import {queueMail} from '../../src/platform/index.ts';
import {readSettings} from '../../src/platform/settings.ts';
import {openStore} from '../../src/platform/store.ts';
import {features} from '../../src/features.ts';
import {startServer} from '../../src/server.ts';
import {deliveries, players} from '../../src/tables/index.ts';
import {newDatabase} from '../support/databases.ts';
import {startProcess, until} from '../support/index.ts';
import {startMailServer} from '../support/mailServer.ts';

const mails = await startMailServer();
const database = await newDatabase();
const store = await openStore(readSettings(database.environment), features);
afterAll(async () => {
  await Promise.all([mails.close(), store.close()]);
  await database.remove();
});

/** Each process signs its mail with a name of its own. */
async function start() {
  const sender = `${randomUUID()}@steka.example`;
  const running = await startProcess({
    ...database.environment,
    SMTP_URL: mails.url,
    MAIL_FROM: sender,
  });
  onTestFinished(async () => void (await running.stop()));
  return {...running, sender};
}

/** The next start after a fault. Nothing kills this one, so it is spared the seconds that a process takes to load. */
async function sendTheRest() {
  const server = await startServer({
    settings: readSettings({
      ...database.environment,
      PORT: '0',
      SMTP_URL: mails.url,
    }),
  });
  await until(
    async () => (await store.db.$count(deliveries)) === 0,
    'all mail to be sent',
    90_000,
  ).finally(() => server.close());
}

/** Stores a new player and their first mail together, as sign-up does. */
const signUpDirectly = (email: string) =>
  store.transaction(async tx => {
    const id = randomUUID();
    await tx.db.insert(players).values({
      id,
      email,
      displayName: 'Made up',
      category: 'C',
      locale: 'en',
      createdAt: tx.now,
    });
    await queueMail(tx, id, 'verification', email);
  });

test('two processes that are killed at random lose no mail, and repeat only what they were killed while sending', async () => {
  const kills = Number(process.env.FAULT_KILLS ?? 2);
  const cluster = await Promise.all([start(), start()]);
  const killed = new Set<string>();
  mails.beforeReply = () => wait(randomInt(60));
  async function killOverAndOver(first: (typeof cluster)[0]) {
    for (let kill = 0; kill < kills; kill++) {
      const {sender, stop} = kill === 0 ? first : await start();
      await until(() => mails.received.some(mail => isFrom(mail, sender)));
      await wait(randomInt(800));
      await stop();
      killed.add(sender);
    }
  }
  const isFrom = (mail: (typeof mails.received)[0], sender: string) =>
    mail.from!.text.includes(sender);

  const emails: string[] = [];
  let killing = true;
  const faults = Promise.all(cluster.map(killOverAndOver)).finally(
    () => (killing = false),
  );
  while (killing) {
    emails.push(`player${emails.length}@example.com`);
    await signUpDirectly(emails.at(-1)!);
    await wait(50);
  }
  await faults;
  await sendTheRest();

  const copies = Map.groupBy(mails.received, mail => mail.recipient);
  expect([...copies.keys()].sort()).toEqual(emails.sort());
  // A process sends four at a time, so no more than that can be cut short by its end.
  const repeated = [...copies.values()].flatMap(all => all.slice(0, -1));
  const blamed = [...killed].map(
    sender => repeated.filter(mail => isFrom(mail, sender)).length,
  );
  expect(Math.max(...blamed)).toBeLessThanOrEqual(4);
  expect(blamed.reduce((sum, count) => sum + count)).toBe(repeated.length);
}, 240_000);

test('a mail server that hangs holds up no request and no stop, and the mail goes later', async () => {
  mails.mood = 'hanging';
  const before = mails.tries;
  const first = await start();
  const waiting = [];
  // More than are sent at once, so that the last sign-ups find every send stuck.
  for (let count = 1; count <= 6; count++) {
    waiting.push(await first.player());
    await until(() => mails.tries - before >= Math.min(count, 4));
  }
  await first.guest.call('askPasswordReset', {email: waiting[0]!.email});
  expect((await waiting[0]!.call('me')).emailVerified).toBe(false);
  expect(mails.tries - before).toBe(4);

  const stopped = first.stop('SIGTERM');
  expect(await Promise.race([stopped, wait(10_000)])).toMatchObject({code: 0});

  mails.mood = 'working';
  // In place of waiting for the first retry.
  await store.db.update(deliveries).set({runAt: 0});
  await sendTheRest();
  expect(waiting.map(({email}) => mails.take(email).length)).toEqual([
    2, 1, 1, 1, 1, 1,
  ]);
});
