import {hash} from 'node:crypto';
import {extname, join, sep} from 'node:path';
import {Router, type RequestHandler} from 'express';
import staticFiles from 'express-static-gzip';
import helmet, {crossOriginResourcePolicy} from 'helmet';
import {paths} from '../../paths.ts';
import type {Settings} from '../settings.ts';
import type {Store} from '../store.ts';
import {appLinks} from './appLinks.ts';
import {serveWritten, type WrittenPage} from './writtenPages.ts';

/** react-native-web adds an empty style element and fills it through the CSSOM. */
const emptyStyle = '';

function securityHeaders(
  {PUBLIC_URL, SENTRY_DSN}: Settings,
  styles: string[],
): RequestHandler {
  // On a plain-http address of a home network, browsers complain of these two.
  const https = PUBLIC_URL?.startsWith('https:') ?? false;
  return helmet({
    strictTransportSecurity: https && {includeSubDomains: false},
    crossOriginOpenerPolicy: https,
    originAgentCluster: https,
    xFrameOptions: {action: 'deny'},
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'"],
        styleSrc: [
          "'self'",
          ...[...new Set([emptyStyle, ...styles])].map(
            style => `'sha256-${hash('sha256', style, 'base64')}'`,
          ),
        ],
        imgSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: [
          "'self'",
          ...(SENTRY_DSN ? [new URL(SENTRY_DSN).origin] : []),
        ],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}

/** A built site, whose one page answers every path that names no file. */
function site(folder: string): RequestHandler {
  // Files in here carry their content's hash in their names.
  const assets = join(folder, 'assets', sep);
  const serve = staticFiles(folder, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      redirect: false,
      setHeaders: (response, file) =>
        response.setHeader(
          'Cache-Control',
          file.startsWith(assets)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        ),
    },
  });
  return (request, response, next) => {
    if (!extname(request.path) && !request.path.startsWith('/.')) {
      request.url = '/index.html';
    }
    // Whatever keeps a file from being sent, such as a range beyond its end, reads as "not found".
    serve(request, response, () => {
      response.removeHeader('Content-Encoding');
      next('router');
    });
  };
}

export function pages(store: Store, written: WrittenPage[]): Router {
  const router = Router()
    .use(
      securityHeaders(
        store.settings,
        written.map(page => page.style),
      ),
    )
    .use('/.well-known', appLinks(store.settings))
    .use('/staff', site(paths.console))
    // A chat that runs in a browser shows these pictures inside its own page.
    .use('/previews', crossOriginResourcePolicy({policy: 'cross-origin'}));
  for (const page of written) {
    router.get(page.path, serveWritten(page, store));
  }
  return router.use(site(paths.app));
}
