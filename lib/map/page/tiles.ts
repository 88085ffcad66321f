import TileIndex from 'geojson-vt';
import { type Coords, CRS, GridLayer, latLngBounds, point } from 'leaflet';

import type { MapColors } from '../messages';
import { type Outline, unpackOutline } from '../outlines';

const TILE_SIZE = 256;
const TILE_UNITS = 4096;
const GRID_FROM_ZOOM = 11;

export const MAX_ZOOM = 17;

const INDEX_OPTIONS = { maxZoom: MAX_ZOOM, indexMaxZoom: 0, extent: TILE_UNITS, tolerance: 6 };

/** Tiles cut from the bundled shapes as they come into view. */
export class Basemap extends GridLayer {
  constructor(
    private readonly outlines: (Outline & { index?: TileIndex })[],
    private colors: MapColors,
  ) {
    super({ updateWhenIdle: false });
  }

  recolor(colors: MapColors): void {
    if (colors.land === this.colors.land) return;
    this.colors = colors;
    this.redraw();
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE * Math.min(Math.ceil(devicePixelRatio), 2);
    const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
    pen.scale(canvas.width / TILE_UNITS, canvas.height / TILE_UNITS);
    pen.lineWidth = TILE_UNITS / TILE_SIZE;
    pen.lineJoin = 'round';

    this.drawOutlines(pen, tile);

    // Close up there are no streets, so a faint grid shows that the map is moving.
    if (tile.z >= GRID_FROM_ZOOM) {
      pen.globalAlpha = 0.25;
      pen.fillStyle = this.colors.border;
      for (let offset = 0; offset < TILE_UNITS; offset += TILE_UNITS / 4) {
        pen.fillRect(offset, 0, pen.lineWidth, TILE_UNITS);
        pen.fillRect(0, offset, TILE_UNITS, pen.lineWidth);
      }
    }
    return canvas;
  }

  private drawOutlines(pen: CanvasRenderingContext2D, { x, y, z }: Coords): void {
    const corners = [point(x, y), point(x + 1, y + 1)];
    const area = latLngBounds(
      corners.map((corner) => CRS.EPSG3857.pointToLatLng(corner.multiplyBy(TILE_SIZE), z)),
    );
    for (const outline of this.outlines.filter(({ bounds }) => area.intersects(bounds))) {
      // Indexing the whole world up front would be most of the time that the map takes to open.
      outline.index ??= new TileIndex(unpackOutline(outline), INDEX_OPTIONS);
      pen.fillStyle = pen.strokeStyle = this.colors[outline.color];
      for (const shape of outline.index.getTile(z, x, y)?.features ?? []) {
        if (shape.type === 1) continue;
        pen.beginPath();
        for (const ring of shape.geometry)
          ring.forEach((at, index) => (index ? pen.lineTo(...at) : pen.moveTo(...at)));
        const isArea = shape.type === 3;
        if (isArea) pen.fill('evenodd');
        else pen.stroke();
      }
    }
  }
}
