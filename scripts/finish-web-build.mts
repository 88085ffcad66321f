import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

import { generateSW } from 'workbox-build';

const WEB_BUILD = 'dist/web';
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

// Lets the page itself open with no signal, as the phone app does.
await generateSW({
  globDirectory: WEB_BUILD,
  globPatterns: ['index.html', '_expo/**/*.js', 'assets/**/{Inter_,Ionicons,mark}*'],
  // The map's data is fetched, and then kept, only once the map is opened.
  globIgnores: ['**/{page,towns}-*.js'],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/(api|hub|\.well-known)\b/],
  runtimeCaching: [
    {
      urlPattern: /\/(_expo|assets)\//,
      handler: 'CacheFirst',
      options: { cacheName: 'on-demand', expiration: { maxEntries: 10 } },
    },
  ],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: path.join(WEB_BUILD, 'service-worker.js'),
});

const compressible = (await readdir(WEB_BUILD, { recursive: true })).filter((name) =>
  /\.(js|html|ttf)$/.test(name),
);
await Promise.all(
  compressible.flatMap((name) =>
    Object.entries(COMPRESSORS).map(async ([extension, compress]) => {
      const file = path.join(WEB_BUILD, name);
      await writeFile(`${file}.${extension}`, await compress(await readFile(file)));
    }),
  ),
);
