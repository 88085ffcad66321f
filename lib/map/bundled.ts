import policy from '@/shared/map-policy.generated.json';

import { type Town, unpackTowns } from './towns';

export async function loadTowns(): Promise<Town[]> {
  return unpackTowns((await import('./towns.generated.json')).default);
}

/** The whole map as one page. Its policy lets it request nothing, so no position can leave it. */
export async function loadMapPage(): Promise<string> {
  const [{ default: page }, { default: towns }] = await Promise.all([
    import('./page.generated.json'),
    import('./towns.generated.json'),
  ]);
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; script-src ${policy.scriptSource}">
<style>${page.style}</style>
<div id="map"></div>
<script type="application/json" id="shapes">${page.shapes}</script>
<script type="application/json" id="towns">${JSON.stringify(towns)}</script>
<script>${page.script}</script>`;
}
