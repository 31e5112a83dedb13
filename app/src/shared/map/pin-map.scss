:host {
  --kv-map-offer-bottom: 24px;

  position: relative;
  display: grid;
  min-height: 10rem;
  overflow: hidden;
  background: var(--kv-field);
  border-radius: var(--kv-radius-control);
}

.notice {
  display: grid;
  place-content: center;
  justify-items: center;
}

.chip {
  position: absolute;
  top: 0.75rem;
  left: 0.75rem;
}

.neighbour {
  display: grid;
  place-content: center;
  width: 24px;
  height: 24px;
  font-size: 13px;
  color: var(--kv-surface);
  background: var(--kv-ink);
  border: 1.5px solid var(--kv-surface);
  border-radius: 50%;
}

.pin {
  display: block;
  font-size: 2.75rem;
  color: var(--kv-action-fill);

  &.movable {
    cursor: grab;
  }
}
