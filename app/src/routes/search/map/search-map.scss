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
  top: 0.75rem;
  left: 0.75rem;
  display: flex;
  align-items: center;
  max-width: calc(100% - 5rem);
  min-height: 2.75rem;
  padding: 0 0.75rem;
  font-size: 0.875rem;
  background: var(--kv-surface);
  border-radius: var(--kv-radius-control);
  box-shadow: var(--kv-shadow);
}

kv-map-cards {
  position: absolute;
  inset: auto 0.75rem 5rem;
  max-width: 28rem;
  max-height: calc(100% - 9rem);
  margin: 0 auto;

  @media (min-width: 992px) {
    bottom: 2rem;
  }

  &.above {
    inset-block: 0.75rem auto;
  }
}
