import {linkRoots} from '@steka/core';
import {Router} from 'express';
import type {Settings} from '../settings.ts';

/** The files by which iOS and Android agree to open this server's links in the app. */
export function appLinks({
  IOS_APP_ID,
  ANDROID_PACKAGE,
  ANDROID_CERT_SHA256,
}: Settings): Router {
  const router = Router();
  if (IOS_APP_ID) {
    const components = Object.values(linkRoots).map(root => ({
      '/': `/${root}/*`,
    }));
    router.get('/apple-app-site-association', (_, response) => {
      response.json({
        applinks: {details: [{appIDs: [IOS_APP_ID], components}]},
      });
    });
  }
  if (ANDROID_PACKAGE) {
    router.get('/assetlinks.json', (_, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERT_SHA256,
          },
        },
      ]);
    });
  }
  return router;
}
