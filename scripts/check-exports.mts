import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const PLATFORMS = ['ios', 'android', 'web'];
const NEVER_SHIPPED = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$|@notifee/;

const [exportDirectory = ''] = process.argv.slice(2);

async function sourcesOf(platform: string): Promise<string[]> {
  const folder = path.join(exportDirectory, '_expo/static/js', platform);
  const maps = (await readdir(folder)).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(path.join(folder, name), 'utf8')));
  return texts.flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources);
}

for (const platform of PLATFORMS) {
  const sources = await sourcesOf(platform);
  if (!sources.includes('/lib/real-services.ts'))
    throw new Error(`The ${platform} export does not list the app's own files.`);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`The ${platform} export holds ${strays.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none of them a stand-in or a test`);
}
