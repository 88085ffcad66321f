import { Router } from 'express';

import { notFound } from '../middleware/errors';
import type { Settings } from '../settings';

/** The files by which iOS and Android let sign-in and invite links open the app. */
export function appLinksRouter({
  APP_ID,
  APPLE_TEAM_ID,
  ANDROID_CERT_FINGERPRINTS,
}: Settings): Router {
  const router = Router();
  if (APPLE_TEAM_ID) {
    router.get('/apple-app-site-association', (_request, response) => {
      const components = [{ '/': '/sign-in' }, { '/': '/join/*' }];
      response.json({
        applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
      });
    });
  }
  if (ANDROID_CERT_FINGERPRINTS.length > 0) {
    router.get('/assetlinks.json', (_request, response) => {
      const target = {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      };
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  return router.use(notFound);
}
