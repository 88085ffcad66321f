import type { PlaceCategory, Position } from '@/shared/records/kinds/places';

export interface Pin extends Position {
  id: string;
  name: string;
  category: PlaceCategory;
  color: string;
  selected: boolean;
}

export type MapColors = Record<
  'land' | 'water' | 'border' | 'text' | 'muted' | 'paper' | 'me',
  string
>;

export interface Scene {
  pins: Pin[];
  /** The app draws the line, from the `points` that the page reports for these. */
  route: Position[];
  me: Position | null;
  colors: MapColors;
}

/** What the map keeps in view until the user moves it. `aroundMe` is every pin, centred on me. */
export interface Focus {
  on: 'pins' | 'selected' | 'me' | 'aroundMe';
}

/** From the app to the map page. */
export type Command =
  { type: 'scene'; scene: Scene } | { type: 'focus'; focus: Focus } | { type: 'zoom'; by: number };

/** Pixels from the map's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** From the map page to the app. */
export type Report =
  | { type: 'ready' }
  | { type: 'pin'; id: string }
  | { type: 'hold'; position: Position }
  | { type: 'route'; points: Point[] };
