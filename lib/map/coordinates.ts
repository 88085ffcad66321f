import { type Position, positionSchema } from '@/shared/records/kinds/places';

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;

/** In a maps link the pin comes first, since `@` is only where the view was centred. */
const IN_LINK = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`[?&](?:q|query|ll|coordinate)=${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`, 'i'),
  new RegExp(`(?:@|geo:)${DECIMAL},${DECIMAL}`),
];

function pairOf(number: string, between: string): RegExp {
  const angle = `([+-]?${number}(?: ?°(?: ?${number} ?'(?: ?${number} ?")?)?)?(?: ?[NSEW])?)`;
  return new RegExp(`^${angle}${between}${angle}$`);
}

/** Where commas mark the decimals, something more than a comma must part the two numbers. */
const TYPED = [
  pairOf(String.raw`\d{1,3}(?:\.\d+)?`, '(?: ?[,;] ?| )'),
  pairOf(String.raw`\d{1,3}(?:,\d+)?`, '(?: ?; ?|,? )'),
];

function plainText(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s()]+/g, ' ')
    .trim();
}

function degreesIn(angle: string): number {
  const parts = angle.replace(/,/g, '.').match(/[\d.]+/g) ?? [];
  const size = [...parts].reduce((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  return /[-SW]/.test(angle) ? -size : size;
}

/** Reads pasted coordinates, in degrees or with minutes and seconds, or a maps link that holds them. */
export function readCoordinates(typed: string): Position | null {
  const text = plainText(typed);
  const couldBeOneNumber = /^-?\d+,\d+$/.test(text);
  if (couldBeOneNumber) return null;
  const matches = [
    ...IN_LINK.map((form) => form.exec(typed)),
    ...TYPED.map((form) => form.exec(text)),
  ];
  const [, first, second] = matches.find(Boolean) ?? [];
  if (!first || !second) return null;
  const [lat, lng] = /[EW]/.test(first) ? [second, first] : [first, second];
  if (/[EW]/.test(lat) || /[NS]/.test(lng)) return null;
  return positionSchema.safeParse({ lat: degreesIn(lat), lng: degreesIn(lng) }).data ?? null;
}

/** To about a metre. */
export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
