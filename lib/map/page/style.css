@import 'leaflet/dist/leaflet.css';

#map {
  position: fixed;
  inset: 0;
  background: var(--water);
  font:
    600 12px/16px system-ui,
    sans-serif;
  user-select: none;
  -webkit-touch-callout: none;
}

.leaflet-marker-icon.target {
  display: grid;
  place-items: center;
}

.pin,
.me {
  border: 2px solid var(--paper);
  border-radius: 50%;
  box-shadow: 0 1px 4px rgb(0 0 0 / 35%);
}

.pin {
  position: relative;
  display: flex;
  padding: 6px;
}

.pin.selected {
  padding: 10px;
}

/* On a route the app draws numbered pins, and only the names come from here. */
.route .pin {
  visibility: hidden;
}

.pin svg {
  width: 16px;
  height: 16px;
  fill: none;
  stroke: var(--paper);
  stroke-width: 2.25;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.name {
  position: absolute;
  top: calc(100% + 12px);
  left: 50%;
  max-width: 140px;
  padding: 0 3px;
  overflow: hidden;
  transform: translate(-50%, -50%);
  color: var(--text);
  text-overflow: ellipsis;
  text-shadow:
    0 0 2px var(--land),
    0 0 2px var(--land),
    0 0 3px var(--land);
  white-space: nowrap;
  visibility: visible;
}

.town {
  color: var(--muted);
  font-weight: 400;
}

.me {
  width: 14px;
  height: 14px;
  transform: translate(-50%, -50%);
  background: var(--me);
}

#map .leaflet-control-scale-line {
  margin: 2px 7px;
  border-color: var(--muted);
  border-width: 1px;
  background: var(--paper);
  color: var(--muted);
  font-size: 11px;
  text-shadow: none;
}
