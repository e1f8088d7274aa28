import { Router } from 'express';
import type { Backend } from '../services/backend';

/** The files by which iOS and Android verify that personal links may open the app. */
export function appLinkRoutes({ settings }: Backend): Router {
  const { iosAppId, androidAppId, androidCertFingerprints } = settings;
  const router = Router();
  if (iosAppId) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: [{ appIDs: [iosAppId], components: [{ '/': '/link' }] }] } });
    });
  }
  if (androidAppId && androidCertFingerprints) {
    const target = {
      namespace: 'android_app',
      package_name: androidAppId,
      sha256_cert_fingerprints: androidCertFingerprints,
    };
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  return router;
}
