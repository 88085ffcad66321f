import { latLngBounds, type Map as LeafletMap, type PointTuple } from 'leaflet';

import type { Position } from '@/shared/records/kinds/places';

import { nearLongitude } from '../longitudes';
import type { Focus, Scene } from '../messages';

const NEIGHBOURHOOD_ZOOM = 15;
const REGION_ZOOM = 9;

/** Keeps pins clear of the app's buttons, and their names clear of the edge. */
const PADDING: PointTuple = [72, 48];

function positionsFor({ on }: Focus, { pins, me }: Scene): Position[] {
  const mine = me ? [me] : [];
  return {
    pins,
    me: mine,
    aroundMe: [...mine, ...pins],
    selected: pins.filter((pin) => pin.selected),
  }[on];
}

export function frameScene(map: LeafletMap, scene: Scene, focus: Focus): void {
  const positions = positionsFor(focus, scene);
  const [first] = positions;
  if (!first) return;
  const box = latLngBounds(positions.map(({ lat, lng }) => [lat, nearLongitude(lng, first.lng)]));
  if (focus.on === 'aroundMe' && scene.me) {
    const doubled = map.project(scene.me).multiplyBy(2);
    for (const corner of [box.getNorthWest(), box.getSouthEast()])
      box.extend(map.unproject(doubled.subtract(map.project(corner))));
  }

  if (box.getNorthWest().equals(box.getSouthEast(), 1e-6)) {
    // A lone spot somewhere new is shown from far enough to have towns and coasts around it.
    const isNearby = map.getBounds().pad(2).contains(first);
    map.setView(first, Math.max(REGION_ZOOM, isNearby ? map.getZoom() : 0), { animate: false });
  } else {
    map.fitBounds(box, { maxZoom: NEIGHBOURHOOD_ZOOM, padding: PADDING, animate: false });
  }
}
