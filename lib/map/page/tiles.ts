import type { Feature, Geometry, Position } from 'geojson';
import TileIndex from 'geojson-vt';
import { type Coords, GridLayer } from 'leaflet';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { nearLongitude } from '../longitudes';
import type { MapColors } from '../messages';

export interface Shapes {
  world: Topology<{ countries: GeometryCollection }>;
  lakes: Geometry[];
  rivers: Geometry[];
}

const TILE_SIZE = 256;
const TILE_UNITS = 4096;
const GRID_FROM_ZOOM = 11;

export const MAX_ZOOM = 17;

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

function polygonsOf(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
}

function inColor(color: keyof MapColors, geometries: Geometry[]): Feature[] {
  return geometries.map((geometry) => ({ type: 'Feature', geometry, properties: { color } }));
}

function indexOf({ world, lakes, rivers }: Shapes): TileIndex {
  const { countries } = world.objects;
  const land = feature(world, countries)
    .features.flatMap(({ geometry }) => polygonsOf(geometry))
    .map((rings): Geometry => ({ type: 'Polygon', coordinates: rings.map(unwrapped) }));
  const features = [
    ...inColor('land', land),
    ...inColor('water', [...lakes, ...rivers]),
    ...inColor('border', [mesh(world, countries, (a, b) => a !== b)]),
  ];
  return new TileIndex(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: TILE_UNITS, tolerance: 6 },
  );
}

/** Tiles cut from the bundled shapes as they come into view. */
export class Basemap extends GridLayer {
  private readonly index: TileIndex;

  constructor(
    shapes: Shapes,
    private colors: MapColors,
  ) {
    super({ updateWhenIdle: false });
    this.index = indexOf(shapes);
  }

  recolor(colors: MapColors): void {
    if (colors.land === this.colors.land) return;
    this.colors = colors;
    this.redraw();
  }

  protected override createTile({ x, y, z }: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * Math.min(Math.ceil(devicePixelRatio), 2);
    const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
    pen.scale(canvas.width / TILE_UNITS, canvas.height / TILE_UNITS);
    pen.lineWidth = TILE_UNITS / TILE_SIZE;
    pen.lineJoin = 'round';

    for (const shape of this.index.getTile(z, x, y)?.features ?? []) {
      if (shape.type === 1) continue;
      pen.fillStyle = pen.strokeStyle = this.colors[shape.tags?.color as keyof MapColors];
      pen.beginPath();
      for (const ring of shape.geometry)
        ring.forEach((point, index) => (index ? pen.lineTo(...point) : pen.moveTo(...point)));
      const isArea = shape.type === 3;
      if (isArea) pen.fill('evenodd');
      else pen.stroke();
    }

    // Close up there are no streets, so a faint grid shows that the map is moving.
    if (z >= GRID_FROM_ZOOM) {
      pen.globalAlpha = 0.25;
      pen.fillStyle = this.colors.border;
      for (let offset = 0; offset < TILE_UNITS; offset += TILE_UNITS / 4) {
        pen.fillRect(offset, 0, pen.lineWidth, TILE_UNITS);
        pen.fillRect(0, offset, TILE_UNITS, pen.lineWidth);
      }
    }
    return canvas;
  }
}
