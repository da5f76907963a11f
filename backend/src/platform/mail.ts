import {reportError} from './log.ts';
import {publicUrlOf, type Settings} from './settings.ts';

/** Never throws, and nobody waits for it: a failure is logged. */
export async function sendMail(
  settings: Settings,
  mail: {to: string; subject: string; text: string},
): Promise<void> {
  try {
    const {createTransport} = await import('nodemailer');
    const address =
      settings.MAIL_FROM ?? `steka@${new URL(publicUrlOf(settings)).hostname}`;
    await createTransport(settings.SMTP_URL).sendMail({
      from: {name: 'Steka', address},
      ...mail,
    });
  } catch (error) {
    reportError(error, 'sending mail');
  }
}
