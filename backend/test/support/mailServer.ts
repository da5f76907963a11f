import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {until} from './until.ts';

export type ReceivedMail = ParsedMail & {recipient: string};

/** The token of the mail's link to this page. */
export const tokenIn = (mail: ParsedMail, page: string) =>
  new RegExp(`/${page}/([\\w-]+)`).exec(mail.text!)![1]!;

/** A real SMTP server on loopback. */
export async function startMailServer() {
  const received: ReceivedMail[] = [];
  const taken = new Set<ReceivedMail>();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    greetingDelay: 0,
    onRcptTo(_, __, done) {
      mailServer.tries++;
      if (mailServer.mood !== 'hanging') {
        done(mailServer.mood === 'refusing' ? new Error('Not now') : null);
      }
    },
    async onData(stream, {envelope}, done) {
      const mail = await simpleParser(stream).catch(done);
      if (!mail) {
        return;
      }
      received.push(
        Object.assign(mail, {recipient: envelope.rcptTo[0]!.address}),
      );
      await mailServer.beforeReply?.(received.at(-1)!);
      done();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  const unread = (email: string) =>
    received.filter(mail => mail.recipient === email && !taken.has(mail));
  const mailServer = {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    mood: 'working' as 'working' | 'refusing' | 'hanging',
    tries: 0,
    beforeReply: undefined as
      ((mail: ReceivedMail) => Promise<unknown>) | undefined,
    /** What has come for this address since it was last asked. */
    take(email: string) {
      const mails = unread(email);
      mails.forEach(mail => taken.add(mail));
      return mails;
    },
    async next(email: string) {
      const mail = await until(() => unread(email)[0], `a mail to ${email}`);
      taken.add(mail);
      return mail;
    },
    close: () => new Promise<void>(done => smtp.close(done)),
  };
  return mailServer;
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;
