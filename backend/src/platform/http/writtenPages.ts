import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {
  locales,
  Refused,
  writtenPage,
  type Instant,
  type Locale,
} from '@steka/core';
import type {Request, RequestHandler} from 'express';
import {paths} from '../../paths.ts';
import type {Db} from '../database/engine.ts';
import {isDatabaseAway} from '../database/errors.ts';
import {reportError} from '../log.ts';
import {publicUrlOf, type Settings} from '../settings.ts';
import type {Store} from '../store.ts';
import {paramsOf} from './input.ts';

export interface PageInput {
  db: Db;
  now: Instant;
  params: Record<string, string>;
  /** Undefined where the reader names neither language, as the robots of chat apps do. */
  locale: Locale | undefined;
  publicUrl: string;
  settings: Settings;
}

/** A path at which the server writes something into the app's page. A refusal leaves the page as it is. */
export interface WrittenPage {
  path: string;
  /** It goes into the page itself, which saves a round trip, and is allowed there by its hash. */
  style: string;
  /** A document of its own, with none of the app in it. */
  standsAlone?: true;
  write(
    input: PageInput,
  ): Promise<{locale: Locale; head: string; body: string}>;
}

function localeOf(request: Request): Locale | undefined {
  const wanted = [
    request.query[writtenPage.language],
    ...request.acceptsLanguages().map(tag => tag.slice(0, 2).toLowerCase()),
  ];
  return wanted.flatMap(tag => locales.filter(each => each === tag))[0];
}

/** It has the marks of the app's page. */
const emptyPage = `<!doctype html><html lang="en"><head><meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" /><link rel="icon" href="/favicon.svg" />
<!-- about --><!-- end about --></head><body><!-- written page --></body></html>`;

export function serveWritten(page: WrittenPage, store: Store): RequestHandler {
  return async (request, response, next) => {
    try {
      const {locale, head, body} = await page.write({
        db: store.db,
        now: store.clock(),
        params: paramsOf(request),
        locale: localeOf(request),
        publicUrl: publicUrlOf(store.settings),
        settings: store.settings,
      });
      // Split and joined, since `replace` would read a `$` in what users wrote as a pattern.
      const [top = '', , middle, bottom] = (
        page.standsAlone
          ? emptyPage
          : await readFile(join(paths.app, 'index.html'), 'utf8')
      ).split(/<!-- (?:about|end about|written page) -->/);
      const style = `<style>${page.style}</style>`;
      const start = top.replace('lang="en"', `lang="${locale}"`);
      response
        .set({'Cache-Control': 'no-cache', Vary: 'Accept-Language'})
        .send([start, head, style, middle, body, bottom].join(''));
    } catch (error) {
      if (!(error instanceof Refused || isDatabaseAway(error))) {
        reportError(error, `GET ${page.path}`);
      }
      next();
    }
  };
}
