import {afterAll} from 'vitest';
import type {Profile} from './client.ts';
import {startMailServer, tokenIn} from './mailServer.ts';
import {useServer} from './useServer.ts';

/** One server on a frozen clock, with a mail server, for the whole test file. */
export async function useMailingServer() {
  const mails = await startMailServer();
  afterAll(mails.close);
  const server = useServer({
    frozen: true,
    // Each refused mail would be logged.
    settings: {SMTP_URL: mails.url, LOG_LEVEL: 'silent'},
  });

  /** What has come for this address by now, and was not yet taken. */
  async function mailFor({email}: {email: string}) {
    await server.settle();
    return mails.take(email);
  }

  /** A player who has opened the link that sign-up sent. */
  async function verified(profile?: Profile) {
    const player = await server.player(profile);
    const [mail] = await mailFor(player);
    await server.guest.call('verifyEmail', {token: tokenIn(mail!, 'verify')});
    return player;
  }

  return {server, mails, mailFor, verified};
}
