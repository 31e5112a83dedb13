:host {
  position: relative;
  display: block;
  overflow: hidden;
  isolation: isolate;
  background: var(--kv-field);
}

.canvas {
  position: absolute;
  inset: 0;
  z-index: 0;
  font: inherit;
  font-size: 11px;
}

.canvas ::ng-deep canvas {
  transition: opacity 0.25s;
}

// Until its data has come, a map is all sea.
:host([aria-busy='true']) .canvas ::ng-deep canvas {
  opacity: 0;
}

.canvas ::ng-deep .maplibregl-ctrl-attrib {
  color: var(--kv-muted);
  background: var(--kv-surface);
  border-start-start-radius: 0.375rem;
}

.canvas ::ng-deep .maplibregl-ctrl-attrib a {
  color: inherit;
  text-decoration: underline;
}

.streets {
  position: absolute;
  // Over the screen's own button, where there is one.
  bottom: var(--kv-map-offer-bottom, 76px);
  left: 12px;
  max-width: calc(100% - 24px);
  color: var(--kv-action);
  background: var(--kv-surface);
  box-shadow: var(--kv-shadow);
}

.zoom {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  background: var(--kv-surface);
  border-radius: var(--kv-radius-control);
  box-shadow: var(--kv-shadow);
}
