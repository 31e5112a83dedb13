.paper,
svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.drawing {
  pointer-events: auto;
  touch-action: none;
  cursor: crosshair;
  user-select: none;
}

svg {
  fill: color-mix(in srgb, var(--kv-action) 10%, transparent);
  stroke: var(--kv-action);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

// Under the zoom buttons.
button {
  position: absolute;
  top: 112px;
  right: 12px;
  background: var(--kv-surface);
  border-radius: var(--kv-radius-control);
  box-shadow: var(--kv-shadow);
}
