import type { Geometry, Position } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { nearLongitude } from '@/lib/map/longitudes';
import { type Outline, packOutline, type Shape } from '@/lib/map/outlines';

type Atlas<Layer extends string> = Topology<Record<Layer, GeometryCollection>>;

/** A ring that crosses 180° would be drawn the long way round, as a band across the world. */
function unwrapped(ring: Position[]): Position[] {
  const first = ring[0]?.[0] ?? 0;
  let last = first;
  const points = ring.map(([lng = 0, lat = 0]) => {
    last = nearLongitude(lng, last);
    return [last, lat];
  });
  const circlesThePole = Math.abs(last - first) > 180;
  return circlesThePole ? [...points, [last, -90], [first, -90]] : points;
}

function shapesOf(geometry: Geometry | null): Shape[] {
  switch (geometry?.type) {
    case 'Polygon':
      return [{ type: 'Polygon', coordinates: geometry.coordinates.map(unwrapped) }];
    case 'MultiPolygon':
      return geometry.coordinates.flatMap((coordinates) =>
        shapesOf({ type: 'Polygon', coordinates }),
      );
    case 'LineString':
      return [{ type: 'MultiLineString', coordinates: [geometry.coordinates] }];
    case 'MultiLineString':
      return geometry.coordinates.flatMap((coordinates) =>
        shapesOf({ type: 'LineString', coordinates }),
      );
    default:
      return [];
  }
}

function layer<Layer extends string>(atlas: Atlas<Layer>, name: Layer): Shape[] {
  return feature(atlas, atlas.objects[name]).features.flatMap(({ geometry }) => shapesOf(geometry));
}

/** Everything on the basemap, in the order it is drawn. */
export function outlinesOf(
  world: Atlas<'countries'>,
  waters: Atlas<'lakes' | 'rivers'>,
): Outline[] {
  const water = [...layer(waters, 'lakes'), ...layer(waters, 'rivers')];
  const borders = shapesOf(mesh(world, world.objects.countries, (a, b) => a !== b));
  return [
    ...layer(world, 'countries').map((shape) => packOutline(shape, 'land')),
    ...water.map((shape) => packOutline(shape, 'water')),
    ...borders.map((shape) => packOutline(shape, 'border')),
  ];
}
