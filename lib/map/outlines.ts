import type { MultiLineString, Polygon } from 'geojson';

import type { MapColors } from './messages';

export type Shape = Polygon | MultiLineString;
type Corner = [lat: number, lng: number];

/** One island or mainland, lake, river or stretch of border. */
export interface Outline {
  type: Shape['type'];
  color: keyof MapColors;
  bounds: [southWest: Corner, northEast: Corner];
  /** Each ring or line as its steps east and north, kept as text until it comes into view. */
  lines: string[];
}

const STEPS_PER_DEGREE = 500;

function boundsOf({ coordinates }: Shape): Outline['bounds'] {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const [lng = 0, lat = 0] of coordinates.flat()) {
    [south, north] = [Math.min(south, lat), Math.max(north, lat)];
    [west, east] = [Math.min(west, lng), Math.max(east, lng)];
  }
  // What runs past 180° shows at both ends of the world.
  if (west < -180 || east > 180) [west, east] = [-180, 180];
  return [
    [Math.floor(south), Math.floor(west)],
    [Math.ceil(north), Math.ceil(east)],
  ];
}

export function packOutline(shape: Shape, color: Outline['color']): Outline {
  const lines = shape.coordinates.map((line) =>
    line
      .flat()
      .map((degrees) => Math.round(degrees * STEPS_PER_DEGREE))
      .map((steps, index, all) => steps - (all[index - 2] ?? 0))
      .join(),
  );
  return { type: shape.type, color, bounds: boundsOf(shape), lines };
}

export function unpackOutline({ type, lines }: Outline): Shape {
  const coordinates = lines.map((line) => {
    const steps = line.split(',');
    let [east, north] = [0, 0];
    return Array.from({ length: steps.length / 2 }, (_, index) => {
      east += Number(steps[index * 2]);
      north += Number(steps[index * 2 + 1]);
      return [east / STEPS_PER_DEGREE, north / STEPS_PER_DEGREE];
    });
  });
  return { type, coordinates };
}
