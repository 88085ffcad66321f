import type { Position } from '@/shared/records/kinds/places';
import { fold } from '@/shared/search';

export interface Town extends Position {
  name: string;
  /** Its country, and its state where that is commonly said. */
  region: string;
  /** The name as `searchKey` writes it. */
  key: string;
}

/** Towns as one text, which bundles and loads far quicker than as many objects. */
export interface TownTable {
  regions: string[];
  rows: string;
}

const MOST_RESULTS = 20;

/** A text's words, without case, accents, digits or punctuation. */
function searchKey(text: string): string {
  return fold(text)
    .replace(/[\s\d,.'’‘()/-]+/g, ' ')
    .trim();
}

export function packTowns(towns: Omit<Town, 'key'>[]): TownTable {
  const regions = [...new Set(towns.map(({ region }) => region))];
  const rows = towns.map(({ name, region, lat, lng }) => {
    const key = searchKey(name);
    const cells = [name, regions.indexOf(region), lat.toFixed(3), lng.toFixed(3)];
    return (key === name.toLowerCase() ? cells : [...cells, key]).join('|');
  });
  return { regions, rows: rows.join('\n') };
}

export function unpackTowns({ regions, rows }: TownTable): Town[] {
  return rows.split('\n').map((row) => {
    const [name = '', region, lat, lng, key = name.toLowerCase()] = row.split('|');
    return { name, key, region: regions[Number(region)] ?? '', lat: Number(lat), lng: Number(lng) };
  });
}

/** Finds towns by the start of a name, or within an address. Equal matches keep their order. */
export function searchTowns(towns: readonly Town[], query: string): Town[] {
  const typed = searchKey(query);
  if (typed.length < 2) return [];
  const [wordStart, wholeWords] = [` ${typed}`, ` ${typed} `];
  const [exact, begun, mentioned]: [Town[], Town[], Town[]] = [[], [], []];

  for (const town of towns) {
    const { key, region } = town;
    if (key === typed) exact.push(town);
    else if (key.startsWith(typed) || key.includes(wordStart)) begun.push(town);
    else if (typed.includes(key) && wholeWords.includes(` ${key} `)) {
      const rest = wholeWords.split(` ${key} `).at(-1)?.trim();
      const namesRegion = rest && ` ${searchKey(region)}`.includes(` ${rest}`);
      (namesRegion ? exact : mentioned).push(town);
    }
  }
  return [...exact, ...begun, ...mentioned].slice(0, MOST_RESULTS);
}
