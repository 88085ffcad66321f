import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';

import { errorResponder, notFound } from './middleware/errors';
import { securityHeaders } from './middleware/security-headers';
import { apiRouter } from './routes';
import { appLinksRouter } from './routes/app-links';
import { hubNegotiateRouter } from './routes/hub-negotiate';
import { webRouter } from './routes/web';
import type { Services } from './services';

export interface AppOptions {
  /** The folder of the web build, if this process serves it. */
  webDirectory?: string;
  /** Runs ahead of every route, for an entry point that has routes of its own. */
  front?: (services: Services) => RequestHandler;
}

// Small replies gain nothing from it, and a first download shrinks to a fraction.
const COMPRESS_FROM_BYTES = 16 * 1024;

export function createApp(services: Services, { webDirectory, front }: AppOptions): Express {
  const app = express();
  app.set('trust proxy', services.settings.TRUST_PROXY_HOPS);
  app.disable('etag');
  app.disable('x-powered-by');
  if (front) app.use(front(services));
  app.use(securityHeaders(services.settings));
  app.use('/api', compression({ threshold: COMPRESS_FROM_BYTES }), apiRouter(services));
  app.use(hubNegotiateRouter(services));
  app.use('/.well-known', appLinksRouter(services.settings));
  if (webDirectory) app.use(webRouter(webDirectory));
  app.use(notFound, errorResponder(services.logger));
  return app;
}
