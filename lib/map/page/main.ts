// The script of the map page, which runs in a WebView or an iframe. scripts/build-map.mts bundles it.
import { control, latLngBounds, map as createMap } from 'leaflet';

import { nearLongitude, unbroken } from '../longitudes';
import type { Command, Focus, Report, Scene } from '../messages';
import { unpackTowns } from '../towns';
import { frameScene } from './framing';
import { onHold } from './hold';
import { Markers } from './markers';
import { Basemap, MAX_ZOOM } from './tiles';

declare const ReactNativeWebView: { postMessage(text: string): void };

const inIframe = window.parent !== window;

function report(message: Report): void {
  const text = JSON.stringify(message);
  if (inIframe) window.parent.postMessage(text, '*');
  else ReactNativeWebView.postMessage(text);
}

function embedded<Data>(id: string): Data {
  return JSON.parse(document.getElementById(id)?.textContent ?? '') as Data;
}

const map = createMap('map', {
  center: [30, 0],
  zoom: 1,
  maxZoom: MAX_ZOOM,
  minZoom: 0,
  // An animated zoom reports no positions on its way, so the app's line would leave its pins.
  zoomAnimation: false,
  fadeAnimation: false,
  zoomControl: false,
  attributionControl: false,
  trackResize: false,
});
control.scale({ imperial: false, position: 'topleft' }).addTo(map);

const markers = new Markers(map, unpackTowns(embedded('towns')), (id) =>
  report({ type: 'pin', id }),
);
let basemap: Basemap | undefined;
let scene: Scene | undefined;
/** Kept until the user moves the map, since a hidden or resized map has to be framed again. */
let focus: Focus | undefined;

function reportRoute(): void {
  if (!scene?.route.length) return;
  const route = unbroken(scene.route);
  const middle = latLngBounds(route).getCenter().lng;
  const shift = nearLongitude(middle, map.getCenter().lng) - middle;
  const points = route.map(({ lat, lng }) => map.latLngToContainerPoint([lat, lng + shift]));
  report({ type: 'route', points });
}

function show(next: Scene): void {
  scene = next;
  for (const [name, color] of Object.entries(next.colors))
    document.body.style.setProperty(`--${name}`, color);
  document.body.classList.toggle('route', next.route.length > 0);
  frame();
  basemap ??= new Basemap(embedded('shapes'), next.colors).addTo(map);
  basemap.recolor(next.colors);
  markers.draw(next);
  reportRoute();
}

function frame(): void {
  if (focus && scene && map.getSize().y > 0) frameScene(map, scene, focus);
}

function obey(command: Command): void {
  if (command.type === 'scene') return show(command.scene);
  focus = command.type === 'focus' ? command.focus : undefined;
  if (command.type === 'zoom') map.setZoom(map.getZoom() + command.by);
  else frame();
}

map.on('move', reportRoute);
map.on('moveend', () => scene && markers.draw(scene));
onHold(map.getContainer(), (press) => {
  // The app may cover the map before the press ends, which would leave a drag unfinished.
  map.dragging.disable().enable();
  report({ type: 'hold', position: map.mouseEventToLatLng(press).wrap() });
});
for (const gesture of ['pointerdown', 'wheel', 'keydown'])
  window.addEventListener(gesture, () => (focus = undefined), { capture: true });

// A frame can start with no size and get one with no resize event, which Leaflet would wait for.
new ResizeObserver(() => {
  map.invalidateSize();
  frame();
}).observe(map.getContainer());

// Android sends its messages to the document, which the window hears only while capturing.
window.addEventListener(
  'message',
  ({ data, source }) => {
    if (!inIframe || source === window.parent) obey(JSON.parse(data) as Command);
  },
  { capture: true },
);
report({ type: 'ready' });
