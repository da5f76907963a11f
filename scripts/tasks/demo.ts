import {cast, emailOf, password} from '../demo/cast.ts';
import {openMailbox} from '../demo/mailbox.ts';
import {buildWorld} from '../demo/world.ts';
import {scratchFolder} from '../scratchFolder.ts';
import {buildPages} from '../setup/builds.ts';

const daysOfHistory = 35;

buildPages();

// The demo touches no real data and sends nothing out.
const dataDir = scratchFolder('demo');
const smtpUrl = await openMailbox(pageUrl =>
  console.log(`Its mail lands at ${pageUrl}`),
);
Object.assign(process.env, {
  DATA_DIR: dataDir,
  DATABASE_URL: '',
  SMTP_URL: smtpUrl,
  SENTRY_DSN: '',
});

// A signal that is not handled would leave the folder behind.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit());
}
console.error('Playing five weeks of made-up games...');
const {server} = await buildWorld(dataDir, daysOfHistory, smtpUrl);
await server.close();

console.log(`
Everyone and everything here is made up, and is deleted when you stop.
Every account has the password ${password}

  ${emailOf('nikos')}      has requests, a result waiting, and a match for the scoreboard
  ${emailOf('eleni')}      his carom rival, in Greek
  ${emailOf('moderator')}  has cases to decide, at /staff

The others: ${Object.keys(cast).slice(2, -1).join(', ')}
`);

process.argv.splice(2, Infinity, 'serve');
await import('../../backend/src/cli.ts');
