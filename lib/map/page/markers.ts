import {
  bounds,
  type Bounds,
  divIcon,
  DomUtil,
  type LatLng,
  latLng,
  type Map as LeafletMap,
  marker,
  type Marker,
  type Point,
} from 'leaflet';

import type { PlaceCategory, Position } from '@/shared/records/kinds/places';

import { nearLongitude } from '../longitudes';
import type { Pin, Scene } from '../messages';
import type { Town } from '../towns';

/** Line drawings on a grid of 24. */
const GLYPHS: Record<PlaceCategory, string> = {
  home: 'M3 12l9-8 9 8M6 10v10h12V10M12 20v-5',
  food: 'M5 4v5a3 3 0 006 0V4M8 4v16M19 20V4c-3 1-4 5-4 10h4',
  meeting: 'M9 5a3 3 0 100 6 3 3 0 000-6M3 19c1-6 11-6 12 0M16 5a3 3 0 010 6M18 15q3 1 3 4',
  lodging: 'M3 6v13M3 16h18M21 19v-6q0-3-3-3h-7v6M7 12v.1',
  other: 'M6 21V4h13l-3 5 3 5H6',
};

const PIN_RADIUS = 16;
const LONGEST_NAME = 140;
const MOST_TOWNS = 14;

/** Roughly where a name lies when it is centred on a point, with some air around it. */
function nameBox(name: string, { x, y }: Point, air: number): Bounds {
  const half = Math.min(name.length * 7, LONGEST_NAME) / 2 + air;
  return bounds([x - half, y - 7 - air], [x + half, y + 7 + air]);
}

function element(className: string, text = ''): HTMLElement {
  return Object.assign(DomUtil.create('div', className), { textContent: text });
}

function decoration(at: LatLng, html: HTMLElement): Marker {
  const icon = divIcon({ html, className: '', iconSize: [0, 0] });
  return marker(at, { icon, interactive: false, keyboard: false, pane: 'shadowPane' });
}

function pinMarker(at: LatLng, pin: Pin, isNamed: boolean): Marker {
  const html = element(pin.selected ? 'pin selected' : 'pin');
  html.style.backgroundColor = pin.color;
  html.innerHTML = `<svg viewBox="0 0 24 24"><path d="${GLYPHS[pin.category]}"/></svg>`;
  if (isNamed) html.append(element('name', pin.name));
  const icon = divIcon({ html, className: 'target', iconSize: [44, 44] });
  return marker(at, { icon, title: pin.name, zIndexOffset: pin.selected ? 1000 : 0 });
}

/** Keeps a marker for just what can be seen, so thousands of places cost no more than a few. */
export class Markers {
  private shown = new Map<string, Marker>();
  private previous = new Map<string, Marker>();
  private taken: Bounds[] = [];

  constructor(
    private readonly map: LeafletMap,
    /** Largest first. */
    private readonly towns: Town[],
    private readonly onPress: (id: string) => void,
  ) {}

  draw({ pins, me }: Scene): void {
    [this.previous, this.shown, this.taken] = [this.shown, new Map(), []];
    for (const [, at] of this.inView(me ? [me] : [], 1))
      this.show(['me', at], () => decoration(at, element('me')));
    this.drawPins(pins);
    this.drawTowns();
    for (const [key, old] of this.previous) if (!this.shown.has(key)) old.remove();
  }

  private drawPins(pins: Pin[]): void {
    const selectedFirst = [...pins].sort((a, b) => Number(b.selected) - Number(a.selected));
    // Of pins that would all but hide each other, one stands for the rest.
    const spots = new Map<string, { pin: Pin; at: LatLng; point: Point }>();
    for (const [pin, at] of this.inView(selectedFirst, 0.3)) {
      const point = this.map.project(at);
      const cell = point.divideBy(PIN_RADIUS).floor().toString();
      if (spots.has(cell)) continue;
      spots.set(cell, { pin, at, point });
      this.taken.push(
        bounds(point.subtract([PIN_RADIUS, PIN_RADIUS]), point.add([PIN_RADIUS, PIN_RADIUS])),
      );
    }
    for (const { pin, at, point } of spots.values()) {
      const hasRoom = this.claim(nameBox(pin.name, point.add([0, PIN_RADIUS + 10]), 0));
      const isNamed = hasRoom || pin.selected;
      this.show([pin, at, isNamed], () =>
        pinMarker(at, pin, isNamed)
          .on('click', () => this.onPress(pin.id))
          .on('keypress', ({ originalEvent }) => {
            if (originalEvent.key === 'Enter') this.onPress(pin.id);
          }),
      );
    }
  }

  private drawTowns(): void {
    let [tried, drawn] = [0, 0];
    for (const [{ name }, at] of this.inView(this.towns, 0)) {
      // Past the first few hundred, only hamlets in the wilderness would still find room.
      if (drawn === MOST_TOWNS || ++tried > 300) return;
      if (!this.claim(nameBox(name, this.map.project(at), 8))) continue;
      this.show([name, at], () => decoration(at, element('name town', name)));
      drawn++;
    }
  }

  /** Those within the view and a margin around it, placed on the copy of the world that shows. */
  private *inView<Item extends Position>(items: Item[], margin: number): Generator<[Item, LatLng]> {
    const view = this.map.getBounds().pad(margin);
    const middle = view.getCenter().lng;
    for (const item of items) {
      if (item.lat < view.getSouth() || item.lat > view.getNorth()) continue;
      const at = latLng(item.lat, nearLongitude(item.lng, middle));
      if (view.contains(at)) yield [item, at];
    }
  }

  private claim(box: Bounds): boolean {
    const isFree = !this.taken.some((other) => other.overlaps(box));
    if (isFree) this.taken.push(box);
    return isFree;
  }

  private show(identity: unknown[], make: () => Marker): void {
    const key = JSON.stringify(identity);
    this.shown.set(key, this.previous.get(key) ?? make().addTo(this.map));
  }
}
