import type { Point } from './messages';

interface RoutePin extends Point {
  numbers: number[];
  label: string;
  width: number;
}

export const PIN_HEIGHT = 32;

const LETTER_WIDTH = 7;
const MOST_NUMBERS = 2;
// Two pins may overlap by this much, and both numbers can still be read.
const RIM = 8;
const BEYOND_ANY_MAP = 1000;

function pinAt({ x, y }: Point, numbers: number[]): RoutePin {
  const label =
    numbers.slice(0, MOST_NUMBERS).join(', ') + (numbers.length > MOST_NUMBERS ? '…' : '');
  const width = Math.max(PIN_HEIGHT, label.length * LETTER_WIDTH + 2 * RIM);
  return { x, y, numbers, label, width };
}

function hides(a: RoutePin, b: RoutePin): boolean {
  const straightParts = (a.width + b.width) / 2 - PIN_HEIGHT;
  const across = Math.max(0, Math.abs(a.x - b.x) - straightParts);
  return Math.hypot(across, a.y - b.y) < PIN_HEIGHT - RIM;
}

/** A pin that takes another in grows wider, and so may go on to hide a third. */
function withPin(pins: RoutePin[], pin: RoutePin): RoutePin[] {
  const hidden = pins.find((other) => hides(pin, other));
  if (!hidden) return [...pins, pin];
  const numbers = [...hidden.numbers, ...pin.numbers].sort((a, b) => a - b);
  const others = pins.filter((other) => other !== hidden);
  return withPin(others, pinAt(hidden, numbers));
}

/** Stops that would hide each other, such as a hotel at both ends of a day, share one pin. */
export function routePins(stops: Point[]): RoutePin[] {
  return stops
    .map((stop, index) => pinAt(stop, [index + 1]))
    .filter(({ x, y }) => Math.min(x, y) > -PIN_HEIGHT && Math.max(x, y) < BEYOND_ANY_MAP)
    .reduce(withPin, []);
}
