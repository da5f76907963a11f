import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo, Server} from 'node:net';
import {toHallTime} from '@steka/core';
import escape from 'escape-html';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

interface Kept {
  to: string;
  subject: string;
  html: string;
  time: string;
}

const style = `
  body {max-width: 44rem; margin: auto; padding: 16px; background: #000; color: #fff; font: 16px/1.45 system-ui, sans-serif}
  h1 {border-bottom: 2px solid #ff1f26}
  p, small {color: #9b9b9b}
  ol {padding: 0; list-style: none}
  a {display: block; margin: 8px 0; padding: 12px 16px; border: 1px solid #26262a; border-radius: 16px; background: #0e0e10; color: inherit; text-decoration: none; overflow-wrap: anywhere}
  a:hover, a:focus {border-color: #ff1f26}
  small {display: block}`;

function listPage(mails: Kept[]): string {
  const rows = mails.map(
    ({to, subject, time}, place) =>
      `<li><a href="/${place}"><small>${time} · to ${escape(to)}</small><b>${escape(subject)}</b></a></li>`,
  );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
    <title>Demo mailbox</title><style>${style}</style><h1>Demo mailbox</h1>
    <p>Every mail that the demo sends lands here, and nowhere else. A notice is mailed if it is still unread
    after 2 minutes; “Still on?” and links go at once. This page reloads by itself.</p>
    <ol>${rows.reverse().join('')}</ol></html>`;
}

function answer(mails: Kept[], path: string, response: ServerResponse): void {
  const isList = path === '/';
  const html = isList ? listPage(mails) : mails[Number(path.slice(1))]?.html;
  response
    .writeHead(html ? 200 : 404, {
      'Content-Type': 'text/html; charset=utf-8',
      'Content-Security-Policy':
        "default-src 'none'; style-src 'unsafe-inline'",
      'Cache-Control': 'no-store',
      ...(isList && {Refresh: '5'}),
    })
    .end(html);
}

/** Neither server keeps the demo alive once Steka has stopped. */
async function portOf(server: Server): Promise<number> {
  server.on('connection', socket => socket.unref());
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return (server.address() as AddressInfo).port;
}

/**
 * A mail server that passes nothing on, and a page that shows what it was given, both for this machine only.
 * Gives the value for SMTP_URL.
 */
export async function openMailbox(
  onFirstMail: (pageUrl: string) => void,
): Promise<string> {
  const mails: Kept[] = [];
  const pages = createServer((request, response) =>
    answer(mails, request.url ?? '/', response),
  );
  const pageUrl = `http://127.0.0.1:${await portOf(pages)}`;
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, {envelope}, done) {
      simpleParser(stream).then(({subject = '', html}) => {
        const to = envelope.rcptTo.map(({address}) => address).join(', ');
        const {time} = toHallTime(Date.now());
        mails.push({to, subject, html: html || '', time});
        if (mails.length === 1) {
          onFirstMail(pageUrl);
        }
        done();
      }, done);
    },
  });
  smtp.on('error', error => console.error(`Demo mailbox: ${error.message}`));
  return `smtp://127.0.0.1:${await portOf(smtp.server)}`;
}
