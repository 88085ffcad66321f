import type { Geometry, Position } from 'geojson';
import { type LatLngBounds, latLngBounds } from 'leaflet';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { nearLongitude } from '../longitudes';
import type { MapColors } from '../messages';

export interface Shapes {
  world: Topology<{ countries: GeometryCollection }>;
  lakes: Geometry[];
  rivers: Geometry[];
}

/** One island or mainland, lake, river or stretch of border. */
export interface Outline {
  geometry: Geometry;
  color: keyof MapColors;
  bounds: LatLngBounds;
}

/** A ring that crosses 180° would be drawn the long way round, as a band across the world. */
function unwrapped(ring: Position[]): Position[] {
  if (ring.every(([lng = 0]) => Math.abs(lng) < 170)) return ring;
  const first = ring[0]?.[0] ?? 0;
  let last = first;
  const points = ring.map(([lng = 0, lat = 0]) => {
    last = nearLongitude(lng, last);
    return [last, lat];
  });
  const circlesThePole = Math.abs(last - first) > 180;
  return circlesThePole ? [...points, [last, -90], [first, -90]] : points;
}

function polygonsOf(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

function linesOf(geometry: Geometry): Position[][] {
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiLineString' ? geometry.coordinates : polygonsOf(geometry).flat();
}

function boundsOf(geometry: Geometry): LatLngBounds {
  let [south, west, north, east] = [90, 180, -90, -180];
  for (const line of linesOf(geometry)) {
    for (const [lng = 0, lat = 0] of line) {
      south = Math.min(south, lat);
      north = Math.max(north, lat);
      west = Math.min(west, lng);
      east = Math.max(east, lng);
    }
  }
  // What runs past 180° shows at both ends of the world.
  if (west < -180 || east > 180) [west, east] = [-180, 180];
  return latLngBounds([south, west], [north, east]);
}

function inColor(color: keyof MapColors, geometries: Geometry[]): Outline[] {
  return geometries.map((geometry) => ({ geometry, color, bounds: boundsOf(geometry) }));
}

/** In the order they are drawn. */
export function outlinesOf({ world, lakes, rivers }: Shapes): Outline[] {
  const { countries } = world.objects;
  const land = feature(world, countries)
    .features.flatMap(({ geometry }) => polygonsOf(geometry))
    .map((rings): Geometry => ({ type: 'Polygon', coordinates: rings.map(unwrapped) }));
  const borders = mesh(world, countries, (a, b) => a !== b).coordinates.map(
    (coordinates): Geometry => ({ type: 'LineString', coordinates }),
  );
  return [
    ...inColor('land', land),
    ...inColor('water', [...lakes, ...rivers]),
    ...inColor('border', borders),
  ];
}
