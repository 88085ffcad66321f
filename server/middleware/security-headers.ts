import type { RequestHandler } from 'express';
import helmet from 'helmet';

import mapPolicy from '@/shared/map-policy.generated.json';

import type { Settings } from '../settings';

export function securityHeaders({ PUBLIC_URL, GOOGLE_WEB_CLIENT_ID }: Settings): RequestHandler {
  const isHttps = PUBLIC_URL.startsWith('https:');
  return helmet({
    strictTransportSecurity: isHttps,
    // Google's sign-in window hands its result to the page that opened it.
    crossOriginOpenerPolicy: !GOOGLE_WEB_CLIENT_ID,
    contentSecurityPolicy: {
      directives: {
        // The map's frame inherits this policy, and its one inline script is known by its hash.
        scriptSrc: ["'self'", mapPolicy.scriptSource],
        // Files are fetched with the bearer token, then shown from memory.
        imgSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', PUBLIC_URL.replace(/^http/, 'ws')],
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
}
