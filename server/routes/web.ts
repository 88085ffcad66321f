import path from 'node:path';

import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';

import { notFound } from '../middleware/errors';

/** Files under these paths have their content's hash in their name. */
const HASHED_PATHS = ['/_expo', '/assets'];

/** Serves the web build. Any other address is one of the app's own screens. */
export function webRouter(directory: string): Router {
  const root = path.resolve(directory);
  const compressed = { enableBrotli: true, orderPreference: ['br'], index: false };
  const router = Router();
  for (const hashedPath of HASHED_PATHS) {
    const serveStatic = { immutable: true, maxAge: '1y' };
    router.use(
      hashedPath,
      expressStaticGzip(path.join(root, hashedPath), { ...compressed, serveStatic }),
      notFound,
    );
  }
  return router
    .use(expressStaticGzip(root, compressed))
    .get('/{*screen}', (_request, response) => response.sendFile('index.html', { root }));
}
