:host {
  position: relative;
  display: grid;
  background: var(--kv-field);
}

.here {
  width: 1rem;
  height: 1rem;
  background: var(--kv-action-fill);
  border: 3px solid var(--kv-on-action);
  border-radius: 50%;
  box-shadow: 0 0 0 0.375rem color-mix(in srgb, var(--kv-action-fill) 25%, transparent);
}

.note {
  position: absolute;
  top: 12px;
  left: 12px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  max-width: calc(100% - 80px);
  min-height: 44px;
  padding: 10px 12px;
  font-size: 0.875rem;
  background: var(--kv-surface);
  border-radius: var(--kv-radius-control);
  box-shadow: var(--kv-shadow);
  column-gap: 8px;

  // The button's own height and padding would add to the note's.
  .btn {
    margin: -10px -8px;
    padding-inline: 8px;
  }
}

.hint {
  pointer-events: none;
}

kv-map-cards {
  position: absolute;
  inset: auto 12px 80px;
  max-width: 28rem;
  max-height: calc(100% - 92px);
  margin: 0 auto;

  @media (min-width: 992px) {
    bottom: 32px;
    max-height: max(50% - 56px, 13rem);
  }

  &.above {
    inset-block: 12px auto;
  }
}
