import type {Parcel} from './outbox/deliveries.ts';
import {publicUrlOf} from './settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Where a POST stops this sort of mail, as in RFC 8058. */
  unsubscribeUrl?: string;
}

export const byMail = ({unsubscribeUrl, ...mail}: Mail): Parcel => ({
  async send(settings, signal) {
    const {createTransport} = await import('nodemailer');
    const address =
      settings.MAIL_FROM ?? `steka@${new URL(publicUrlOf(settings)).hostname}`;
    await createTransport({
      url: settings.SMTP_URL,
      // A server that hangs never closes its side, and would keep a stopping process alive.
      socketCloseTimeout: 500,
    }).sendMail({
      ...mail,
      from: {name: 'Steka', address},
      headers: {
        'Auto-Submitted': 'auto-generated',
        ...(unsubscribeUrl && {
          'List-Unsubscribe': {prepared: true, value: `<${unsubscribeUrl}>`},
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }),
      },
      signal,
    });
  },
});
