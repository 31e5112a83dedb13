:host {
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

.pin {
  display: block;
  font-size: 2.75rem;
  color: var(--kv-action-fill);

  &.movable {
    cursor: grab;
  }
}
